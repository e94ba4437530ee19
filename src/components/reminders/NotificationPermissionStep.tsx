import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenBackground } from '@/components/ui/ScreenBackground';
import { Text } from '@/components/ui/Text';
import { useBottomInset } from '@/components/ui/useTabBarInset';
import { useAppContext } from '@/hooks/useAppContext';
import { requestNotificationPermission } from '@/store/reminderSettings';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

/** In a shorter window, the illustration would push the explanation out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 740;

/** Explains reminders before the system dialog, which iOS shows only once. */
export function NotificationPermissionStep({ onDone }: { onDone: () => void }) {
  const styles = useStyles();
  const context = useAppContext();
  const paddingBottom = useBottomInset();
  const { height } = useWindowDimensions();

  async function requestPermission(): Promise<void> {
    // Onboarding continues after a failure, because Today offers the permission again.
    await requestNotificationPermission(context).catch(() => undefined);
    onDone();
  }

  return (
    <ScreenBackground>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {height >= MIN_HEIGHT_FOR_ILLUSTRATION && (
          <HighlightCard aria-hidden style={styles.illustration}>
            <SampleNotification />
          </HighlightCard>
        )}
        <View style={styles.introduction}>
          <Text variant="overline">Reminders</Text>
          <Text role="heading" variant="screenTitle">
            Know when it’s due
          </Text>
          <Text color="secondaryText">
            Stipple can remind you at the times you set, and when a vial runs low.
          </Text>
        </View>
        <View>
          <ListRow
            flush
            icon="eye-off-outline"
            title="Discreet"
            caption="No treatment or dose on your lock screen unless you choose."
          />
          <ListRow
            flush
            icon="phone-portrait-outline"
            title="Only on this phone"
            caption="Reminders work offline and nothing is sent anywhere."
          />
        </View>
      </ScrollView>
      <View style={[styles.actions, { paddingBottom }]}>
        <Button label="Allow reminders" onPress={requestPermission} />
        <Button variant="text" label="Skip" onPress={onDone} />
      </View>
    </ScreenBackground>
  );
}

function SampleNotification() {
  const styles = useStyles();
  return (
    <>
      <Text variant="display" align="center" maxFontSizeMultiplier={1}>
        8:00
      </Text>
      <View style={styles.notification}>
        <IconTile name="notifications-outline" />
        <View style={styles.notificationText}>
          <Text variant="rowTitle">Routine reminder</Text>
          <Text variant="caption">A step is due.</Text>
        </View>
        <Text variant="caption">now</Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xxl },
  illustration: { gap: SPACING.lg, paddingVertical: SPACING.xxxl, paddingHorizontal: SPACING.lg },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.banner,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  notificationText: { flex: 1 },
  introduction: { gap: SPACING.sm, paddingTop: SPACING.md },
  actions: { gap: SPACING.xs, paddingHorizontal: SPACING.xxl, paddingTop: SPACING.sm },
}));
