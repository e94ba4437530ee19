import { useNavigation } from '@react-navigation/native';

import { TreatmentIcon } from '@/components/TreatmentIcon';
import { ListRow } from '@/components/ui/ListRow';
import { toLocalDate } from '@/domain/localDate';
import { getPointLabel } from '@/domain/map/sites';
import { getPointDose, type TreatedPoint } from '@/domain/map/treatedPoints';
import { getSessionTitle } from '@/domain/session';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { joinCaption } from '@/strings/createFormatter';
import { describeAge } from '@/strings/siteDescriptions';

/** A saved point's site, dose and date. It opens the session. */
export function TreatedPointRow({
  treatedPoint,
  flush,
}: {
  treatedPoint: TreatedPoint;
  flush?: boolean;
}) {
  const { point, session, ageDays } = treatedPoint;
  const navigation = useNavigation();
  const { formatDate, formatDose } = useFormatter();
  const today = useToday();
  const type = useRecords((tables) => tables.treatmentTypes.getById(session.treatmentTypeId));
  const date = formatDate(toLocalDate(session.occurredAt, session.utcOffsetMinutes), today);
  return (
    <ListRow
      flush={flush}
      leading={<TreatmentIcon category={type?.category} />}
      title={joinCaption(
        getPointLabel(point),
        point.coversZone && 'whole zone',
        formatDose(getPointDose(treatedPoint), session.doseUnit),
      )}
      caption={joinCaption(getSessionTitle(session, type), `${date}, ${describeAge(ageDays)}`)}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
}
