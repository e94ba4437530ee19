import { toEpochDay } from '../localDate';
import type { LocalDate, Timestamp } from '../records/fields';
import type { ScheduleItem } from '../records/scheduleItem';
import { type ItemStatus, isPastMissedThreshold, RECENT_DAY_COUNT } from './itemStatus';
import { iterateOccurrences } from './occurrences';
import { getScheduledDose } from './stepProgress';
import type { StepSchedule } from './stepSchedule';
import {
  dateToEpochDay,
  type EpochDay,
  epochDayToDate,
  getWallDay,
  resolveWallMinute,
  type WallMinute,
} from './wallClock';

export const HORIZON_DAYS = 30;
const GENERATED_FIELDS = [
  'dueAt',
  'title',
  'treatmentTypeId',
  'area',
  'productId',
  'dose',
  'doseUnit',
] as const;

export interface ItemChange {
  put: ScheduleItem[];
  remove: string[];
}

interface StepItemsInput {
  schedule: StepSchedule;
  title: string;
  /** The step's stored items, ascending by `dueAt`. Only the recent ones are read. */
  items: readonly ScheduleItem[];
  getStatus: (item: ScheduleItem) => ItemStatus;
  now: Timestamp;
}

export function getItemId(stepId: string, date: LocalDate): string {
  return `${stepId}:${date}`;
}

/**
 * The first day that generation looks at. It reaches back to the newest item that is no longer
 * recent, so that the days of a long absence are filled in.
 */
function getPlanningStartDay(
  items: readonly ScheduleItem[],
  effectiveDay: EpochDay,
  today: EpochDay,
): EpochDay {
  const recentDay = today - RECENT_DAY_COUNT;
  const recentDate = epochDayToDate(recentDay);
  const olderItem = items.findLast((item) => item.date < recentDate);
  const resumeDay = olderItem ? dateToEpochDay(olderItem.date) + 1 : -Infinity;
  return Math.min(recentDay, Math.max(resumeDay, effectiveDay));
}

/**
 * The change that gives a step one item per occurrence, up to the horizon and at least up to its
 * next open occurrence. Logged and skipped items never change. Applying it twice changes nothing.
 */
export function planStepItems(input: StepItemsInput): ItemChange {
  const { schedule, items, getStatus, now } = input;
  const today = toEpochDay(now);
  const startDay = getPlanningStartDay(items, getWallDay(schedule.effectiveFrom), today);
  const unmatchedItems = indexItemsByDate(items, epochDayToDate(startDay));
  const put: ScheduleItem[] = [];
  let hasNextItem = false;

  for (const minute of iterateOccurrences(schedule, startDay)) {
    const day = getWallDay(minute);
    if (day > today + HORIZON_DAYS && hasNextItem) break;
    const expected = createItem(input, minute);
    const stored = unmatchedItems.get(expected.date);
    unmatchedItems.delete(expected.date);

    if (stored) {
      if (getStatus(stored) !== 'due') continue;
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

function createItem({ schedule, title }: StepItemsInput, minute: WallMinute): ScheduleItem {
  const { routine, step } = schedule;
  const day = getWallDay(minute);
  const date = epochDayToDate(day);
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
  const dose = getScheduledDose(schedule, day);
  return dose === undefined || step.doseUnit === 'none'
    ? item
    : { ...item, dose, doseUnit: step.doseUnit };
}

/** Returns `stored` itself when nothing differs. */
function updateItem(stored: ScheduleItem, expected: ScheduleItem, now: Timestamp): ScheduleItem {
  // Moving a step to an earlier time must not turn a due item into a missed one.
  const dueAt = isPastMissedThreshold(expected.dueAt, now) ? stored.dueAt : expected.dueAt;
  const updated = { ...expected, id: stored.id, dueAt };
  if (GENERATED_FIELDS.every((field) => stored[field] === updated[field])) return stored;
  const keepsSnooze = stored.snoozedUntil !== undefined && dueAt === stored.dueAt;
  return keepsSnooze ? { ...updated, snoozedUntil: stored.snoozedUntil } : updated;
}
