import type { Network } from '@/services/network/Network';

export function createFakeNetwork(): Network {
  return {};
}
