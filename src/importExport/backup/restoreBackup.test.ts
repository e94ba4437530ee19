import { PHOTO_VARIANTS } from '@/services/photoFiles/PhotoFiles';
import { cleanUpPhotoFiles, pausePhotoCleanup } from '@/store/photoCleanup';
import { selectDeviceState, updateDeviceState } from '@/store/settings';
import { toDataset } from '@/store/tables';
import {
  buildPhotoSession,
  createBackupBytes,
  createPhotoContext,
  previewBytes,
  RECOVERY_KEY,
  restoreBytes,
} from '@tests/support/backups';
import { createTestContext, loadContext, type TestContext } from '@tests/support/createTestContext';
import { buildSession, NOW } from '@tests/support/records';

import { getBackupErrorReason } from './BackupError';
import { confirmRecoveryKey, loadConfirmedRecoveryKey } from './recoveryKeyStorage';
import { restoreBackup } from './restoreBackup';

const HEALTH_SYNC_ENTRY = { id: 'sample', type: 'weight', version: 1 } as const;

let backupBytes: Uint8Array;
beforeAll(async () => {
  backupBytes = await createBackupBytes(await createPhotoContext({ first: [1], second: [2] }));
});

/** What a restart would find. */
async function readStoredState({ services }: TestContext) {
  const { photoFiles } = services;
  const photos = (await photoFiles.listFileNames()).flatMap((fileName) =>
    PHOTO_VARIANTS.map(async (variant) => [
      fileName,
      await photoFiles.readBytes(fileName, variant),
    ]),
  );
  const { store } = await loadContext(services);
  return { records: toDataset(store.getState()), photos: await Promise.all(photos) };
}

describe('the preview', () => {
  test('counts the contents of the backup and of the phone', async () => {
    const target = await createPhotoContext({ current: [9] });
    expect(await previewBytes(target, backupBytes)).toMatchObject({
      createdAt: NOW,
      backupCounts: { sessions: 2, photos: 2 },
      currentCounts: { sessions: 1, photos: 1 },
    });
  });

  test('counts the sessions that were added or edited after the backup', async () => {
    const editedSession = { ...buildPhotoSession('second'), updatedAt: NOW + 1 };
    const sessions = [buildPhotoSession('first'), editedSession, buildSession({ id: 'added' })];
    const preview = await previewBytes(await createTestContext({ sessions }), backupBytes);
    expect(preview.lostSessionCount).toBe(2);
  });

  test('changes nothing', async () => {
    const target = await createPhotoContext({ current: [9] });
    const expectedState = await readStoredState(target);
    await previewBytes(target, backupBytes);
    expect(await readStoredState(target)).toEqual(expectedState);
  });
});

