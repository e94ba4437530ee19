import type { SampleOptions } from './createSampleDataset';

export const SAMPLES = {
  sixMonths: { dayCount: 182, photoCount: 18 },
  /** About 20,000 sessions. */
  fiveYears: { dayCount: 1827, photoCount: 2000, hasSupplementRoutine: true },
} satisfies Record<string, Omit<SampleOptions, 'now'>>;

export type SampleName = keyof typeof SAMPLES;
