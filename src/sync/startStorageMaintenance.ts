import type { AppContext } from '@/store/AppContext';

const IDLE_DELAY_MS = 3000;

/**
 * Refreshes the snapshot once commits have paused, and when the app leaves the foreground.
 * Returns the stop function.
 */
export function startStorageMaintenance({ store, services }: AppContext): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function runMaintenance(): void {
    clearTimeout(timeout);
    // Both steps are idempotent, so the next run retries a failed one.
    void Promise.allSettled([store.cleanUpStorage(), store.refreshSnapshot()]);
  }

  function scheduleMaintenance(): void {
    clearTimeout(timeout);
    timeout = setTimeout(runMaintenance, IDLE_DELAY_MS);
  }

  const unsubscribeFromStore = store.subscribe(scheduleMaintenance);
  const unsubscribeFromLifecycle = services.appLifecycle.subscribe((state) => {
    if (state === 'background') runMaintenance();
  });
  scheduleMaintenance();

  return () => {
    clearTimeout(timeout);
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}
