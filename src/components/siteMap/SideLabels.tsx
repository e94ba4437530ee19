import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

/** Every diagram is a mirror view. These labels overlay its top corners. */
export function SideLabels() {
  const styles = useStyles();
  return (
    <View style={styles.labels}>
      {['Your left', 'Your right'].map((label) => (
        <View key={label} style={styles.label}>
          <Text variant="overline" maxFontSizeMultiplier={1.3} style={styles.text}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  labels: {
    position: 'absolute',
    top: SPACING.sm,
    left: 6,
    right: 6,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  text: { letterSpacing: 0.8 },
  label: {
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
