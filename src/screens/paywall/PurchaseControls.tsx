import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { BillingRequest } from '@/store/entitlementActions';

import { describeOffer } from './offerText';
import type { OfferState } from './useSubscriptionOffer';

interface PurchaseControlsProps {
  offerState: OfferState;
  activeRequest: BillingRequest | undefined;
  onRequest: (request: BillingRequest) => unknown;
  onRetry: () => void;
}

/** Offers no purchase until the store's price is on screen. */
export function PurchaseControls({
  offerState,
  activeRequest,
  onRequest,
  onRetry,
}: PurchaseControlsProps) {
  const formatter = useFormatter();
  if (offerState.status === 'loading') {
    return <Button variant="secondary" label="Loading the price" loading onPress={onRetry} />;
  }
  if (offerState.status === 'failed') return <Button label="Try again" onPress={onRetry} />;

  const { offer } = offerState;
  const request = offer.trialPeriod ? 'startTrial' : 'purchase';
  const isPurchasing = activeRequest === request;
  const label = offer.trialPeriod ? 'Start trial' : 'Subscribe';
  return (
    <>
      <View accessible>
        <Text variant="button" align="center">
          {describeOffer(offer, formatter)}
        </Text>
        <Text variant="caption" align="center">
          Renews automatically until you cancel
        </Text>
      </View>
      <Button
        label={isPurchasing ? 'Waiting for the store' : label}
        loading={isPurchasing}
        disabled={activeRequest === 'restore'}
        onPress={() => onRequest(request)}
      />
    </>
  );
}
