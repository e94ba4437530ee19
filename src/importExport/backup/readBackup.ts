import { z } from 'zod/v3';

import type { IdentifiedRecord } from '@/domain/records/collections';
import { timestampSchema, type Timestamp } from '@/domain/records/fields';
import { RECORD_SCHEMAS, type PortableCollectionName } from '@/domain/records/recordSchemas';
import { listPhotoFileNames } from '@/domain/session';
import type { TemporaryFile } from '@/services/fileExchange/FileExchange';
import { PHOTO_VARIANTS, type PhotoVariant } from '@/services/photoFiles/PhotoFiles';
import type { Services } from '@/services/Services';
import { FORMAT_VERSION } from '@/storage/format';

import { assertNotAborted, type TaskOptions } from '../TaskOptions';

import {
  BACKUP_COLLECTION_NAMES,
  getPhotoEntryName,
  getRecordsEntryName,
  MANIFEST_ENTRY_NAME,
  type BackupRecords,
} from './backupContents';
import { BackupError } from './BackupError';
import { readEntry, type Entry } from './entries';
import { createFrameReader, readHeader } from './frames';
import type { RecoveryKey } from './recoveryCode';

export interface BackupSource {
  file: TemporaryFile;
  recoveryKey: RecoveryKey;
}

export interface BackupPhoto {
  fileName: string;
  variant: PhotoVariant;
  bytes: Uint8Array;
}

interface ReadOptions extends TaskOptions {
  /** Runs before the rest of the file has verified. The photo is not kept afterwards. */
  onPhoto?: (photo: BackupPhoto) => Promise<void>;
}

const versionSchema = z.object({ formatVersion: z.number() });
const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: timestampSchema,
});

/** Throws unless `file` starts like a backup that this version reads. Needs no key. */
export function assertBackupHeader({ fileExchange }: Services, file: TemporaryFile): void {
  const reader = fileExchange.openFile(file.uri);
  try {
    readHeader(reader);
  } finally {
    reader.close();
  }
}

/** Resolves only when every frame has verified and every record has validated. */
export async function readBackup(
  { fileExchange, cipher }: Services,
  { file, recoveryKey }: BackupSource,
  { signal, onProgress, onPhoto }: ReadOptions = {},
): Promise<{ createdAt: Timestamp; records: BackupRecords }> {
  const reader = fileExchange.openFile(file.uri);
  try {
    const frames = await createFrameReader(reader, cipher, recoveryKey);
    const readNextEntry = async () => {
      const entry = await readEntry(frames);
      await onProgress?.(frames.getOffset() / file.sizeBytes);
      assertNotAborted(signal);
      return entry;
    };

    const { createdAt } = parseManifest(await readNextEntry());

    const collector = createRecordCollector();
    let entry = await readNextEntry();
    while (entry && collector.addEntry(entry)) entry = await readNextEntry();
    const records = collector.getRecords();

    const unreadPhotos = indexPhotosByEntryName(records);
    for (; entry; entry = await readNextEntry()) {
      // The file name comes from a validated record and never from the entry, so it has no path.
      const photo = unreadPhotos.get(entry.name);
      if (!photo) throw new BackupError('invalidRecord', `Unexpected entry ${entry.name}`);
      unreadPhotos.delete(entry.name);
      await onPhoto?.({ ...photo, bytes: entry.content });
    }
    return { createdAt, records };
  } finally {
    reader.close();
  }
}

function parseManifest(entry: Entry | undefined) {
  if (entry?.name !== MANIFEST_ENTRY_NAME) {
    throw new BackupError('damaged', `First entry is ${entry?.name}, expected the manifest`);
  }
  const { formatVersion } = parseEntry(entry, versionSchema);
  if (formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      'newerVersion',
      `formatVersion ${formatVersion} exceeds ${FORMAT_VERSION}`,
    );
  }
  return parseEntry(entry, manifestSchema);
}

function createRecordCollector() {
  const recordsByCollection = new Map<PortableCollectionName, Map<string, IdentifiedRecord>>();
  return {
    /** Returns false, and adds nothing, when `entry` does not hold records. */
    addEntry(entry: Entry): boolean {
      const name = BACKUP_COLLECTION_NAMES.find((name) => getRecordsEntryName(name) === entry.name);
      if (!name) return false;
      const recordsById = recordsByCollection.get(name) ?? new Map<string, IdentifiedRecord>();
      recordsByCollection.set(name, recordsById);
      for (const record of parseEntry<IdentifiedRecord[]>(entry, z.array(RECORD_SCHEMAS[name]))) {
        if (recordsById.has(record.id)) {
          throw new BackupError('invalidRecord', `Duplicate id ${record.id} in ${name}`);
        }
        recordsById.set(record.id, record);
      }
      return true;
    },

    getRecords(): BackupRecords {
      const collections = BACKUP_COLLECTION_NAMES.map((name) => [
        name,
        [...(recordsByCollection.get(name)?.values() ?? [])],
      ]);
      return Object.fromEntries(collections) as BackupRecords;
    },
  };
}

function indexPhotosByEntryName({ sessions }: BackupRecords) {
  const photos = new Map<string, Omit<BackupPhoto, 'bytes'>>();
  for (const fileName of listPhotoFileNames(sessions)) {
    for (const variant of PHOTO_VARIANTS) {
      photos.set(getPhotoEntryName(fileName, variant), { fileName, variant });
    }
  }
  return photos;
}

function parseEntry<Value>(entry: Entry, schema: z.ZodType<Value, z.ZodTypeDef, unknown>): Value {
  try {
    return schema.parse(
      JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(entry.content)),
    );
  } catch (error) {
    throw new BackupError('invalidRecord', `Entry ${entry.name} is invalid: ${String(error)}`);
  }
}
