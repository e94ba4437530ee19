import type { Timestamp } from '@/domain/records/fields';
import type { LocalNotification } from '@/domain/reminders/notification';
import type { NotificationResponse, Notifier } from '@/services/notifier/Notifier';
import { createFakePermission, type PermissionControls } from './createFakePermission';

const IOS_PENDING_LIMIT = 64;

export interface FakeNotifier extends Notifier, PermissionControls {
  /** Every `schedule` and `cancel` call, oldest first. */
  calls: { method: 'schedule' | 'cancel'; id: string }[];
  /** Makes `schedule` and `cancel` reject. */
  setFailing(isFailing: boolean): void;
  /** Empties the queue, as the system may do. */
  clearPending(): void;
  /** Delivers and returns the pending notifications that are due at `now`, soonest first. */
  fireDue(now: Timestamp): LocalNotification[];
  /** Taps a notification or one of its actions. Without a subscriber, this is a cold start. */
  respond(notification: LocalNotification, action?: NotificationResponse['action']): void;
}

export function createFakeNotifier(): FakeNotifier {
  const calls: FakeNotifier['calls'] = [];
  const pendingById = new Map<string, LocalNotification>();
  const deliveredById = new Map<string, LocalNotification>();
  const listeners = new Set<(response: NotificationResponse) => void>();
  const permission = createFakePermission('granted');
  let isFailing = false;
  let unreportedResponse: NotificationResponse | undefined;

  const getPending = () =>
    [...pendingById.values()].sort((first, second) => first.dueAt - second.dueAt);

  function recordCall(method: 'schedule' | 'cancel', id: string): void {
    calls.push({ method, id });
    if (isFailing) throw new Error(`Simulated failure of Notifier.${method} for id ${id}`);
  }

  return {
    ...permission,
    permission: async () => permission.getPermissionState(),
    async schedule(id, dueAt, { title, body, target }) {
      recordCall('schedule', id);
      if (permission.getPermissionState() !== 'granted') return null;
      if (!pendingById.has(id) && pendingById.size >= IOS_PENDING_LIMIT) {
        throw new Error(`Notification ${id} exceeds the limit of ${IOS_PENDING_LIMIT} pending`);
      }
      pendingById.set(id, { id, dueAt, title, body, target });
      return id;
    },
    async cancel(id) {
      recordCall('cancel', id);
      pendingById.delete(id);
    },
    getPendingNotifications: async () => getPending(),
    getDeliveredNotifications: async () => [...deliveredById.values()],
    async dismiss(id) {
      deliveredById.delete(id);
    },
    subscribeToResponses(listener) {
      listeners.add(listener);
      const response = unreportedResponse;
      unreportedResponse = undefined;
      if (response) listener(response);
      return () => listeners.delete(listener);
    },

    calls,
    setFailing(value) {
      isFailing = value;
    },
    clearPending: () => pendingById.clear(),
    fireDue(now) {
      const dueNotifications = getPending().filter(({ dueAt }) => dueAt <= now);
      for (const notification of dueNotifications) {
        pendingById.delete(notification.id);
        deliveredById.set(notification.id, notification);
      }
      return dueNotifications;
    },
    respond({ id, target }, action = 'open') {
      deliveredById.delete(id);
      if (listeners.size === 0) unreportedResponse = { action, target };
      listeners.forEach((listener) => listener({ action, target }));
    },
  };
}
