import type { BackupDeviceState } from './backupDeviceState';
import type { Timestamp } from './fields';
import type { PlatformDeviceState } from './platformDeviceState';
import type { ReminderDeviceState } from './reminderDeviceState';

/** State that describes this phone. A backup omits it and a restore keeps it. */
export interface DeviceState extends BackupDeviceState, PlatformDeviceState, ReminderDeviceState {
  id: 'deviceState';
  /** When the recovery screen last replaced unreadable records. */
  recoveredAt?: Timestamp;
}

export const DEFAULT_DEVICE_STATE: DeviceState = { id: 'deviceState' };
