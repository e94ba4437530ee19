import type { HealthSample, HealthSampleType } from '@/domain/healthSample';
import type { Timestamp } from '@/domain/records/fields';

export type HealthAccess =
  | { status: 'unavailable' }
  | { status: 'denied' }
  /** The user can allow any subset. */
  | { status: 'granted'; writableTypes: readonly HealthSampleType[]; canReadWeight: boolean };

export interface ExternalWeight {
  /** The health app's own ID. */
  sampleId: string;
  measuredAt: Timestamp;
  kilograms: number;
}

export interface WeightChanges {
  /** New and updated weights, without those that this app wrote. */
  weights: ExternalWeight[];
  deletedSampleIds: string[];
  cursor: string;
}

export interface Health {
  /** The health app's name as users know it. */
  readonly appName: string;
  getAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  /** Inserts or replaces by `id`. All `samples` have one `type`. */
  writeSamples(samples: readonly HealthSample[], version: number): Promise<void>;
  /** Ignores an ID that has no sample. */
  deleteSamples(type: HealthSampleType, ids: readonly string[]): Promise<void>;
  /** Without a `cursor`, returns every weight that the health app lets this app read. */
  getWeightChanges(cursor: string | undefined, now: Timestamp): Promise<WeightChanges>;
  /** Opens the system screen on which the user changes this app's access. */
  openAccessSettings(): Promise<void>;
  /**
   * Calls `listener` when the health app opens this app to show its privacy policy, including the
   * request that launched it. Returns the unsubscribe function.
   */
  subscribeToPrivacyPolicyRequests(listener: () => void): () => void;
}
