import {
  HEALTH_SAMPLE_TYPES,
  getSampleFingerprint,
  planHealthSamples,
  toMindfulSample,
  toNutrientSample,
  toWeightSample,
  type HealthSample,
  type HealthSamplePlan,
  type HealthSampleType,
} from '@/domain/healthSample';
import type { Timestamp } from '@/domain/records/fields';
import type { HealthSyncEntry } from '@/domain/records/healthSyncEntry';
import type { Nutrient } from '@/domain/records/nutrient';
import type { Session } from '@/domain/records/session';

import type { RecordIndex } from './RecordTable';
import { SESSIONS_BY_PRODUCT } from './sessionIndexes';
import { selectDeviceState } from './settings';
import type { Tables } from './tables';

const MINDFUL_SESSIONS: RecordIndex<Session> = (session) =>
  session.isMindful ? 'mindful' : undefined;
const ENTRIES_BY_TYPE: RecordIndex<HealthSyncEntry> = (entry) => entry.type;

export function selectHealthSyncEntries(tables: Tables, type: HealthSampleType) {
  return tables.healthSyncEntries.getGroup(ENTRIES_BY_TYPE, type);
}

/** The arrays that the samples of `type` derive from. Equal identities mean equal samples. */
export function selectHealthSampleSources(
  tables: Tables,
  type: HealthSampleType,
): (readonly unknown[])[] {
  if (type === 'weight') return [tables.measurements.records];
  if (type === 'mindful') return [selectMindfulSessions(tables)];
  return [tables.treatmentTypes.records, ...selectNutrientSessionGroups(tables, type)];
}

export function selectHealthSamplePlan(
  tables: Tables,
  type: HealthSampleType,
  now: Timestamp,
): HealthSamplePlan {
  const expectedSamples = selectSamples(tables, type).filter((sample) => sample !== undefined);
  return planHealthSamples(expectedSamples, selectHealthSyncEntries(tables, type), now);
}

/** Writes and deletions that the health app has not confirmed. */
export function selectUnsyncedCount(tables: Tables, now: Timestamp): number {
  return HEALTH_SAMPLE_TYPES.reduce((count, type) => {
    const { samplesToWrite, idsToDelete } = selectHealthSamplePlan(tables, type, now);
    return count + samplesToWrite.length + idsToDelete.length;
  }, 0);
}

/** `undefined` when `session` holds nothing that the health app can store. */
export function selectHealthSynced(tables: Tables, session: Session): boolean | undefined {
  const nutrient = tables.products.getById(session.productId)?.nutrient;
  const samples = [
    toMindfulSample(session),
    nutrient && selectNutrientSample(tables, session, nutrient),
  ].filter((sample) => sample !== undefined);
  if (samples.length === 0) return undefined;
  return samples.every(
    (sample) =>
      tables.healthSyncEntries.getById(sample.id)?.fingerprint === getSampleFingerprint(sample),
  );
}

function selectSamples(tables: Tables, type: HealthSampleType): (HealthSample | undefined)[] {
  if (type === 'weight') return tables.measurements.records.map(toWeightSample);
  if (type === 'mindful') return selectMindfulSessions(tables).map(toMindfulSample);
  return selectNutrientSessionGroups(tables, type).flatMap((sessions) =>
    sessions.map((session) => selectNutrientSample(tables, session, type)),
  );
}

/** Only a supplement is dietary intake. A vitamin C serum is not. */
function selectNutrientSample(tables: Tables, session: Session, nutrient: Nutrient) {
  const category = tables.treatmentTypes.getById(session.treatmentTypeId)?.category;
  return category === 'supplement' ? toNutrientSample(session, nutrient) : undefined;
}

function selectMindfulSessions(tables: Tables): readonly Session[] {
  return tables.sessions.getGroup(MINDFUL_SESSIONS, 'mindful');
}

function selectNutrientSessionGroups(tables: Tables, nutrient: Nutrient): (readonly Session[])[] {
  return tables.products.records
    .filter((product) => product.nutrient === nutrient)
    .map((product) => tables.sessions.getGroup(SESSIONS_BY_PRODUCT, product.id));
}

export function selectIsHealthSyncOn(tables: Tables): boolean {
  return selectDeviceState(tables).healthSync === true;
}
