import { selectDeviceState } from '@/store/settings';
import { createPhotoContext, RECOVERY_KEY } from '@tests/support/backups';
import { loadContext, type TestContext } from '@tests/support/createTestContext';

import { confirmRecoveryKey, loadConfirmedRecoveryKey } from './backup/recoveryKeyStorage';
import { deleteAllData } from './deleteAllData';

let context: TestContext;
beforeEach(async () => {
  context = await createPhotoContext({ 'private-session': [1] });
  await confirmRecoveryKey(context.services, RECOVERY_KEY);
  await context.store.refreshSnapshot();
});

const deleteAll = () => deleteAllData(context, { includesHealthSamples: false });

test.each(['storage', 'snapshotStorage'] as const)('leaves no record in %s', async (name) => {
  await deleteAll();
  const storage = context.services[name];
  expect((await storage.getValues(await storage.getKeys())).join()).not.toContain('private');
});

test('deletes the photo files', async () => {
  await deleteAll();
  expect(await context.services.photoFiles.listFileNames()).toEqual([]);
});

test('deletes the recovery code', async () => {
  await deleteAll();
  expect(await loadConfirmedRecoveryKey(context.services)).toBeUndefined();
});

test('deletes no health sample unless asked to', async () => {
  const entry = { id: 'sample', type: 'weight', version: 1 } as const;
  await context.store.commit(() => ({ healthSyncEntries: { put: [entry] } }));
  await context.services.health.requestAccess();
  const deleteSamples = jest.spyOn(context.services.health, 'deleteSamples');
  await deleteAll();
  expect(deleteSamples).not.toHaveBeenCalled();
});

test('clears the caches', async () => {
  context.services.fileExchange.createFile('sessions.csv');
  await deleteAll();
  expect(context.services.fileExchange.getTemporaryFileNames()).toEqual([]);
});

test('keeps only the cached subscription, in a storage that still loads', async () => {
  const { entitlement } = selectDeviceState(context.store.getState());
  await deleteAll();
  const { store } = await loadContext(context.services);
  expect(selectDeviceState(store.getState())).toEqual({ id: 'deviceState', entitlement });
});

test('erases the records and reports the part when reminders cannot be removed', async () => {
  jest.spyOn(context.services.notifier, 'getPendingNotifications').mockRejectedValue(new Error());
  expect(await deleteAll()).toEqual(['reminders']);
  expect(context.store.getState().sessions.records).toEqual([]);
});

test('reports the files when the replaced records stay in the storage', async () => {
  jest.spyOn(context.services.storage, 'removeValues').mockRejectedValue(new Error());
  expect(await deleteAll()).toEqual(['files']);
});

test('keeps the notifications when the records cannot be erased', async () => {
  const { notifier, storage } = context.services;
  await notifier.schedule('reminder', 1, { title: '', body: '', target: { kind: 'today' } });
  storage.setFailure('write');
  await expect(deleteAll()).rejects.toThrow();
  expect(await notifier.getPendingNotifications()).toHaveLength(1);
});

test('keeps the photos and the recovery code when the records cannot be erased', async () => {
  context.services.storage.setFailure('write');
  await expect(deleteAll()).rejects.toThrow();
  expect(await context.services.photoFiles.listFileNames()).toEqual(['private-session.jpg']);
  expect(await loadConfirmedRecoveryKey(context.services)).toEqual(RECOVERY_KEY);
});
