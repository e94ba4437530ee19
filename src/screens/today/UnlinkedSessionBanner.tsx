import { Banner } from '@/components/ui/Banner';
import { useAction } from '@/components/ui/useAction';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { selectUnlinkedSession } from '@/store/itemMatching';
import { linkSession } from '@/store/sessionActions';

/** Keeps an open item from prompting a dose that was already logged outside its routine. */
export function UnlinkedSessionBanner({ item }: { item: ScheduleItem }) {
  const context = useAppContext();
  const formatter = useFormatter();
  const today = useToday();
  const session = useRecords((tables) => selectUnlinkedSession(tables, item));
  const link = useAction((sessionId: string) => linkSession(context, sessionId, item.id));
  if (!session) return null;

  const dose = formatter.formatDose(session.dose, session.doseUnit);
  const time = formatter.formatDateTime(session.occurredAt, today, session.utcOffsetMinutes);
  return (
    <Banner
      tone="warning"
      title={`You already logged ${dose}`}
      message={time}
      action={{ label: 'Count it as this dose', onPress: () => link.run(session.id) }}
    />
  );
}
