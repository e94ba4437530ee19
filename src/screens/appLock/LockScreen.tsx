import { ScrollView, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ScreenBackground } from '@/components/ui/ScreenBackground';
import { Text } from '@/components/ui/Text';
import { useBottomInset } from '@/components/ui/useTabBarInset';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/tokens';

interface LockScreenProps {
  /** False while the screen only hides the app in the app switcher or behind a system dialog. */
  isLocked: boolean;
  hasFailed: boolean;
  onUnlock: () => void;
}

export function LockScreen({ isLocked, hasFailed, onUnlock }: LockScreenProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <ScreenBackground>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <View style={styles.iconCircle}>
          <Icon name="lock-closed-outline" size={34} color="onAccentContainer" />
        </View>
        <Text role="heading" variant="screenTitle" align="center">
          {isLocked ? 'Stipple is locked' : 'Stipple'}
        </Text>
        {isLocked && (
          <Text color="secondaryText" align="center">
            Use your face, fingerprint or passcode.
          </Text>
        )}
      </ScrollView>
      {isLocked && (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          {hasFailed && (
            <Banner
              tone="error"
              message="Your phone couldn’t confirm that it’s you. Try again, or use your passcode."
            />
          )}
          <Button label="Unlock" onPress={onUnlock} />
        </View>
      )}
    </ScreenBackground>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxxl,
  },
  iconCircle: {
    width: 88,
    height: 88,
    marginBottom: SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentContainer,
  },
  footer: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
}));
