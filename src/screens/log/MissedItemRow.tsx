import { TreatmentIcon } from '@/components/TreatmentIcon';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';
import { getItemDose } from '@/store/scheduleSelectors';
import { joinCaption } from '@/strings/createFormatter';
import { describeDose } from '@/strings/doseDescriptions';
import { AREA_LABELS } from '@/strings/labels';

interface MissedItemRowProps {
  item: ScheduleItem;
  onPress: (item: ScheduleItem) => void;
}

export function MissedItemRow({ item, onPress }: MissedItemRowProps) {
  const formatter = useFormatter();
  const type = useRecords((tables) => tables.treatmentTypes.getById(item.treatmentTypeId));
  const time = formatter.formatTime(item.dueAt);
  const dose = getItemDose(item);
  const detail = dose ? describeDose(dose, formatter) : AREA_LABELS[item.area];
  return (
    <ListRow
      aria-label={`${item.title}, Missed, ${time}, ${detail}`}
      leading={<TreatmentIcon type={type} />}
      title={item.title}
      caption={joinCaption(time, detail)}
      trailing={<StatusChip label="Missed" tone="error" />}
      onPress={() => onPress(item)}
    />
  );
}
