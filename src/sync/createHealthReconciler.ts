import type { Reconciler } from './Reconciler';

export function createHealthReconciler(): Reconciler {
  return { dependencies: [], reconcile: () => Promise.resolve() };
}
