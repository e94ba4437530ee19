import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/components/ui/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useCalendarSync } from '@/hooks/useCalendarSync';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useRecords } from '@/hooks/useRecords';
import { disableCalendarSync } from '@/store/reminderSettings';
import { selectDeviceState, selectSettings, updateSettings } from '@/store/settings';

import { CalendarChoiceRow } from './CalendarChoiceRow';

export function ReminderSettingsSection() {
  const context = useAppContext();
  const { notifier, systemLinks } = context.services;
  const { showsReminderDetails } = useRecords(selectSettings);
  const { calendarId, calendarSyncProblem } = useRecords(selectDeviceState);
  const syncedRoutineCount = useRecords(
    (tables) => tables.routines.records.filter((routine) => routine.calendarSyncOn).length,
  );
  const { permission, allow } = useNotificationPermission();
  const calendarSync = useCalendarSync();

  const setShowsDetails = useAction((value: boolean) =>
    updateSettings(context, { showsReminderDetails: value }),
  );
  const setCalendarSync = useAction((value: boolean) =>
    value ? calendarSync.enable() : disableCalendarSync(context),
  );
  const openSystemPage = useAction(
    (open: () => Promise<void>) => open(),
    'Couldn’t open that page. Look for Stipple in your phone’s settings.',
  );
  const { openExactAlarmSettings } = notifier;

  return (
    <Section title="Reminders">
      <RowGroup>
        <ListRow
          icon="notifications-outline"
          title="Notifications"
          caption={permission === 'granted' ? 'On' : 'Off. Reminders appear only in the app.'}
          onPress={allow}
        />
        {openExactAlarmSettings && (
          <ListRow
            icon="alarm-outline"
            title="On-time reminders"
            caption="Allow Stipple under Alarms & reminders, or Android may deliver them up to an hour late."
            onPress={() => openSystemPage.run(openExactAlarmSettings)}
          />
        )}
        <SwitchRow
          icon="eye-outline"
          title="Show names and doses"
          caption="On your lock screen and in calendar events, which may sync to a cloud account."
          value={showsReminderDetails}
          onChange={setShowsDetails.run}
        />
        <SwitchRow
          icon="calendar-outline"
          title="Calendar sync"
          caption={
            calendarSync.isEnabled && syncedRoutineCount === 0
              ? 'Now turn it on in each routine you want in your calendar.'
              : 'Adds the routines you choose to your calendar.'
          }
          value={calendarSync.isEnabled}
          onChange={setCalendarSync.run}
        />
        {calendarId !== undefined && <CalendarChoiceRow calendarId={calendarId} />}
      </RowGroup>
      {calendarSync.explanation && (
        <Banner
          tone="warning"
          message={calendarSync.explanation}
          action={
            calendarSyncProblem === 'accessDenied'
              ? {
                  label: 'Open phone settings',
                  onPress: () => openSystemPage.run(systemLinks.openSettings),
                }
              : undefined
          }
        />
      )}
    </Section>
  );
}
