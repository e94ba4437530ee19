import type { Timestamp } from '@/domain/records/fields';
import type { LocalNotification } from '@/domain/reminders/notification';
import type { FakeServices } from '@dev/fakes/createFakeServices';

import { flushAsyncWork } from './renderApp';

/** Moves the clock to `time` and returns the latest notification that fires by then. */
export async function deliverNotificationAt(
  { clock, notifier }: FakeServices,
  time: Timestamp,
): Promise<LocalNotification> {
  await flushAsyncWork(() => clock.setNow(time));
  const notification = notifier.fireDue(time).at(-1);
  if (!notification) throw new Error(`No pending notification is due by time ${time}`);
  return notification;
}
