import type { Dose } from '@/domain/dose';
import { epochDayToDate, toEpochDay } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import type { Routine, RoutineStep } from '@/domain/records/routine';
import { iterateOccurrences } from '@/domain/schedule/occurrences';
import { getItemId } from '@/domain/schedule/planStepItems';
import { getStepDose } from '@/domain/schedule/stepProgress';
import { getWallDay, resolveWallMinute, type WallMinute } from '@/domain/schedule/wallClock';

import { selectItemStatus } from './scheduleSelectors';
import { selectStepSchedule } from './stepSelectors';
import type { Tables } from './tables';

export interface UpcomingOccurrence {
  dueAt: Timestamp;
  dose?: Dose;
}

/** True when the occurrence has a due item, or lies ahead and has no item yet. */
export function isOccurrenceOpen(
  tables: Tables,
  step: RoutineStep,
  minute: WallMinute,
  now: Timestamp,
): boolean {
  const day = getWallDay(minute);
  const item = tables.scheduleItems.getById(getItemId(step.id, epochDayToDate(day)));
  if (item) return selectItemStatus(tables, item, now) === 'due';
  return day > toEpochDay(now) || resolveWallMinute(minute) >= now;
}

/** Up to `count` open occurrences from today on. `routine` and `step` may be unsaved drafts. */
export function selectUpcomingOccurrences(
  tables: Tables,
  { routine, step }: { routine: Routine; step: RoutineStep },
  now: Timestamp,
  count: number,
): UpcomingOccurrence[] {
  const schedule = selectStepSchedule(tables, routine, step);
  const occurrences: UpcomingOccurrence[] = [];
  for (const minute of iterateOccurrences(schedule, toEpochDay(now))) {
    if (!isOccurrenceOpen(tables, step, minute, now)) continue;
    const dose = getStepDose(schedule, getWallDay(minute));
    if (occurrences.push({ dueAt: resolveWallMinute(minute), dose }) === count) break;
  }
  return occurrences;
}
