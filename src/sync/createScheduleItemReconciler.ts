import type { Reconciler } from './Reconciler';

export function createScheduleItemReconciler(): Reconciler {
  return { dependencies: [], reconcile: () => Promise.resolve() };
}
