import { DAY_MS, toEpochDay } from '@/domain/localDate';
import type { LocalDate } from '@/domain/records/fields';
import type { Photo } from '@/domain/records/photo';
import type { Session } from '@/domain/records/session';
import type { Tables } from '@/store/tables';

/** The system's web view lays out the whole report in memory. */
export const MAX_REPORT_SESSION_COUNT = 3000;
export const MAX_REPORT_PHOTO_COUNT = 24;

export interface ReportOptions {
  /** Both dates are inclusive. */
  startDate: LocalDate;
  endDate: LocalDate;
  excludedTypeIds: readonly string[];
  includesNotes: boolean;
  includesPhotos: boolean;
}

/** Oldest first. A session counts on the calendar day on which it happened. */
export function selectSessionsInRange(
  tables: Tables,
  startDate: LocalDate,
  endDate: LocalDate,
): Session[] {
  const startDay = Date.parse(startDate) / DAY_MS;
  const endDay = Date.parse(endDate) / DAY_MS;
  return tables.sessions
    .getRange((startDay - 1) * DAY_MS, (endDay + 2) * DAY_MS)
    .filter(({ occurredAt, utcOffsetMinutes }) => {
      const day = toEpochDay(occurredAt, utcOffsetMinutes);
      return day >= startDay && day <= endDay;
    });
}

export function selectReportSessions(tables: Tables, options: ReportOptions): Session[] {
  return selectSessionsInRange(tables, options.startDate, options.endDate).filter(
    ({ treatmentTypeId }) => !options.excludedTypeIds.includes(treatmentTypeId),
  );
}

/** Oldest first. */
export function listPhotos(sessions: readonly Session[]): Photo[] {
  return sessions
    .flatMap(({ photos }) => photos)
    .sort((first, second) => first.takenAt - second.takenAt);
}
