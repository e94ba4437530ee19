import { isSameSubstance } from '@/domain/dose';
import type { Timestamp } from '@/domain/records/fields';
import type { Routine, RoutineStep } from '@/domain/records/routine';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import type { Session } from '@/domain/records/session';
import { createStepSchedule, type StepSchedule } from '@/domain/schedule/stepSchedule';

import { getSessionDay } from '@/domain/session';
import type { RecordIndex } from './RecordTable';
import { SESSIONS_BY_PRODUCT, SESSIONS_BY_TREATMENT_TYPE } from './sessionIndexes';
import type { Tables } from './tables';

const ITEMS_BY_STEP: RecordIndex<ScheduleItem> = (item) => item.stepId;

const scheduleCache = new WeakMap<
  RoutineStep,
  { schedule: StepSchedule; pauseTriggers?: readonly Session[] }
>();

/** Ascending by `dueAt`. */
export function selectStepItems(tables: Tables, stepId: string): readonly ScheduleItem[] {
  return tables.scheduleItems.getGroup(ITEMS_BY_STEP, stepId);
}

/** The step's items with `dueAt >= startAt`, found without reading the earlier ones. */
export function selectStepItemsFrom(
  tables: Tables,
  stepId: string,
  startAt: Timestamp,
): ScheduleItem[] {
  const items = selectStepItems(tables, stepId);
  return items.slice(items.findLastIndex((item) => item.dueAt < startAt) + 1);
}

/** The IDs of the steps that have items, those of deleted steps included. */
export function selectItemStepIds(tables: Tables): string[] {
  return [...tables.scheduleItems.getGroups(ITEMS_BY_STEP).keys()];
}

/** `undefined` once the step or its routine is deleted. */
export function selectItemStep(tables: Tables, item: ScheduleItem): RoutineStep | undefined {
  return tables.routines.getById(item.routineId)?.steps.find(({ id }) => id === item.stepId);
}

export function selectStepTitle(
  tables: Tables,
  step: Pick<RoutineStep, 'name' | 'productId' | 'vialId' | 'treatmentTypeId'>,
): string {
  return (
    step.name ??
    tables.products.getById(step.productId)?.name ??
    tables.vials.getById(step.vialId)?.productName ??
    tables.treatmentTypes.getById(step.treatmentTypeId)?.name ??
    'Step'
  );
}

/** Logging "Lips" must not postpone "Cheeks", although both steps are of one treatment type. */
function isLinkedToOtherTreatment(tables: Tables, session: Session, step: RoutineStep): boolean {
  const item = tables.scheduleItems.getById(session.scheduleItemId);
  if (!item || item.stepId === step.id) return false;
  const otherStep = selectItemStep(tables, item);
  return (
    otherStep?.recurrence === 'after_last_session' &&
    selectStepTitle(tables, otherStep) !== selectStepTitle(tables, step)
  );
}

/** The latest session of the step's treatment type and of its product or substance, if it has one. */
export function selectLastSession(tables: Tables, step: RoutineStep): Session | undefined {
  const sessions =
    step.productId === undefined
      ? tables.sessions.getGroup(SESSIONS_BY_TREATMENT_TYPE, step.treatmentTypeId)
      : tables.sessions.getGroup(SESSIONS_BY_PRODUCT, step.productId);
  const substance = tables.vials.getById(step.vialId)?.substance;
  return sessions.findLast(
    (session) =>
      session.treatmentTypeId === step.treatmentTypeId &&
      !isLinkedToOtherTreatment(tables, session, step) &&
      (substance === undefined ||
        session.substance === undefined ||
        isSameSubstance(session.substance, substance)),
  );
}

/** The result keeps its identity until the routine or a session that the step depends on changes. */
export function selectStepSchedule(
  tables: Tables,
  routine: Routine,
  step: RoutineStep,
): StepSchedule {
  const lastSession =
    step.recurrence === 'after_last_session' ? selectLastSession(tables, step) : undefined;
  const lastSessionDay = lastSession && getSessionDay(lastSession);
  const pauseTriggers =
    step.pauseAfter &&
    tables.sessions.getGroup(SESSIONS_BY_TREATMENT_TYPE, step.pauseAfter.treatmentTypeId);

  const cached = scheduleCache.get(step);
  if (
    cached?.schedule.routine === routine &&
    cached.schedule.lastSessionDay === lastSessionDay &&
    cached.pauseTriggers === pauseTriggers
  ) {
    return cached.schedule;
  }
  const pauseTriggerDays = pauseTriggers?.map(getSessionDay);
  const schedule = createStepSchedule(routine, step, { lastSessionDay, pauseTriggerDays });
  scheduleCache.set(step, { schedule, pauseTriggers });
  return schedule;
}

/** The steps that draw from the vial, those of paused routines included. */
export function selectVialSteps(
  tables: Tables,
  vialId: string,
): { routine: Routine; step: RoutineStep }[] {
  return tables.routines.records.flatMap((routine) =>
    routine.steps.filter((step) => step.vialId === vialId).map((step) => ({ routine, step })),
  );
}
