import type { Timestamp } from '@/domain/records/fields';
import type { AppContext } from '@/store/AppContext';
import { toDataset } from '@/store/tables';

import type { TaskOptions } from '../TaskOptions';

import { countContents, type ContentCounts } from './backupContents';
import { readBackup, type BackupSource } from './readBackup';

export interface RestorePreview {
  source: BackupSource;
  createdAt: Timestamp;
  backupCounts: ContentCounts;
  currentCounts: ContentCounts;
  /** Sessions on this phone that the backup lacks or holds in an older version. */
  lostSessionCount: number;
  /** Photos that the backup's sessions reference but that it has no file for. */
  missingPhotoCount: number;
  /** File names that the backup and this phone both use, for different content. */
  conflictingFileNames: ReadonlySet<string>;
  /** The size of the photos that this phone does not have yet. */
  requiredBytes: number;
}

/** Verifies the whole file and compares it with this phone. Changes nothing. */
export async function previewRestore(
  { services, store }: AppContext,
  source: BackupSource,
  options: TaskOptions = {},
): Promise<RestorePreview> {
  const conflictingFileNames = new Set<string>();
  let requiredBytes = 0;
  let includedPhotoCount = 0;

  const { createdAt, records } = await readBackup(services, source, {
    ...options,
    async onPhoto({ fileName, variant, bytes }) {
      if (variant === 'full') includedPhotoCount += 1;
      const currentBytes = await services.photoFiles.readBytes(fileName, variant);
      if (currentBytes && areBytesEqual(currentBytes, bytes)) return;
      if (currentBytes) conflictingFileNames.add(fileName);
      requiredBytes += bytes.length;
    },
  });

  const currentRecords = toDataset(store.getState());
  const updateTimesById = new Map(records.sessions.map(({ id, updatedAt }) => [id, updatedAt]));
  const lostSessions = currentRecords.sessions.filter(
    ({ id, updatedAt }) => updatedAt > (updateTimesById.get(id) ?? -Infinity),
  );
  const backupCounts = countContents(records);
  return {
    source,
    createdAt,
    backupCounts: { ...backupCounts, photos: includedPhotoCount },
    currentCounts: countContents(currentRecords),
    lostSessionCount: lostSessions.length,
    missingPhotoCount: backupCounts.photos - includedPhotoCount,
    conflictingFileNames,
    requiredBytes,
  };
}

function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index += 1) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}
