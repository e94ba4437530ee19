import type { SubstanceLookup } from '@/services/substanceLookup/SubstanceLookup';

export function createFakeSubstanceLookup(): SubstanceLookup {
  return {};
}
