import {
  HEALTH_SAMPLE_TYPES,
  getSampleFingerprint,
  type HealthSample,
  type HealthSampleType,
} from '@/domain/healthSample';
import { getUtcOffsetMinutes } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import type { Measurement } from '@/domain/records/measurement';
import type { ExternalWeight, HealthAccess } from '@/services/health/Health';

import type { AppContext, RecordStore } from './AppContext';
import { selectHealthSyncEntries, selectIsHealthSyncOn } from './healthSelectors';
import { selectDeviceState, updateDeviceState } from './settings';

/** The write in progress, which `removeAllHealthSamples` must await. */
const pendingWrites = new WeakMap<RecordStore, Promise<void>>();

/** Turns sync on when `access` is granted, and otherwise off with the reason. */
export function applyHealthAccess(context: AppContext, { status }: HealthAccess): Promise<void> {
  return updateDeviceState(context, {
    healthSync: status === 'granted',
    healthSyncProblem: status === 'granted' ? undefined : status,
  });
}

/** Turning sync off leaves the written samples in the health app. */
export async function setHealthSync(context: AppContext, isOn: boolean): Promise<void> {
  if (isOn) await applyHealthAccess(context, await context.services.health.requestAccess());
  else await updateDeviceState(context, { healthSync: false, healthSyncProblem: undefined });
}

/** Turns sync off and deletes every sample that this phone wrote. Rejects if any remains. */
export async function removeAllHealthSamples(context: AppContext): Promise<void> {
  const { services, store } = context;
  await setHealthSync(context, false);
  await pendingWrites.get(store)?.catch(() => undefined);
  if (store.getState().healthSyncEntries.records.length === 0) return;

  const access = await services.health.getAccess();
  const writableTypes = access.status === 'granted' ? access.writableTypes : [];
  for (const type of HEALTH_SAMPLE_TYPES.filter((other) => writableTypes.includes(other))) {
    const ids = selectHealthSyncEntries(store.getState(), type).map(({ id }) => id);
    await deleteHealthSamples(context, type, ids);
  }
  const remainingCount = store.getState().healthSyncEntries.records.length;
  if (remainingCount > 0) throw new Error(`No access to delete ${remainingCount} health samples`);
}

export async function deleteHealthSamples(
  { services, store }: AppContext,
  type: HealthSampleType,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await services.health.deleteSamples(type, ids);
  await store.commit(() => ({ healthSyncEntries: { remove: ids } }));
}

/** Does nothing once sync is off. All `samples` have one type. */
export async function writeHealthSamples(
  context: AppContext,
  samples: readonly HealthSample[],
): Promise<void> {
  if (!selectIsHealthSyncOn(context.store.getState())) return;
  const write = writeAndRecordSamples(context, samples);
  pendingWrites.set(context.store, write);
  await write;
}

async function writeAndRecordSamples(
  { services, store }: AppContext,
  samples: readonly HealthSample[],
): Promise<void> {
  const entries = store.getState().healthSyncEntries;
  // Starting from the clock also exceeds the versions that an earlier installation wrote.
  const version = Math.max(
    services.clock.getNow(),
    ...samples.map(({ id }) => (entries.getById(id)?.version ?? 0) + 1),
  );
  const commitEntries = (getFingerprint: (sample: HealthSample) => string | undefined) =>
    store.commit(() => ({
      healthSyncEntries: {
        put: samples.map((sample) => ({
          id: sample.id,
          type: sample.type,
          version,
          fingerprint: getFingerprint(sample),
        })),
      },
    }));

  // Recorded before the write, so that a sample from an interrupted run can still be deleted.
  await commitEntries(() => undefined);
  await services.health.writeSamples(samples, version);
  await commitEntries(getSampleFingerprint);
}

/** Applies the health app's weight changes and advances the cursor in one commit. */
export async function importHealthWeights({ services, store }: AppContext): Promise<void> {
  const now = services.clock.getNow();
  const previousCursor = selectDeviceState(store.getState()).healthWeightCursor;
  const { weights, deletedSampleIds, cursor } = await services.health.getWeightChanges(
    previousCursor,
    now,
  );
  // An empty first read may be a refusal, which iOS hides. A later grant must still see history.
  if (cursor === previousCursor || (!previousCursor && weights.length === 0)) return;

  await store.commit((tables) => {
    const deviceState = selectDeviceState(tables);
    // A restore or Delete all data ran during the read.
    if (!deviceState.healthSync || deviceState.healthWeightCursor !== previousCursor) return {};
    const put = weights.map((weight) => toMeasurement(weight, now));
    const remove = deletedSampleIds.map(getImportedWeightId);
    return {
      ...(put.length + remove.length > 0 && { measurements: { put, remove } }),
      deviceState: { put: [{ ...deviceState, healthWeightCursor: cursor }] },
    };
  });
}

function getImportedWeightId(sampleId: string): string {
  return `health-${sampleId}`;
}

function toMeasurement(weight: ExternalWeight, now: Timestamp): Measurement {
  return {
    id: getImportedWeightId(weight.sampleId),
    kind: 'weight',
    measuredAt: weight.measuredAt,
    utcOffsetMinutes: getUtcOffsetMinutes(weight.measuredAt),
    value: Math.round(weight.kilograms * 1000) / 1000,
    unit: 'kg',
    healthSampleId: weight.sampleId,
    updatedAt: now,
  };
}
