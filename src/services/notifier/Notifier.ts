import type { Timestamp } from '@/domain/records/fields';
import type { PermissionState } from '@/domain/records/deviceState';
import type {
  LocalNotification,
  NotificationContent,
  NotificationTarget,
} from '@/domain/reminders/notification';

export interface NotificationResponse {
  /** `open` is a tap on the notification itself. */
  action: 'open' | 'log' | 'snooze';
  target: NotificationTarget;
}

/** Local notifications. No implementation requests a push token. */
export interface Notifier {
  permission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /**
   * Returns the notification ID, which equals `itemId`, or `null` without permission. Replaces a
   * pending notification with that ID. `dueAt` must be in the future.
   */
  schedule(itemId: string, dueAt: Timestamp, content: NotificationContent): Promise<string | null>;
  cancel(id: string): Promise<void>;
  getPendingNotifications(): Promise<LocalNotification[]>;
  /** Notifications that are visible in the notification centre. */
  getDeliveredNotifications(): Promise<LocalNotification[]>;
  dismiss(id: string): Promise<void>;
  /**
   * Reports each response once, beginning with one that arrived while nothing was subscribed, as
   * on a cold start. Returns the unsubscribe function.
   */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
  /** Present only where exact delivery needs a separate system setting (Android 12 and later). */
  openExactAlarmSettings?: () => Promise<void>;
}
