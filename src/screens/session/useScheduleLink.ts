import type { ScheduleItem } from '@/domain/records/scheduleItem';
import type { Session } from '@/domain/records/session';
import { haveSameSubstance } from '@/domain/vial';
import { useTables } from '@/hooks/useRecords';
import { selectMatchingOpenItem, selectUnlinkedSession } from '@/store/itemMatching';
import { selectItemSession } from '@/store/scheduleSelectors';
import { selectVialSteps } from '@/store/stepSelectors';

import type { SessionForm } from './useSessionForm';

export interface ScheduleLink {
  /** The item that this session can mark as logged. */
  item?: ScheduleItem;
  /** Another session that already stands for the item from which the form was opened. */
  existingSession?: Session;
}

/**
 * `initialItemId` applies until the form changes to another treatment type, or to another step's
 * substance. A vial without steps keeps the link: it may be a refill under a different name.
 */
export function useScheduleLink(
  { values, initialValues, previous }: SessionForm,
  sessionId: string,
  initialItemId: string | undefined,
): ScheduleLink {
  const tables = useTables();
  const { treatmentTypeId, occurredAt, vialId, productId, productName } = values;
  const initialItem = tables.scheduleItems.getById(initialItemId);
  const isVialOfOtherStep =
    vialId !== initialValues.vialId &&
    selectVialSteps(tables, vialId).length > 0 &&
    !haveSameSubstance(tables.vials.getById(vialId), tables.vials.getById(initialValues.vialId));

  if (initialItem && treatmentTypeId === initialValues.treatmentTypeId && !isVialOfOtherStep) {
    if (previous) return { item: initialItem };
    const unlinkedSession = selectUnlinkedSession(tables, initialItem);
    if (unlinkedSession) return { item: initialItem, existingSession: unlinkedSession };
    const existingSession = selectItemSession(tables, initialItem.id);
    return existingSession && existingSession.id !== sessionId
      ? { existingSession }
      : { item: initialItem };
  }
  return {
    item: selectMatchingOpenItem(tables, {
      treatmentTypeId,
      occurredAt,
      vialId: vialId || undefined,
      productId: productId || undefined,
      productName,
    }),
  };
}
