import { toBasisKey } from '../dose';
import { dateToEpochDay, epochDayToDate, toEpochDay, type EpochDay } from '../localDate';
import type { LocalDate, Timestamp } from '../records/fields';
import type { ScheduleItem } from '../records/scheduleItem';
import { type ItemStatus, isPastMissedThreshold, RECENT_DAY_COUNT } from './itemStatus';
import { iterateOccurrences } from './occurrences';
import { getScheduledDose } from './stepProgress';
import { isPausedAllDay, type StepSchedule } from './stepSchedule';
import { getWallDay, resolveWallMinute, type WallMinute } from './wallClock';

export const HORIZON_DAYS = 30;

export interface ItemChange {
  put: ScheduleItem[];
  remove: string[];
}

interface StepItemsInput {
  schedule: StepSchedule;
  title: string;
  /** The step's stored items, ascending by `dueAt`. */
  items: readonly ScheduleItem[];
  getStatus: (item: ScheduleItem) => ItemStatus;
  now: Timestamp;
  /** True when `items` were planned from this same `schedule`, which spares a pass over history. */
  isHistoryCurrent: boolean;
  /** True when a session, even one that no longer counts, can have set the date of an item. */
  mayFollowSessions: boolean;
}

export function getItemId(stepId: string, date: LocalDate): string {
  return `${stepId}:${date}`;
}

/**
 * The day after the last generated one. Planning always ends on an open item, whereas a later
 * logged or skipped item can remain from an earlier timing.
 */
function getBackfillDay({ items, getStatus }: StepItemsInput): EpochDay {
  const lastItem =
    items.findLast((item) => ['due', 'missed'].includes(getStatus(item))) ?? items.at(-1);
  return lastItem ? dateToEpochDay(lastItem.date) + 1 : -Infinity;
}

/** The first day whose item a backdated session, or the deletion of one, can remove or restore. */
function getRevisionDay(input: StepItemsInput): EpochDay {
  const { step, lastSessionDay } = input.schedule;
  if (lastSessionDay !== undefined) return lastSessionDay;
  if (!step.pauseAfter || input.isHistoryCurrent) return Infinity;
  // Without the sessions of a replaced product, a new plan would hold items that were never due.
  return input.mayFollowSessions ? getFirstPausedItemDay(input) : -Infinity;
}

/** The day of the first missed item that lies in a pause, or `Infinity`. */
function getFirstPausedItemDay({ schedule, items, getStatus }: StepItemsInput): EpochDay {
  const effectiveDate = epochDayToDate(getWallDay(schedule.effectiveFrom));
  const pausedItem = items.find(
    (item) =>
      item.date >= effectiveDate &&
      getStatus(item) === 'missed' &&
      isPausedAllDay(schedule, dateToEpochDay(item.date)),
  );
  return pausedItem ? dateToEpochDay(pausedItem.date) : Infinity;
}

/** The recent days are always planned, and older ones only when their items can be out of date. */
function getPlanningStartDay(input: StepItemsInput, today: EpochDay): EpochDay {
  const outdatedDay = Math.min(getBackfillDay(input), getRevisionDay(input));
  const effectiveDay = getWallDay(input.schedule.effectiveFrom);
  return Math.min(today - RECENT_DAY_COUNT, Math.max(outdatedDay, effectiveDay));
}

/**
 * The change that gives a step one item per occurrence, up to the horizon and at least up to its
 * next open occurrence. Logged and skipped items never change. Applying it twice changes nothing.
 */
export function planStepItems(input: StepItemsInput): ItemChange {
  const { schedule, items, getStatus, now } = input;
  const today = toEpochDay(now);
  const startDay = getPlanningStartDay(input, today);
  const unmatchedItems = indexItemsByDate(items, epochDayToDate(startDay));
  const put: ScheduleItem[] = [];
  let hasNextItem = false;

  for (const minute of iterateOccurrences(schedule, startDay)) {
    const day = getWallDay(minute);
    if (day > today + HORIZON_DAYS && hasNextItem) break;
    const date = epochDayToDate(day);
    const stored = unmatchedItems.get(date);
    unmatchedItems.delete(date);
    if (stored && getStatus(stored) !== 'due') continue;

    const expected = createItem(input, minute, date);
    if (stored) {
      const updated = updateItem(stored, expected, now);
      if (updated !== stored) put.push(updated);
    } else {
      if (minute < schedule.effectiveFrom || expected.dueAt < schedule.routine.createdAt) continue;
      put.push(expected);
    }
    hasNextItem = day > today;
  }

  // A missed item is history, unless a backdated session shows that it was never due.
  const firstRevisableDate = epochDayToDate(
    Math.max(getWallDay(schedule.effectiveFrom), schedule.lastSessionDay ?? -Infinity),
  );
  const obsoleteItems = [...unmatchedItems.values()].filter((item) => {
    const status = getStatus(item);
    return status === 'due' || (status === 'missed' && item.date >= firstRevisableDate);
  });
  return { put, remove: obsoleteItems.map((item) => item.id) };
}

function indexItemsByDate(items: readonly ScheduleItem[], startDate: LocalDate) {
  // A change of time zone can put the items of two adjacent days out of date order.
  const earlierIndex = items.findLastIndex((item) => item.date < startDate);
  const candidates = items.slice(Math.max(0, earlierIndex - 1));
  return new Map(
    candidates.filter((item) => item.date >= startDate).map((item) => [item.date, item]),
  );
}

function createItem(
  { schedule, title }: StepItemsInput,
  minute: WallMinute,
  date: LocalDate,
): ScheduleItem {
  const { routine, step } = schedule;
  const item: ScheduleItem = {
    id: getItemId(step.id, date),
    routineId: routine.id,
    stepId: step.id,
    date,
    dueAt: resolveWallMinute(minute),
    title,
    treatmentTypeId: step.treatmentTypeId,
    area: step.area,
  };
  if (step.productId !== undefined) item.productId = step.productId;
  const dose = getScheduledDose(schedule, getWallDay(minute));
  return dose === undefined || step.doseUnit === 'none'
    ? item
    : { ...item, dose, doseUnit: step.doseUnit, doseBasis: step.doseBasis };
}

/** Compares the fields that an item copies from its step. */
function hasSameStepFields(first: ScheduleItem, second: ScheduleItem): boolean {
  return (
    first.title === second.title &&
    first.treatmentTypeId === second.treatmentTypeId &&
    first.area === second.area &&
    first.productId === second.productId &&
    first.dose === second.dose &&
    first.doseUnit === second.doseUnit &&
    toBasisKey(first.doseBasis) === toBasisKey(second.doseBasis)
  );
}

/** Returns `stored` itself when nothing differs. */
function updateItem(stored: ScheduleItem, expected: ScheduleItem, now: Timestamp): ScheduleItem {
  // Moving a step to an earlier time must not turn a due item into a missed one.
  const dueAt = isPastMissedThreshold(expected.dueAt, now) ? stored.dueAt : expected.dueAt;
  if (dueAt === stored.dueAt && hasSameStepFields(stored, expected)) return stored;
  const updated = { ...expected, id: stored.id, dueAt };
  const keepsSnooze = stored.snoozedUntil !== undefined && dueAt === stored.dueAt;
  return keepsSnooze ? { ...updated, snoozedUntil: stored.snoozedUntil } : updated;
}
