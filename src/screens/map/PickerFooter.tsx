import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

/** With large text, `children` scroll so that the map stays reachable. */
const MAX_HEIGHT_FRACTION = 0.3;

interface PickerFooterProps {
  /** The running total. Empty without points. */
  total: string;
  onTotalPress: () => void;
  onDone: () => void;
  children: ReactNode;
}

export function PickerFooter({ total, onTotalPress, onDone, children }: PickerFooterProps) {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={[styles.panel, { maxHeight }]}
        contentContainerStyle={styles.panelContent}
      >
        {children}
      </ScrollView>
      <View style={styles.actions}>
        {total ? (
          <PressableScale
            feedback="card"
            aria-label={`Total, ${total}`}
            onPress={onTotalPress}
            style={styles.total}
          >
            <Text variant="rowTitle" tabular aria-live="polite" style={styles.totalText}>
              {total}
            </Text>
            <Icon name="chevron-up" size={16} color="secondaryText" />
          </PressableScale>
        ) : (
          <View style={styles.total}>
            <Text variant="rowTitle" color="secondaryText">
              No points yet
            </Text>
          </View>
        )}
        <Button label="Done" onPress={onDone} style={styles.done} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The padding keeps a focused field's outline inside the scroll view.
  panel: { margin: -2, marginTop: -SPACING.sm },
  panelContent: { padding: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  total: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  totalText: { flexShrink: 1 },
  done: { width: '36%' },
});
