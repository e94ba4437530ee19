import { LinearGradient } from 'expo-linear-gradient';
import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { DARK_COLORS, HIGHLIGHT_COLORS } from '@/theme/colors';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

const GLOW_RADIUS = 240;

/** Dark in both themes. Its children render in the dark theme, so they need no colour props. */
export function HighlightCard({ style, children, ...props }: ViewProps) {
  const gradientId = useId();
  return (
    <View style={[styles.card, style]} {...props}>
      <LinearGradient
        colors={[HIGHLIGHT_COLORS.gradientStart, HIGHLIGHT_COLORS.gradientEnd]}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={styles.glow}>
        <Svg width={GLOW_RADIUS} height={GLOW_RADIUS}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0} stopColor={HIGHLIGHT_COLORS.glow} stopOpacity={0.42} />
              <Stop offset={1} stopColor={HIGHLIGHT_COLORS.glow} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={GLOW_RADIUS} cy={0} r={GLOW_RADIUS} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <ThemeProvider appearance="dark">{children}</ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 22,
    gap: SPACING.sm,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: DARK_COLORS.border,
    backgroundColor: HIGHLIGHT_COLORS.gradientEnd,
    overflow: 'hidden',
  },
  glow: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
