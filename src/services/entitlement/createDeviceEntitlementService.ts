import type { EntitlementService } from './EntitlementService';

export function createDeviceEntitlementService(): EntitlementService {
  return {};
}
