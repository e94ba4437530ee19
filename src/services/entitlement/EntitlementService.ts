import type { Entitlement } from '@/domain/entitlement';

export interface BillingPeriod {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface SubscriptionOffer {
  /** Formatted by the store in the account's currency. */
  displayPrice: string;
  period: BillingPeriod;
  /** Absent when the account is not eligible for the free trial. */
  trialPeriod?: BillingPeriod;
}

export type BillingErrorReason = 'cancelled' | 'unreachable' | 'refused';

export class BillingError extends Error {
  constructor(
    readonly reason: BillingErrorReason,
    options?: ErrorOptions,
  ) {
    super(`Billing request failed with reason "${reason}"`, options);
  }
}

/** A resolved entitlement is the store's definite answer. Any other outcome is a `BillingError`. */
export interface EntitlementService {
  getEntitlement(): Promise<Entitlement>;
  getOffer(): Promise<SubscriptionOffer>;
  startTrial(): Promise<Entitlement>;
  purchase(): Promise<Entitlement>;
  /** May ask the user to sign in to the store, so call it only from a tap. */
  restore(): Promise<Entitlement>;
  /** The store's page for changing or cancelling the subscription. */
  getManagementUrl(): string;
  /** Reports a change such as an approved pending purchase. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
