import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { memo, useState, type ComponentProps } from 'react';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import type { Checklist } from '@/store/agendaSelectors';
import { joinCaption } from '@/strings/createFormatter';

import { ItemRow } from './ItemRow';
import { StatusRow } from './StatusRow';

const COLLAPSED_ROW_COUNT = 3;

interface ChecklistSummarySectionProps {
  title: string;
  checklists: readonly Checklist[];
  action?: ComponentProps<typeof Section>['action'];
}

/** One row for each routine and day, so that a week of missed skincare stays a short list. */
export function ChecklistSummarySection({
  title,
  checklists,
  action,
}: ChecklistSummarySectionProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (checklists.length === 0) return null;

  const hiddenCount = checklists.length - COLLAPSED_ROW_COUNT;
  const visibleChecklists = isExpanded ? checklists : checklists.slice(0, COLLAPSED_ROW_COUNT);
  const toggleLabel = isExpanded ? 'Show fewer' : `Show ${hiddenCount} more`;
  return (
    <Section title={title} action={action}>
      <RowGroup>
        {visibleChecklists.map((checklist) => (
          <ChecklistSummaryRow key={checklist.key} checklist={checklist} />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label={toggleLabel}
            aria-label={`${toggleLabel}, ${title}`}
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const ChecklistSummaryRow = memo(function ChecklistSummaryRow({
  checklist,
}: {
  checklist: Checklist;
}) {
  const { routineId, date, title, entries } = checklist;
  const [firstEntry] = entries;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  if (entries.length === 1) return <ItemRow entry={firstEntry} showsDate />;

  return (
    <StatusRow
      leading={<IconTile name="list-outline" />}
      title={title}
      caption={joinCaption(
        formatter.formatDay(date, today),
        formatter.formatCount(entries.length, 'step'),
      )}
      status={firstEntry.status}
      chevron
      onPress={() => navigation.navigate('RoutineChecklist', { routineId, date })}
    />
  );
}, isDeepEqual);
