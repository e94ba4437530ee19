import { type Dose, toDose } from '../dose';
import type { EpochDay } from '../localDate';
import type { StepSchedule } from './stepSchedule';
import { getWallDay } from './wallClock';

/** A one-based position: `index` of `count`. */
export interface SequencePosition {
  index: number;
  count: number;
}

/** Days from the step's first day to `day`, without the paused ones. */
function countActiveDays({ startDay, pauses }: StepSchedule, day: EpochDay): number {
  let activeDayCount = day - startDay;
  for (const { start, end } of pauses) {
    const overlap = Math.min(getWallDay(end), day) - Math.max(getWallDay(start), startDay);
    activeDayCount -= Math.max(0, overlap);
  }
  return activeDayCount;
}

export function getTitrationPhase(
  schedule: StepSchedule,
  day: EpochDay,
): SequencePosition | undefined {
  const { titration } = schedule.step;
  if (!titration) return undefined;
  let remainingDays = countActiveDays(schedule, day);
  let index = 1;
  for (const { lengthDays = Infinity } of titration) {
    if (remainingDays < lengthDays || index === titration.length) break;
    remainingDays -= lengthDays;
    index += 1;
  }
  return { index, count: titration.length };
}

/** The dose on `day`, in the step's `doseUnit`. */
export function getScheduledDose(schedule: StepSchedule, day: EpochDay): number | undefined {
  const phase = getTitrationPhase(schedule, day);
  return phase ? schedule.step.titration?.[phase.index - 1]?.dose : schedule.step.defaultDose;
}

export function getStepDose(schedule: StepSchedule, day: EpochDay): Dose | undefined {
  const { doseUnit, doseBasis } = schedule.step;
  return toDose(getScheduledDose(schedule, day), doseUnit, doseBasis);
}

/**
 * The day within the on days of the step's cycle. Steps that take turns, with one interval and
 * different start offsets, have a position in their rotation instead.
 */
export function getCyclePosition(
  { routine, step, startDay }: StepSchedule,
  day: EpochDay,
): SequencePosition | undefined {
  const { cycle, everyN, startOffsetDays = 0 } = step;
  if (cycle) {
    const index = ((day - startDay) % (cycle.onDays + cycle.offDays)) + 1;
    return index >= 1 && index <= cycle.onDays ? { index, count: cycle.onDays } : undefined;
  }
  if (step.recurrence !== 'every_n' || everyN === undefined || !Number.isInteger(everyN)) {
    return undefined;
  }
  const isRotation = routine.steps.some(
    (other) =>
      other.recurrence === 'every_n' &&
      other.everyN === everyN &&
      ((other.startOffsetDays ?? 0) - startOffsetDays) % everyN !== 0,
  );
  return isRotation ? { index: (startOffsetDays % everyN) + 1, count: everyN } : undefined;
}
