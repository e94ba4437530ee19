import type { Reconciler } from './Reconciler';

export function createNotificationReconciler(): Reconciler {
  return { dependencies: [], reconcile: () => Promise.resolve() };
}
