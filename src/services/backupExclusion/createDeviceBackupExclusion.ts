import type { BackupExclusion } from './BackupExclusion';

export function createDeviceBackupExclusion(): BackupExclusion {
  return {};
}
