import { groupByKey } from '../groupByKey';
import { epochDayToDate, toEpochDay, toLocalDate } from '../localDate';
import type { Area, LocalDate, Timestamp } from '../records/fields';
import type { Photo, PhotoKind } from '../records/photo';
import type { Session } from '../records/session';
import { getWeekStartDay } from './chartRange';

export interface SessionPhoto extends Photo {
  sessionId: string;
}

const KIND_ORDER: Record<PhotoKind, number> = { before: 0, checkin: 1, after: 2 };

/** By date. Undated library photos share their session's time, so the tag breaks a tie. */
export function comparePhotos(first: Photo, second: Photo): number {
  return first.takenAt - second.takenAt || KIND_ORDER[first.kind] - KIND_ORDER[second.kind];
}

/** Oldest first. */
export function listSessionPhotos(sessions: readonly Session[]): SessionPhoto[] {
  return sessions
    .flatMap((session) => session.photos.map((photo) => ({ ...photo, sessionId: session.id })))
    .sort(comparePhotos);
}

/** A systemic treatment has no area of its own, and its photos show the body. */
export function toPhotoArea(sessionArea: Area): Exclude<Area, 'systemic'> {
  return sessionArea === 'systemic' ? 'body' : sessionArea;
}

export function suggestPhotoKind(existingPhotos: readonly Photo[]): PhotoKind {
  const latestKind = existingPhotos.at(-1)?.kind;
  if (latestKind === undefined) return 'before';
  return latestKind === 'checkin' ? 'checkin' : 'after';
}

/**
 * The time of a library image that has none. A before photo belongs to the session's time. Any
 * other belongs to `addedAt`, and never precedes a photo that the session already has.
 */
export function getUndatedPhotoTime(
  kind: PhotoKind,
  session: { occurredAt: Timestamp; photos: readonly Photo[] },
  addedAt: Timestamp,
): Timestamp {
  if (kind === 'before') return session.occurredAt;
  return Math.max(addedAt, ...session.photos.map((photo) => photo.takenAt));
}

export type TimelinePeriod = 'week' | 'month';

export type TimelineRow =
  | { type: 'header'; key: string; startDate: LocalDate; photoCount: number }
  | { type: 'photos'; key: string; photos: SessionPhoto[] };

interface TimelineOptions {
  period: TimelinePeriod;
  firstWeekday: number;
  columnCount: number;
}

/** A header for each period, then its photos in rows, newest first. `photos` is oldest first. */
export function createTimelineRows(
  photos: readonly SessionPhoto[],
  { period, firstWeekday, columnCount }: TimelineOptions,
): TimelineRow[] {
  const photosByStartDate = groupByKey([...photos].reverse(), ({ takenAt }) =>
    period === 'month'
      ? `${toLocalDate(takenAt).slice(0, 7)}-01`
      : epochDayToDate(getWeekStartDay(toEpochDay(takenAt), firstWeekday)),
  );

  const rows: TimelineRow[] = [];
  for (const [startDate, periodPhotos] of photosByStartDate) {
    rows.push({ type: 'header', key: startDate, startDate, photoCount: periodPhotos.length });
    for (let index = 0; index < periodPhotos.length; index += columnCount) {
      const rowPhotos = periodPhotos.slice(index, index + columnCount);
      rows.push({ type: 'photos', key: `${startDate}:${index}`, photos: rowPhotos });
    }
  }
  return rows;
}
