import { requireNativeModule } from 'expo';

/** One way to buy the product. StoreKit has one; Google Play has the base plan and its offers. */
export interface NativeOffer {
  /** Empty on iOS, where StoreKit applies the introductory offer itself. */
  offerToken: string;
  /** In billing order. The last phase recurs. */
  phases: { displayPrice: string; isFree: boolean; isoPeriod: string }[];
}

export interface NativePurchase {
  productId: string;
  state: 'purchased' | 'pending';
  /** iOS only. */
  expiresAt?: number | null;
  /** iOS only. */
  isTrial?: boolean;
  /** Android only. Present until the purchase is acknowledged. */
  unacknowledgedToken?: string | null;
}

export type NativePurchaseResult = 'purchased' | 'pending';

/**
 * The contract of modules/store-billing. Rejections carry the code `ERR_BILLING_CANCELLED`,
 * `ERR_BILLING_UNREACHABLE` or `ERR_BILLING_REFUSED`.
 */
export interface BillingModule {
  /** Lists only the offers that the account is eligible for. */
  getOffers(productId: string): Promise<NativeOffer[]>;
  getPurchases(): Promise<NativePurchase[]>;
  purchase(productId: string, offerToken: string): Promise<NativePurchaseResult>;
  /** Android only. */
  acknowledgePurchase(purchaseToken: string): Promise<void>;
  /** iOS only. */
  syncPurchases(): Promise<void>;
  addListener(eventName: 'onPurchasesChanged', listener: () => void): { remove(): void };
}

export function getBillingModule(): BillingModule {
  return requireNativeModule<BillingModule>('StoreBilling');
}
