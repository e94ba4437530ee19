import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { LegalLinks } from '@/components/LegalLinks';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBillingRequest } from '@/hooks/useBillingRequest';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useFormatter } from '@/hooks/useFormatter';
import { BILLING_NOTICES, type BillingNoticeName } from '@/strings/billingNotices';
import { SPACING } from '@/theme/tokens';

import { describeRenewal } from './offerText';
import { PurchaseControls } from './PurchaseControls';
import { useSubscriptionOffer } from './useSubscriptionOffer';

const FEATURES: { icon: IconName; title: string; caption: string }[] = [
  { icon: 'syringe', title: 'Dose and draw', caption: 'Your dose in mL and syringe units' },
  { icon: 'body-outline', title: 'Face and body map', caption: 'Where and when you last treated' },
  { icon: 'vial', title: 'Vials and runway', caption: 'What’s left and when to reorder' },
  { icon: 'alarm-outline', title: 'Routines', caption: 'Reminders and calendar sync' },
  {
    icon: 'images-outline',
    title: 'Progress photos',
    caption: 'Side by side, never in your gallery',
  },
];

/** Calls `onClose` when the user closes it, and as soon as the entitlement is active. */
export function Paywall({ onClose }: { onClose: () => void }) {
  const formatter = useFormatter();
  const { entitlement, status } = useEntitlement();
  const { offerState, retry } = useSubscriptionOffer();
  const { sendRequest, activeRequest, noticeName: requestNoticeName } = useBillingRequest();

  const shouldClose = useIsFocused() && status === 'active';
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (shouldClose) close();
  }, [shouldClose]);

  function getNoticeName(): BillingNoticeName | undefined {
    if (requestNoticeName) return requestNoticeName;
    if (offerState.status === 'failed') {
      return status === 'unverified' ? 'unverified' : offerState.reason;
    }
    return entitlement?.pending ? 'pending' : undefined;
  }
  const noticeName = getNoticeName();

  return (
    <Screen
      title="Full access"
      leading="close"
      onBack={onClose}
      headerRight={
        <Button
          variant="text"
          label="Restore"
          loading={activeRequest === 'restore'}
          onPress={() => sendRequest('restore')}
        />
      }
      footer={
        <>
          {noticeName && <Banner {...BILLING_NOTICES[noticeName]} />}
          <PurchaseControls
            offerState={offerState}
            activeRequest={activeRequest}
            onRequest={sendRequest}
            onRetry={retry}
          />
        </>
      }
    >
      <HighlightCard style={styles.card}>
        <View style={styles.row}>
          <Text variant="cardTitle" style={styles.fill}>
            Your whole protocol, in one private log.
          </Text>
          <BrandMark height={64} />
        </View>
        {FEATURES.map(({ icon, title, caption }) => (
          <View key={title} accessible style={styles.row}>
            <Icon name={icon} size={22} color="onAccentContainer" />
            <View style={styles.fill}>
              <Text variant="rowTitle">{title}</Text>
              <Text variant="caption">{caption}</Text>
            </View>
          </View>
        ))}
      </HighlightCard>
      <View style={styles.terms}>
        {offerState.status === 'loaded' && (
          <Text variant="caption">{describeRenewal(offerState.offer, formatter)}</Text>
        )}
        <Text variant="caption">
          Without a subscription, Stipple is read-only: you can still view and export your records.
        </Text>
        <LegalLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  fill: { flex: 1 },
  terms: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
