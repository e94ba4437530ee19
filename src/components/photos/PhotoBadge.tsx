import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Text } from '../ui/Text';

interface PhotoBadgeProps {
  label: string;
  /** Defaults to the bottom left corner of the parent. */
  position?: StyleProp<ViewStyle>;
}

/** A label that stays legible on any photo. */
export function PhotoBadge({ label, position }: PhotoBadgeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, position ?? styles.bottomLeft]}>
      <Text variant="badge" color="onPhoto" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.photoScrim,
    pointerEvents: 'none',
  },
  bottomLeft: { left: 6, bottom: 6 },
}));
