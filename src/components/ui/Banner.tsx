import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({ message, title, tone = 'accent', icon, action }: BannerProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const isAlert = tone === 'warning' || tone === 'error';
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? ICONS[tone]} color={foreground} />
      <View style={styles.content}>
        <View accessible role={isAlert ? 'alert' : undefined} aria-live="polite">
          {title ? (
            <Text variant="rowTitle" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" color={foreground} style={styles.message}>
            {message}
          </Text>
        </View>
        {action && (
          <PressableScale onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </PressableScale>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: RADIUS.banner },
  content: { flex: 1 },
  message: { marginTop: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
