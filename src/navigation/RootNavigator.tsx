import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { useRecords } from '@/hooks/useRecords';
import { RestoreScreen } from '@/screens/backup/RestoreScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { selectDeviceState, selectSettings } from '@/store/settings';
import type { Tables } from '@/store/tables';
import { useTheme } from '@/theme/ThemeProvider';

import { renderBackupRoutes } from './routes/backupRoutes';
import { renderImportExportRoutes } from './routes/importExportRoutes';
import { renderInventoryRoutes } from './routes/inventoryRoutes';
import { renderMapRoutes } from './routes/mapRoutes';
import { renderProgressRoutes } from './routes/progressRoutes';
import { renderReminderRoutes } from './routes/reminderRoutes';
import { renderRoutineRoutes } from './routes/routineRoutes';
import { renderSessionRoutes } from './routes/sessionRoutes';
import { renderLegalRoute, renderSettingsRoutes } from './routes/settingsRoutes';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import { useHealthPrivacyNavigation } from './useHealthPrivacyNavigation';

function selectIsOnboarded(tables: Tables): boolean {
  return (
    selectSettings(tables).disclaimerAcceptedAt !== undefined &&
    selectDeviceState(tables).onboardingCompletedAt !== undefined
  );
}

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);
}

export function RootNavigator() {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <OverlayProvider>
        <RootStack />
      </OverlayProvider>
    </NavigationContainer>
  );
}

function RootStack() {
  const isOnboarded = useRecords(selectIsOnboarded);
  const animation = useReducedMotion() ? 'fade' : 'default';
  useHealthPrivacyNavigation();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
          {renderSessionRoutes()}
          {renderInventoryRoutes()}
          {renderRoutineRoutes()}
          {renderReminderRoutes()}
          {renderMapRoutes()}
          {renderProgressRoutes()}
          {renderSettingsRoutes()}
          {renderBackupRoutes()}
          {renderImportExportRoutes()}
        </>
      ) : (
        <>
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
          <Stack.Screen
            name="Restore"
            getComponent={() => RestoreScreen}
            navigationKey="onboarding"
          />
        </>
      )}
      {renderLegalRoute()}
    </Stack.Navigator>
  );
}
