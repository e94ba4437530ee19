import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

interface StatisticsRowProps {
  statistics: readonly { label: string; value: string }[];
}

export function StatisticsRow({ statistics }: StatisticsRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.cell, index > 0 && styles.dividedCell]}>
          <Text variant="cardTitle" align="center">
            {value}
          </Text>
          <Text variant="caption" align="center" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.accentContainer,
  },
  cell: { flex: 1, paddingHorizontal: SPACING.xs },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: colors.diagramDetail },
}));
