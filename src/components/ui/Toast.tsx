import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SHADOWS, SPACING } from '@/theme/tokens';

import { Icon } from './Icon';
import { useOverlayStore, type ToastMessage } from './overlayStore';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useTabBarInset } from './useTabBarInset';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 180,
};

export function Toast({ toast }: { toast: ToastMessage }) {
  const styles = useStyles();
  const { setToast } = useOverlayStore().getState();
  const bottom = useTabBarInset();
  const { message, tone, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(undefined), duration);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  return (
    <KeyboardStickyView pointerEvents="box-none" style={[styles.container, { bottom }]}>
      <Animated.View style={[styles.toast, !action && styles.passive, FADE_IN]}>
        {tone === 'error' && <Icon name="alert-circle" color="onPrimary" />}
        <Text role="alert" variant="bodyMedium" color="onPrimary" style={styles.message}>
          {message}
        </Text>
        {action && (
          <PressableScale
            onPress={() => {
              setToast(undefined);
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="rowTitle" color="onPrimary" style={styles.actionLabel}>
              {action.label}
            </Text>
          </PressableScale>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    borderRadius: 24,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: 13 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
