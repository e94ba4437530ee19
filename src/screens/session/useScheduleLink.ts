import { toSubstanceKey } from '@/domain/dose';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import type { Session } from '@/domain/records/session';
import { useTables } from '@/hooks/useRecords';
import {
  selectItemSession,
  selectMatchingOpenItem,
  selectUnlinkedSession,
} from '@/store/scheduleSelectors';

import type { SessionForm } from './useSessionForm';

export interface ScheduleLink {
  /** The item that this session can mark as logged. */
  item?: ScheduleItem;
  /** Another session that already stands for the item from which the form was opened. */
  existingSession?: Session;
}

/** `initialItemId` applies until the form changes to another treatment type or substance. */
export function useScheduleLink(
  { values, initialValues, previous }: SessionForm,
  sessionId: string,
  initialItemId: string | undefined,
): ScheduleLink {
  const tables = useTables();
  const { treatmentTypeId, occurredAt, vialId, productId, productName } = values;
  const initialItem = tables.scheduleItems.getById(initialItemId);
  const initialVial = tables.vials.getById(initialValues.vialId);
  const vial = tables.vials.getById(vialId);
  const isOtherSubstance =
    initialVial && vial && toSubstanceKey(initialVial.substance) !== toSubstanceKey(vial.substance);

  if (initialItem && treatmentTypeId === initialValues.treatmentTypeId && !isOtherSubstance) {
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
