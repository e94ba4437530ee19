import { useRef } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'onAccent',
  text: 'onAccentContainer',
  plain: 'text',
  destructiveText: 'onErrorContainer',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  /** When it returns a promise, further presses are ignored until that settles. */
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  loading = false,
  disabled,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isPending = useRef(false);
  const color = LABEL_COLORS[variant];
  const isCompact = size === 'small' || variant === 'text';

  function handlePress() {
    if (loading || isPending.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    void result.finally(() => {
      isPending.current = false;
    });
  }

  return (
    <PressableScale
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !loading && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={isCompact ? 'rowTitle' : 'button'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg, gap: 6 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.inputBorder, backgroundColor: colors.surface },
  destructive: { backgroundColor: colors.destructive },
  text: { paddingHorizontal: 0 },
  plain: {},
  destructiveText: {},
}));
