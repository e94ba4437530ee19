import { dateToEpochDay } from '@/domain/localDate';
import type { LocalDate } from '@/domain/records/fields';
import type { Photo } from '@/domain/records/photo';
import type { Session } from '@/domain/records/session';
import { selectSessionsInRange } from '@/store/progressSelectors';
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
export function selectPeriodSessions(
  tables: Tables,
  startDate: LocalDate,
  endDate: LocalDate,
): Session[] {
  return selectSessionsInRange(tables, {
    startDay: dateToEpochDay(startDate),
    endDay: dateToEpochDay(endDate) + 1,
  });
}

export function selectReportSessions(tables: Tables, options: ReportOptions): Session[] {
  return selectPeriodSessions(tables, options.startDate, options.endDate).filter(
    ({ treatmentTypeId }) => !options.excludedTypeIds.includes(treatmentTypeId),
  );
}

/** Oldest first. */
export function listPhotos(sessions: readonly Session[]): Photo[] {
  return sessions
    .flatMap(({ photos }) => photos)
    .sort((first, second) => first.takenAt - second.takenAt);
}
