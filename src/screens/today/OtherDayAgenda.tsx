import { useMemo } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { toLocalDate } from '@/domain/localDate';
import type { LocalDate } from '@/domain/records/fields';
import { useNow } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { selectDayAgenda } from '@/store/agendaSelectors';

import { ChecklistSection } from './ChecklistSection';
import { LoggedSection } from './LoggedSection';

export function OtherDayAgenda({ date }: { date: LocalDate }) {
  const tables = useTables();
  const now = useNow();
  const { checklists, sessions } = useMemo(
    () => selectDayAgenda(tables, date, now),
    [tables, date, now],
  );

  if (checklists.length === 0 && sessions.length === 0) {
    return (
      <EmptyState
        icon="calendar-clear-outline"
        title="A clear day"
        message={
          date < toLocalDate(now)
            ? 'Nothing was scheduled or logged on this day.'
            : 'Nothing is scheduled for this day.'
        }
      />
    );
  }
  return (
    <>
      {checklists.map((checklist) => (
        <ChecklistSection key={checklist.key} checklist={checklist} title={checklist.title} />
      ))}
      <LoggedSection sessions={sessions} />
    </>
  );
}
