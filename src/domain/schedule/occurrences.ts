import { getEpochWeekday, type EpochDay } from '../localDate';
import type { RoutineStep } from '../records/routine';
import { createPauseFinder, isOnDay, type StepSchedule } from './stepSchedule';
import { getWallDay, MINUTES_PER_DAY, parseMinuteOfDay, type WallMinute } from './wallClock';
import { hasWeekday } from './weekdays';

/** Ends the search for a step whose weekdays never fall on an on day of its cycle. */
const MAX_GAP_DAYS = 3660;

/** The days between two candidate occurrences, before weekdays, cycle and pauses are applied. */
export function getIntervalDays({ recurrence, everyN = 1 }: RoutineStep): number {
  return recurrence === 'every_n' || recurrence === 'after_last_session' ? everyN : 1;
}

/** Yields the occurrences on or after `fromDay` in ascending order, at most one per day. */
export function* iterateOccurrences(
  schedule: StepSchedule,
  fromDay: EpochDay,
): Generator<WallMinute, undefined> {
  const origin = getOrigin(schedule);
  if (origin === Infinity) return;
  const interval = getIntervalDays(schedule.step) * MINUTES_PER_DAY;
  let minute = advanceTo(origin, interval, fromDay * MINUTES_PER_DAY);
  let previousDay = getWallDay(minute);
  const findPause = createPauseFinder(schedule);

  while (minute !== Infinity) {
    const day = getWallDay(minute);
    if (day > schedule.endDay || day - previousDay > MAX_GAP_DAYS) return;
    const pause = findPause(minute);
    if (!pause && isOnDay(schedule, day) && isChosenWeekday(schedule.step, day)) {
      previousDay = day;
      yield minute;
    }
    minute = pause ? advanceTo(minute, interval, pause.end) : minute + interval;
  }
}

/** The first candidate occurrence. Later ones follow at the step's interval. */
function getOrigin(schedule: StepSchedule): WallMinute {
  const { step, startDay, lastSessionDay, effectiveFrom } = schedule;
  const minuteOfDay = parseMinuteOfDay(step.timeOfDay);
  if (step.recurrence !== 'after_last_session') return startDay * MINUTES_PER_DAY + minuteOfDay;

  // A session that is overdue, or that falls in a pause, is due on the first possible day.
  const dueDay = Math.max(startDay, (lastSessionDay ?? -Infinity) + getIntervalDays(step));
  let minute = advanceTo(dueDay * MINUTES_PER_DAY + minuteOfDay, MINUTES_PER_DAY, effectiveFrom);
  const findPause = createPauseFinder(schedule);
  while (minute !== Infinity) {
    const pause = findPause(minute);
    if (!pause && isOnDay(schedule, getWallDay(minute))) break;
    minute = advanceTo(minute, MINUTES_PER_DAY, pause?.end ?? minute + 1);
  }
  return minute;
}

/** The first of `origin`, `origin + interval`, ... that is at or after `target`. */
function advanceTo(origin: WallMinute, interval: number, target: WallMinute): WallMinute {
  return origin + Math.max(0, Math.ceil((target - origin) / interval)) * interval;
}

function isChosenWeekday({ recurrence, weekdays }: RoutineStep, day: EpochDay): boolean {
  return recurrence !== 'weekdays' || hasWeekday(weekdays, getEpochWeekday(day));
}
