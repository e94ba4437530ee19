import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { Section } from '@/components/ui/Section';
import { useTabBarInset } from '@/components/ui/useTabBarInset';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

import { countSealedSpares, type Inventory, type InventoryEntry } from './inventory';
import { VialCard, VialRow } from './VialCard';

type ListItem =
  | { type: 'sealedHeading' | 'finishedHeading' }
  | { type: 'card'; entry: InventoryEntry }
  | { type: 'row'; entry: InventoryEntry; isFirst: boolean; isLast: boolean };

function createRows(entries: readonly InventoryEntry[]): ListItem[] {
  return entries.map((entry, index) => ({
    type: 'row',
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}

function createItems({ inUse, sealed, finished }: Inventory, showsFinished: boolean): ListItem[] {
  const items = inUse.map((entry): ListItem => ({ type: 'card', entry }));
  if (sealed.length > 0) items.push({ type: 'sealedHeading' }, ...createRows(sealed));
  if (finished.length > 0) items.push({ type: 'finishedHeading' });
  return showsFinished ? [...items, ...createRows(finished)] : items;
}

interface VialListProps {
  inventory: Inventory;
  onAdd: () => void;
}

export function VialList({ inventory, onAdd }: VialListProps) {
  const paddingBottom = useTabBarInset();
  const [isFinishedExpanded, setIsFinishedExpanded] = useState<boolean>();
  const showsFinished =
    isFinishedExpanded ?? inventory.inUse.length + inventory.sealed.length === 0;

  function renderItem({ item }: { item: ListItem }) {
    switch (item.type) {
      case 'card':
        return (
          <View style={styles.card}>
            <VialCard {...item.entry} spareCount={countSealedSpares(inventory, item.entry.vial)} />
          </View>
        );
      case 'row':
        return (
          <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
            <VialRow {...item.entry} />
          </RowGroupItem>
        );
      case 'sealedHeading':
        return (
          <View style={styles.heading}>
            <Section title="Sealed" />
          </View>
        );
      case 'finishedHeading':
        return (
          <View style={styles.finishedHeading}>
            <Section
              title={`Finished · ${inventory.finished.length}`}
              action={{
                label: showsFinished ? 'Hide' : 'Show',
                'aria-label': showsFinished ? 'Hide finished vials' : 'Show finished vials',
                onPress: () => setIsFinishedExpanded(!showsFinished),
              }}
            />
          </View>
        );
    }
  }

  return (
    <FlashList
      data={createItems(inventory, showsFinished)}
      renderItem={renderItem}
      getItemType={(item) => item.type}
      keyExtractor={(item) => ('entry' in item ? item.entry.vial.id : item.type)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      ListEmptyComponent={
        <View style={styles.card}>
          <EmptyState
            icon="vial"
            title="No vials yet"
            message="Add a vial to see the draw for each dose and how long your supply lasts."
            action={{ label: 'Add a vial', onPress: onAdd }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
  // The bottom padding holds the lower half of the button's touch target.
  finishedHeading: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
