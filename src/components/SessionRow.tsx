import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { describeSites } from '@/domain/map/sites';
import type { Session } from '@/domain/records/session';
import { getSessionDose, getSessionTitle } from '@/domain/session';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { joinCaption, joinLabel, type Formatter } from '@/strings/createFormatter';
import { describeDose } from '@/strings/doseDescriptions';
import { AREA_LABELS } from '@/strings/labels';

import { MiniMap } from './siteMap/MiniMap';
import { TreatmentIcon } from './TreatmentIcon';
import { ListRow } from './ui/ListRow';
import { StatusChip } from './ui/StatusChip';
import { useScaledWidth } from './ui/useTextSize';

const MINI_MAP_SIZE = 40;
/** In a narrower window, the map replaces the icon so that the title keeps its width. */
const MIN_WIDTH_FOR_ICON_AND_MAP = 375;

interface SessionRowProps {
  session: Session;
  /** For a list that is not grouped by day. */
  showsDate?: boolean;
  /** Shows a Logged chip and moves the dose into the caption. */
  showsStatus?: boolean;
  /** Defaults to opening the session. */
  onPress?: () => void;
}

function describeAmount(session: Session, formatter: Formatter): string {
  const dose = getSessionDose(session);
  if (dose) return describeDose(dose, formatter);
  if (session.durationMinutes) return formatter.formatMinutes(session.durationMinutes);
  return session.photos.length > 0 ? formatter.formatCount(session.photos.length, 'photo') : '';
}

function describeLocation({ points, area }: Session, formatter: Formatter): string {
  if (points.length === 0) return AREA_LABELS[area];
  return points.length === 1
    ? describeSites(points)
    : formatter.formatCount(points.length, 'point');
}

export const SessionRow = memo(function SessionRow({
  session,
  showsDate,
  showsStatus,
  onPress,
}: SessionRowProps) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const scaledWidth = useScaledWidth();
  const type = useRecords((tables) => tables.treatmentTypes.getById(session.treatmentTypeId));
  const { occurredAt, utcOffsetMinutes, points } = session;

  const title = getSessionTitle(session, type);
  const amount = describeAmount(session, formatter);
  const time = showsDate
    ? formatter.formatDateTime(occurredAt, today, utcOffsetMinutes)
    : formatter.formatTime(occurredAt, utcOffsetMinutes);
  const location = describeLocation(session, formatter);
  const miniMap = points.length > 0 && <MiniMap points={points} size={MINI_MAP_SIZE} />;
  // A blend's dose names its component, which is too long for the end of the row.
  const isAmountInCaption = showsStatus || session.doseBasis !== undefined;
  const isNarrow = scaledWidth < MIN_WIDTH_FOR_ICON_AND_MAP;

  return (
    <ListRow
      aria-label={joinLabel(title, amount, time, location, showsStatus && 'Logged')}
      leading={(isNarrow && miniMap) || <TreatmentIcon type={type} />}
      title={title}
      caption={joinCaption(time, isAmountInCaption && amount, !(showsStatus && amount) && location)}
      trailing={showsStatus ? <StatusChip label="Logged" tone="success" /> : !isNarrow && miniMap}
      value={isAmountInCaption ? undefined : amount}
      chevron={false}
      onPress={onPress ?? (() => navigation.navigate('SessionDetail', { sessionId: session.id }))}
    />
  );
});
