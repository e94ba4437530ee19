import { Banner } from '@/components/ui/Banner';
import { useAction } from '@/components/ui/useAction';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import { getSessionDose } from '@/domain/session';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { selectUnlinkedSession } from '@/store/itemMatching';
import { linkSession } from '@/store/sessionActions';
import { describeDose } from '@/strings/doseDescriptions';

/** Keeps an open item from prompting a dose that was already logged outside its routine. */
export function UnlinkedSessionBanner({ item }: { item: ScheduleItem }) {
  const context = useAppContext();
  const formatter = useFormatter();
  const today = useToday();
  const session = useRecords((tables) => selectUnlinkedSession(tables, item));
  const link = useAction((sessionId: string) => linkSession(context, sessionId, item.id));
  if (!session) return null;

  const dose = getSessionDose(session);
  const time = formatter.formatDateTime(session.occurredAt, today, session.utcOffsetMinutes);
  return (
    <Banner
      tone="warning"
      title={`You already logged ${dose ? describeDose(dose, formatter) : 'this'}`}
      message={time}
      action={{ label: 'Count it as this dose', onPress: () => link.run(session.id) }}
    />
  );
}
