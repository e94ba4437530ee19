import type { CachedEntitlement } from '../entitlement';
import type { Timestamp } from './fields';

/** `undetermined` means that the system can still show its permission dialog. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export type CalendarSyncProblem = 'accessDenied' | 'noCalendar' | 'calendarRemoved';

/** The calendars and the time range that may contain events of this app. */
export interface CalendarSyncScope {
  calendarIds: string[];
  startAt: Timestamp;
  endAt: Timestamp;
}

/** State that describes this phone. A backup omits it and a restore keeps it. */
export interface DeviceState {
  id: 'deviceState';
  onboardingCompletedAt?: Timestamp;
  entitlement?: CachedEntitlement;
  /** When the recovery screen last replaced unreadable records. */
  recoveredAt?: Timestamp;

  /** The last observed system permission. */
  notificationPermission?: PermissionState;
  /** Delivery time of the reorder notification, by ID of a vial that is still low. */
  reorderNoticeTimes?: Record<string, Timestamp>;

  /** Calendar sync is on exactly when this is set. */
  calendarId?: string;
  /** Why calendar sync turned itself off. */
  calendarSyncProblem?: CalendarSyncProblem;
  calendarSyncScope?: CalendarSyncScope;

  healthSync?: boolean;
  /** Why `healthSync` turned itself off. */
  healthSyncProblem?: 'denied' | 'unavailable';
  /** Opaque position in the health app's weight changes. Absent before the first read. */
  healthWeightCursor?: string;

  /** The creation time of the newest backup that the user saved. */
  lastBackupAt?: Timestamp;
  backupReminderDismissedAt?: Timestamp;
  appLock?: boolean;
  /** How long the app may stay in the background without locking. Absent means 0. */
  appLockDelayMinutes?: number;
}

export const DEFAULT_DEVICE_STATE: DeviceState = { id: 'deviceState' };
