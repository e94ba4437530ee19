import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { BackupExclusion } from './BackupExclusion';

export function createDeviceBackupExclusion(): BackupExclusion {
  return {
    async excludeDocumentDirectory() {
      // Android's exclusion is declared in the manifest by plugins/withoutAndroidBackup.js.
      if (Platform.OS !== 'ios') return;
      await requireNativeModule<BackupExclusion>('BackupExclusion').excludeDocumentDirectory();
    },
  };
}
