import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui/EmptyState';
import type { Area } from '@/domain/records/fields';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { AREA_LABELS } from '@/strings/labels';

/** Without `area`, there is no photo of any area. */
export function NoPhotosState({ area }: { area?: Area }) {
  const navigation = useNavigation();
  const guardEntitlement = useEntitlementGuard();
  return (
    <EmptyState
      icon="camera-outline"
      title={area ? `No ${AREA_LABELS[area].toLowerCase()} photos yet` : 'See what changes'}
      message="Add photos to sessions to see progress."
      action={{
        label: 'Add a check-in',
        onPress: () => guardEntitlement(() => navigation.navigate('CheckIn', { area })),
      }}
    />
  );
}
