import type { AppLifecycleState } from '@/services/appLifecycle/AppLifecycle';

import { createListenerSet } from './createListenerSet';

export function createFakeAppLifecycle() {
  const listeners = createListenerSet<AppLifecycleState>();
  let reloadCount = 0;
  return {
    subscribe: listeners.subscribe,
    async reload() {
      reloadCount += 1;
    },
    setState: listeners.emit,
    getReloadCount: () => reloadCount,
  };
}
