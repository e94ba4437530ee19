import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import type { Changes, Dataset } from '@/domain/records/collections';
import type { Measurement } from '@/domain/records/measurement';
import { removeAllHealthSamples, setHealthSync } from '@/store/healthActions';
import { selectHealthSynced } from '@/store/healthSelectors';
import { selectDeviceState } from '@/store/settings';
import { createTestContext } from '@tests/support/createTestContext';
import { ZINC_PRODUCT, buildZincSession } from '@tests/support/healthFixtures';
import { NOW, buildSession } from '@tests/support/records';

import { createHealthReconciler } from './createHealthReconciler';

const WEIGHT: Measurement = {
  id: 'weight-1',
  kind: 'weight',
  measuredAt: NOW,
  utcOffsetMinutes: 0,
  value: 160,
  unit: 'lb',
  updatedAt: NOW,
};
const SCALE_WEIGHT = { sampleId: 'scale-1', measuredAt: NOW - 1000, kilograms: 72.4 };

async function setUpSync(records: Partial<Dataset> = { sessions: [buildZincSession()] }) {
  const context = await createTestContext({ products: [ZINC_PRODUCT], ...records });
  const reconciler = createHealthReconciler();
  await setHealthSync(context, true);
  return {
    context,
    health: context.services.health,
    getTables: () => context.store.getState(),
    openApp: () => reconciler.reconcile(context, new Set(['foreground'])),
    async save(changes: Changes) {
      await context.store.commit(() => changes);
      await reconciler.reconcile(context, new Set(['recordChange']));
    },
  };
}

describe('writing', () => {
  test('a supplement dose becomes a nutrient sample', async () => {
    const { health, openApp } = await setUpSync();
    await openApp();
    expect(health.getSamples()).toEqual([
      { id: 'zinc:session-1', type: 'zinc', startAt: NOW, amount: 15, unit: 'mg' },
    ]);
  });

  test('an injection writes nothing', async () => {
    const { health, openApp } = await setUpSync({ sessions: [buildSession({ dose: 0.25 })] });
    await openApp();
    expect(health.getSamples()).toEqual([]);
  });

  test('a nutrient applied to the skin writes nothing', async () => {
    const session = buildZincSession({ treatmentTypeId: BUILTIN_TYPES.topical.id });
    const { health, openApp } = await setUpSync({ sessions: [session] });
    await openApp();
    expect(health.getSamples()).toEqual([]);
  });

  test('an edit replaces the sample', async () => {
    const { health, openApp, save } = await setUpSync();
    await openApp();
    await save({ sessions: { put: [buildZincSession({ dose: 30 })] } });
    expect(health.getSamples()).toMatchObject([{ amount: 30 }]);
  });

  test('deleting the session deletes the sample', async () => {
    const { health, openApp, save } = await setUpSync();
    await openApp();
    await save({ sessions: { remove: ['session-1'] } });
    expect(health.getSamples()).toEqual([]);
  });

  test("changing the product's nutrient leaves one sample, of the new type", async () => {
    const { health, openApp, save } = await setUpSync();
    await openApp();
    await save({ products: { put: [{ ...ZINC_PRODUCT, nutrient: 'iron' }] } });
    expect(health.getSamples()).toMatchObject([{ type: 'iron' }]);
  });

  test('a type without access does not block the others', async () => {
    const { health, openApp, save } = await setUpSync();
    health.setWritableTypes(['weight']);
    await openApp();
    await save({ measurements: { put: [WEIGHT] } });
    expect(health.getSamples()).toMatchObject([{ type: 'weight', amount: 160, unit: 'lb' }]);
  });

  test('nothing is written while sync is off', async () => {
    const { context, health, openApp } = await setUpSync();
    await setHealthSync(context, false);
    await openApp();
    expect(health.getSamples()).toEqual([]);
  });
});

describe('cost', () => {
  test('saving an unrelated session does not call the health app', async () => {
    const { health, openApp, save } = await setUpSync();
    await openApp();
    const getAccess = jest.spyOn(health, 'getAccess');
    await save({ sessions: { put: [buildSession({ id: 'injection' })] } });
    expect(getAccess).not.toHaveBeenCalled();
  });

  test('opening the app again writes nothing', async () => {
    const { health, openApp } = await setUpSync();
    await openApp();
    const writeSamples = jest.spyOn(health, 'writeSamples');
    await openApp();
    expect(writeSamples).not.toHaveBeenCalled();
  });
});

