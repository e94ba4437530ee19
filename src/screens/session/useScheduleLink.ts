import type { ScheduleItem } from '@/domain/records/scheduleItem';
import type { Session } from '@/domain/records/session';
import { useTables } from '@/hooks/useRecords';
import { selectItemSession, selectMatchingOpenItem } from '@/store/scheduleSelectors';

import type { SessionForm } from './useSessionForm';

export interface ScheduleLink {
  /** The item that this session can mark as logged. */
  item?: ScheduleItem;
  /** Another session that has already logged the item from which the form was opened. */
  existingSession?: Session;
}

export function useScheduleLink(
  { values, previous }: SessionForm,
  sessionId: string,
  initialItemId: string | undefined,
): ScheduleLink {
  const tables = useTables();
  const initialItem = tables.scheduleItems.getById(initialItemId);
  if (previous) return { item: initialItem };

  if (initialItem?.treatmentTypeId === values.treatmentTypeId) {
    const existingSession = selectItemSession(tables, initialItem.id);
    return existingSession && existingSession.id !== sessionId
      ? { existingSession }
      : { item: initialItem };
  }
  const { treatmentTypeId, occurredAt, vialId, productId } = values;
  return {
    item: selectMatchingOpenItem(tables, {
      treatmentTypeId,
      occurredAt,
      vialId: vialId || undefined,
      productId: productId || undefined,
    }),
  };
}
