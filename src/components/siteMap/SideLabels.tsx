import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/tokens';

/** Every diagram is a mirror view. These labels overlay its top corners. */
export function SideLabels() {
  return (
    <View style={styles.labels}>
      <Text variant="overline" maxFontSizeMultiplier={1.3}>
        Your left
      </Text>
      <Text variant="overline" maxFontSizeMultiplier={1.3}>
        Your right
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    position: 'absolute',
    top: SPACING.lg,
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
