import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { BelowFold } from '@/components/ui/BelowFold';
import { EmptyState } from '@/components/ui/EmptyState';
import { toLocalDate } from '@/domain/localDate';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { BackupReminderCard } from '@/screens/backup/BackupReminderCard';
import {
  selectDayAgenda,
  selectDayProgress,
  selectMissedChecklists,
  selectUpcomingChecklists,
} from '@/store/agendaSelectors';

import { ChecklistSection } from './ChecklistSection';
import { ChecklistSummarySection } from './ChecklistSummarySection';
import { DoseHighlight } from './DoseHighlight';
import { LoggedSection } from './LoggedSection';
import { ProgressHighlight } from './ProgressHighlight';
import { ReadOnlyBanner } from './ReadOnlyBanner';
import { ReminderBanners } from './ReminderBanners';
import { ReorderSection } from './ReorderSection';

export function TodayAgenda({ onShowTomorrow }: { onShowTomorrow: () => void }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const guardEntitlement = useEntitlementGuard();
  const tables = useTables();
  const now = useNow();
  const today = toLocalDate(now);
  const { highlight, checklists, sessions, progress, missed, upcoming } = useMemo(
    () => ({
      ...selectDayAgenda(tables, today, now),
      progress: selectDayProgress(tables, today),
      missed: selectMissedChecklists(tables, now),
      upcoming: selectUpcomingChecklists(tables, now),
    }),
    [tables, today, now],
  );

  const openEntries = checklists
    .flatMap(({ entries }) => entries)
    .filter(({ isOpen }) => isOpen)
    .sort((first, second) => first.item.dueAt - second.item.dueAt);
  // Once today's steps are done, the card must not prompt yesterday's dose as well.
  const nextEntry = openEntries.find(({ item }) => item.date === today || progress.itemCount === 0);
  const busyRoutineIds = new Set([highlight, ...openEntries].map((entry) => entry?.item.routineId));

  function renderHighlight() {
    if (highlight) return <DoseHighlight key={highlight.item.id} entry={highlight} />;
    if (progress.itemCount > 0 || checklists.length > 0 || upcoming.length > 0) {
      return <ProgressHighlight progress={progress} nextEntry={nextEntry} upcoming={upcoming[0]} />;
    }
    return (
      <EmptyState
        icon="calendar-clear-outline"
        title="A clear day"
        message="Nothing scheduled. Add a routine or log a session."
        action={{
          label: 'Add a routine',
          onPress: () => guardEntitlement(() => navigation.navigate('RoutineEditor')),
        }}
      />
    );
  }

  return (
    <>
      <ReadOnlyBanner />
      <ReminderBanners />
      {renderHighlight()}
      {checklists.map((checklist) => (
        <ChecklistSection
          key={checklist.key}
          checklist={checklist}
          title={
            checklist.date === today
              ? checklist.title
              : `${checklist.title}, ${formatter.formatRelativeDay(checklist.date, today)}`
          }
        />
      ))}
      <BelowFold>
        <ChecklistSummarySection title="Missed" checklists={missed} />
        <LoggedSection sessions={sessions} />
        <ReorderSection />
        <ChecklistSummarySection
          title="Coming up"
          checklists={upcoming.filter(({ routineId }) => !busyRoutineIds.has(routineId))}
          action={{ label: 'See tomorrow', onPress: onShowTomorrow }}
        />
        <BackupReminderCard />
      </BelowFold>
    </>
  );
}
