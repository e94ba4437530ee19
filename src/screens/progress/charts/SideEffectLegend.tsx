import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { countSideEffects, type SideEffectMarker } from '@/domain/progress/doseSeries';
import { SPACING } from '@/theme/tokens';

export function SideEffectLegend({ markers }: { markers: readonly SideEffectMarker[] }) {
  if (markers.length === 0) return null;
  const counts = countSideEffects(markers).map(
    ({ name, sessionCount }) => `${name} (${sessionCount})`,
  );
  return (
    <View style={styles.legend}>
      <Icon name="triangle" size={10} color="pointAmber" />
      <Text variant="caption" style={styles.text}>
        Side effects: {counts.join(', ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
