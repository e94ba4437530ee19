import { DAY_MS } from './localDate';
import type { Timestamp } from './records/fields';

export const OFFLINE_TRUST_DAYS = 7;

export interface Entitlement {
  active: boolean;
  /** A purchase is waiting for a guardian's approval or for payment. */
  pending?: boolean;
  /** Google Play reports neither date on the device. */
  trialEndsAt?: Timestamp;
  expiresAt?: Timestamp;
}

export interface CachedEntitlement extends Entitlement {
  lastCheckedAt: Timestamp;
}

/** `unverified` was active at the last check, which is too old to trust. */
export type EntitlementStatus = 'active' | 'unverified' | 'inactive';

/** Ignores `expiresAt`: the subscription may have renewed, or be in its billing grace period. */
export function getEntitlementStatus(
  cache: CachedEntitlement | undefined,
  now: Timestamp,
): EntitlementStatus {
  if (!cache?.active) return 'inactive';
  // The absolute value keeps a check that is dated in the future from being trusted indefinitely.
  const cacheAgeMs = Math.abs(now - cache.lastCheckedAt);
  return cacheAgeMs <= OFFLINE_TRUST_DAYS * DAY_MS ? 'active' : 'unverified';
}
