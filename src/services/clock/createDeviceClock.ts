import { AppState } from 'react-native';

import { MINUTE_MS } from '@/domain/localDate';

import type { Clock } from './Clock';

/** Calls `onTick` at the start of each minute and on app state changes. Returns the stop function. */
function startTicks(onTick: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;
  const scheduleTick = () => {
    timeout = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  const tick = () => {
    clearTimeout(timeout);
    scheduleTick();
    onTick();
  };
  scheduleTick();
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

/** Every list row subscribes, so all listeners share one timer and one render. */
export function createDeviceClock(): Clock {
  const listeners = new Set<() => void>();
  let stopTicks: (() => void) | undefined;

  return {
    getNow: () => Date.now(),
    subscribe(listener) {
      if (listeners.size === 0)
        stopTicks = startTicks(() => listeners.forEach((notify) => notify()));
      listeners.add(listener);
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) stopTicks?.();
      };
    },
  };
}
