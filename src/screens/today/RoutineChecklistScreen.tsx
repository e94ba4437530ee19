import { useMemo } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { toLocalDate } from '@/domain/localDate';
import { useFormatter } from '@/hooks/useFormatter';
import { useItemActions } from '@/hooks/useItemActions';
import { useNow } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routeParams';
import { canSnooze, selectChecklist } from '@/store/agendaSelectors';
import { joinCaption } from '@/strings/createFormatter';

import { ItemRow } from './ItemRow';
import { SnoozeOptions } from './SnoozeOptions';
import { useLogAllAction } from './useLogAllAction';

/** One routine on one day. A shared reminder and a summary row on Today open it. */
export function RoutineChecklistScreen({ navigation, route }: ScreenProps<'RoutineChecklist'>) {
  const { routineId, date } = route.params;
  const tables = useTables();
  const now = useNow();
  const formatter = useFormatter();
  const actions = useItemActions();
  const checklist = useMemo(
    () => selectChecklist(tables, routineId, date, now),
    [tables, routineId, date, now],
  );
  const logAll = useLogAllAction(checklist);

  if (!checklist) {
    return (
      <Screen title="Routine">
        <EmptyState
          icon="calendar-clear-outline"
          title="No steps on this day"
          message="The routine was changed or deleted."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const { title, entries } = checklist;
  const openItems = entries.filter(({ isOpen }) => isOpen).map(({ item }) => item);
  const snoozableItems = entries.filter((entry) => canSnooze(entry, now)).map(({ item }) => item);
  const loggedCount = entries.filter(({ status }) => status === 'logged').length;

  const footerAction = logAll ?? { label: 'Done', onPress: navigation.goBack };

  return (
    <Screen title={title} footer={<Button {...footerAction} />}>
      <Text variant="overline">
        {joinCaption(
          formatter.formatDayHeading(date, toLocalDate(now)),
          `${loggedCount} of ${entries.length} logged`,
        )}
      </Text>
      <RowGroup>
        {entries.map((entry) => (
          <ItemRow key={entry.item.id} entry={entry} />
        ))}
      </RowGroup>
      {snoozableItems.length > 0 && (
        <SnoozeOptions onSelect={(durationMs) => actions.snooze(snoozableItems, durationMs)} />
      )}
      {openItems.length > 1 && (
        <Button
          variant="text"
          label={openItems.length === entries.length ? 'Skip all' : 'Skip the rest'}
          onPress={() => actions.skip(openItems)}
        />
      )}
    </Screen>
  );
}
