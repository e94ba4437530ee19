import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

import type { AppLifecycle } from './AppLifecycle';

export function createDeviceAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        listener(state === 'active' || state === 'background' ? state : 'inactive');
      });
      return () => subscription.remove();
    },
    reload: () => reloadAppAsync(),
  };
}
