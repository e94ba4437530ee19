import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useToast } from '@/components/ui/useToast';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import { useAppContext } from '@/hooks/useAppContext';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { skipItems, unskipItems } from '@/store/scheduleItemActions';
import { getItemDose } from '@/store/scheduleSelectors';
import { describeDose } from '@/strings/doseDescriptions';

interface MissedItemSheetProps {
  /** The sheet is open while this is set. */
  item: ScheduleItem | undefined;
  onClose: () => void;
}

export function MissedItemSheet({ item, onClose }: MissedItemSheetProps) {
  const context = useAppContext();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const guardEntitlement = useEntitlementGuard();
  const showToast = useToast();

  const undoSkip = useAction((itemId: string) => unskipItems(context, [itemId]));
  const skip = useAction(async ({ id, title }: ScheduleItem) => {
    await skipItems(context, [id]);
    onClose();
    showToast({
      message: `Skipped ${title}`,
      action: { label: 'Undo', onPress: () => undoSkip.run(id) },
    });
  });

  function openSessionEditor(scheduleItemId: string) {
    onClose();
    guardEntitlement(() => navigation.navigate('SessionEditor', { scheduleItemId }));
  }

  if (!item) return null;
  const dose = getItemDose(item);
  const date = formatter.formatLongDate(item.date, today);
  return (
    <Sheet
      visible
      title={item.title}
      onClose={onClose}
      footer={
        <>
          <Button label="Log late" onPress={() => openSessionEditor(item.id)} />
          <Button
            label="Skip"
            variant="secondary"
            loading={skip.isPending}
            onPress={() => skip.run(item)}
          />
        </>
      }
    >
      <Text color="secondaryText">
        {`${dose ? describeDose(dose, formatter) : 'This'} was due on ${date} at ${formatter.formatTime(item.dueAt)} and hasn’t been logged.`}
      </Text>
    </Sheet>
  );
}
