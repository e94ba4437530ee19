import type { Reconciler } from './Reconciler';

/** Repeats on every launch and foreground, because file operations can reset the iOS attribute. */
export function createBackupExclusionReconciler(): Reconciler {
  return {
    dependencies: [],
    reconcile: ({ services }) => services.backupExclusion.excludeDocumentDirectory(),
  };
}
