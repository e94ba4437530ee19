import type { Reconciler } from './Reconciler';

/** Deletes the exports and picked files that a terminated run of the app left behind. */
export function createTemporaryFileReconciler(): Reconciler {
  return {
    dependencies: [],
    async reconcile({ services }, triggers) {
      if (triggers.has('launch')) services.fileExchange.deleteTemporaryFiles();
    },
  };
}
