import { Banner } from '@/components/ui/Banner';
import { toLocalDate } from '@/domain/localDate';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { selectDoseChange } from '@/store/scheduleSelectors';
import { describeDose } from '@/strings/doseDescriptions';

import type { ScheduleLink } from './useScheduleLink';
import type { SessionForm } from './useSessionForm';

/** What the user should know about the schedule item before logging it. */
export function ScheduleNotices({ form, link }: { form: SessionForm; link: ScheduleLink }) {
  const formatter = useFormatter();
  const today = useToday();
  const tables = useTables();
  const { item, existingSession } = link;

  if (existingSession) {
    const time = formatter.formatDateTime(
      existingSession.occurredAt,
      today,
      existingSession.utcOffsetMinutes,
    );
    return (
      <Banner
        tone="warning"
        title="Already logged"
        message={`${time}. Saving adds a second session.`}
      />
    );
  }
  if (!item || form.previous || !form.values.isLinkedToSchedule) return null;

  const doseChange = selectDoseChange(tables, item);
  const isLate = item.date < toLocalDate(form.values.occurredAt);
  return (
    <>
      {doseChange && (
        <Banner
          tone="warning"
          title="The scheduled dose has changed"
          message={`Last logged: ${describeDose(doseChange.lastDose, formatter)}. Scheduled now: ${describeDose(doseChange.scheduledDose, formatter)}.`}
        />
      )}
      {isLate && (
        <Banner
          icon="time-outline"
          message={`Scheduled for ${formatter.formatDateTime(item.dueAt, today)}.`}
          action={{
            label: 'Use that time',
            onPress: () => form.setValues({ occurredAt: item.dueAt }),
          }}
        />
      )}
    </>
  );
}
