import type { Health } from './Health';

export function createDeviceHealth(): Health {
  return {};
}
