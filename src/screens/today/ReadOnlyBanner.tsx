import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/ui/Banner';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { selectEntitlementStatus } from '@/store/readOnly';

export function ReadOnlyBanner() {
  const navigation = useNavigation();
  const now = useNow();
  const status = useRecords((tables) => selectEntitlementStatus(tables, now));
  // An `unverified` subscriber is checked again on the next tap, and needs no sales message.
  if (status !== 'inactive') return null;
  return (
    <Banner
      icon="lock-closed-outline"
      message="You can view and export your records. Logging needs a subscription."
      action={{ label: 'See subscription', onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
