import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/ThemeProvider';

/** Fills the window and keeps its children below the status bar. Needs no navigator. */
export function ScreenBackground({ children }: { children?: ReactNode }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.background, colors.backgroundGradientEnd]}
      locations={[0.35, 1]}
      style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </LinearGradient>
  );
}
