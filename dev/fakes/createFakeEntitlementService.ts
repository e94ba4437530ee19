import type { Entitlement } from '@/domain/entitlement';
import { DAY_MS } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import type { Clock } from '@/services/clock/Clock';
import { BillingError, type EntitlementService } from '@/services/entitlement/EntitlementService';
import { createListenerSet } from './createListenerSet';

const SLOW_RESPONSE_MS = 3000;
const TRIAL_DAYS = 3;
const SUBSCRIPTION_DAYS = 30;

export const BILLING_BEHAVIORS = [
  'succeed',
  'cancel',
  'pending',
  'refuse',
  'slow',
  'unreachable',
] as const;
export type BillingBehavior = (typeof BILLING_BEHAVIORS)[number];

/** `new` has never subscribed. `trial` ends after three days on the clock and does not renew. */
export const STORE_ACCOUNTS = ['new', 'trial', 'subscribed', 'expired'] as const;
export type StoreAccount = (typeof STORE_ACCOUNTS)[number];

export interface FakeEntitlementService extends EntitlementService {
  getBehavior(): BillingBehavior;
  setBehavior(behavior: BillingBehavior): void;
  getAccount(): StoreAccount;
  /** Also resolves a pending purchase and notifies subscribers. */
  setAccount(account: StoreAccount): void;
}

/** Starts subscribed, so that a reload of the development app does not end access. */
export function createFakeEntitlementService(clock: Pick<Clock, 'getNow'>): FakeEntitlementService {
  const listeners = createListenerSet();
  let behavior: BillingBehavior = 'succeed';
  let account: StoreAccount = 'subscribed';
  let trialEndsAt: Timestamp = 0;
  let isPending = false;

  function setAccount(value: StoreAccount): void {
    account = value;
    isPending = false;
    trialEndsAt = clock.getNow() + TRIAL_DAYS * DAY_MS;
  }

  function getCurrentEntitlement(): Entitlement {
    const now = clock.getNow();
    if (account === 'subscribed') {
      return { active: true, expiresAt: now + SUBSCRIPTION_DAYS * DAY_MS };
    }
    if (account === 'trial' && now < trialEndsAt) {
      return { active: true, trialEndsAt, expiresAt: trialEndsAt };
    }
    return isPending ? { active: false, pending: true } : { active: false };
  }

  async function connectToStore(): Promise<void> {
    if (behavior === 'unreachable') throw new BillingError('unreachable');
    if (behavior === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  async function getEntitlement(): Promise<Entitlement> {
    await connectToStore();
    return getCurrentEntitlement();
  }

  async function completePurchase(purchasedAccount: StoreAccount): Promise<Entitlement> {
    await connectToStore();
    if (behavior === 'cancel') throw new BillingError('cancelled');
    if (behavior === 'refuse') throw new BillingError('refused');
    if (behavior === 'pending') isPending = true;
    else setAccount(purchasedAccount);
    return getCurrentEntitlement();
  }

  return {
    getEntitlement,
    async getOffer() {
      await connectToStore();
      return {
        displayPrice: '$4.99',
        period: { count: 1, unit: 'month' },
        trialPeriod: account === 'new' ? { count: TRIAL_DAYS, unit: 'day' } : undefined,
      };
    },
    startTrial: () => completePurchase('trial'),
    purchase: () => completePurchase('subscribed'),
    restore: getEntitlement,
    getManagementUrl: () => 'https://apps.apple.com/account/subscriptions',
    subscribe: listeners.subscribe,
    getBehavior: () => behavior,
    setBehavior(value) {
      behavior = value;
    },
    getAccount: () => account,
    setAccount(value) {
      setAccount(value);
      listeners.emit();
    },
  };
}
