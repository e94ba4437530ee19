import { isSameSubstance } from '@/domain/dose';
import { DAY_MS, toLocalDate } from '@/domain/localDate';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import type { Session } from '@/domain/records/session';
import { RECENT_DAY_COUNT } from '@/domain/schedule/itemStatus';
import { getSessionDate } from '@/domain/session';
import { isItemOpen, selectItemDetails, type SessionDefaults } from './scheduleSelectors';
import type { Tables } from './tables';

type UnlinkedSession = Pick<
  Session,
  'treatmentTypeId' | 'vialId' | 'productId' | 'productName' | 'occurredAt'
>;

/**
 * The due or missed item that a session logged with + most likely stands for. Each step offers
 * only its occurrence nearest to the session, so a second dose is not linked to another day's item.
 */
export function selectMatchingOpenItem(
  tables: Tables,
  session: UnlinkedSession,
): ScheduleItem | undefined {
  const { occurredAt } = session;
  const sessionDate = toLocalDate(occurredAt);
  const getDistance = (item: ScheduleItem) =>
    Math.abs(item.dueAt - occurredAt) + (item.date === sessionDate ? 0 : DAY_MS);
  const windowMs = RECENT_DAY_COUNT * DAY_MS;
  const candidates = tables.scheduleItems
    .getRange(occurredAt - windowMs, occurredAt + windowMs)
    .filter((item) => item.treatmentTypeId === session.treatmentTypeId)
    .sort((first, second) => getDistance(first) - getDistance(second));

  // Steps of one treatment type can differ by name only, as the steps of a starter layout do.
  const name = tables.products.getById(session.productId)?.name ?? session.productName ?? '';
  const namedCandidates = candidates.filter((item) => isSameSubstance(item.title, name));

  const visitedStepIds = new Set<string>();
  return (namedCandidates.length > 0 ? namedCandidates : candidates).find((item) => {
    if (visitedStepIds.has(item.stepId)) return false;
    visitedStepIds.add(item.stepId);

    return (
      isItemOpen(tables, item) &&
      hasSameSupply(tables, selectItemDetails(tables, item).sessionDefaults, session)
    );
  });
}

/** A dose that was logged on the item's day without a link, such as before its routine existed. */
export function selectUnlinkedSession(tables: Tables, item: ScheduleItem): Session | undefined {
  const { sessionDefaults } = selectItemDetails(tables, item);
  return tables.sessions
    .getRange(item.dueAt - DAY_MS, item.dueAt + DAY_MS)
    .findLast(
      (session) =>
        session.scheduleItemId === undefined &&
        session.dose !== undefined &&
        session.treatmentTypeId === item.treatmentTypeId &&
        getSessionDate(session) === item.date &&
        hasSameSupply(tables, sessionDefaults, session),
    );
}

/** True when both use one product, vials of one substance, or when the step names neither. */
function hasSameSupply(tables: Tables, step: SessionDefaults, session: UnlinkedSession): boolean {
  if (step.productId !== undefined) return step.productId === session.productId;
  const stepVial = tables.vials.getById(step.vialId);
  if (!stepVial) return true;
  const sessionSubstance = tables.vials.getById(session.vialId)?.substance ?? '';
  return isSameSubstance(sessionSubstance, stepVial.substance);
}
