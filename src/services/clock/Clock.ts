import type { Timestamp } from '@/domain/records/fields';

export interface Clock {
  getNow(): Timestamp;
  /** Calls `listener` whenever the minute changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
