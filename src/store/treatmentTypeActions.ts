import type { TreatmentType } from '@/domain/records/treatmentType';

import type { AppContext } from './AppContext';

export function saveTreatmentType(
  { store }: AppContext,
  treatmentType: TreatmentType,
): Promise<void> {
  return store.commit(() => ({ treatmentTypes: { put: [treatmentType] } }));
}
