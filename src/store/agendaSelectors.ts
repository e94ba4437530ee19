import { groupByKey } from '@/domain/groupByKey';
import {
  addLocalDays,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toLocalDate,
  toTimestamp,
} from '@/domain/localDate';
import type { LocalDate, Timestamp } from '@/domain/records/fields';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import type { Session } from '@/domain/records/session';
import { MISSED_AFTER_MS, RECENT_DAY_COUNT, type ItemStatus } from '@/domain/schedule/itemStatus';

import { getSessionDate } from '@/domain/session';
import {
  isItemOpen,
  requiresSessionForm,
  selectItemDetails,
  selectItemSession,
  selectItemStatus,
  selectMissedItems,
  type ItemDetails,
} from './scheduleSelectors';
import type { Tables } from './tables';

const OVERDUE_AFTER_MS = HOUR_MS;
/** Separates steps that are done together from a routine's later ones, such as a second daily dose. */
const MAX_BATCH_SPAN_MS = 3 * HOUR_MS;

/** Refines the status `due` by the clock. `scheduled` is a later day. */
export type AgendaStatus = ItemStatus | 'scheduled' | 'overdue' | 'snoozed';

export interface AgendaEntry {
  item: ScheduleItem;
  details: ItemDetails;
  status: AgendaStatus;
  isOpen: boolean;
  /** Open, and loggable only through the session form. */
  requiresForm: boolean;
  session?: Session;
}

/** The entries of one routine on one day, by time and then in step order. */
export interface Checklist {
  key: string;
  routineId: string;
  date: LocalDate;
  title: string;
  entries: [AgendaEntry, ...AgendaEntry[]];
}

export interface DayAgenda {
  /** Today only: the next dose that needs the form. No checklist repeats it. */
  highlight?: AgendaEntry;
  checklists: Checklist[];
  /** Newest first. */
  sessions: Session[];
}

export interface DayProgress {
  /** Without skipped items. */
  itemCount: number;
  loggedCount: number;
  sessionCount: number;
}

/** Stored instants can predate a change of time zone, so a range query needs a day's margin. */
function getPaddedRange(date: LocalDate): [Timestamp, Timestamp] {
  const startAt = toTimestamp(date);
  return [startAt - DAY_MS, startAt + 2 * DAY_MS];
}

function selectDayItems(tables: Tables, date: LocalDate): ScheduleItem[] {
  return tables.scheduleItems
    .getRange(...getPaddedRange(date))
    .filter((item) => item.date === date);
}

function selectDaySessions(tables: Tables, date: LocalDate): Session[] {
  return tables.sessions
    .getRange(...getPaddedRange(date))
    .filter((session) => getSessionDate(session) === date);
}

function selectAgendaStatus(tables: Tables, item: ScheduleItem, now: Timestamp): AgendaStatus {
  const status = selectItemStatus(tables, item, now);
  if (status !== 'due') return status;
  if (item.snoozedUntil !== undefined && item.snoozedUntil > now) return 'snoozed';
  if (now - item.dueAt >= OVERDUE_AFTER_MS) return 'overdue';
  return item.date > toLocalDate(now) ? 'scheduled' : 'due';
}

function selectEntries(
  tables: Tables,
  items: readonly ScheduleItem[],
  now: Timestamp,
): AgendaEntry[] {
  return items
    .map((item) => {
      const isOpen = isItemOpen(tables, item);
      return {
        item,
        details: selectItemDetails(tables, item),
        status: selectAgendaStatus(tables, item, now),
        isOpen,
        requiresForm: isOpen && requiresSessionForm(tables, item),
        session: selectItemSession(tables, item.id),
      };
    })
    .sort(
      (first, second) =>
        first.item.dueAt - second.item.dueAt || first.details.stepIndex - second.details.stepIndex,
    );
}

function getChecklistKey({ routineId, date }: ScheduleItem): string {
  return `${routineId} ${date}`;
}

/** In the order of each checklist's first entry. */
function groupEntries(entries: readonly AgendaEntry[]): Checklist[] {
  return [...groupByKey(entries, ({ item }) => getChecklistKey(item))].map(([key, group]) => {
    const [{ item, details }] = group;
    const title = details.routine?.name ?? 'Deleted routine';
    return { key, routineId: item.routineId, date: item.date, title, entries: group };
  });
}

/**
 * Prefers the occurrence of a step that is nearest to `now`. Otherwise tonight's dose would be
 * logged against yesterday's overdue item, and tonight's item would then prompt a second dose.
 */
function findHighlight(entries: readonly AgendaEntry[], now: Timestamp): AgendaEntry | undefined {
  const getDistance = ({ item }: AgendaEntry) => Math.abs(item.dueAt - now);
  const isNearestOccurrence = (entry: AgendaEntry) =>
    entries.every(
      (other) =>
        other.item.stepId !== entry.item.stepId || getDistance(other) >= getDistance(entry),
    );
  return entries.find((entry) => entry.requiresForm && isNearestOccurrence(entry));
}

