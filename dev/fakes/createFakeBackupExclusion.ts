import type { BackupExclusion } from '@/services/backupExclusion/BackupExclusion';

export function createFakeBackupExclusion(): BackupExclusion {
  return {};
}
