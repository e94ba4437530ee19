import { createStore, del, entries, set } from 'idb-keyval';

import type { Clock } from '@/services/clock/Clock';

import {
  createFakePhotoFiles,
  type FakePhotoFiles,
  type StoredPhoto,
} from '../fakes/createFakePhotoFiles';

/** The in-memory fake, mirrored to IndexedDB so that photos survive a page reload. */
export async function createBrowserPhotoFiles(clock: Clock): Promise<FakePhotoFiles> {
  const database = createStore('stipple-photos', 'files');
  const photos = new Map(await entries<string, StoredPhoto>(database));
  const photoFiles = createFakePhotoFiles(clock, photos);

  async function persistAfter(write: Promise<void>, fileName: string): Promise<void> {
    await write;
    const photo = photos.get(fileName);
    await (photo ? set(fileName, photo, database) : del(fileName, database));
  }

  return {
    ...photoFiles,
    importImage: (sourceUri, fileName) =>
      persistAfter(photoFiles.importImage(sourceUri, fileName), fileName),
    writeBytes: (fileName, variant, bytes) =>
      persistAfter(photoFiles.writeBytes(fileName, variant, bytes), fileName),
    deletePhoto: (fileName) => persistAfter(photoFiles.deletePhoto(fileName), fileName),
  };
}
