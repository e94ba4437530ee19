import { DAY_MS, MINUTE_MS } from '@/domain/localDate';
import { updateSettings } from '@/store/settings';
import { createTestContext } from '@tests/support/createTestContext';
import { buildVial } from '@tests/support/records';

import type { SyncTrigger } from './Reconciler';
import { startReconcilers } from './startReconcilers';

/** Starts one reconciler that depends on vials, and finishes its launch run. */
async function startRecordingReconciler(onRun: () => Promise<void> = async () => undefined) {
  const context = await createTestContext();
  const runs: SyncTrigger[][] = [];
  const runner = startReconcilers(context, [
    {
      dependencies: ['vials'],
      reconcile(_context, triggers) {
        runs.push([...triggers]);
        return onRun();
      },
    },
  ]);
  await runner.waitUntilIdle();
  const getRuns = () => runner.waitUntilIdle().then(() => runs);
  return { ...context, runner, getRuns };
}

test('runs after a change to a dependency', async () => {
  const { store, getRuns } = await startRecordingReconciler();
  await store.commit(() => ({ vials: { put: [buildVial()] } }));

  expect(await getRuns()).toEqual([['launch'], ['recordChange']]);
});

test('ignores a change to another collection', async () => {
  const context = await startRecordingReconciler();
  await updateSettings(context, { appearance: 'dark' });

  expect(await context.getRuns()).toEqual([['launch']]);
});

test('merges simultaneous triggers into one run', async () => {
  const { services, getRuns } = await startRecordingReconciler();
  services.clock.advance(DAY_MS);
  services.appLifecycle.setState('active');

  expect(await getRuns()).toEqual([['launch'], ['dayChange', 'foreground']]);
});

test('ignores a clock tick within the same day', async () => {
  const { services, getRuns } = await startRecordingReconciler();
  services.clock.advance(MINUTE_MS);

  expect(await getRuns()).toEqual([['launch']]);
});

test('runs again after a rejection', async () => {
  const { services, getRuns } = await startRecordingReconciler(() =>
    Promise.reject(new Error('Unavailable')),
  );
  services.appLifecycle.setState('active');

  expect(await getRuns()).toEqual([['launch'], ['foreground']]);
});

test('does not run after stop', async () => {
  const { services, runner, getRuns } = await startRecordingReconciler();
  services.appLifecycle.setState('active');
  runner.stop();

  expect(await getRuns()).toEqual([['launch']]);
});
