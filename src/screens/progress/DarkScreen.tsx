import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FixedBar } from '@/components/ui/FixedBar';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useBottomInset } from '@/components/ui/useTabBarInset';
import { DARK_COLORS } from '@/theme/colors';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

interface DarkScreenProps {
  title: string;
  headerRight?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of the camera and the full-screen photos: dark in both themes, with no side margins. */
export function DarkScreen({ title, headerRight, footer, children }: DarkScreenProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomInset();

  return (
    <ThemeProvider appearance="dark">
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.screen, { paddingTop, paddingBottom }]}>
        <ScreenHeader title={title} leading="close" onBack={() => navigation.goBack()}>
          {headerRight}
        </ScreenHeader>
        <View style={styles.body}>{children}</View>
        {footer ? (
          <View style={styles.footer}>
            <FixedBar>{footer}</FixedBar>
          </View>
        ) : null}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  body: { flex: 1, marginTop: SPACING.sm },
  footer: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg },
});
