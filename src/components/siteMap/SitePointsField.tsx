import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { toLocalDate } from '@/domain/localDate';
import { describeSites } from '@/domain/map/sites';
import type { Area, DoseUnit } from '@/domain/records/fields';
import type { SitePoint } from '@/domain/records/sitePoint';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import type { RootStackParams } from '@/navigation/routeParams';
import type { SitePickerResult } from '@/navigation/routes/mapRoutes';
import { selectLeastRecentSite, selectSiteAge, type SiteContext } from '@/store/mapSelectors';
import { joinCaption } from '@/strings/createFormatter';
import {
  describeAgeAtSession,
  describeLeastRecentSite,
  describePoints,
} from '@/strings/siteDescriptions';
import { SPACING } from '@/theme/tokens';

import { MiniMap } from './MiniMap';
import { OverTreatmentBanner } from './OverTreatmentBanner';
import { useOverTreatment } from './useOverTreatment';

type FormRouteParams = { Form: SitePickerResult | undefined };

interface SitePointsFieldProps extends SiteContext {
  points: SitePoint[];
  onChange: (points: SitePoint[]) => void;
  /** The unit of the points' doses. With `none`, pick mode asks for no dose. */
  doseUnit: DoseUnit;
  area: Area;
}

/** A form row that opens pick mode, which returns its result in this screen's route params. */
export function SitePointsField({
  points,
  onChange,
  doseUnit,
  area,
  treatmentTypeId,
  occurredAt,
  sessionId,
}: SitePointsFieldProps) {
  const navigation = useNavigation<NavigationProp<RootStackParams & FormRouteParams, 'Form'>>();
  const route = useRoute<RouteProp<FormRouteParams>>();
  const formatter = useFormatter();
  const sessions = useRecords((tables) => tables.sessions);
  const context = useMemo(
    () => ({ treatmentTypeId, occurredAt, sessionId }),
    [treatmentTypeId, occurredAt, sessionId],
  );
  const { overTreatment } = useOverTreatment(points, context);

  const pickedPoints = route.params?.pickedPoints;
  const acceptPoints = useEffectEvent((nextPoints: SitePoint[]) => {
    onChange(nextPoints);
    navigation.setParams({ pickedPoints: undefined });
  });
  useEffect(() => {
    if (pickedPoints) acceptPoints(pickedPoints);
  }, [pickedPoints]);

  const isToday = toLocalDate(occurredAt) === useToday();
  const history = useMemo(() => {
    const [point] = points;
    if (!point) {
      const site = selectLeastRecentSite(sessions, context);
      return site ? describeLeastRecentSite(site) : 'Mark where on the face or body';
    }
    const ageDays = points.length === 1 ? selectSiteAge(sessions, context, point) : undefined;
    return ageDays !== undefined && `last used ${describeAgeAtSession(ageDays, isToday)}`;
  }, [points, sessions, context, isToday]);

  function openPicker() {
    Keyboard.dismiss();
    navigation.navigate('SitePicker', { points, doseUnit, area, context, formRouteKey: route.key });
  }

  const hasPoints = points.length > 0;
  const title = hasPoints ? describeSites(points, 2) : 'Sites';
  const caption = joinCaption(hasPoints && describePoints(points, doseUnit, formatter), history);
  return (
    <View>
      <ListRow
        aria-label={hasPoints ? `Sites, ${title}, ${caption}` : `Sites, ${caption}`}
        icon="locate-outline"
        leading={hasPoints ? <MiniMap points={points} size={40} /> : undefined}
        title={title}
        caption={caption}
        onPress={openPicker}
      />
      {overTreatment && (
        <View style={styles.warning}>
          <OverTreatmentBanner overTreatment={overTreatment} occurredAt={occurredAt} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
