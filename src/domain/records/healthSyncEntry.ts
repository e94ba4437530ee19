import type { HealthSampleType } from '../healthSample';

/** A sample that this device has written, or has started to write, to its health app. */
export interface HealthSyncEntry {
  /** The sample's ID. */
  id: string;
  type: HealthSampleType;
  /** The health app replaces a sample only with a higher version. */
  version: number;
  /** The written content. Absent until the health app has confirmed the write. */
  fingerprint?: string;
}