describe('a successful restore', () => {
  test('deletes the photos of the replaced sessions', async () => {
    const target = await createPhotoContext({ current: [9] });
    await restoreBytes(target, backupBytes);
    expect(await target.services.photoFiles.listFileNames()).toEqual(['first.jpg', 'second.jpg']);
  });

  test('reproduces a photo that spans several frames', async () => {
    const bytes = Uint8Array.from({ length: 2_500_000 }, (_, index) => index % 251);
    const target = await createTestContext();
    await restoreBytes(target, await createBackupBytes(await createPhotoContext({ large: bytes })));
    const restoredBytes = await target.services.photoFiles.readBytes('large.jpg', 'full');
    expect(Buffer.from(restoredBytes ?? []).equals(bytes)).toBe(true);
  });

  test('reproduces a collection that spans several entries', async () => {
    const sessions = Array.from({ length: 1000 }, (_, index) => buildSession({ id: `${index}` }));
    const target = await createTestContext();
    await restoreBytes(target, await createBackupBytes(await createTestContext({ sessions })));
    expect(target.store.getState().sessions.records).toHaveLength(1000);
  });

  test('stores a photo under a new name when the phone has other content under its name', async () => {
    const target = await createPhotoContext({ first: [9] });
    await restoreBytes(target, backupBytes);
    const fileName = target.store.getState().sessions.getById('first')?.photos[0]?.filePath ?? '';
    expect(await target.services.photoFiles.readBytes(fileName, 'full')).toEqual(Uint8Array.of(1));
  });

  test('writes no photo that the phone already has', async () => {
    const target = await createPhotoContext({ first: [1], second: [2] });
    const writeBytes = jest.spyOn(target.services.photoFiles, 'writeBytes');
    await restoreBytes(target, backupBytes);
    expect(writeBytes).not.toHaveBeenCalled();
  });

  test('keeps staged photos when a cleanup runs meanwhile', async () => {
    const target = await createTestContext();
    const { photoFiles } = target.services;
    const { writeBytes } = photoFiles;
    photoFiles.writeBytes = (...args) => writeBytes(...args).then(() => cleanUpPhotoFiles(target));
    await restoreBytes(target, backupBytes);
    expect(await photoFiles.listFileNames()).toEqual(['first.jpg', 'second.jpg']);
  });

  test("keeps this phone's device state", async () => {
    const target = await createTestContext();
    await updateDeviceState(target, { appLock: true, lastBackupAt: 5 });
    const expectedState = selectDeviceState(target.store.getState());
    await restoreBytes(target, backupBytes);
    expect(selectDeviceState(target.store.getState())).toEqual(expectedState);
  });

  test("keeps this phone's health sync entries", async () => {
    const target = await createTestContext({ healthSyncEntries: [HEALTH_SYNC_ENTRY] });
    await restoreBytes(target, backupBytes);
    expect(target.store.getState().healthSyncEntries.records).toEqual([HEALTH_SYNC_ENTRY]);
  });

  test('adopts the recovery code on a phone that has none', async () => {
    const target = await createTestContext();
    await restoreBytes(target, backupBytes);
    expect(await loadConfirmedRecoveryKey(target.services)).toEqual(RECOVERY_KEY);
  });

  test("keeps the phone's own recovery code", async () => {
    const target = await createTestContext();
    await confirmRecoveryKey(target.services, new Uint8Array(16));
    await restoreBytes(target, backupBytes);
    expect(await loadConfirmedRecoveryKey(target.services)).toEqual(new Uint8Array(16));
  });
});

describe('an unsuccessful restore changes nothing', () => {
  let target: TestContext;
  let expectedState: unknown;
  beforeEach(async () => {
    // `first.jpg` is also in the backup, with other content.
    target = await createPhotoContext({ first: [9], current: [8] });
    expectedState = await readStoredState(target);
  });

  test('when it is cancelled at the last frame', async () => {
    const controller = new AbortController();
    const preview = await previewBytes(target, backupBytes);
    const { photoFiles } = target.services;
    const { writeBytes } = photoFiles;
    photoFiles.writeBytes = (fileName, variant, bytes) => {
      if (fileName === 'second.jpg' && variant === 'thumbnail') controller.abort();
      return writeBytes(fileName, variant, bytes);
    };
    await expect(
      restoreBackup(target, preview, { signal: controller.signal }),
    ).rejects.toMatchObject({ reason: 'cancelled' });
    expect(await readStoredState(target)).toEqual(expectedState);
  });

  test('when the photos would not fit', async () => {
    target.services.fileExchange.setCapacityBytes(backupBytes.length);
    expect(await restoreBytes(target, backupBytes).catch(getBackupErrorReason)).toBe('diskFull');
    expect(await readStoredState(target)).toEqual(expectedState);
  });

  test('when the disk fills up while staging', async () => {
    target.services.photoFiles.setStorageFull(true);
    expect(await restoreBytes(target, backupBytes).catch(getBackupErrorReason)).toBe('diskFull');
    expect(await readStoredState(target)).toEqual(expectedState);
  });

  test('when the records cannot be written', async () => {
    target.services.storage.setFailure('write');
    await expect(restoreBytes(target, backupBytes)).rejects.toThrow();
    expect(await readStoredState(target)).toEqual(expectedState);
  });
});

test('a failed restore deletes its staged photos while an open form pauses the cleanup', async () => {
  const target = await createTestContext();
  pausePhotoCleanup(target);
  target.services.storage.setFailure('write');
  await expect(restoreBytes(target, backupBytes)).rejects.toThrow();
  expect(await target.services.photoFiles.listFileNames()).toEqual([]);
});
