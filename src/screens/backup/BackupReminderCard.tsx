export function BackupReminderCard() {
  return null;
}
