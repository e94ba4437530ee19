import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/theme/tokens';

import type { InventoryEntry } from './inventory';
import { VialStatusChips } from './VialStatusChips';

interface VialHeadingProps {
  entry: InventoryEntry;
  title: string;
  caption: string;
}

/** The first row of a vial's card. */
export function VialHeading({ entry, ...labels }: VialHeadingProps) {
  return (
    <View style={styles.heading}>
      <ListRow flush icon="vial" trailing={<VialStatusChips {...entry} />} {...labels} />
    </View>
  );
}

// Cancels the row's own padding, because the card has some.
const styles = StyleSheet.create({ heading: { marginVertical: -SPACING.md } });
