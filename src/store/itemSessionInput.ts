import type { Timestamp } from '@/domain/records/fields';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import type { SessionInput } from '@/domain/session';

import { selectItemDetails, selectItemSession } from './scheduleSelectors';
import { selectStepItems } from './stepSelectors';
import type { Tables } from './tables';
import { selectVialSessions } from './vialSelectors';

/**
 * The session that logs `item`. The prefilled form and one-tap logging both start from it. What a
 * step cannot hold comes from the session that last logged the step, or last used its vial.
 */
export function createItemSessionInput(
  tables: Tables,
  item: ScheduleItem,
  occurredAt: Timestamp,
): SessionInput {
  const { sessionDefaults } = selectItemDetails(tables, item);
  const { vialId, treatmentTypeId } = sessionDefaults;
  const lastItem = selectStepItems(tables, item.stepId).findLast(({ id }) =>
    selectItemSession(tables, id),
  );
  const lastSession = lastItem
    ? selectItemSession(tables, lastItem.id)
    : selectVialSessions(tables, vialId ?? '').at(-1);
  if (lastSession?.treatmentTypeId !== treatmentTypeId) return { ...sessionDefaults, occurredAt };

  const { route, needleDepthMm, clinic } = lastSession;
  const keepsSubstance = !vialId && lastSession.productName === sessionDefaults.productName;
  const substance = keepsSubstance ? lastSession.substance : undefined;
  return { ...sessionDefaults, route, needleDepthMm, clinic, substance, occurredAt };
}