describe('failure', () => {
  test('a failed write leaves the session unsynced', async () => {
    const { health, openApp, getTables } = await setUpSync();
    health.setBehavior('fail');
    await expect(openApp()).rejects.toThrow('Health sync failed');
    expect(selectHealthSynced(getTables(), buildZincSession())).toBe(false);
  });

  test('the next open retries a failed write', async () => {
    const { health, openApp, getTables } = await setUpSync();
    health.setBehavior('fail');
    await openApp().catch(() => undefined);
    health.setBehavior('allow');
    await openApp();
    expect(selectHealthSynced(getTables(), buildZincSession())).toBe(true);
  });

  test('a sample whose confirmation was not stored is still deleted with its session', async () => {
    const { context, health, openApp, save } = await setUpSync();
    const { writeSamples } = health;
    jest.spyOn(health, 'writeSamples').mockImplementationOnce(async (samples, version) => {
      await writeSamples(samples, version);
      context.services.storage.setFailure('write');
    });
    await openApp().catch(() => undefined);
    context.services.storage.setFailure(undefined);
    await save({ sessions: { remove: ['session-1'] } });
    expect(health.getSamples()).toEqual([]);
  });

  test('a failed deletion does not block a write', async () => {
    const { health, openApp, save } = await setUpSync();
    await openApp();
    jest.spyOn(health, 'deleteSamples').mockRejectedValue(new Error('Deletion failed'));
    const sessions = { remove: ['session-1'], put: [buildZincSession({ id: 'session-2' })] };
    await save({ sessions }).catch(() => undefined);
    expect(health.getSamples().map(({ id }) => id)).toContain('zinc:session-2');
  });

  test('revoked access turns sync off with the reason', async () => {
    const { health, openApp, getTables } = await setUpSync();
    health.setBehavior('deny');
    await openApp();
    expect(selectDeviceState(getTables())).toMatchObject({
      healthSync: false,
      healthSyncProblem: 'denied',
    });
  });
});

describe('reading weight', () => {
  async function setUpImportedWeight() {
    const sync = await setUpSync({});
    sync.health.addExternalWeight(SCALE_WEIGHT);
    await sync.openApp();
    return sync;
  }

  test("another app's weight is imported once", async () => {
    const { openApp, getTables } = await setUpImportedWeight();
    await openApp();
    expect(getTables().measurements.records).toMatchObject([{ value: 72.4, unit: 'kg' }]);
  });

  test('an imported weight is not written back', async () => {
    const { health, openApp } = await setUpImportedWeight();
    await openApp();
    expect(health.getSamples()).toEqual([]);
  });

  test('deleting it in the health app deletes the import', async () => {
    const { health, openApp, getTables } = await setUpImportedWeight();
    health.deleteExternalWeight('scale-1');
    await openApp();
    expect(getTables().measurements.records).toEqual([]);
  });

  test('an import that the user deleted does not return', async () => {
    const { openApp, save, getTables } = await setUpImportedWeight();
    await save({ measurements: { remove: ['health-scale-1'] } });
    await openApp();
    expect(getTables().measurements.records).toEqual([]);
  });
});

describe('removeAllHealthSamples', () => {
  test('deletes the written samples', async () => {
    const { context, health, openApp } = await setUpSync();
    await openApp();
    await removeAllHealthSamples(context);
    expect(health.getSamples()).toEqual([]);
  });

  test('also deletes a sample whose write is in progress', async () => {
    const { context, health, openApp } = await setUpSync();
    const { writeSamples } = health;
    let removal = Promise.resolve();
    jest.spyOn(health, 'writeSamples').mockImplementationOnce(async (samples, version) => {
      removal = removeAllHealthSamples(context);
      await new Promise((resolve) => setTimeout(resolve, 10));
      await writeSamples(samples, version);
    });
    await openApp();
    await removal;
    expect(health.getSamples()).toEqual([]);
  });

  test('rejects when access has been revoked', async () => {
    const { context, health, openApp } = await setUpSync();
    await openApp();
    health.setBehavior('deny');
    await expect(removeAllHealthSamples(context)).rejects.toThrow('No access to delete 1');
  });
});
