import { getEntitlementStatus } from '@/domain/entitlement';
import { selectDeviceState } from '@/store/settings';

import { useNow } from './useNow';
import { useRecords } from './useRecords';
import { useServices } from './useServices';

export function useEntitlement() {
  const { clock } = useServices();
  const entitlement = useRecords((tables) => selectDeviceState(tables).entitlement);
  // Renders again each minute. The status uses the exact time, as the read-only check does.
  useNow();
  return { entitlement, status: getEntitlementStatus(entitlement, clock.getNow()) };
}