/**
 * A checked row stays listed for a minute. Otherwise the second tap of a double tap would log
 * whatever moved into its position.
 */
function isJustChecked(tables: Tables, item: ScheduleItem, now: Timestamp): boolean {
  const session = selectItemSession(tables, item.id);
  return (
    session !== undefined &&
    session.createdAt > now - MINUTE_MS &&
    !requiresSessionForm(tables, item)
  );
}

/** Today's agenda also holds the items of yesterday that are not yet missed. */
export function selectDayAgenda(tables: Tables, date: LocalDate, now: Timestamp): DayAgenda {
  const isToday = date === toLocalDate(now);
  const earlierItems = isToday
    ? tables.scheduleItems
        .getRange(now - MISSED_AFTER_MS + 1, now + DAY_MS)
        .filter((item) => item.date < date)
    : [];
  const entries = selectEntries(tables, [...earlierItems, ...selectDayItems(tables, date)], now);
  const highlight = isToday ? findHighlight(entries, now) : undefined;

  const isInProgress = ({ item, isOpen }: AgendaEntry) =>
    isOpen || isJustChecked(tables, item, now);
  const inProgressEntries = new Set(
    groupEntries(entries.filter((entry) => entry !== highlight))
      .filter((checklist) => checklist.entries.some(isInProgress))
      .flatMap((checklist) => checklist.entries),
  );
  const isAbsentFromSessions = ({ item, session, isOpen }: AgendaEntry) =>
    !isOpen && item.date === date && (!session || getSessionDate(session) !== date);
  const checklists = groupEntries(
    entries.filter((entry) => inProgressEntries.has(entry) || isAbsentFromSessions(entry)),
  );

  return {
    highlight,
    checklists: checklists.sort((first, second) => second.date.localeCompare(first.date)),
    sessions: selectDaySessions(tables, date).reverse(),
  };
}

export function selectChecklist(
  tables: Tables,
  routineId: string,
  date: LocalDate,
  now: Timestamp,
): Checklist | undefined {
  const items = selectDayItems(tables, date).filter((item) => item.routineId === routineId);
  return groupEntries(selectEntries(tables, items, now))[0];
}

/** The missed items of the last `RECENT_DAY_COUNT` days, newest first. */
export function selectMissedChecklists(tables: Tables, now: Timestamp): Checklist[] {
  const startAt = toTimestamp(addLocalDays(toLocalDate(now), -RECENT_DAY_COUNT));
  const missedItems = selectMissedItems(tables, now, startAt);
  const missedKeys = new Set(missedItems.map(getChecklistKey));
  const checkedItems = tables.scheduleItems
    .getRange(startAt, now - MISSED_AFTER_MS + 1)
    .filter((item) => isJustChecked(tables, item, now) && !missedKeys.has(getChecklistKey(item)));
  return groupEntries(selectEntries(tables, [...missedItems, ...checkedItems], now)).reverse();
}

/** The open items of each routine's next day after today, soonest first. */
export function selectUpcomingChecklists(tables: Tables, now: Timestamp): Checklist[] {
  const today = toLocalDate(now);
  const nextDateByRoutine = new Map<string, LocalDate>();
  const items: ScheduleItem[] = [];
  for (const item of tables.scheduleItems.getRange(now, Infinity)) {
    const nextDate = nextDateByRoutine.get(item.routineId) ?? item.date;
    if (item.date <= today || item.date !== nextDate || !isItemOpen(tables, item)) continue;
    nextDateByRoutine.set(item.routineId, nextDate);
    items.push(item);
  }
  return groupEntries(selectEntries(tables, items, now));
}

export function selectDayProgress(tables: Tables, date: LocalDate): DayProgress {
  const items = selectDayItems(tables, date);
  const loggedCount = items.filter((item) => selectItemSession(tables, item.id)).length;
  return {
    itemCount: loggedCount + items.filter((item) => isItemOpen(tables, item)).length,
    loggedCount,
    sessionCount: selectDaySessions(tables, date).length,
  };
}

export function canLogWithOneTap({ isOpen, requiresForm, status }: AgendaEntry): boolean {
  return isOpen && !requiresForm && status !== 'scheduled';
}

export function canSnooze({ item, details, isOpen, status }: AgendaEntry, now: Timestamp): boolean {
  return (
    isOpen && status !== 'missed' && item.dueAt <= now && details.routine?.remindersOn === true
  );
}

/** What "Log all" logs: the one-tap entries, except those that are due hours from now. */
export function getBatchEntries({ entries }: Checklist, now: Timestamp): AgendaEntry[] {
  const candidates = entries.filter(canLogWithOneTap);
  const endAt = Math.max(now, candidates[0]?.item.dueAt ?? now) + MAX_BATCH_SPAN_MS;
  return candidates.filter(({ item }) => item.dueAt <= endAt);
}
