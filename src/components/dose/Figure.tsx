import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIsTextLarge } from '@/components/ui/useTextSize';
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
export function Figure({ label, value, unit, note, align: preferredAlign = 'left' }: FigureProps) {
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_SIZE;
  const align = useIsTextLarge() ? 'left' : preferredAlign;
  return (
    <View accessible style={[styles.figure, align === 'right' && styles.rightFigure]}>
      <Text variant="overline" align={align}>
        {label}
      </Text>
      <Text variant="figure" align={align} style={isNarrow && styles.narrowValue}>
        {value}
        {unit ? (
          <Text
            variant="bodyMedium"
            style={[styles.unit, isNarrow && styles.narrowUnit]}
          >{` ${unit}`}</Text>
        ) : null}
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
  return <View style={useIsTextLarge() ? styles.column : styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
  column: { gap: SPACING.sm },
  figure: { maxWidth: '100%' },
  rightFigure: { marginLeft: 'auto' },
  narrowValue: { fontSize: 26 },
  narrowUnit: { fontSize: 13 },
  // A nested line height applies to the whole line on Android, and would clip the number.
  unit: { lineHeight: TYPOGRAPHY.figure.lineHeight },
});
