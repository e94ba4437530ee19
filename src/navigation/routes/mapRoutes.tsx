import type { Area, DoseUnit } from '@/domain/records/fields';
import type { SitePoint, SiteView } from '@/domain/records/sitePoint';
import { CoverageScreen } from '@/screens/map/CoverageScreen';
import { SitePickerScreen } from '@/screens/map/SitePickerScreen';
import type { MapFilters, SiteContext } from '@/store/mapSelectors';

import { Stack } from '../Stack';

export type MapRouteParams = {
  Coverage: { view: SiteView; filters: MapFilters };
  SitePicker: {
    points: SitePoint[];
    doseUnit: DoseUnit;
    area: Area;
    context: SiteContext;
    /** The route that receives a `SitePickerResult` in its params. */
    formRouteKey: string;
  };
};

export type SitePickerResult = { pickedPoints?: SitePoint[] };

export function renderMapRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="Coverage" getComponent={() => CoverageScreen} />
      <Stack.Screen
        name="SitePicker"
        getComponent={() => SitePickerScreen}
        // The swipe-back gesture would compete with panning and dragging on the map.
        options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
      />
    </Stack.Group>
  );
}
