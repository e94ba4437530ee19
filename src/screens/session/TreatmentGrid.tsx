import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getTreatmentIcon } from '@/components/TreatmentIcon';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { TreatmentType } from '@/domain/records/treatmentType';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/tokens';

/** Two tiles fit side by side on the smallest phone. */
const MIN_TILE_WIDTH = 136;

interface TreatmentGridProps {
  types: readonly TreatmentType[];
  onSelect: (treatmentTypeId: string) => void;
}

export function TreatmentGrid({ types, onSelect }: TreatmentGridProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label="Treatment" style={styles.grid}>
      {types.map((type) => (
        <Card
          key={type.id}
          role="radio"
          aria-label={type.name}
          aria-checked={false}
          padded={false}
          onPress={() => onSelect(type.id)}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <Icon name={getTreatmentIcon(type)} color="onAccentContainer" />
          <Text variant="label" style={styles.name}>
            {type.name}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.sm,
    paddingLeft: 10,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.banner,
    boxShadow: 'none',
  },
  name: { flex: 1 },
});
