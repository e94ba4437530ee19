import type { Reconciler } from './Reconciler';

export function createEntitlementReconciler(): Reconciler {
  return { dependencies: [], reconcile: () => Promise.resolve() };
}
