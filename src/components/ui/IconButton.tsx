import type { ColorName } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const ICON_COLORS = {
  outlined: 'text',
  accent: 'onAccent',
  plain: 'secondaryText',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof ICON_COLORS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={variant === 'accent' ? 24 : 20} color={ICON_COLORS[variant]} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  accent: { backgroundColor: colors.accent },
  plain: {},
}));
