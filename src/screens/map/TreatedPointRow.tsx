import { useNavigation } from '@react-navigation/native';

import { TreatmentIcon } from '@/components/TreatmentIcon';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { getPointLabel } from '@/domain/map/sites';
import { getPointDose, type TreatedPoint } from '@/domain/map/treatedPoints';
import { getSessionDate, getSessionTitle } from '@/domain/session';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { joinCaption } from '@/strings/createFormatter';
import { describeAge } from '@/strings/siteDescriptions';

interface TreatedPointRowProps {
  treatedPoint: TreatedPoint;
  flush?: boolean;
  /** Adds a button that opens the list of overlapping points. The icon is then hidden. */
  list?: { pointCount: number; onOpen: () => void };
}

/** A saved point's site, dose and date. It opens the session. */
export function TreatedPointRow({ treatedPoint, flush, list }: TreatedPointRowProps) {
  const { point, session, ageDays } = treatedPoint;
  const navigation = useNavigation();
  const { formatDate, formatDose } = useFormatter();
  const today = useToday();
  const type = useRecords((tables) => tables.treatmentTypes.getById(session.treatmentTypeId));
  const date = formatDate(getSessionDate(session), today);
  const dateAndAge = `${date}, ${describeAge(ageDays)}`;
  return (
    <ListRow
      flush={flush}
      leading={list ? undefined : <TreatmentIcon type={type} />}
      action={
        list && (
          <Chip
            selected
            label={`All ${list.pointCount}`}
            aria-label={`All ${list.pointCount} points here`}
            onPress={list.onOpen}
          />
        )
      }
      title={joinCaption(
        getPointLabel(point),
        point.coversZone && 'whole zone',
        formatDose(getPointDose(treatedPoint), session.doseUnit),
      )}
      caption={joinCaption(getSessionTitle(session, type), dateAndAge)}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
}
