import { DAY_MS } from './localDate';
import type { DeviceState } from './records/deviceState';
import type { Timestamp } from './records/fields';

const REMINDER_INTERVAL_MS = 30 * DAY_MS;

/**
 * Due 30 days after the last backup or dismissal, whichever is later. Before either, the 30 days
 * count from `firstUseAt`.
 */
export function isBackupReminderDue(
  {
    lastBackupAt,
    backupReminderDismissedAt,
  }: Pick<DeviceState, 'lastBackupAt' | 'backupReminderDismissedAt'>,
  firstUseAt: Timestamp,
  now: Timestamp,
): boolean {
  const intervalStart = Math.max(
    lastBackupAt ?? firstUseAt,
    backupReminderDismissedAt ?? -Infinity,
  );
  return now - intervalStart >= REMINDER_INTERVAL_MS;
}
