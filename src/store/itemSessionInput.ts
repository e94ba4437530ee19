import type { Timestamp } from '@/domain/records/fields';
import type { RoutineStep } from '@/domain/records/routine';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import type { Session } from '@/domain/records/session';
import type { SessionInput } from '@/domain/session';

import { selectItemDetails, selectItemSession } from './scheduleSelectors';
import { selectLastSession, selectStepItems } from './stepSelectors';
import type { Tables } from './tables';
import { selectVialSessions } from './vialSelectors';

/** The session that last logged `step`, or one outside its routine that clearly stands for it. */
function selectPrecedingSession(tables: Tables, step: RoutineStep): Session | undefined {
  if (step.vialId !== undefined || step.recurrence === 'after_last_session') {
    return selectLastSession(tables, step);
  }
  const item = selectStepItems(tables, step.id).findLast(({ id }) => selectItemSession(tables, id));
  const session = item && selectItemSession(tables, item.id);
  return session?.treatmentTypeId === step.treatmentTypeId ? session : undefined;
}

/** The same waste twice in a row is the needle's dead space. Once, it may have been a spill. */
function selectUsualWasteMl(tables: Tables, vialId: string): number | undefined {
  const [first, second] = selectVialSessions(tables, vialId).slice(-2);
  return first?.wasteMl === second?.wasteMl ? first?.wasteMl : undefined;
}

/**
 * The session that logs `item`. The prefilled form and one-tap logging both start from it. The
 * fields that a step does not have come from the session before it.
 */
export function createItemSessionInput(
  tables: Tables,
  item: ScheduleItem,
  occurredAt: Timestamp,
): SessionInput {
  const { step, sessionDefaults } = selectItemDetails(tables, item);
  const session = step && selectPrecedingSession(tables, step);
  if (!step || !session) return { ...sessionDefaults, occurredAt };

  const { vialId, productName } = sessionDefaults;
  const { route, needleDepthMm, clinic } = session;
  return {
    ...sessionDefaults,
    occurredAt,
    route,
    needleDepthMm,
    // A frequent step that was once done at a clinic is usually done at home afterwards.
    clinic: step.recurrence === 'after_last_session' ? clinic : undefined,
    substance: !vialId && session.productName === productName ? session.substance : undefined,
    wasteMl: vialId === undefined ? undefined : selectUsualWasteMl(tables, vialId),
  };
}
