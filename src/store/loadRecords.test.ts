import { EMPTY_DATASET } from '@/domain/records/collections';
import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';
import { createTestContext, loadContext } from '@tests/support/createTestContext';
import { buildSession, buildVial, NOW } from '@tests/support/records';

import { loadRecords, recoverRecords } from './loadRecords';
import { saveSessions } from './sessionActions';
import { selectDeviceState, updateDeviceState } from './settings';

const SESSION_COUNT = 300;

/** Stores one vial and three partitions of sessions. */
async function createStoredContext() {
  const sessions = Array.from({ length: SESSION_COUNT }, (_, index) =>
    buildSession({ id: `session-${index}` }),
  );
  return createTestContext({ sessions, vials: [buildVial()] });
}

async function createSnapshotContext() {
  const context = await createStoredContext();
  await context.store.refreshSnapshot();
  return context;
}

async function findKey({ storage }: FakeServices, suffix: string): Promise<string> {
  const key = (await storage.getKeys()).find((candidate) => candidate.endsWith(suffix));
  if (!key) throw new Error(`No key ends with ${suffix}`);
  return key;
}

async function getRecoveryPlan(services: FakeServices) {
  const result = await loadRecords(services);
  if (result.status !== 'failed') throw new Error(`loadRecords returned status ${result.status}`);
  return result.recoveryPlan;
}

async function recoverDeviceState(services: FakeServices) {
  await recoverRecords(services, await getRecoveryPlan(services));
  return selectDeviceState((await loadContext(services)).store.getState());
}

describe('loadRecords', () => {
  test('treats empty storage as a fresh install', async () => {
    expect((await loadRecords(createFakeServices())).status).toBe('loaded');
  });

  test('fails on empty storage beside a snapshot', async () => {
    const { services } = await createSnapshotContext();
    await services.storage.clear();

    expect((await loadRecords(services)).status).toBe('failed');
  });

  test('fails on empty storage beside a photo file', async () => {
    const services = createFakeServices();
    await services.photoFiles.writeBytes('photo.jpg', 'full', new Uint8Array([1]));

    expect((await loadRecords(services)).status).toBe('failed');
  });

  test.each(['[{"id":"sess', '{}', ''])('fails on the partition value %p', async (value) => {
    const { services } = await createStoredContext();
    await services.storage.setValue(await findKey(services, 'sessions.1'), value);

    expect((await loadRecords(services)).status).toBe('failed');
  });

  test.each(['manifest', 'sessions.0', 'vials.0'])(
    'fails when the key %s is missing',
    async (suffix) => {
      const { services } = await createSnapshotContext();
      await services.storage.removeValues([await findKey(services, suffix)]);

      expect((await loadRecords(services)).status).toBe('failed');
    },
  );

  test('loads although the snapshot is unreadable', async () => {
    const { services } = await createSnapshotContext();
    services.snapshotStorage.setFailure('read');

    expect((await loadRecords(services)).status).toBe('loaded');
  });

  test('refuses a newer format version', async () => {
    const { services } = await createStoredContext();
    await services.storage.setValue('manifest', '{"formatVersion":2}');

    expect((await loadRecords(services)).status).toBe('newerFormat');
  });

  test('writes nothing after a failed load', async () => {
    const { services } = await createSnapshotContext();
    await services.storage.setValue(await findKey(services, 'sessions.1'), 'corrupt');
    const onOperation = jest.fn<boolean, [operation: string]>(() => false);
    services.storage.failWhen(onOperation);
    services.snapshotStorage.failWhen(onOperation);

    await loadRecords(services);

    expect(new Set(onOperation.mock.calls.map(([operation]) => operation))).toEqual(
      new Set(['read']),
    );
  });
});

