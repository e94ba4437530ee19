import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

/** A screen's content starts this far below its header, so nothing fades before it scrolls. */
export const EDGE_FADE_HEIGHT = SPACING.md;

/** Fades the content that scrolls under a header or footer. Render it as a child of that bar. */
export function EdgeFade({ bar }: { bar: 'header' | 'footer' }) {
  const { background, backgroundGradientEnd } = useTheme().colors;
  return (
    <LinearGradient
      colors={
        bar === 'header'
          ? [background, `${background}00`]
          : [`${backgroundGradientEnd}00`, backgroundGradientEnd]
      }
      style={[styles.fade, styles[bar]]}
    />
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: EDGE_FADE_HEIGHT,
    pointerEvents: 'none',
  },
  header: { bottom: -EDGE_FADE_HEIGHT },
  footer: { top: -EDGE_FADE_HEIGHT },
});
