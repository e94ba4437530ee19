import type { DeviceState } from '@/domain/records/deviceState';
import type { Timestamp } from '@/domain/records/fields';

/** A phone that has finished onboarding and has just confirmed an active subscription. */
export function createOnboardedDeviceState(now: Timestamp): DeviceState {
  return {
    id: 'deviceState',
    onboardingCompletedAt: now,
    entitlement: { active: true, lastCheckedAt: now },
  };
}
