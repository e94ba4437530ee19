import { dateToEpochDay, type EpochDay } from '../localDate';
import type { Routine, RoutineStep } from '../records/routine';
import { MINUTES_PER_DAY, parseWallMinute, toLocalDateTime, type WallMinute } from './wallClock';

/** `start` is inclusive. `end` is exclusive, and `Infinity` while the routine is paused. */
interface Pause {
  start: WallMinute;
  end: WallMinute;
}

/** The logged sessions that a step's schedule depends on. */
interface StepHistory {
  /** The day of the latest session of this step, for `after_last_session`. */
  lastSessionDay?: EpochDay;
  /** The days of the sessions of the `pauseAfter` treatment type. */
  pauseTriggerDays?: readonly EpochDay[];
}

/** Everything that decides when a step occurs, in wall-clock terms. */
export interface StepSchedule {
  routine: Routine;
  step: RoutineStep;
  startDay: EpochDay;
  /** Inclusive. `Infinity` without an end date. */
  endDay: EpochDay;
  effectiveFrom: WallMinute;
  /** Routine pauses and pauses after a treatment: ascending and disjoint. */
  pauses: readonly Pause[];
  lastSessionDay?: EpochDay;
}

export function createStepSchedule(
  routine: Routine,
  step: RoutineStep,
  { lastSessionDay, pauseTriggerDays = [] }: StepHistory = {},
): StepSchedule {
  const routinePauses = (routine.pauses ?? []).map(({ start, end }) => ({
    start: parseWallMinute(start),
    end: end === undefined ? Infinity : parseWallMinute(end),
  }));
  const treatmentPauses = pauseTriggerDays.map((day) => ({
    start: day * MINUTES_PER_DAY,
    end: (day + (step.pauseAfter?.dayCount ?? 0) + 1) * MINUTES_PER_DAY,
  }));
  return {
    routine,
    step,
    startDay: dateToEpochDay(routine.startDate) + (step.startOffsetDays ?? 0),
    endDay: step.endDate === undefined ? Infinity : dateToEpochDay(step.endDate),
    effectiveFrom: parseWallMinute(step.effectiveFrom ?? toLocalDateTime(routine.createdAt)),
    pauses: mergePauses([...routinePauses, ...treatmentPauses]),
    lastSessionDay,
  };
}

function mergePauses(pauses: Pause[]): Pause[] {
  const merged: Pause[] = [];
  for (const pause of pauses.sort((first, second) => first.start - second.start)) {
    const previous = merged.at(-1);
    if (previous && pause.start <= previous.end) previous.end = Math.max(previous.end, pause.end);
    else if (pause.end > pause.start) merged.push(pause);
  }
  return merged;
}

/** Returns a lookup of the pause that contains a minute. Call it with ascending minutes. */
export function createPauseFinder({
  pauses,
}: StepSchedule): (minute: WallMinute) => Pause | undefined {
  let index = 0;
  return (minute) => {
    let pause = pauses[index];
    while (pause && pause.end <= minute) {
      index += 1;
      pause = pauses[index];
    }
    return pause && pause.start <= minute ? pause : undefined;
  };
}

export function isPausedAllDay({ pauses }: StepSchedule, day: EpochDay): boolean {
  return pauses.some(
    ({ start, end }) => start <= day * MINUTES_PER_DAY && end >= (day + 1) * MINUTES_PER_DAY,
  );
}

/** False before the step's first day and on the off days of its cycle. */
export function isOnDay({ step: { cycle }, startDay }: StepSchedule, day: EpochDay): boolean {
  if (day < startDay) return false;
  return !cycle || (day - startDay) % (cycle.onDays + cycle.offDays) < cycle.onDays;
}
