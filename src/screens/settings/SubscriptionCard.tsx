import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { toLocalDate } from '@/domain/localDate';
import { useBillingRequest } from '@/hooks/useBillingRequest';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow, useToday } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { BILLING_NOTICES } from '@/strings/billingNotices';
import { SPACING } from '@/theme/tokens';

export function SubscriptionCard() {
  const navigation = useNavigation();
  const { entitlement: entitlementService, systemLinks } = useServices();
  const isInactive = useEntitlement().status === 'inactive';
  const { title, message } = useSubscriptionText();
  const { sendRequest, activeRequest, noticeName } = useBillingRequest();
  const manage = useAction(
    () => systemLinks.openUrl(entitlementService.getManagementUrl()),
    'Couldn’t open the store. Manage your subscription from its app.',
  );

  return (
    <>
      <HighlightCard>
        <View style={styles.summary}>
          <View style={styles.labels}>
            <Text variant="overline" color="onAccentContainer">
              Subscription
            </Text>
            <Text variant="cardTitle">{title}</Text>
            <Text variant="caption">{message}</Text>
          </View>
          <BrandMark height={64} />
        </View>
        {isInactive && (
          <Button
            label="See the offer"
            style={styles.offer}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        <View style={[styles.actions, isInactive && styles.actionsBelowOffer]}>
          <Button
            size="small"
            variant={isInactive ? 'plain' : 'primary'}
            label="Manage"
            aria-label="Manage subscription"
            onPress={manage.run}
          />
          <Button
            size="small"
            variant="plain"
            label="Restore"
            aria-label="Restore subscription"
            loading={activeRequest === 'restore'}
            onPress={() => sendRequest('restore')}
          />
        </View>
      </HighlightCard>
      {noticeName && <Banner {...BILLING_NOTICES[noticeName]} />}
    </>
  );
}

function useSubscriptionText(): { title: string; message: string } {
  const formatter = useFormatter();
  const now = useNow();
  const today = useToday();
  const { entitlement, status } = useEntitlement();
  const { pending, trialEndsAt = 0, expiresAt = 0 } = entitlement ?? {};
  const formatDate = (timestamp: number) => formatter.formatDate(toLocalDate(timestamp), today);

  if (status === 'unverified') {
    return { title: 'Read-only', message: BILLING_NOTICES.unverified.message };
  }
  if (pending) return BILLING_NOTICES.pending;
  if (status === 'inactive') {
    return { title: 'Read-only', message: 'Subscribe to add sessions, vials and routines.' };
  }
  if (trialEndsAt > now) return { title: 'Free trial', message: `Ends ${formatDate(trialEndsAt)}` };
  // The store does not say whether it will renew, and Google Play gives no date at all.
  return {
    title: 'Active',
    message:
      expiresAt > now
        ? `This period ends ${formatDate(expiresAt)}`
        : 'Your store account shows the dates.',
  };
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  labels: { flex: 1, gap: SPACING.xs },
  offer: { marginTop: SPACING.sm },
  actionsBelowOffer: { justifyContent: 'center', marginTop: 0, marginBottom: -SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginTop: SPACING.sm },
});
