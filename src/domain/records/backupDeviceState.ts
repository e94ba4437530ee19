import type { Timestamp } from './fields';

export interface BackupDeviceState {
  /** The creation time of the newest backup that the user saved. */
  lastBackupAt?: Timestamp;
  backupReminderDismissedAt?: Timestamp;
  appLock?: boolean;
  /** How long the app may stay in the background without locking. Absent means 0. */
  appLockDelayMinutes?: number;
}
