import { isBackupReminderDue } from './backupReminder';
import { DAY_MS } from './localDate';

test.each([
  ['29 days after first use', {}, 29, false],
  ['30 days after first use', {}, 30, true],
  ['29 days after a backup', { lastBackupAt: 50 * DAY_MS }, 79, false],
  ['30 days after a backup', { lastBackupAt: 50 * DAY_MS }, 80, true],
  ['29 days after a dismissal', { backupReminderDismissedAt: 50 * DAY_MS }, 79, false],
  ['30 days after a dismissal', { backupReminderDismissedAt: 50 * DAY_MS }, 80, true],
])('%s', (_, deviceState, day, expected) => {
  expect(isBackupReminderDue(deviceState, 0, day * DAY_MS)).toBe(expected);
});
