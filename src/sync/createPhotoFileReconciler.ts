import type { Reconciler } from './Reconciler';

export function createPhotoFileReconciler(): Reconciler {
  return { dependencies: [], reconcile: () => Promise.resolve() };
}
