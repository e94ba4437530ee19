import type { CollectionName } from '@/domain/records/collections';
import type { AppContext } from '@/store/AppContext';

export type SyncTrigger = 'launch' | 'foreground' | 'dayChange' | 'recordChange';

/** Brings one projection of the records up to date. A run never overlaps another of its own. */
export interface Reconciler {
  /** A commit to any of these collections triggers a run. */
  dependencies: readonly CollectionName[];
  /**
   * Must be idempotent. `triggers` holds every cause since the previous run. After a rejection the
   * next trigger retries.
   */
  reconcile(context: AppContext, triggers: ReadonlySet<SyncTrigger>): Promise<void>;
}
