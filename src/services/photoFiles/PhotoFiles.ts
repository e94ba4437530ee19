import type { Timestamp } from '@/domain/records/fields';

export const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** A photo could not be written because the device has no free storage. */
export class StorageFullError extends Error {}

/**
 * The photo directory in the app's sandbox. `fileName` is a photo record's `filePath`. The content
 * of a file name never changes. Call `pausePhotoCleanup` before writing a file that no stored
 * session references yet.
 */
export interface PhotoFiles {
  /**
   * Re-encodes a temporary image from the camera or picker as two JPEGs without metadata.
   * On rejection neither variant exists. May reject with `StorageFullError`.
   */
  importImage(sourceUri: string, fileName: string): Promise<void>;
  /** For display only: the URI changes between app versions. The file may be missing. */
  getUri(fileName: string, variant: PhotoVariant): string;
  /** Every file name of which at least one variant exists. */
  listFileNames(): Promise<string[]>;
  /** `undefined` when the file is missing. */
  getByteCount(fileName: string, variant: PhotoVariant): Promise<number | undefined>;
  /** When the file was written on this device, if known. */
  getWriteTime(fileName: string): Promise<Timestamp | undefined>;
  /** `undefined` when the file is missing. */
  readBytes(fileName: string, variant: PhotoVariant): Promise<Uint8Array | undefined>;
  /** A failed write leaves an existing file intact. May reject with `StorageFullError`. */
  writeBytes(fileName: string, variant: PhotoVariant, bytes: Uint8Array): Promise<void>;
  /** Deletes both variants. A missing file is not an error. */
  deletePhoto(fileName: string): Promise<void>;
  /** Deletes the cache copies that the camera, the picker and the encoder leave behind. */
  deleteTemporaryImages(): Promise<void>;
}
