import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { HOUR_MS, MINUTE_MS } from '@/domain/localDate';
import { SPACING } from '@/theme/tokens';

const SNOOZE_OPTIONS = [
  { label: '15 min', durationMs: 15 * MINUTE_MS },
  { label: '1 hour', durationMs: HOUR_MS },
  { label: '3 hours', durationMs: 3 * HOUR_MS },
];

export function SnoozeOptions({ onSelect }: { onSelect: (durationMs: number) => unknown }) {
  return (
    <View style={styles.container}>
      <Text variant="overline">Snooze</Text>
      <View style={styles.options}>
        {SNOOZE_OPTIONS.map(({ label, durationMs }) => (
          <Button
            key={label}
            variant="secondary"
            size="small"
            label={label}
            aria-label={`Snooze ${label}`}
            style={styles.option}
            onPress={() => onSelect(durationMs)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingTop: SPACING.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
