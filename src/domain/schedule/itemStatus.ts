import { DAY_MS } from '../localDate';
import type { Timestamp } from '../records/fields';
import type { ScheduleItem } from '../records/scheduleItem';

export type ItemStatus = 'due' | 'logged' | 'skipped' | 'missed';

export const MISSED_AFTER_MS = DAY_MS;
/** How long a missed item stays on Today, and how far back items are always planned again. */
export const RECENT_DAY_COUNT = 7;

export function isPastMissedThreshold(dueAt: Timestamp, now: Timestamp): boolean {
  return now - dueAt >= MISSED_AFTER_MS;
}

/** `due` covers every open item that is not missed, future ones included. */
export function getItemStatus(item: ScheduleItem, isLogged: boolean, now: Timestamp): ItemStatus {
  if (isLogged) return 'logged';
  if (item.skipped) return 'skipped';
  return isPastMissedThreshold(item.dueAt, now) ? 'missed' : 'due';
}
