import { createPhotoFileReconciler } from '@/sync/createPhotoFileReconciler';
import { createTestContext } from '@tests/support/createTestContext';
import { buildPhoto, writePhotoFiles } from '@tests/support/photoFixtures';
import { buildSession, NOW } from '@tests/support/records';

import { deleteSessionPhoto } from './photoActions';
import { cleanUpPhotoFiles, pausePhotoCleanup } from './photoCleanup';
import { deleteSessions, saveSessions } from './sessionActions';
import { updateDeviceState } from './settings';

const STORED_SESSION = buildSession({ id: 'stored', photos: [buildPhoto('stored')] });
const UNSAVED_SESSION = buildSession({ id: 'unsaved', photos: [buildPhoto('unsaved')] });

/** `stored.jpg` is referenced by a session and `unsaved.jpg` is not. */
async function createContextWithFiles() {
  const context = await createTestContext({ sessions: [STORED_SESSION] });
  const { photoFiles } = context.services;
  await writePhotoFiles(photoFiles, ['stored.jpg', 'unsaved.jpg']);
  return { context, photoFiles };
}

test('deletes only the files that no session references', async () => {
  const { context, photoFiles } = await createContextWithFiles();

  await cleanUpPhotoFiles(context);

  expect(await photoFiles.listFileNames()).toEqual(['stored.jpg']);
});

test('keeps the file of a photo whose deletion could not be stored', async () => {
  const { context, photoFiles } = await createContextWithFiles();
  context.services.storage.setFailure('write');

  await expect(deleteSessionPhoto(context, 'stored', 'stored')).rejects.toThrow();
  await cleanUpPhotoFiles(context);

  expect(await photoFiles.listFileNames()).toEqual(['stored.jpg']);
});

test('keeps a file that a commit references while the cleanup is listing files', async () => {
  const { context, photoFiles } = await createContextWithFiles();
  jest.spyOn(photoFiles, 'listFileNames').mockImplementationOnce(async () => {
    await saveSessions(context, [UNSAVED_SESSION]);
    return ['stored.jpg', 'unsaved.jpg'];
  });

  await cleanUpPhotoFiles(context);

  expect(await photoFiles.listFileNames()).toEqual(['stored.jpg', 'unsaved.jpg']);
});

describe('pausePhotoCleanup', () => {
  test('keeps unreferenced files and temporary images', async () => {
    const { context, photoFiles } = await createContextWithFiles();
    const deleteTemporaryImages = jest.spyOn(photoFiles, 'deleteTemporaryImages');

    pausePhotoCleanup(context);
    await cleanUpPhotoFiles(context);

    expect(await photoFiles.listFileNames()).toEqual(['stored.jpg', 'unsaved.jpg']);
    expect(deleteTemporaryImages).not.toHaveBeenCalled();
  });

  test('interrupts a cleanup that has already started', async () => {
    const { context, photoFiles } = await createContextWithFiles();

    const cleanup = cleanUpPhotoFiles(context);
    pausePhotoCleanup(context);
    await cleanup;

    expect(await photoFiles.listFileNames()).toEqual(['stored.jpg', 'unsaved.jpg']);
  });

  test('deletes unreferenced files when it ends', async () => {
    const { context, photoFiles } = await createContextWithFiles();

    await pausePhotoCleanup(context)();

    expect(await photoFiles.listFileNames()).toEqual(['stored.jpg']);
  });

  test('ending one pause twice does not end another', async () => {
    const { context, photoFiles } = await createContextWithFiles();
    const resumeCleanup = pausePhotoCleanup(context);
    pausePhotoCleanup(context);

    await resumeCleanup();
    await resumeCleanup();

    expect(await photoFiles.listFileNames()).toEqual(['stored.jpg', 'unsaved.jpg']);
  });

  test('keeps the files of a save that is still being written when it ends', async () => {
    const { context, photoFiles } = await createContextWithFiles();
    const resumeCleanup = pausePhotoCleanup(context);

    await Promise.all([saveSessions(context, [UNSAVED_SESSION]), resumeCleanup()]);

    expect(await photoFiles.listFileNames()).toEqual(['stored.jpg', 'unsaved.jpg']);
  });
});

describe('after a recovery', () => {
  async function createRecoveredContext() {
    const { context, photoFiles } = await createContextWithFiles();
    await updateDeviceState(context, { recoveredAt: NOW + 1000 });
    context.services.clock.setNow(NOW + 2000);
    return { context, photoFiles };
  }

  test('keeps an unreferenced file that was written before it', async () => {
    const { context, photoFiles } = await createRecoveredContext();

    await cleanUpPhotoFiles(context);

    expect(await photoFiles.listFileNames()).toEqual(['stored.jpg', 'unsaved.jpg']);
  });

  test('keeps an unreferenced file with an unknown write time', async () => {
    const { context, photoFiles } = await createRecoveredContext();
    jest.spyOn(photoFiles, 'getWriteTime').mockResolvedValue(undefined);

    await cleanUpPhotoFiles(context);

    expect(await photoFiles.listFileNames()).toEqual(['stored.jpg', 'unsaved.jpg']);
  });

  test('deletes an unreferenced file that was written after it', async () => {
    const { context, photoFiles } = await createRecoveredContext();
    await writePhotoFiles(photoFiles, ['later.jpg']);

    await cleanUpPhotoFiles(context);

    expect(await photoFiles.listFileNames()).toEqual(['stored.jpg', 'unsaved.jpg']);
  });

  test('deletes the older file of a session that the user deletes', async () => {
    const { context, photoFiles } = await createRecoveredContext();
    await cleanUpPhotoFiles(context);

    await deleteSessions(context, ['stored']);
    await cleanUpPhotoFiles(context);

    expect(await photoFiles.listFileNames()).toEqual(['unsaved.jpg']);
  });
});

describe('createPhotoFileReconciler', () => {
  async function createLaunchedReconciler() {
    const { context, photoFiles } = await createContextWithFiles();
    const reconciler = createPhotoFileReconciler();
    await reconciler.reconcile(context, new Set(['launch']));
    const reconcileChange = () => reconciler.reconcile(context, new Set(['recordChange']));
    return { context, photoFiles, reconcileChange };
  }

  test('deletes the files of a deleted session', async () => {
    const { context, photoFiles, reconcileChange } = await createLaunchedReconciler();

    await deleteSessions(context, ['stored']);
    await reconcileChange();

    expect(await photoFiles.listFileNames()).toEqual([]);
  });

  test('lists no files after the save of a session without photos', async () => {
    const { context, photoFiles, reconcileChange } = await createLaunchedReconciler();
    const listFileNames = jest.spyOn(photoFiles, 'listFileNames');

    await saveSessions(context, [buildSession({ id: 'without-photos' })]);
    await reconcileChange();

    expect(listFileNames).not.toHaveBeenCalled();
  });
});
