import { StorageFullError } from '@/services/photoFiles/PhotoFiles';

import { TaskCancelledError } from '../TaskOptions';

export type BackupErrorReason =
  | 'notABackup'
  | 'newerVersion'
  | 'wrongCode'
  | 'truncated'
  | 'damaged'
  | 'invalidRecord'
  | 'diskFull';

export class BackupError extends Error {
  constructor(
    readonly reason: BackupErrorReason,
    message: string,
  ) {
    super(message);
    this.name = 'BackupError';
  }
}

/** expo-file-system has no error code for a full disk, only the system's message. */
const DISK_FULL_PATTERN =
  /ENOSPC|no space left|out of space|enough space|disk is full|SQLITE_FULL/i;

/** Classifies anything that a backup or restore rejects with. */
export function getBackupErrorReason(error: unknown): BackupErrorReason | 'cancelled' | 'unknown' {
  if (error instanceof BackupError || error instanceof TaskCancelledError) return error.reason;
  if (error instanceof StorageFullError) return 'diskFull';
  return error instanceof Error && DISK_FULL_PATTERN.test(error.message) ? 'diskFull' : 'unknown';
}

export function assertAvailableSpace(requiredBytes: number, availableBytes: number): void {
  if (requiredBytes > availableBytes) {
    throw new BackupError(
      'diskFull',
      `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`,
    );
  }
}
