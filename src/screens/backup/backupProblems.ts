import { getBackupErrorReason } from '@/importExport/backup/BackupError';
import type { Problem } from '@/strings/Problem';

/** `undefined` when the user cancelled. */
export function describeBackupError(error: unknown): Problem | undefined {
  switch (getBackupErrorReason(error)) {
    case 'cancelled':
      return undefined;
    case 'diskFull':
      return {
        title: 'Not enough space',
        message: 'No backup was made. Free up some space on your phone, then try again.',
      };
    case 'invalidRecord':
      return {
        title: 'A record couldn’t be backed up',
        message:
          'No backup was made, because it wouldn’t restore. Your records are unchanged, and Export can still save a copy.',
      };
    default:
      return {
        title: 'The backup didn’t finish',
        message: 'No backup was made and your records are unchanged. Try again.',
      };
  }
}

const RESTORE_PROBLEMS = {
  notABackup: {
    title: 'This isn’t a Stipple backup',
    message: 'Choose a file whose name ends in .stipple.',
  },
  newerVersion: {
    title: 'Update Stipple first',
    message: 'This backup is from a newer version. Update the app, then try again.',
  },
  wrongCode: {
    title: 'That code doesn’t open this backup',
    message: 'Use the code from the phone that made it. If you are sure of it, try another copy.',
  },
  truncated: {
    title: 'This backup is incomplete',
    message: 'Part of the file is missing. Let it finish downloading, or choose another copy.',
  },
  damaged: {
    title: 'This backup is damaged',
    message: 'The file has changed since it was made. Choose another copy or an earlier backup.',
  },
  invalidRecord: {
    title: 'This backup has an invalid record',
    message: 'Stipple restores all of a backup or none of it. Choose another backup.',
  },
  diskFull: {
    title: 'Not enough space',
    message: 'Free up some space on your phone, then try again.',
  },
  unknown: {
    title: 'The restore didn’t finish',
    message: 'Check that the file is downloaded and your phone has free space, then try again.',
  },
} satisfies Record<string, Problem>;

/** `undefined` when the user cancelled. */
export function describeRestoreError(error: unknown): Problem | undefined {
  const reason = getBackupErrorReason(error);
  if (reason === 'cancelled') return undefined;
  const { title, message } = RESTORE_PROBLEMS[reason];
  return { title, message: `${message} Nothing on this phone has changed.` };
}
