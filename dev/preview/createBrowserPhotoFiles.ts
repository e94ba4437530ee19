import { createStore, del, entries, set } from 'idb-keyval';

import type { Clock } from '@/services/clock/Clock';

import {
  createFakePhotoFiles,
  type FakePhotoFiles,
  type StoredPhoto,
} from '../fakes/createFakePhotoFiles';

/**
 * The in-memory fake, mirrored to IndexedDB so that photos survive a page reload. A phone reads no
 * photo before its first screen, so the mirror is read when the app first lists or uses the files.
 */
export function createBrowserPhotoFiles(clock: Clock): FakePhotoFiles {
  const database = createStore('stipple-photos', 'files');
  const photos = new Map<string, StoredPhoto>();
  const photoFiles = createFakePhotoFiles(clock, photos);
  let loading: Promise<void> | undefined;

  async function loadPhotos(): Promise<void> {
    for (const [fileName, photo] of await entries<string, StoredPhoto>(database)) {
      photos.set(fileName, photo);
    }
  }

  function runAfterLoad<Result>(operation: () => Promise<Result>): Promise<Result> {
    loading ??= loadPhotos();
    return loading.then(operation);
  }

  async function persistAfter(write: () => Promise<void>, fileName: string): Promise<void> {
    await runAfterLoad(write);
    const photo = photos.get(fileName);
    await (photo ? set(fileName, photo, database) : del(fileName, database));
  }

  return {
    ...photoFiles,
    listFileNames: () => runAfterLoad(() => photoFiles.listFileNames()),
    getByteCount: (fileName, variant) =>
      runAfterLoad(() => photoFiles.getByteCount(fileName, variant)),
    getWriteTime: (fileName) => runAfterLoad(() => photoFiles.getWriteTime(fileName)),
    readBytes: (fileName, variant) => runAfterLoad(() => photoFiles.readBytes(fileName, variant)),
    importImage: (sourceUri, fileName) =>
      persistAfter(() => photoFiles.importImage(sourceUri, fileName), fileName),
    writeBytes: (fileName, variant, bytes) =>
      persistAfter(() => photoFiles.writeBytes(fileName, variant, bytes), fileName),
    deletePhoto: (fileName) => persistAfter(() => photoFiles.deletePhoto(fileName), fileName),
  };
}
