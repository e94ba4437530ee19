import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SHADOWS, SPACING } from '@/theme/tokens';

import { PressableScale } from './PressableScale';

interface CardProps extends ViewProps {
  onPress?: () => void;
  padded?: boolean;
}

export function Card({ onPress, padded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, padded && styles.padded, style];
  if (!onPress) return <View style={cardStyle} {...props} />;
  return <PressableScale feedback="card" onPress={() => onPress()} style={cardStyle} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: SHADOWS.card,
  },
  padded: { padding: SPACING.xl, gap: SPACING.md },
}));