describe('recovery', () => {
  test('offers every record of the snapshot, with its date, when the storage is empty', async () => {
    const { services } = await createSnapshotContext();
    await services.storage.clear();

    const { dataset, ...summary } = await getRecoveryPlan(services);

    expect(dataset.sessions).toHaveLength(SESSION_COUNT);
    expect(summary).toMatchObject({ snapshotSavedAt: NOW, lostPartitionCount: 0 });
  });

  test('keeps a readable partition that is newer than the snapshot', async () => {
    const context = await createSnapshotContext();
    await saveSessions(context, [buildSession({ id: 'after-snapshot' })]);
    await context.services.storage.setValue(
      await findKey(context.services, 'sessions.0'),
      'corrupt',
    );

    expect((await getRecoveryPlan(context.services)).dataset.sessions).toHaveLength(
      SESSION_COUNT + 1,
    );
  });

  test('counts a partition that is readable nowhere', async () => {
    const { services } = await createStoredContext();
    await services.storage.setValue(await findKey(services, 'sessions.0'), 'corrupt');

    expect((await getRecoveryPlan(services)).lostPartitionCount).toBe(1);
  });

  test('finds the records without any manifest', async () => {
    const { services } = await createStoredContext();
    await services.storage.removeValues(['manifest']);

    expect((await getRecoveryPlan(services)).dataset.sessions).toHaveLength(SESSION_COUNT);
  });

  test('stores the recovered records for the next launch', async () => {
    const { services } = await createSnapshotContext();
    await services.storage.clear();
    await recoverRecords(services, await getRecoveryPlan(services));

    expect((await loadContext(services)).store.getState().sessions.records).toHaveLength(
      SESSION_COUNT,
    );
  });

  test.each(['[null]', '[{"id":"vial-1"},7]'])(
    'replaces the partition value %p from the snapshot',
    async (value) => {
      const { services } = await createSnapshotContext();
      await services.storage.setValue(await findKey(services, 'vials.0'), value);
      await services.storage.removeValues(['manifest']);

      expect((await getRecoveryPlan(services)).dataset.vials).toEqual([buildVial()]);
    },
  );

  test('keeps the valid records of a damaged partition that has no snapshot', async () => {
    const { services } = await createStoredContext();
    const value = JSON.stringify([null, buildVial()]);
    await services.storage.setValue(await findKey(services, 'vials.0'), value);

    expect(await getRecoveryPlan(services)).toMatchObject({
      dataset: { vials: [buildVial()] },
      lostPartitionCount: 1,
    });
  });

  test.each(['corrupt', '{"vials":{"put":[null]}}'])(
    'counts the journal value %p as lost',
    async (value) => {
      const { services } = await createStoredContext();
      const journalKey = (await findKey(services, 'vials.0')).replace('vials.0', 'journal');
      await services.storage.setValue(journalKey, value);

      expect((await getRecoveryPlan(services)).lostPartitionCount).toBe(1);
    },
  );

  test('replaces nothing once the storage is readable again', async () => {
    const { services } = await createStoredContext();
    services.storage.setFailure('read');
    const emptyPlan = await getRecoveryPlan(services);
    services.storage.setFailure();
    await recoverRecords(services, emptyPlan);

    expect((await loadContext(services)).store.getState().sessions.records).toHaveLength(
      SESSION_COUNT,
    );
  });

  test('offers a new plan once the snapshot is readable again', async () => {
    const { services } = await createSnapshotContext();
    await services.storage.clear();
    services.snapshotStorage.setFailure('read');
    const emptyPlan = await getRecoveryPlan(services);
    services.snapshotStorage.setFailure();

    expect(await recoverRecords(services, emptyPlan)).toMatchObject({
      status: 'failed',
      recoveryPlan: { dataset: { vials: [buildVial()] } },
    });
  });

  test.each([true, false])(
    'reports mayBeLocked %p from a readable device state',
    async (appLock) => {
      const context = await createStoredContext();
      await updateDeviceState(context, { appLock });
      await context.services.storage.setValue(
        await findKey(context.services, 'sessions.0'),
        'corrupt',
      );

      expect((await getRecoveryPlan(context.services)).mayBeLocked).toBe(appLock);
    },
  );

  test('reports mayBeLocked when the device state is lost', async () => {
    const { services } = await createStoredContext();
    await services.storage.setValue(await findKey(services, 'deviceState.0'), 'corrupt');

    expect((await getRecoveryPlan(services)).mayBeLocked).toBe(true);
  });

  test('reports mayBeLocked when the lock was turned on after the snapshot', async () => {
    const context = await createSnapshotContext();
    await updateDeviceState(context, { appLock: true });
    await context.services.storage.setValue(
      await findKey(context.services, 'deviceState.0'),
      'corrupt',
    );

    expect((await getRecoveryPlan(context.services)).mayBeLocked).toBe(true);
  });

  test('keeps the app lock and the entitlement', async () => {
    const context = await createStoredContext();
    await updateDeviceState(context, { appLock: true });
    await context.store.refreshSnapshot();
    await context.services.storage.clear();

    expect(await recoverDeviceState(context.services)).toMatchObject({
      appLock: true,
      entitlement: { active: true },
    });
  });

  test('turns the app lock on when records outlive the device state', async () => {
    const { services } = await createStoredContext();
    await services.storage.setValue(await findKey(services, 'deviceState.0'), 'corrupt');

    expect((await recoverDeviceState(services)).appLock).toBe(true);
  });

  test('leaves the app lock off when no record is recovered', async () => {
    const services = createFakeServices();
    await services.storage.setValue('manifest', 'corrupt');

    expect((await recoverDeviceState(services)).appLock).toBe(false);
  });

  test('makes health sync read every weight again', async () => {
    const context = await createStoredContext();
    await updateDeviceState(context, { healthWeightCursor: '7' });
    await context.services.storage.removeValues(['manifest']);

    expect((await recoverDeviceState(context.services)).healthWeightCursor).toBeUndefined();
  });

  test('records its time, which protects older photo files from cleanup', async () => {
    const { services } = await createSnapshotContext();
    await services.storage.clear();
    await recoverRecords(services, await getRecoveryPlan(services));

    expect(selectDeviceState((await loadContext(services)).store.getState()).recoveredAt).toBe(NOW);
  });
});

describe('the snapshot', () => {
  test('holds no replaced record once replaceAll has resolved', async () => {
    const { services, store } = await createSnapshotContext();
    await store.replaceAll(() => EMPTY_DATASET);

    expect(await services.snapshotStorage.getKeys()).toEqual(['manifest']);
  });

  test('rewrites only the changed partition and its manifest', async () => {
    const context = await createSnapshotContext();
    const setValue = jest.spyOn(context.services.snapshotStorage, 'setValue');
    await saveSessions(context, [buildSession({ id: 'session-0', notes: 'Edited' })]);
    await context.store.refreshSnapshot();

    expect(setValue.mock.calls.map(([key]) => key)).toEqual([
      await findKey(context.services, 'sessions.0'),
      'manifest',
    ]);
  });

  test('catches up after a restart that preceded its refresh', async () => {
    const context = await createSnapshotContext();
    await saveSessions(context, [buildSession({ id: 'after-snapshot' })]);
    await (await loadContext(context.services)).store.refreshSnapshot();
    await context.services.storage.clear();

    expect((await getRecoveryPlan(context.services)).dataset.sessions).toHaveLength(
      SESSION_COUNT + 1,
    );
  });
});
