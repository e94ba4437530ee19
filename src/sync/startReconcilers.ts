import { toLocalDate } from '@/domain/localDate';
import type { AppContext } from '@/store/AppContext';

import type { Reconciler, SyncTrigger } from './Reconciler';

export interface ReconcilerRunner {
  /** Resolves once no run is in progress or requested. */
  waitUntilIdle(): Promise<void>;
  stop(): void;
}

/** Runs each reconciler now, on foreground, at midnight and after a change to its dependencies. */
export function startReconcilers(
  context: AppContext,
  reconcilers: readonly Reconciler[],
): ReconcilerRunner {
  const { clock, appLifecycle } = context.services;
  const pendingTriggers = new Map<Reconciler, Set<SyncTrigger>>();
  const activeRuns = new Map<Reconciler, Promise<void>>();
  let today = toLocalDate(clock.getNow());

  async function runWhileTriggered(reconciler: Reconciler): Promise<void> {
    // A macrotask, so that the screen responds to the change before its projections are updated.
    await new Promise((resolve) => setTimeout(resolve, 0));
    const triggers = pendingTriggers.get(reconciler);
    if (!triggers) {
      activeRuns.delete(reconciler);
      return;
    }
    pendingTriggers.delete(reconciler);
    // A projection is derived from the records, so the next run repairs a failed one.
    await reconciler.reconcile(context, triggers).catch(() => undefined);
    return runWhileTriggered(reconciler);
  }

  function requestRuns(trigger: SyncTrigger, targets = reconcilers): void {
    for (const reconciler of targets) {
      pendingTriggers.set(
        reconciler,
        (pendingTriggers.get(reconciler) ?? new Set<SyncTrigger>()).add(trigger),
      );
      if (!activeRuns.has(reconciler)) activeRuns.set(reconciler, runWhileTriggered(reconciler));
    }
  }

  const subscriptions = [
    context.store.subscribe((tables, previousTables) => {
      const targets = reconcilers.filter(({ dependencies }) =>
        dependencies.some((name) => tables[name] !== previousTables[name]),
      );
      requestRuns('recordChange', targets);
    }),
    appLifecycle.subscribe((state) => {
      if (state === 'active') requestRuns('foreground');
    }),
    clock.subscribe(() => {
      const previousDay = today;
      today = toLocalDate(clock.getNow());
      if (today !== previousDay) requestRuns('dayChange');
    }),
  ];
  requestRuns('launch');

  return {
    async waitUntilIdle() {
      while (activeRuns.size > 0) await Promise.all(activeRuns.values());
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      pendingTriggers.clear();
    },
  };
}
