import { parseItemReference } from '@/domain/reminders/calendarEvent';
import type { AppContext } from '@/store/AppContext';
import { disableCalendarSync } from '@/store/reminderSettings';
import { selectDeviceState } from '@/store/settings';

export async function removeNotifications({ services: { notifier } }: AppContext): Promise<void> {
  for (const { id } of await notifier.getPendingNotifications()) await notifier.cancel(id);
  for (const { id } of await notifier.getDeliveredNotifications()) await notifier.dismiss(id);
}

/**
 * Also turns calendar sync off. Call it before erasing the device state, which records where the
 * events are.
 */
export async function removeCalendarEvents(context: AppContext): Promise<void> {
  const { calendar } = context.services;
  const { calendarSyncScope: scope } = selectDeviceState(context.store.getState());
  if (!scope) return;
  await disableCalendarSync(context);
  // Rejects without calendar access, so that the caller can report the remaining events.
  for (const event of await calendar.getEvents(scope.calendarIds, scope.startAt, scope.endAt)) {
    if (parseItemReference(event.notes) !== undefined) await calendar.deleteEvent(event.id);
  }
}
