import type { Network } from '@/services/network/Network';

export interface FakeNetwork extends Network {
  getOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    getOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
    },
  };
}
