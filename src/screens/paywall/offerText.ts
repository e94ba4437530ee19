import type { SubscriptionOffer } from '@/services/entitlement/EntitlementService';
import type { Formatter } from '@/strings/createFormatter';

/** "$4.99 a month" or "$12.99 every 3 months". */
function describePrice({ displayPrice, period }: SubscriptionOffer, formatter: Formatter) {
  return period.count === 1
    ? `${displayPrice} a ${period.unit}`
    : `${displayPrice} every ${formatter.formatCount(period.count, period.unit)}`;
}

/** "3 days free, then $4.99 a month", or the price alone without a trial. */
export function describeOffer(offer: SubscriptionOffer, formatter: Formatter): string {
  const price = describePrice(offer, formatter);
  if (!offer.trialPeriod) return price;
  const { count, unit } = offer.trialPeriod;
  return `${formatter.formatCount(count, unit)} free, then ${price}`;
}

export function describeRenewal(offer: SubscriptionOffer, formatter: Formatter): string {
  const chargeTime = offer.trialPeriod ? 'when the trial ends' : 'today';
  const cancellationTime = offer.trialPeriod ? 'the trial or a period ends' : 'a period ends';
  return `Your store account is charged ${chargeTime}, and ${describePrice(offer, formatter)} from then on. To stop, cancel in the store at least 24 hours before ${cancellationTime}.`;
}
