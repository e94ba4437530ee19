import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface CheckboxProps {
  /** The accessible name, also drawn beside the mark with `showsLabel`. */
  label: string;
  showsLabel?: boolean;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
  disabled?: boolean;
}

export function Checkbox({ label, showsLabel, checked, onChange, disabled }: CheckboxProps) {
  const styles = useStyles();
  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      feedback={showsLabel ? 'card' : 'button'}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onChange(!checked);
      }}
      style={styles.target}
    >
      <View style={[styles.mark, checked && styles.checkedMark]}>
        {checked && <Icon name="checkmark" size={16} color="onAccent" />}
      </View>
      {showsLabel && (
        <Text variant="bodyMedium" style={styles.label}>
          {label}
        </Text>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  checkedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flex: 1 },
}));
