import type { CachedEntitlement } from '../entitlement';
import type { Timestamp } from './fields';

export interface PlatformDeviceState {
  onboardingCompletedAt?: Timestamp;
  entitlement?: CachedEntitlement;
  healthSync?: boolean;
  /** Why `healthSync` turned itself off. */
  healthSyncProblem?: 'denied' | 'unavailable';
  /** Opaque position in the health app's weight changes. Absent before the first read. */
  healthWeightCursor?: string;
}
