import { AppState } from 'react-native';

import { MINUTE_MS } from '@/domain/localDate';

import type { Clock } from './Clock';

export function createDeviceClock(): Clock {
  return {
    getNow: () => Date.now(),
    subscribe(listener) {
      let timeout: ReturnType<typeof setTimeout>;
      const scheduleTick = () => {
        timeout = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
      };
      const tick = () => {
        clearTimeout(timeout);
        scheduleTick();
        listener();
      };
      scheduleTick();
      // Timers are suspended in the background.
      const subscription = AppState.addEventListener('change', tick);
      return () => {
        clearTimeout(timeout);
        subscription.remove();
      };
    },
  };
}
