import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS } from '@/theme/tokens';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

const TRANSITION_MS = 180;

export interface SwitchRowProps {
  title: string;
  caption?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
  flush?: boolean;
}

/** The whole row is the switch, which gives screen readers one element and thumbs a wide target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_MS;
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.caption}
      onPress={() => onChange(!value)}
      indicator={
        <Animated.View style={[styles.track, value && styles.checkedTrack, { transitionDuration }]}>
          <Animated.View
            style={[styles.thumb, value && styles.checkedThumb, { transitionDuration }]}
          />
        </Animated.View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 50,
    padding: 1.5,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surfaceVariant,
  },
  checkedTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inputBorder,
    transform: [{ translateX: 0 }, { scale: 0.7 }],
  },
  checkedThumb: { backgroundColor: colors.onAccent, transform: [{ translateX: 20 }, { scale: 1 }] },
}));
