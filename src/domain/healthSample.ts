import { MINUTE_MS } from './localDate';
import type { Timestamp } from './records/fields';
import type { HealthSyncEntry } from './records/healthSyncEntry';
import type { Measurement, WeightUnit } from './records/measurement';
import { NUTRIENTS, type Nutrient } from './records/nutrient';
import type { Session } from './records/session';

export const HEALTH_SAMPLE_TYPES = ['weight', 'mindful', ...NUTRIENTS] as const;
export type HealthSampleType = (typeof HEALTH_SAMPLE_TYPES)[number];

export type NutrientUnit = 'g' | 'mg' | 'mcg';

export type HealthSample = { id: string; startAt: Timestamp } & (
  | { type: 'weight'; amount: number; unit: WeightUnit }
  | { type: 'mindful'; endAt: Timestamp }
  | { type: Nutrient; amount: number; unit: NutrientUnit }
);

export interface HealthSamplePlan {
  samplesToWrite: HealthSample[];
  idsToDelete: string[];
}

/** IU of vitamins A and E depend on the chemical form, so only vitamin D converts. */
const VITAMIN_D_IU_PER_MCG = 40;

/** Health Connect rejects a whole batch that holds one value above its range. */
const MAX_AMOUNTS = { g: 100, mg: 100_000, mcg: 100_000_000, kg: 1000, lb: 2204 };

function getHealthSampleId(type: HealthSampleType, recordId: string): string {
  return `${type}:${recordId}`;
}

export function toNutrientSample(session: Session, type: Nutrient): HealthSample | undefined {
  const mass = getNutrientMass(session, type);
  if (!mass || mass.amount > MAX_AMOUNTS[mass.unit]) return undefined;
  return { id: getHealthSampleId(type, session.id), type, startAt: session.occurredAt, ...mass };
}

function getNutrientMass(
  { dose, doseUnit }: Session,
  nutrient: Nutrient,
): { amount: number; unit: NutrientUnit } | undefined {
  if (dose === undefined) return undefined;
  if (doseUnit === 'g' || doseUnit === 'mg' || doseUnit === 'mcg') {
    return { amount: dose, unit: doseUnit };
  }
  if (doseUnit === 'IU' && nutrient === 'vitamin_d') {
    return { amount: dose / VITAMIN_D_IU_PER_MCG, unit: 'mcg' };
  }
  return undefined;
}

export function toMindfulSample(session: Session): HealthSample | undefined {
  if (!session.isMindful || session.durationMinutes === undefined) return undefined;
  return {
    id: getHealthSampleId('mindful', session.id),
    type: 'mindful',
    startAt: session.occurredAt,
    endAt: session.occurredAt + Math.ceil(session.durationMinutes * MINUTE_MS),
  };
}

/** A weight that was read from the health app is never written back. */
export function toWeightSample(measurement: Measurement): HealthSample | undefined {
  if (measurement.kind !== 'weight' || measurement.healthSampleId) return undefined;
  const { id, measuredAt, value, unit } = measurement;
  if (value <= 0 || value > MAX_AMOUNTS[unit]) return undefined;
  return {
    id: getHealthSampleId('weight', id),
    type: 'weight',
    startAt: measuredAt,
    amount: value,
    unit,
  };
}

export function getSampleFingerprint(sample: HealthSample): string {
  return sample.type === 'mindful'
    ? `${sample.startAt} ${sample.endAt}`
    : `${sample.startAt} ${sample.amount} ${sample.unit}`;
}

/** The difference between `expectedSamples` and `entries`. A future sample waits for its time. */
export function planHealthSamples(
  expectedSamples: readonly HealthSample[],
  entries: readonly HealthSyncEntry[],
  now: Timestamp,
): HealthSamplePlan {
  const unmatchedEntries = new Map(entries.map((entry) => [entry.id, entry]));
  const samplesToWrite: HealthSample[] = [];
  for (const sample of expectedSamples) {
    if (sample.startAt > now) continue;
    if (unmatchedEntries.get(sample.id)?.fingerprint !== getSampleFingerprint(sample)) {
      samplesToWrite.push(sample);
    }
    unmatchedEntries.delete(sample.id);
  }
  return { samplesToWrite, idsToDelete: [...unmatchedEntries.keys()] };
}
