import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { playHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  /** Adds a chevron, for a chip that opens a list of options. */
  dropdown?: boolean;
  icon?: IconName;
  /** Use `radio` for one choice among chips and `checkbox` for several. */
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  dropdown,
  icon,
  role = 'button',
  disabled,
  'aria-label': accessibleName = label,
}: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'onAccentContainer' : 'text';
  const leadingIcon = role === 'checkbox' && selected ? 'checkmark' : icon;
  return (
    <PressableScale
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {dropdown && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </PressableScale>
  );
}

/** Lays out chips in wrapping rows. */
export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { minWidth: MIN_TOUCH_SIZE, flexShrink: 1, paddingVertical: SPACING.xs },
  chip: {
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  label: { flexShrink: 1 },
}));
