import type { BackupExclusion } from '@/services/backupExclusion/BackupExclusion';

export interface FakeBackupExclusion extends BackupExclusion {
  isExcluded(): boolean;
}

export function createFakeBackupExclusion(): FakeBackupExclusion {
  let isExcluded = false;
  return {
    async excludeDocumentDirectory() {
      isExcluded = true;
    },
    isExcluded: () => isExcluded,
  };
}
