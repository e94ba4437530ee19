import { TreatmentIcon } from '@/components/TreatmentIcon';
import { ListRow } from '@/components/ui/ListRow';
import { toLocalDate } from '@/domain/localDate';
import { describeSites } from '@/domain/map/sites';
import type { Timestamp } from '@/domain/records/fields';
import { getSessionTitle } from '@/domain/session';
import { useFormatter } from '@/hooks/useFormatter';
import type { AcceptedRow, RejectedRow } from '@/importExport/import/planImport';
import { joinCaption } from '@/strings/createFormatter';

import { describeRejection, DUPLICATE_LABELS, toExcerpt } from './importMessages';

interface PreviewRowProps {
  item: AcceptedRow | RejectedRow;
  rowNoun: 'Row' | 'Line';
}

export function PreviewRow({ item, rowNoun }: PreviewRowProps) {
  const { formatDate, formatTime, formatDose, formatNumber } = useFormatter();

  if ('reason' in item) {
    const { rowNumber, cells } = item.row;
    return (
      <ListRow
        title={describeRejection(item)}
        caption={`${rowNoun} ${rowNumber}: ${toExcerpt(joinCaption(...cells))}`}
      />
    );
  }

  const { record, duplicate } = item;
  const duplicateLabel = duplicate && DUPLICATE_LABELS[duplicate];
  const describeTime = (timestamp: Timestamp, utcOffsetMinutes: number) =>
    formatDate(toLocalDate(timestamp, utcOffsetMinutes)) +
    (record.hasTime ? `, ${formatTime(timestamp, utcOffsetMinutes)}` : '');

  if (record.kind === 'measurement') {
    const { measurement } = record;
    return (
      <ListRow
        icon={measurement.kind === 'weight' ? 'scale-outline' : 'resize-outline'}
        title={measurement.kind === 'weight' ? 'Weight' : measurement.name}
        caption={joinCaption(
          describeTime(measurement.measuredAt, measurement.utcOffsetMinutes),
          duplicateLabel,
        )}
        value={`${formatNumber(measurement.value)} ${measurement.unit}`}
      />
    );
  }

  const { session, type } = record;
  return (
    <ListRow
      leading={<TreatmentIcon type={type} />}
      title={getSessionTitle(session, type)}
      caption={joinCaption(
        describeTime(session.occurredAt, session.utcOffsetMinutes),
        duplicateLabel ?? describeSites(session.points, 2),
      )}
      value={formatDose(session.dose, session.doseUnit)}
    />
  );
}
