import type { Timestamp } from '@/domain/records/fields';

export interface TemporaryImage {
  uri: string;
  /** Absent when the image carries no capture date. */
  takenAt?: Timestamp;
}

/** The system refused access to the photo library. */
export class PhotoLibraryDeniedError extends Error {}

export interface PhotoLibrary {
  /**
   * Opens the system picker. Resolves to an empty array when the user cancels.
   * May reject with `PhotoLibraryDeniedError`.
   */
  pickImages(maxImageCount: number): Promise<TemporaryImage[]>;
  /** Returns, once, a selection that was made while Android had destroyed the app's activity. */
  takePendingImages(): Promise<TemporaryImage[]>;
}
