import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { playHaptic } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useBottomInset } from '@/components/ui/useTabBarInset';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SHADOWS, SPACING, TAB_BAR_HEIGHT } from '@/theme/tokens';

import type { TabParams } from './routeParams';

const TAB_ICONS: Record<keyof TabParams, { active: IconName; inactive: IconName }> = {
  Today: { active: 'today', inactive: 'today-outline' },
  Log: { active: 'reader', inactive: 'reader-outline' },
  Map: { active: 'body', inactive: 'body-outline' },
  Vials: { active: 'vial-filled', inactive: 'vial' },
  Progress: { active: 'stats-chart', inactive: 'stats-chart-outline' },
};

/** Five labels share the bar's width, so they cannot grow as far as other text. */
const MAX_LABEL_SCALE = 1.2;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const bottom = useBottomInset();
  return (
    <>
      <ContentFade height={bottom + TAB_BAR_HEIGHT} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => {
          const isActive = index === state.index;
          const icons = TAB_ICONS[route.name as keyof TabParams];
          const color = isActive ? 'text' : 'secondaryText';

          function selectTab() {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (isActive || event.defaultPrevented) return;
            playHaptic('selection');
            navigation.navigate(route.name, route.params);
          }

          return (
            <PressableScale
              key={route.key}
              role="tab"
              feedback="card"
              aria-label={route.name}
              aria-selected={isActive}
              onPress={selectTab}
              style={styles.tab}
            >
              <Icon name={isActive ? icons.active : icons.inactive} size={22} color={color} />
              <Text
                variant="badge"
                color={color}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={styles.label}
              >
                {route.name}
              </Text>
              <View style={[styles.dot, isActive && styles.activeDot]} />
            </PressableScale>
          );
        })}
      </View>
    </>
  );
}

/** Fades out the content that scrolls behind the bar and the home indicator. */
function ContentFade({ height }: { height: number }) {
  const styles = useStyles();
  const color = useTheme().colors.backgroundGradientEnd;
  return (
    <LinearGradient
      colors={[`${color}00`, color]}
      locations={[0, 0.6]}
      style={[styles.fade, { height }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderRadius: 32,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: SPACING.xs },
  label: { fontSize: 11, lineHeight: 14 },
  dot: { width: 4, height: 4, borderRadius: RADIUS.pill },
  activeDot: { backgroundColor: colors.accent },
}));
