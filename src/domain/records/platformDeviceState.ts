import type { Timestamp } from './fields';

export interface PlatformDeviceState {
  onboardingCompletedAt?: Timestamp;
  healthSync?: boolean;
}
