import type { Changes } from '@/domain/records/collections';
import type { Timestamp } from '@/domain/records/fields';
import type { Routine, RoutineStep } from '@/domain/records/routine';
import { MISSED_AFTER_MS } from '@/domain/schedule/itemStatus';
import { planStepItems } from '@/domain/schedule/planStepItems';

import { selectItemSession, selectItemStatus } from './scheduleSelectors';
import { SESSIONS_BY_TREATMENT_TYPE } from './sessionIndexes';
import {
  selectItemStepIds,
  selectStepItems,
  selectStepItemsFrom,
  selectStepSchedule,
  selectStepTitle,
} from './stepSelectors';
import type { Tables } from './tables';

interface PlanningScope {
  /** Every routine, as it will be once the caller's commit applies. Defaults to the stored ones. */
  routines?: readonly Routine[];
  /** Leaves out the steps whose items are known to be current. */
  needsPlanning?: (routine: Routine, step: RoutineStep) => boolean;
  /** True for a step whose schedule has not changed since it was last planned. */
  isHistoryCurrent?: (step: RoutineStep) => boolean;
}

/** The changes that bring the schedule items in line with the routines. Empty when they are. */
export function planScheduleItems(
  tables: Tables,
  now: Timestamp,
  {
    routines = tables.routines.records,
    needsPlanning = () => true,
    isHistoryCurrent = () => false,
  }: PlanningScope = {},
): Pick<Changes, 'scheduleItems'> {
  const stepChanges = routines.flatMap((routine) =>
    routine.steps
      .filter((step) => needsPlanning(routine, step))
      .map((step) =>
        planStepItems({
          schedule: selectStepSchedule(tables, routine, step),
          title: selectStepTitle(tables, step),
          items: selectStepItems(tables, step.id),
          getStatus: (item) => selectItemStatus(tables, item, now),
          now,
          isHistoryCurrent: isHistoryCurrent(step),
          mayFollowSessions: mayFollowSessions(tables, step),
        }),
      ),
  );
  const put = stepChanges.flatMap((change) => change.put);
  const remove = [
    ...stepChanges.flatMap((change) => change.remove),
    ...selectOrphanedItemIds(tables, routines, now),
  ];
  return put.length + remove.length > 0 ? { scheduleItems: { put, remove } } : {};
}

/** The due items of deleted steps. Their logged, skipped and missed items remain as history. */
function selectOrphanedItemIds(
  tables: Tables,
  routines: readonly Routine[],
  now: Timestamp,
): string[] {
  const stepIds = new Set(routines.flatMap((routine) => routine.steps.map((step) => step.id)));
  return selectItemStepIds(tables)
    .filter((stepId) => !stepIds.has(stepId))
    .flatMap((stepId) => selectStepItemsFrom(tables, stepId, now - MISSED_AFTER_MS))
    .filter((item) => selectItemStatus(tables, item, now) === 'due')
    .map((item) => item.id);
}

/** True for an `after_last_session` step with a logged item or any session of its treatment type. */
function mayFollowSessions(tables: Tables, step: RoutineStep): boolean {
  return (
    step.recurrence === 'after_last_session' &&
    (tables.sessions.getGroups(SESSIONS_BY_TREATMENT_TYPE).has(step.treatmentTypeId) ||
      selectStepItems(tables, step.id).some((item) => selectItemSession(tables, item.id)))
  );
}
