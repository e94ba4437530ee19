import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

const MIN_FIELD_WIDTH = 130;

/** Puts fields side by side, and stacks them when large text does not fit. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const fields = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.row}>
      {fields.map((field) => (
        <View key={field.key} style={[styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.lg },
  cell: { flexGrow: 1 },
});
