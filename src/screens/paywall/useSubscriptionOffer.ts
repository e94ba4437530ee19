import { useEffect, useState } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import { BillingError, type SubscriptionOffer } from '@/services/entitlement/EntitlementService';
import { loadSubscriptionOffer, refreshEntitlement } from '@/store/entitlementActions';

export type OfferState =
  | { status: 'loading' }
  | { status: 'loaded'; offer: SubscriptionOffer }
  | { status: 'failed'; reason: 'unreachable' | 'refused' };

/** Loads the offer, and keeps the cached entitlement current while the paywall is open. */
export function useSubscriptionOffer(): { offerState: OfferState; retry: () => void } {
  const context = useAppContext();
  const [offerState, setOfferState] = useState<OfferState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    // A failed refresh keeps the cache, and the offer's state already reports an unreachable store.
    const refresh = () => void refreshEntitlement(context).catch(() => undefined);
    refresh();
    loadSubscriptionOffer(context).then(
      (offer) => setOfferState({ status: 'loaded', offer }),
      (error) => {
        const isUnreachable = error instanceof BillingError && error.reason === 'unreachable';
        setOfferState({ status: 'failed', reason: isUnreachable ? 'unreachable' : 'refused' });
      },
    );
    return context.services.entitlement.subscribe(refresh);
  }, [context, retryCount]);

  function retry(): void {
    setOfferState({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return { offerState, retry };
}
