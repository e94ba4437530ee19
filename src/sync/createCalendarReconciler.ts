import type { Reconciler } from './Reconciler';

export function createCalendarReconciler(): Reconciler {
  return { dependencies: [], reconcile: () => Promise.resolve() };
}
