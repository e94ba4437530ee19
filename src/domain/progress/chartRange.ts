import { DAY_MS, getEpochWeekday, MINUTE_MS } from '../localDate';
import type { Timestamp } from '../records/fields';

export type RangePreset = 'month' | 'quarter' | 'halfYear' | 'year' | 'all';

const PRESET_DAY_COUNTS = { month: 30, quarter: 91, halfYear: 182, year: 365 };

/** Whole epoch days. `endDay` is exclusive. */
export interface DayRange {
  startDay: number;
  endDay: number;
}

export interface ChartPoint {
  /** The epoch day on which the value was recorded. The fraction is the wall-clock time. */
  day: number;
  value: number;
}

export function toFractionalDay(timestamp: Timestamp, utcOffsetMinutes: number): number {
  return (timestamp + utcOffsetMinutes * MINUTE_MS) / DAY_MS;
}

export function getWeekStartDay(day: number, firstWeekday: number): number {
  const wholeDay = Math.floor(day);
  const daysIntoWeek = (getEpochWeekday(wholeDay) - firstWeekday + 7) % 7;
  return wholeDay - daysIntoWeek;
}

export function isInRange(day: number, { startDay, endDay }: DayRange): boolean {
  return day >= startDay && day < endDay;
}

/** Ends with today. Starts no earlier than the first record, but spans at least a week. */
export function getDayRange(preset: RangePreset, today: number, firstRecordDay: number): DayRange {
  const endDay = today + 1;
  const presetStartDay = preset === 'all' ? -Infinity : endDay - PRESET_DAY_COUNTS[preset];
  return { startDay: Math.min(Math.max(presetStartDay, firstRecordDay), endDay - 7), endDay };
}

/** `points` must be sorted by day. Returns -1 when it is empty. */
export function findNearestPointIndex(points: readonly ChartPoint[], day: number): number {
  const nextIndex = points.findIndex((point) => point.day >= day);
  const next = points[nextIndex];
  const previous = points[nextIndex - 1];
  if (!next) return points.length - 1;
  return previous && day - previous.day < next.day - day ? nextIndex - 1 : nextIndex;
}

/**
 * Keeps the first, lowest, highest and last point of each of `columnCount` equal parts of `range`.
 * With one column per pixel the drawn line is unchanged, and no outlier is lost.
 */
export function downsamplePoints(
  points: readonly ChartPoint[],
  { startDay, endDay }: DayRange,
  columnCount: number,
): readonly ChartPoint[] {
  if (points.length <= columnCount) return points;
  const columns = new Map<number, Record<'first' | 'lowest' | 'highest' | 'last', ChartPoint>>();
  for (const point of points) {
    const columnIndex = Math.floor(((point.day - startDay) / (endDay - startDay)) * columnCount);
    const column = columns.get(columnIndex);
    if (!column) {
      columns.set(columnIndex, { first: point, lowest: point, highest: point, last: point });
      continue;
    }
    if (point.value < column.lowest.value) column.lowest = point;
    if (point.value > column.highest.value) column.highest = point;
    column.last = point;
  }
  const keptPoints = new Set([...columns.values()].flatMap((column) => Object.values(column)));
  return points.filter((point) => keptPoints.has(point));
}

/** `undefined` when `points` is empty. */
export function getValueExtent(points: readonly ChartPoint[]) {
  if (points.length === 0) return undefined;
  return {
    min: points.reduce((min, point) => Math.min(min, point.value), Infinity),
    max: points.reduce((max, point) => Math.max(max, point.value), -Infinity),
  };
}
