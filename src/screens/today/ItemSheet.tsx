import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useItemActions } from '@/hooks/useItemActions';
import { useNow } from '@/hooks/useNow';
import { canSnooze, type AgendaEntry, type AgendaStatus } from '@/store/agendaSelectors';
import { joinCaption } from '@/strings/createFormatter';

import { describeStepProgress, describeTiming } from './agendaText';
import { ItemDose, ItemDoseWarnings } from './ItemDose';
import { SnoozeOptions } from './SnoozeOptions';
import { UnlinkedSessionBanner } from './UnlinkedSessionBanner';

const LOG_LABELS: Partial<Record<AgendaStatus, string>> = {
  missed: 'Log late',
  scheduled: 'Log early',
};

interface ItemSheetProps {
  entry: AgendaEntry;
  onClose: () => void;
}

/** Everything that can be done with an open or skipped item. */
export function ItemSheet({ entry, onClose }: ItemSheetProps) {
  const { item, details, status, isOpen } = entry;
  const { routine } = details;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const actions = useItemActions();

  function closeAndRun(action: () => unknown): void {
    onClose();
    action();
  }

  return (
    <Sheet visible title={item.title} onClose={onClose}>
      <Text variant="caption">
        {joinCaption(describeTiming(entry, now, formatter), describeStepProgress(entry))}
      </Text>
      {isOpen ? (
        <>
          <ItemDose entry={entry} />
          <UnlinkedSessionBanner item={item} />
          <ItemDoseWarnings entry={entry} />
          <Button
            label={LOG_LABELS[status] ?? 'Log'}
            onPress={() => closeAndRun(() => actions.openForm(item))}
          />
        </>
      ) : (
        <Button label="Undo skip" onPress={() => closeAndRun(() => actions.unskip([item]))} />
      )}
      {canSnooze(entry, now) && (
        <SnoozeOptions
          onSelect={(durationMs) => closeAndRun(() => actions.snooze([item], durationMs))}
        />
      )}
      <View>
        {isOpen && (
          <ListRow
            flush
            aria-label="Skip"
            icon="play-skip-forward-outline"
            title="Skip"
            caption="This time only. Your schedule stays the same."
            chevron={false}
            onPress={() => closeAndRun(() => actions.skip([item]))}
          />
        )}
        {routine && (
          <ListRow
            flush
            icon="repeat-outline"
            title="Edit routine"
            caption={routine.name}
            onPress={() =>
              closeAndRun(() => navigation.navigate('RoutineEditor', { routineId: routine.id }))
            }
          />
        )}
      </View>
    </Sheet>
  );
}
