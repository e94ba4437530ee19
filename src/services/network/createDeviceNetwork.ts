import { getNetworkStateAsync } from 'expo-network';

import type { Network } from './Network';

export function createDeviceNetwork(): Network {
  return {
    async isOnline() {
      try {
        const { isConnected, isInternetReachable } = await getNetworkStateAsync();
        return isConnected !== false && isInternetReachable !== false;
      } catch {
        return true;
      }
    },
  };
}
