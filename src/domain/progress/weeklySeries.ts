import { getWeekStartDay, type ChartPoint, type DayRange } from './chartRange';

/** A point of a weekly series sits in the middle of its week. */
const HALF_WEEK_DAYS = 3.5;

/** Widens `range` to whole weeks, so that the first week is not undercounted. */
export function toWeekRange({ startDay, endDay }: DayRange, firstWeekday: number): DayRange {
  return {
    startDay: getWeekStartDay(startDay, firstWeekday),
    endDay: getWeekStartDay(endDay - 1, firstWeekday) + 7,
  };
}

export function getWeekPointStartDay(point: ChartPoint): number {
  return point.day - HALF_WEEK_DAYS;
}

/** One point for every week of `weekRange`, weeks without an entry in `days` included. */
export function countPerWeek(days: readonly number[], weekRange: DayRange): ChartPoint[] {
  const { startDay, endDay } = weekRange;
  const points = Array.from({ length: (endDay - startDay) / 7 }, (_, weekIndex) => ({
    day: startDay + weekIndex * 7 + HALF_WEEK_DAYS,
    value: 0,
  }));
  for (const day of days) {
    const point = points[Math.floor((day - startDay) / 7)];
    if (point) point.value += 1;
  }
  return points;
}

/** A schedule item that is no longer due. */
export interface ItemOutcome {
  day: number;
  status: 'logged' | 'skipped' | 'missed';
}

export interface Adherence {
  loggedCount: number;
  skippedCount: number;
  missedCount: number;
  percent: number;
}

/** `undefined` when `outcomes` is empty. */
export function calculateAdherence(outcomes: readonly ItemOutcome[]): Adherence | undefined {
  if (outcomes.length === 0) return undefined;
  const countStatus = (status: ItemOutcome['status']) =>
    outcomes.filter((outcome) => outcome.status === status).length;
  const loggedCount = countStatus('logged');
  return {
    loggedCount,
    skippedCount: countStatus('skipped'),
    missedCount: countStatus('missed'),
    percent: toPercent(loggedCount, outcomes.length),
  };
}

/** The logged percentage of each week. A week with nothing scheduled has no point. */
export function calculateWeeklyAdherence(
  outcomes: readonly ItemOutcome[],
  weekRange: DayRange,
): ChartPoint[] {
  const toDay = (outcome: ItemOutcome) => outcome.day;
  const loggedOutcomes = outcomes.filter((outcome) => outcome.status === 'logged');
  const loggedCounts = countPerWeek(loggedOutcomes.map(toDay), weekRange);
  return countPerWeek(outcomes.map(toDay), weekRange).flatMap(({ day, value }, weekIndex) =>
    value === 0 ? [] : { day, value: toPercent(loggedCounts[weekIndex]?.value ?? 0, value) },
  );
}

/** Rounds down, so that 100% means that nothing was left out. */
function toPercent(count: number, totalCount: number): number {
  return Math.floor((count * 100) / totalCount);
}
