import { dateToEpochDay, DAY_MS, toEpochDay } from '@/domain/localDate';
import { isInRange, type DayRange } from '@/domain/progress/chartRange';
import type { ItemOutcome } from '@/domain/progress/weeklySeries';
import type { Timestamp } from '@/domain/records/fields';
import type { Session } from '@/domain/records/session';

import { getSessionDay } from '@/domain/session';
import { selectItemStatus } from './scheduleSelectors';
import type { Tables } from './tables';

/** The epoch day of the oldest session, measurement or schedule item. */
export function selectFirstRecordDay(tables: Tables): number | undefined {
  const [session] = tables.sessions.records;
  const [measurement] = tables.measurements.records;
  const [item] = tables.scheduleItems.records;
  const days = [
    session && getSessionDay(session),
    measurement && toEpochDay(measurement.measuredAt, measurement.utcOffsetMinutes),
    item && toEpochDay(item.dueAt),
  ].filter((day) => day !== undefined);
  return days.length > 0 ? Math.min(...days) : undefined;
}

/** Covers `range` at every UTC offset. */
function toTimestampBounds({ startDay, endDay }: DayRange): [Timestamp, Timestamp] {
  return [(startDay - 1) * DAY_MS, (endDay + 1) * DAY_MS];
}

/** A session counts on the calendar day of the time zone in which it happened. */
export function selectSessionsInRange(tables: Tables, range: DayRange): Session[] {
  return tables.sessions
    .getRange(...toTimestampBounds(range))
    .filter((session) => isInRange(getSessionDay(session), range));
}

/** The items of `range` that are no longer due, by routine ID. */
export function selectItemOutcomes(
  tables: Tables,
  range: DayRange,
  now: Timestamp,
): Map<string, ItemOutcome[]> {
  const outcomesByRoutineId = new Map<string, ItemOutcome[]>();
  for (const item of tables.scheduleItems.getRange(...toTimestampBounds(range))) {
    const day = dateToEpochDay(item.date);
    const status = selectItemStatus(tables, item, now);
    if (status === 'due' || !isInRange(day, range)) continue;
    const outcomes = outcomesByRoutineId.get(item.routineId) ?? [];
    outcomes.push({ day, status });
    outcomesByRoutineId.set(item.routineId, outcomes);
  }
  return outcomesByRoutineId;
}
