import type { Network } from './Network';

export function createDeviceNetwork(): Network {
  return {};
}
