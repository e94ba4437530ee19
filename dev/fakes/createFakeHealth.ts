import {
  HEALTH_SAMPLE_TYPES,
  type HealthSample,
  type HealthSampleType,
} from '@/domain/healthSample';
import type { ExternalWeight, Health, HealthAccess } from '@/services/health/Health';
import { createListenerSet } from './createListenerSet';

/** `fail` grants access, then rejects every read, write and delete. */
export const HEALTH_BEHAVIORS = ['allow', 'deny', 'fail', 'unavailable'] as const;
export type HealthBehavior = (typeof HEALTH_BEHAVIORS)[number];

export interface FakeHealth extends Health {
  getBehavior(): HealthBehavior;
  setBehavior(behavior: HealthBehavior): void;
  setWritableTypes(types: readonly HealthSampleType[]): void;
  /** The samples that the app has written. */
  getSamples(): HealthSample[];
  addExternalWeight(weight: ExternalWeight): void;
  deleteExternalWeight(sampleId: string): void;
  requestPrivacyPolicy(): void;
}

export function createFakeHealth(): FakeHealth {
  const storedSamples = new Map<string, { sample: HealthSample; version: number }>();
  /** A string is the ID of a deleted weight. The cursor is an index into this log. */
  const weightLog: (ExternalWeight | string)[] = [];
  const privacyPolicyListeners = createListenerSet();
  let behavior: HealthBehavior = 'allow';
  let writableTypes: readonly HealthSampleType[] = HEALTH_SAMPLE_TYPES;

  async function getAccess(): Promise<HealthAccess> {
    if (behavior === 'unavailable') return { status: 'unavailable' };
    if (behavior === 'deny') return { status: 'denied' };
    return { status: 'granted', writableTypes, canReadWeight: true };
  }

  function assertAllowed(writtenType?: HealthSampleType): void {
    if (behavior !== 'allow') throw new Error(`Health request failed with behavior "${behavior}"`);
    if (writtenType && !writableTypes.includes(writtenType)) {
      throw new Error(`Sample type "${writtenType}" is not writable`);
    }
  }

  return {
    appName: 'Apple Health',
    getAccess,
    requestAccess: getAccess,
    async writeSamples(samples, version) {
      for (const sample of samples) {
        assertAllowed(sample.type);
        const storedVersion = storedSamples.get(sample.id)?.version ?? -1;
        if (version > storedVersion) storedSamples.set(sample.id, { sample, version });
      }
    },
    async deleteSamples(type, ids) {
      assertAllowed(type);
      for (const id of ids) storedSamples.delete(id);
    },
    async getWeightChanges(cursor) {
      assertAllowed();
      const changes = weightLog.slice(Number(cursor ?? 0));
      return {
        weights: changes.filter((change) => typeof change !== 'string'),
        deletedSampleIds: changes.filter((change) => typeof change === 'string'),
        cursor: String(weightLog.length),
      };
    },
    openAccessSettings: async () => undefined,
    subscribeToPrivacyPolicyRequests: privacyPolicyListeners.subscribe,
    getBehavior: () => behavior,
    setBehavior(value) {
      behavior = value;
    },
    setWritableTypes(types) {
      writableTypes = types;
    },
    getSamples: () => [...storedSamples.values()].map(({ sample }) => sample),
    addExternalWeight: (weight) => void weightLog.push(weight),
    deleteExternalWeight: (sampleId) => void weightLog.push(sampleId),
    requestPrivacyPolicy: () => privacyPolicyListeners.emit(),
  };
}
