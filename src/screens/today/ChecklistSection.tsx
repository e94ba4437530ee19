import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { Checklist } from '@/store/agendaSelectors';

import { ItemRow } from './ItemRow';
import { useLogAllAction } from './useLogAllAction';

interface ChecklistSectionProps {
  checklist: Checklist;
  title: string;
}

export function ChecklistSection({ checklist, title }: ChecklistSectionProps) {
  const logAll = useLogAllAction(checklist);
  return (
    <Section
      title={title}
      action={logAll && { ...logAll, 'aria-label': `${logAll.label}, ${title}` }}
    >
      <RowGroup>
        {checklist.entries.map((entry) => (
          <ItemRow key={entry.item.id} entry={entry} />
        ))}
      </RowGroup>
    </Section>
  );
}
