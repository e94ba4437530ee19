import { Platform } from 'react-native';

import type { Entitlement } from '@/domain/entitlement';

import { applicationId, subscriptionProductId } from '../../../storeConfig.json';
import { getErrorCode } from '../getErrorCode';
import { getBillingModule, type NativeOffer } from './billingModule';
import {
  BillingError,
  type BillingErrorReason,
  type BillingPeriod,
  type EntitlementService,
} from './EntitlementService';

/** Applies to requests without store UI. The user may stay in the payment sheet for any time. */
const QUERY_TIMEOUT_MS = 15_000;

const REASONS_BY_CODE: Partial<Record<string, BillingErrorReason>> = {
  ERR_BILLING_CANCELLED: 'cancelled',
  ERR_BILLING_UNREACHABLE: 'unreachable',
};

const UNITS_BY_DESIGNATOR: Partial<Record<string, BillingPeriod['unit']>> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

export function createDeviceEntitlementService(): EntitlementService {
  async function getEntitlement(): Promise<Entitlement> {
    const billing = getBillingModule();
    const purchases = (await awaitQuery(billing.getPurchases())).filter(
      ({ productId }) => productId === subscriptionProductId,
    );
    const purchase = purchases.find(({ state }) => state === 'purchased');
    if (!purchase) {
      return purchases.length > 0 ? { active: false, pending: true } : { active: false };
    }
    if (purchase.unacknowledgedToken) {
      // Google Play refunds after three days without this. The next check retries a failure.
      await awaitQuery(billing.acknowledgePurchase(purchase.unacknowledgedToken)).catch(
        () => undefined,
      );
    }
    const expiresAt = purchase.expiresAt ?? undefined;
    return { active: true, expiresAt, trialEndsAt: purchase.isTrial ? expiresAt : undefined };
  }

  async function purchaseOffer(offer: NativeOffer | undefined): Promise<Entitlement> {
    if (!offer) throw new BillingError('refused');
    const result = await getBillingModule()
      .purchase(subscriptionProductId, offer.offerToken)
      .catch(throwBillingError);
    if (result === 'pending') return { active: false, pending: true };
    // The store has taken payment, so a failed or lagging query must not deny access.
    const entitlement = await getEntitlement().catch(() => undefined);
    return entitlement?.active ? entitlement : { active: true };
  }

  return {
    getEntitlement,
    async getOffer() {
      const offers = await loadOffers();
      const trialOffer = offers.find(hasFreeTrial);
      const recurringPhase = (trialOffer ?? offers.find(hasSinglePrice))?.phases.at(-1);
      if (!recurringPhase) throw new BillingError('refused');
      const trialPhase = trialOffer?.phases[0];
      return {
        displayPrice: recurringPhase.displayPrice,
        period: parsePeriod(recurringPhase.isoPeriod),
        trialPeriod: trialPhase && parsePeriod(trialPhase.isoPeriod),
      };
    },
    startTrial: async () => purchaseOffer((await loadOffers()).find(hasFreeTrial)),
    purchase: async () => purchaseOffer((await loadOffers()).find(hasSinglePrice)),
    async restore() {
      if (Platform.OS === 'ios') await getBillingModule().syncPurchases().catch(throwBillingError);
      return getEntitlement();
    },
    getManagementUrl: () =>
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : `https://play.google.com/store/account/subscriptions?sku=${subscriptionProductId}&package=${applicationId}`,
    subscribe(listener) {
      const subscription = getBillingModule().addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}

function loadOffers(): Promise<NativeOffer[]> {
  return awaitQuery(getBillingModule().getOffers(subscriptionProductId));
}

// The paywall states one trial and one price, so offers with other phases are never bought.
function hasFreeTrial({ phases }: NativeOffer): boolean {
  return phases.length === 2 && phases[0]?.isFree === true;
}

function hasSinglePrice({ phases }: NativeOffer): boolean {
  return phases.length === 1;
}

/** Parses an ISO 8601 duration with one unit, such as `P3D`. */
function parsePeriod(isoPeriod: string): BillingPeriod {
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(isoPeriod) ?? [];
  const unit = UNITS_BY_DESIGNATOR[designator];
  if (!unit) throw new BillingError('refused', { cause: `Unsupported isoPeriod "${isoPeriod}"` });
  return { count: Number(count), unit };
}

function awaitQuery<Result>(query: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError('unreachable')), QUERY_TIMEOUT_MS);
    void query
      .catch(throwBillingError)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

function throwBillingError(cause: unknown): never {
  throw new BillingError(REASONS_BY_CODE[getErrorCode(cause)] ?? 'refused', { cause });
}
