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

export interface ReminderDeviceState {
  /** The last observed system permission. */
  notificationPermission?: PermissionState;
  /** Delivery time of the reorder notification, by ID of a vial that is still low. */
  reorderNoticeTimes?: Record<string, Timestamp>;
  /** Calendar sync is on exactly when this is set. */
  calendarId?: string;
  /** Why calendar sync turned itself off. */
  calendarSyncProblem?: CalendarSyncProblem;
  calendarSyncScope?: CalendarSyncScope;
}
