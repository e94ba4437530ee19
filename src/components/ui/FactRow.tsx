import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Text } from './Text';

/** A read-only value in a `RowGroup`. A long value moves below its label. */
export function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.row}>
      <Text variant="bodyMedium" color="secondaryText" style={styles.text}>
        {label}
      </Text>
      <Text variant="rowTitle" style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  text: { flexShrink: 1 },
});
