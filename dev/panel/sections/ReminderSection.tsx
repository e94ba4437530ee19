import { useEffect, useState } from 'react';

import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { toLocalDate, toTimeOfDay } from '@/domain/localDate';
import type { PermissionState } from '@/domain/records/deviceState';
import type { LocalNotification } from '@/domain/reminders/notification';
import type { NotificationResponse } from '@/services/notifier/Notifier';

import { ActionControls, ChoiceControl, type SectionProps } from '../PanelControls';

const PERMISSIONS: PermissionState[] = ['granted', 'undetermined', 'denied'];

export function ReminderSection({ fakes }: SectionProps) {
  const { notifier, calendar, clock, appLifecycle } = fakes;
  const [pending, setPending] = useState<LocalNotification[]>([]);
  useEffect(() => void notifier.getPendingNotifications().then(setPending), [notifier]);
  const [next] = pending;

  async function fireNextNotification(action: NotificationResponse['action']): Promise<void> {
    const [notification] = await notifier.getPendingNotifications();
    if (!notification) return;
    clock.setNow(Math.max(clock.getNow(), notification.dueAt));
    notifier.fireDue(clock.getNow());
    notifier.respond(notification, action);
    setPending(await notifier.getPendingNotifications());
  }

  function renderPermissionControl(label: string, fake: typeof notifier | typeof calendar) {
    return (
      <ChoiceControl
        label={label}
        values={PERMISSIONS}
        getValue={fake.getPermissionState}
        setValue={(permission) => {
          fake.setPermission(permission);
          // A permission changes in the system settings, from which the user then returns.
          appLifecycle.setState('active');
        }}
      />
    );
  }

  return (
    <Section
      title="Reminders"
      footnote={`${pending.length} pending notifications, ${calendar.getAllEvents().length} calendar events`}
    >
      {renderPermissionControl('Notification permission', notifier)}
      {renderPermissionControl('Calendar permission', calendar)}
      {next && (
        <Text variant="caption">
          {`Next at ${toLocalDate(next.dueAt)} ${toTimeOfDay(next.dueAt)}: ${next.title}. ${next.body}`}
        </Text>
      )}
      <ActionControls
        actions={{
          'Fire next and tap': () => fireNextNotification('open'),
          'Fire next and snooze': () => fireNextNotification('snooze'),
        }}
      />
    </Section>
  );
}
