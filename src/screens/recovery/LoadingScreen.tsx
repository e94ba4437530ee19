import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

/** Sits behind the native splash screen, so it draws only the page colour. */
export function LoadingScreen() {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Stipple"
      style={{ flex: 1, backgroundColor: colors.background }}
    />
  );
}
