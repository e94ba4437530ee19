import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS } from '@/theme/tokens';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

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
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.caption}
      onPress={() => onChange(!value)}
      indicator={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.inputBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.onAccent },
}));
