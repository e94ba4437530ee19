import type { SubstanceLookup } from './SubstanceLookup';

export function createDeviceSubstanceLookup(): SubstanceLookup {
  return {};
}
