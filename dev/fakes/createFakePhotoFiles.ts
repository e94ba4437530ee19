import { base64 } from '@scure/base';

import type { Timestamp } from '@/domain/records/fields';
import type { Clock } from '@/services/clock/Clock';
import {
  PHOTO_VARIANTS,
  StorageFullError,
  type PhotoFiles,
  type PhotoVariant,
} from '@/services/photoFiles/PhotoFiles';

export interface StoredPhoto extends Partial<Record<PhotoVariant, Uint8Array>> {
  writeTime: Timestamp;
}

export interface FakePhotoFiles extends PhotoFiles {
  /** While true, every write rejects with `StorageFullError`. */
  setStorageFull(isFull: boolean): void;
}

const FIRST_BYTES = { svg: 0x3c, png: 0x89 };
const MISSING_FILE_URI = 'data:image/jpeg;base64,AA==';

/** Holds the files in memory. `importImage` accepts base64 data URIs and stores them unchanged. */
export function createFakePhotoFiles(
  clock: Pick<Clock, 'getNow'> = { getNow: Date.now },
  photos = new Map<string, StoredPhoto>(),
): FakePhotoFiles {
  let isStorageFull = false;

  function storeBytes(fileName: string, variant: PhotoVariant, bytes: Uint8Array) {
    if (isStorageFull) throw new StorageFullError(`Cannot write ${fileName}: storage is full`);
    photos.set(fileName, { ...photos.get(fileName), [variant]: bytes, writeTime: clock.getNow() });
  }

  return {
    async importImage(sourceUri, fileName) {
      const [, encodedImage] = sourceUri.split(';base64,');
      if (!encodedImage) throw new Error(`sourceUri ${sourceUri} is not a base64 data URI`);
      const bytes = base64.decode(encodedImage);
      for (const variant of PHOTO_VARIANTS) storeBytes(fileName, variant, bytes);
    },
    getUri(fileName, variant) {
      const bytes = photos.get(fileName)?.[variant];
      return bytes ? toDataUri(bytes) : MISSING_FILE_URI;
    },
    listFileNames: async () => [...photos.keys()],
    getByteCount: async (fileName, variant) => photos.get(fileName)?.[variant]?.length,
    getWriteTime: async (fileName) => photos.get(fileName)?.writeTime,
    readBytes: async (fileName, variant) => photos.get(fileName)?.[variant],
    writeBytes: async (fileName, variant, bytes) => storeBytes(fileName, variant, bytes.slice()),
    deletePhoto: async (fileName) => void photos.delete(fileName),
    deleteTemporaryImages: async () => undefined,
    setStorageFull: (isFull) => void (isStorageFull = isFull),
  };
}

export function toDataUri(bytes: Uint8Array): string {
  return `data:${detectMediaType(bytes)};base64,${base64.encode(bytes)}`;
}

function detectMediaType(bytes: Uint8Array): string {
  if (bytes[0] === FIRST_BYTES.svg) return 'image/svg+xml';
  return bytes[0] === FIRST_BYTES.png ? 'image/png' : 'image/jpeg';
}
