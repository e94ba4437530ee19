import { getEntitlementStatus } from './entitlement';
import { DAY_MS } from './localDate';

const CHECKED_AT = Date.UTC(2027, 0, 11);
const ACTIVE_CACHE = { active: true, lastCheckedAt: CHECKED_AT };

test('no cache is inactive', () => {
  expect(getEntitlementStatus(undefined, CHECKED_AT)).toBe('inactive');
});

test('an active cache is trusted at exactly 7 days', () => {
  expect(getEntitlementStatus(ACTIVE_CACHE, CHECKED_AT + 7 * DAY_MS)).toBe('active');
});

test('an active cache is unverified 1 ms after 7 days', () => {
  expect(getEntitlementStatus(ACTIVE_CACHE, CHECKED_AT + 7 * DAY_MS + 1)).toBe('unverified');
});

test('a check dated more than 7 days in the future is unverified', () => {
  expect(getEntitlementStatus(ACTIVE_CACHE, CHECKED_AT - 8 * DAY_MS)).toBe('unverified');
});

test('a passed expiry date does not end a trusted cache', () => {
  const cache = { ...ACTIVE_CACHE, expiresAt: CHECKED_AT + DAY_MS };
  expect(getEntitlementStatus(cache, CHECKED_AT + 2 * DAY_MS)).toBe('active');
});

test('a pending purchase is inactive', () => {
  const cache = { active: false, pending: true, lastCheckedAt: CHECKED_AT };
  expect(getEntitlementStatus(cache, CHECKED_AT)).toBe('inactive');
});
