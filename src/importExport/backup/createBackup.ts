import { utf8ToBytes } from '@noble/hashes/utils.js';

import { toLocalDate, toTimeOfDay } from '@/domain/localDate';
import { scaleProgress } from '@/domain/progressListener';
import type { IdentifiedRecord } from '@/domain/records/collections';
import type { Timestamp } from '@/domain/records/fields';
import { listPhotoFileNames } from '@/domain/session';
import type { FileWriter, TemporaryFile } from '@/services/fileExchange/FileExchange';
import { PHOTO_VARIANTS, type PhotoVariant } from '@/services/photoFiles/PhotoFiles';
import type { Services } from '@/services/Services';
import { FORMAT_VERSION } from '@/storage/format';
import type { AppContext } from '@/store/AppContext';
import { pausePhotoCleanup } from '@/store/photoCleanup';
import { toDataset } from '@/store/tables';

import { assertNotAborted, type TaskOptions } from '../TaskOptions';

import {
  BACKUP_COLLECTION_NAMES,
  countContents,
  getPhotoEntryName,
  getRecordsEntryName,
  MANIFEST_ENTRY_NAME,
  type BackupRecords,
  type ContentCounts,
} from './backupContents';
import { assertAvailableSpace } from './BackupError';
import { writeEndEntry, writeEntry } from './entries';
import { createFrameWriter } from './frames';
import { readBackup } from './readBackup';
import type { RecoveryKey } from './recoveryCode';

/** In UTF-16 code units. Small enough that validating one batch does not stall the interface. */
const RECORD_BATCH_LENGTH = 64_000;
/** Weights a record against photo bytes in the progress. */
const ESTIMATED_RECORD_BYTES = 400;
/** The rest of the progress is reading the file back. */
const WRITE_PROGRESS_SHARE = 0.5;

export interface CreatedBackup {
  file: TemporaryFile;
  createdAt: Timestamp;
  counts: ContentCounts;
  /** Photos that a session references but whose file is gone from this phone. */
  missingPhotoCount: number;
}

interface StoredPhoto {
  fileName: string;
  variant: PhotoVariant;
  byteCount: number;
}

interface BackupPlan {
  recoveryKey: RecoveryKey;
  createdAt: Timestamp;
  records: BackupRecords;
  photos: StoredPhoto[];
}

/**
 * Writes a temporary file and reads it back as a restore would, so a backup that resolves can be
 * restored. The caller deletes the file; a rejection leaves none.
 */
export async function createBackup(
  context: AppContext,
  recoveryKey: RecoveryKey,
  { signal, onProgress }: TaskOptions = {},
): Promise<CreatedBackup> {
  const { services, store } = context;
  const { fileExchange } = services;
  const createdAt = services.clock.getNow();
  const records = toDataset(store.getState());
  const name = `Stipple-${toLocalDate(createdAt)}-${toTimeOfDay(createdAt).replace(':', '')}.stipple`;

  const resumePhotoCleanup = pausePhotoCleanup(context);
  let writer: FileWriter | undefined;
  try {
    const photos = await listStoredPhotos(services, records);
    assertAvailableSpace(sumPhotoBytes(photos), fileExchange.getAvailableBytes());

    writer = fileExchange.createFile(name);
    const plan = { recoveryKey, createdAt, records, photos };
    const sizeBytes = await writeBackup(services, writer, plan, {
      signal,
      onProgress: scaleProgress(onProgress, 0, WRITE_PROGRESS_SHARE),
    });

    const file = { uri: writer.uri, name, sizeBytes };
    const counts = countContents(records);
    let includedPhotoCount = 0;
    await readBackup(
      services,
      { file, recoveryKey },
      {
        signal,
        onProgress: scaleProgress(onProgress, WRITE_PROGRESS_SHARE, 1),
        async onPhoto({ variant }) {
          if (variant === 'full') includedPhotoCount += 1;
        },
      },
    );
    return {
      file,
      createdAt,
      counts: { ...counts, photos: includedPhotoCount },
      missingPhotoCount: counts.photos - includedPhotoCount,
    };
  } catch (error) {
    if (writer) fileExchange.deleteFile(writer.uri);
    throw error;
  } finally {
    await resumePhotoCleanup();
  }
}

/** Closes `writer` and returns the size of the file. */
async function writeBackup(
  { cipher, photoFiles }: Services,
  writer: FileWriter,
  { recoveryKey, createdAt, records, photos }: BackupPlan,
  { signal, onProgress }: TaskOptions,
): Promise<number> {
  const recordCount = BACKUP_COLLECTION_NAMES.reduce((sum, name) => sum + records[name].length, 0);
  const totalWork = recordCount * ESTIMATED_RECORD_BYTES + sumPhotoBytes(photos);
  let completedWork = 0;

  try {
    const frames = await createFrameWriter(writer, cipher, recoveryKey);
    const appendEntry = async (name: string, content: Uint8Array, work: number) => {
      assertNotAborted(signal);
      await writeEntry(frames, { name, content });
      completedWork += work;
      await onProgress?.(completedWork / totalWork);
    };

    const manifest = JSON.stringify({ formatVersion: FORMAT_VERSION, createdAt });
    await appendEntry(MANIFEST_ENTRY_NAME, utf8ToBytes(manifest), 0);
    for (const name of BACKUP_COLLECTION_NAMES) {
      for (const batch of serializeInBatches(records[name])) {
        const content = utf8ToBytes(`[${batch.join(',')}]`);
        await appendEntry(
          getRecordsEntryName(name),
          content,
          batch.length * ESTIMATED_RECORD_BYTES,
        );
      }
    }
    for (const { fileName, variant, byteCount } of photos) {
      const bytes = await photoFiles.readBytes(fileName, variant);
      if (bytes) await appendEntry(getPhotoEntryName(fileName, variant), bytes, byteCount);
    }
    await writeEndEntry(frames);
    return frames.getOffset();
  } finally {
    writer.close();
  }
}

function* serializeInBatches(records: readonly IdentifiedRecord[]): Generator<string[]> {
  let batch: string[] = [];
  let batchLength = 0;
  for (const record of records) {
    const json = JSON.stringify(record);
    batch.push(json);
    batchLength += json.length;
    if (batchLength >= RECORD_BATCH_LENGTH) {
      yield batch;
      batch = [];
      batchLength = 0;
    }
  }
  if (batch.length > 0) yield batch;
}

async function listStoredPhotos({ photoFiles }: Services, { sessions }: BackupRecords) {
  const photos: StoredPhoto[] = [];
  for (const fileName of listPhotoFileNames(sessions)) {
    for (const variant of PHOTO_VARIANTS) {
      const byteCount = await photoFiles.getByteCount(fileName, variant);
      if (byteCount !== undefined) photos.push({ fileName, variant, byteCount });
    }
  }
  return photos;
}

function sumPhotoBytes(photos: readonly StoredPhoto[]): number {
  return photos.reduce((sum, photo) => sum + photo.byteCount, 0);
}
