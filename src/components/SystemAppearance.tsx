import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from '@/theme/ThemeProvider';

/** Matches the status bar and the window behind transitions to the theme. */
export function SystemAppearance() {
  const { scheme, colors } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);
  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
