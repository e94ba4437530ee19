import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/ListRow';
import type { SiteView } from '@/domain/records/sitePoint';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import type { MapFilters } from '@/store/mapSelectors';
import { SITE_VIEW_LABELS } from '@/strings/labels';

interface EmptyMapRowProps {
  filters: MapFilters;
  /** Another view that has points under these filters. */
  otherView: SiteView | undefined;
  onViewChange: (view: SiteView) => void;
}

export function EmptyMapRow({ filters, otherView, onViewChange }: EmptyMapRowProps) {
  const navigation = useNavigation();
  const guardEntitlement = useEntitlementGuard();
  if (otherView) {
    return (
      <ListRow
        icon="body-outline"
        title="No points in this view"
        caption={`Show ${SITE_VIEW_LABELS[otherView].toLowerCase()}`}
        onPress={() => onViewChange(otherView)}
      />
    );
  }
  const { treatmentTypeId, windowDays } = filters;
  return (
    <ListRow
      icon="locate-outline"
      title={`No points in the last ${windowDays} days`}
      caption="Log a session and mark its sites"
      onPress={() =>
        guardEntitlement(() => navigation.navigate('SessionEditor', { treatmentTypeId }))
      }
    />
  );
}
