import type { EntitlementService } from '@/services/entitlement/EntitlementService';

export function createFakeEntitlementService(): EntitlementService {
  return {};
}
