import { planRecovery } from '@/storage/planRecovery';
import { cleanUpPhotoFiles } from '@/store/photoCleanup';
import { saveProduct } from '@/store/productActions';
import { loadContext, type TestContext } from '@tests/support/createTestContext';

import { ACTIONS, createInitialContext, type Action } from './actions';
import { createFaultInjector, FAULT_KINDS, type Fault } from './createFaultInjector';
import { readState, serializeRecords } from './readState';

const LATER_PRODUCT = { id: 'later', name: 'Serum', category: 'Serum' };

/** What the app does by itself after a commit or a launch. */
async function runMaintenance(context: TestContext): Promise<void> {
  await cleanUpPhotoFiles(context).catch(() => undefined);
  await context.store.cleanUpStorage().catch(() => undefined);
  await context.store.refreshSnapshot().catch(() => undefined);
}

async function runAction(action: Action, fault?: Fault) {
  const { services } = await createInitialContext();
  const injector = createFaultInjector(services);
  const context = await loadContext(injector.services);
  injector.setFault(fault);
  const outcome = await injector.getOutcome(action(context));
  const restart = () => loadContext(services);
  return { injector, context, outcome, restart };
}

/** One run without a fault, which gives the two valid states and the number of writes. */
async function createBaseline(action: Action) {
  const { injector, context } = await runAction(action);
  await runMaintenance(context);
  return {
    initialState: await readState(await createInitialContext()),
    finalState: await readState(context),
    writeCount: injector.getWriteCount(),
  };
}

describe.each(Object.entries(ACTIONS))('%s', (_name, action) => {
  let baseline: Awaited<ReturnType<typeof createBaseline>>;
  beforeAll(async () => {
    baseline = await createBaseline(action);
  });

  /** Yields one run for each write of the action and of the maintenance that follows it. */
  async function* iterateRuns(kind: Fault['kind'], { hasMaintenance = true } = {}) {
    for (let writeIndex = 0; writeIndex < baseline.writeCount; writeIndex += 1) {
      const run = await runAction(action, { kind, writeIndex });
      if (hasMaintenance && run.outcome === 'resolved') {
        await run.injector.getOutcome(runMaintenance(run.context));
      }
      yield run;
    }
  }

  test('changes the records', () => {
    expect(baseline.finalState).not.toEqual(baseline.initialState);
  });

  test.each(FAULT_KINDS)('is all or nothing, as reported, after a %s', async (kind) => {
    const { initialState, finalState } = baseline;
    const validStates = {
      resolved: [finalState],
      rejected: [initialState],
      terminated: [initialState, finalState],
    };
    for await (const { outcome, restart } of iterateRuns(kind)) {
      expect(validStates[outcome]).toContainEqual(await readState(await restart()));
    }
  });

  test('stores what the app shows once writes succeed again', async () => {
    const runs = iterateRuns('persistentFailure', { hasMaintenance: false });
    for await (const { injector, context, restart } of runs) {
      injector.setFault();
      await saveProduct(context, LATER_PRODUCT);

      expect(await readState(await restart())).toEqual(await readState(context));
    }
  });

  test('leaves no stray file or stale copy in the launch after a termination', async () => {
    for await (const { restart } of iterateRuns('termination')) {
      const context = await restart();
      const { storage, snapshotStorage, photoFiles } = context.services;
      await runMaintenance(context);
      const keys = new Set(await storage.getKeys());
      const { dataset: storedDataset } = await planRecovery(context.services);
      await storage.clear();
      const { dataset: snapshotDataset } = await planRecovery(context.services);

      expect({
        fileNames: new Set(await photoFiles.listFileNames()),
        snapshotKeys: new Set(await snapshotStorage.getKeys()),
        snapshotRecords: serializeRecords(snapshotDataset),
      }).toEqual({
        fileNames: new Set(Object.keys((await readState(context)).photos)),
        snapshotKeys: keys,
        snapshotRecords: serializeRecords(storedDataset),
      });
    }
  });
});
