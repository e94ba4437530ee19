import { Banner } from '@/components/ui/Banner';
import { useAction } from '@/components/ui/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useCalendarSync } from '@/hooks/useCalendarSync';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useRecords } from '@/hooks/useRecords';
import { disableCalendarSync } from '@/store/reminderSettings';

export function ReminderBanners() {
  const context = useAppContext();
  const routines = useRecords((tables) => tables.routines.records);
  const { permission, allow } = useNotificationPermission();
  const { explanation } = useCalendarSync();
  const dismissExplanation = useAction(() => disableCalendarSync(context));

  const activeRoutines = routines.filter((routine) => routine.active);
  // Turning reminders off in every routine is how a user declines them for good.
  const expectsReminders =
    activeRoutines.some((routine) => routine.remindersOn) ||
    (routines.length === 0 && permission === 'denied');

  return (
    <>
      {permission !== 'granted' && expectsReminders && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          title="Notifications are off"
          message="Reminders appear only here, inside the app."
          action={{
            label: permission === 'denied' ? 'Open phone settings' : 'Allow notifications',
            onPress: allow,
          }}
        />
      )}
      {explanation && activeRoutines.some((routine) => routine.calendarSyncOn) && (
        <Banner
          tone="warning"
          icon="calendar-outline"
          message={explanation}
          action={{ label: 'Dismiss', onPress: dismissExplanation.run }}
        />
      )}
    </>
  );
}
