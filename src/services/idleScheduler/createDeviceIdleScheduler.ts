import type { IdleScheduler } from './IdleScheduler';

export function createDeviceIdleScheduler(): IdleScheduler {
  return {
    scheduleTask(task) {
      const handle = requestIdleCallback(() => task());
      return () => cancelIdleCallback(handle);
    },
  };
}
