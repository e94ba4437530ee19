import type { StoreApi } from 'zustand/vanilla';

import type { ProgressListener } from '@/domain/progressListener';
import type { Changes, Dataset } from '@/domain/records/collections';
import type { Services } from '@/services/Services';

import type { Tables } from './tables';

export interface RecordStore extends Pick<
  StoreApi<Tables>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /**
   * Runs `createChanges` on the newest tables once earlier writes have settled, stores the result
   * atomically, then updates the state. On rejection, neither storage nor state has changed.
   * A large change calls `onProgress`, which can abandon the commit by rejecting.
   */
  commit(createChanges: (tables: Tables) => Changes, onProgress?: ProgressListener): Promise<void>;
  /** Like `commit`, but replaces every record. Read-only mode does not apply. */
  replaceAll(createDataset: (tables: Tables) => Dataset): Promise<void>;
  /** Copies the partitions that changed to the snapshot. */
  refreshSnapshot(): Promise<void>;
  /** Finishes or removes what an interrupted write left in the storage. */
  cleanUpStorage(): Promise<void>;
}

/** The first parameter of every action and reconciler. */
export interface AppContext {
  services: Services;
  store: RecordStore;
}
