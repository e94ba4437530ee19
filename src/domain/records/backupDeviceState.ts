import type { Timestamp } from './fields';

export interface BackupDeviceState {
  lastBackupAt?: Timestamp;
  appLock?: boolean;
}
