import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

import { Card } from './Card';
import { Divider } from './Divider';

/** Far enough that the card's corners and shadow end outside the clipped item. */
const CARD_OVERFLOW = 48;
const SHADOW_HEIGHT = 20;

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a `RowGroup`, for virtualized lists. It includes the screen margin. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps) {
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      <Card
        padded={false}
        style={[styles.card, isFirst && styles.firstCard, isLast && styles.lastCard]}
      />
      {!isFirst && <Divider inset={SPACING.lg} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden', paddingHorizontal: SCREEN_MARGIN + 1 },
  firstItem: { paddingTop: SPACING.md },
  lastItem: { paddingBottom: SHADOW_HEIGHT },
  card: {
    position: 'absolute',
    top: -CARD_OVERFLOW,
    bottom: -CARD_OVERFLOW,
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
  },
  firstCard: { top: SPACING.md - 1 },
  lastCard: { bottom: SHADOW_HEIGHT - 1 },
});
