import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/hooks/useServices';
import { LoadedApp } from '@/LoadedApp';
import { LoadFailureScreen } from '@/screens/recovery/LoadFailureScreen';
import { LoadingScreen } from '@/screens/recovery/LoadingScreen';
import type { Services } from '@/services/Services';
import { loadRecords, type LoadResult } from '@/store/loadRecords';
import { FONTS } from '@/theme/fonts';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONTS, ...Ionicons.font });
  const [loadResult, setLoadResult] = useState<LoadResult>();
  const areFontsSettled = areFontsLoaded || fontError !== null;
  const isReady = loadResult !== undefined && areFontsSettled;

  useEffect(() => void loadRecords(services).then(setLoadResult), [services]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  function renderContent() {
    if (!isReady) return <LoadingScreen />;
    if (loadResult.status === 'loaded') return <LoadedApp context={loadResult.context} />;
    return <LoadFailureScreen failure={loadResult} onLoad={setLoadResult} />;
  }

  return (
    <ServicesContext value={services}>
      <ThemeProvider>
        {areFontsSettled ? <NativeProviders>{renderContent()}</NativeProviders> : <LoadingScreen />}
      </ThemeProvider>
    </ServicesContext>
  );
}

/** Mounted after the fonts, so that its libraries are evaluated while the storage is being read. */
function NativeProviders({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>{children}</KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
