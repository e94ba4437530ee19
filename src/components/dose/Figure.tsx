import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/tokens';
import { TYPOGRAPHY } from '@/theme/typography';

/** In a narrower window, two full-size figures do not fit side by side. */
const MIN_WIDTH_FOR_FULL_SIZE = 375;

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  note?: string;
  align?: 'left' | 'right';
}

/** A large number with its unit, under an overline. */
export function Figure({ label, value, unit, note, align = 'left' }: FigureProps) {
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_SIZE;
  return (
    <View accessible style={styles.figure}>
      <Text variant="overline" align={align}>
        {label}
      </Text>
      <Text variant="figure" align={align} style={isNarrow && styles.narrowValue}>
        {value}
        {unit ? <Text variant="bodyMedium" style={styles.unit}>{` ${unit}`}</Text> : null}
      </Text>
      {note ? (
        <Text variant="label" color="onWarningContainer" align={align} tabular>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

export function FigureRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
  figure: { maxWidth: '100%' },
  narrowValue: { fontSize: 26 },
  // A nested line height applies to the whole line on Android, and would clip the number.
  unit: { lineHeight: TYPOGRAPHY.figure.lineHeight },
});
