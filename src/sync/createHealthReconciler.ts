import {
  HEALTH_SAMPLE_TYPES,
  type HealthSample,
  type HealthSampleType,
} from '@/domain/healthSample';
import type { AppContext } from '@/store/AppContext';
import {
  applyHealthAccess,
  deleteHealthSamples,
  importHealthWeights,
  writeHealthSamples,
} from '@/store/healthActions';
import {
  selectHealthSamplePlan,
  selectHealthSampleSources,
  selectIsHealthSyncOn,
} from '@/store/healthSelectors';

import type { Reconciler } from './Reconciler';

/** Bounds the work that an interrupted first sync repeats. */
const WRITE_BATCH_SIZE = 200;

/**
 * Opening the app or turning sync on reconciles everything and reads weights. A save reconciles
 * only the sample types whose source records changed, which for most saves is none.
 */
export function createHealthReconciler(): Reconciler {
  const reconciledSources = new Map<HealthSampleType, unknown[]>();

  return {
    dependencies: ['sessions', 'products', 'treatmentTypes', 'measurements', 'deviceState'],
    async reconcile(context, triggers) {
      const tables = context.store.getState();
      const isSyncOn = selectIsHealthSyncOn(tables);
      if (!isSyncOn || [...triggers].some((trigger) => trigger !== 'recordChange')) {
        reconciledSources.clear();
      }
      if (!isSyncOn) return;

      const isFullRun = reconciledSources.size === 0;
      const changedTypes: HealthSampleType[] = [];
      for (const type of HEALTH_SAMPLE_TYPES) {
        const sources = selectHealthSampleSources(tables, type);
        if (!hasSameItems(sources, reconciledSources.get(type))) changedTypes.push(type);
        // Recorded even if the run fails: the retry belongs to the next open, not to every save.
        reconciledSources.set(type, sources);
      }
      if (changedTypes.length > 0) await syncHealth(context, changedTypes, isFullRun);
    },
  };
}

async function syncHealth(
  context: AppContext,
  types: readonly HealthSampleType[],
  readsWeights: boolean,
): Promise<void> {
  const access = await context.services.health.getAccess();
  if (access.status !== 'granted') return applyHealthAccess(context, access);

  // One failing step does not hold back the others.
  const errors: unknown[] = [];
  const collectError = (error: unknown) => errors.push(error);
  if (readsWeights && access.canReadWeight) await importHealthWeights(context).catch(collectError);
  for (const type of types) {
    const tables = context.store.getState();
    if (!selectIsHealthSyncOn(tables) || !access.writableTypes.includes(type)) continue;
    const plan = selectHealthSamplePlan(tables, type, context.services.clock.getNow());
    await deleteHealthSamples(context, type, plan.idsToDelete).catch(collectError);
    await writeInBatches(context, plan.samplesToWrite).catch(collectError);
  }
  if (errors.length > 0) {
    throw new Error(`Health sync failed in ${errors.length} steps`, { cause: errors[0] });
  }
}

async function writeInBatches(context: AppContext, samples: HealthSample[]): Promise<void> {
  for (let index = 0; index < samples.length; index += WRITE_BATCH_SIZE) {
    await writeHealthSamples(context, samples.slice(index, index + WRITE_BATCH_SIZE));
  }
}

function hasSameItems(items: unknown[], otherItems: unknown[] | undefined): boolean {
  return (
    items.length === otherItems?.length && items.every((item, index) => item === otherItems[index])
  );
}
