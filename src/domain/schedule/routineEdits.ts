import { toLocalDate } from '../localDate';
import type { Changes } from '../records/collections';
import { MAX_NAME_LENGTH, type Timestamp } from '../records/fields';
import type { Routine, RoutineStep } from '../records/routine';
import { toLocalDateTime } from './wallClock';

const COPY_SUFFIX = ' copy';

/** The part of a routine that its editor changes. */
export type RoutineInput = Pick<
  Routine,
  'id' | 'name' | 'startDate' | 'remindersOn' | 'calendarSyncOn' | 'steps'
>;

function getTimingKey(startDate: string, step: RoutineStep): string {
  const { recurrence, everyN, weekdays, timeOfDay, cycle, endDate, pauseAfter } = step;
  return [
    startDate,
    step.startOffsetDays ?? 0,
    recurrence,
    everyN,
    weekdays,
    timeOfDay,
    cycle?.onDays,
    cycle?.offDays,
    endDate,
    pauseAfter?.treatmentTypeId,
    pauseAfter?.dayCount,
    // These choose the sessions that the step follows.
    ...(recurrence === 'after_last_session' ? [step.treatmentTypeId, step.productId] : []),
  ].join();
}

/** Creates a routine, or revises `previous`. A new or changed timing takes effect at `now`. */
export function applyRoutineInput(
  previous: Routine | undefined,
  input: RoutineInput,
  now: Timestamp,
): Routine {
  const steps = input.steps.map((step) => {
    const previousStep = previous?.steps.find(({ id }) => id === step.id);
    const keepsTiming =
      previous !== undefined &&
      previousStep !== undefined &&
      getTimingKey(previous.startDate, previousStep) === getTimingKey(input.startDate, step);
    return {
      ...step,
      effectiveFrom: keepsTiming ? previousStep.effectiveFrom : toLocalDateTime(now),
    };
  });
  const { id, name, startDate, remindersOn, calendarSyncOn } = input;
  const base = previous ?? { active: true, createdAt: now };
  return { ...base, id, name, startDate, remindersOn, calendarSyncOn, steps };
}

export function applyRoutineActive(routine: Routine, active: boolean, now: Timestamp): Routine {
  if (routine.active === active) return routine;
  const pauses = routine.pauses ?? [];
  const dateTime = toLocalDateTime(now);
  return {
    ...routine,
    active,
    pauses: active
      ? pauses.map((pause) => ({ end: dateTime, ...pause }))
      : [...pauses, { start: dateTime }],
  };
}

/** The input of a copy that starts today, from the first titration phase. */
export function copyRoutineInput(
  routine: Routine,
  createId: () => string,
  now: Timestamp,
): RoutineInput {
  const today = toLocalDate(now);
  return {
    id: createId(),
    name: routine.name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX,
    startDate: today,
    remindersOn: routine.remindersOn,
    calendarSyncOn: routine.calendarSyncOn,
    steps: routine.steps.map((step) => ({
      ...step,
      id: createId(),
      endDate: step.endDate !== undefined && step.endDate >= today ? step.endDate : undefined,
    })),
  };
}

/** Replaces the steps that satisfy `predicate`, in every routine that has one. */
export function updateSteps(
  routines: readonly Routine[],
  predicate: (step: RoutineStep) => boolean,
  update: (step: RoutineStep) => RoutineStep,
): Pick<Changes, 'routines'> {
  const put = routines
    .filter((routine) => routine.steps.some(predicate))
    .map((routine) => ({
      ...routine,
      steps: routine.steps.map((step) => (predicate(step) ? update(step) : step)),
    }));
  return put.length > 0 ? { routines: { put } } : {};
}

/** The steps keep their dose, and take the vial's name if they have none. */
export function clearVialFromSteps(
  routines: readonly Routine[],
  vial: { id: string; productName: string },
): Pick<Changes, 'routines'> {
  return updateSteps(
    routines,
    (step) => step.vialId === vial.id,
    ({ vialId, ...step }) => ({ ...step, name: step.name ?? vial.productName }),
  );
}

/** The steps take the product's name if they have none. */
export function clearProductFromSteps(
  routines: readonly Routine[],
  product: { id: string; name: string },
): Pick<Changes, 'routines'> {
  return updateSteps(
    routines,
    (step) => step.productId === product.id,
    ({ productId, ...step }) => ({ ...step, name: step.name ?? product.name }),
  );
}

/** Replaces the step with the same ID, or appends `step`. */
export function putStep(steps: readonly RoutineStep[], step: RoutineStep): RoutineStep[] {
  return steps.some(({ id }) => id === step.id)
    ? steps.map((other) => (other.id === step.id ? step : other))
    : [...steps, step];
}

export function moveStep(
  steps: readonly RoutineStep[],
  fromIndex: number,
  toIndex: number,
): RoutineStep[] {
  const reorderedSteps = [...steps];
  reorderedSteps.splice(toIndex, 0, ...reorderedSteps.splice(fromIndex, 1));
  return reorderedSteps;
}
