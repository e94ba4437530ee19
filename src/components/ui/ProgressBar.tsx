import { StyleSheet, View } from 'react-native';

import { clamp } from '@/domain/zoomTransform';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';

const FILL_COLORS = {
  accent: 'accent',
  warning: 'pointAmber',
  error: 'pointRed',
  neutral: 'pointGrey',
} satisfies Record<string, ColorName>;

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  tone?: keyof typeof FILL_COLORS;
}

export function ProgressBar({ label, fraction, tone = 'accent' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = clamp(fraction, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors.accentContainer }]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[FILL_COLORS[tone]] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
