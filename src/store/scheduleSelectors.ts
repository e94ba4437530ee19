import { toBasisKey, toDose, type Dose } from '@/domain/dose';
import { dateToEpochDay } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import type { Routine, RoutineStep } from '@/domain/records/routine';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import type { Session } from '@/domain/records/session';
import { getItemStatus, MISSED_AFTER_MS, type ItemStatus } from '@/domain/schedule/itemStatus';
import {
  getCyclePosition,
  getStepDose,
  getTitrationPhase,
  type SequencePosition,
} from '@/domain/schedule/stepProgress';
import { getSessionDose } from '@/domain/session';
import { convertAmount } from '@/domain/units';

import { SESSIONS_BY_SCHEDULE_ITEM } from './sessionIndexes';
import { selectStepItems, selectStepSchedule, selectStepTitle } from './stepSelectors';
import type { Tables } from './tables';

/** The session that logging an item creates. */
export type SessionDefaults = Pick<
  Session,
  | 'treatmentTypeId'
  | 'area'
  | 'vialId'
  | 'productId'
  | 'productName'
  | 'dose'
  | 'doseUnit'
  | 'doseBasis'
  | 'durationMinutes'
> & { scheduleItemId: string };

export interface ItemDetails {
  /** Absent once deleted, like `step`. */
  routine?: Routine;
  step?: RoutineStep;
  /** The step's position in its routine, for ordering items that are due together. */
  stepIndex: number;
  title: string;
  /** The dose that was scheduled for the item. For display only: log `sessionDefaults`. */
  dose?: Dose;
  /** "Day 2 of 5" of a cycle's on days, or of a rotation such as skin cycling. */
  cyclePosition?: SequencePosition;
  titrationPhase?: SequencePosition;
  /** From the step as it is now, so that a late log never brings back a replaced dose or vial. */
  sessionDefaults: SessionDefaults;
}

/** The dose that was scheduled for `item`, whatever has happened to its step since. */
export function getItemDose(item: ScheduleItem): Dose | undefined {
  return toDose(item.dose, item.doseUnit ?? 'none', item.doseBasis);
}

export function selectItemSession(tables: Tables, itemId: string): Session | undefined {
  return tables.sessions.getGroup(SESSIONS_BY_SCHEDULE_ITEM, itemId).at(-1);
}

export function selectItemStatus(tables: Tables, item: ScheduleItem, now: Timestamp): ItemStatus {
  return getItemStatus(item, selectItemSession(tables, item.id) !== undefined, now);
}

export function selectItemDetails(tables: Tables, item: ScheduleItem): ItemDetails {
  const { id: scheduleItemId, title } = item;
  const routine = tables.routines.getById(item.routineId);
  const stepIndex = routine?.steps.findIndex(({ id }) => id === item.stepId) ?? -1;
  const step = routine?.steps[stepIndex];
  const dose = getItemDose(item);

  if (!routine || !step) {
    const sessionDefaults: SessionDefaults = {
      scheduleItemId,
      treatmentTypeId: item.treatmentTypeId,
      area: item.area,
      productId: tables.products.getById(item.productId)?.id,
      productName: title,
      dose: dose?.amount,
      doseUnit: dose?.unit ?? 'none',
    };
    return { routine, stepIndex, title, dose, sessionDefaults };
  }

  const schedule = selectStepSchedule(tables, routine, step);
  const day = dateToEpochDay(item.date);
  const currentDose = getStepDose(schedule, day);
  const isNamed = (step.name ?? step.productId ?? step.vialId) !== undefined;
  return {
    routine,
    step,
    stepIndex,
    title,
    dose,
    cyclePosition: getCyclePosition(schedule, day),
    titrationPhase: getTitrationPhase(schedule, day),
    sessionDefaults: {
      scheduleItemId,
      treatmentTypeId: step.treatmentTypeId,
      area: step.area,
      vialId: tables.vials.getById(step.vialId)?.id,
      productId: tables.products.getById(step.productId)?.id,
      productName: isNamed ? selectStepTitle(tables, step) : undefined,
      dose: currentDose?.amount,
      doseUnit: currentDose?.unit ?? 'none',
      doseBasis: currentDose?.basis,
      durationMinutes: step.durationMinutes,
    },
  };
}

/** The open items with `startAt <= dueAt < endAt`, oldest first. */
export function selectOpenItemsInRange(
  tables: Tables,
  startAt: Timestamp,
  endAt: Timestamp,
): ScheduleItem[] {
  const sessionsByItem = tables.sessions.getGroups(SESSIONS_BY_SCHEDULE_ITEM);
  return tables.scheduleItems
    .getRange(startAt, endAt)
    .filter((item) => !item.skipped && !sessionsByItem.has(item.id));
}

/** The items that are missed at `now` and were due at or after `startAt`, oldest first. */
export function selectMissedItems(
  tables: Tables,
  now: Timestamp,
  startAt: Timestamp = -Infinity,
): ScheduleItem[] {
  return selectOpenItemsInRange(tables, startAt, now - MISSED_AFTER_MS + 1);
}

/** Both doses, when the one that `item` would log differs from its step's last logged dose. */
export function selectDoseChange(
  tables: Tables,
  item: ScheduleItem,
): { lastDose: Dose; scheduledDose: Dose } | undefined {
  const scheduledDose = getSessionDose(selectItemDetails(tables, item).sessionDefaults);
  if (!scheduledDose) return undefined;

  const lastItem = selectStepItems(tables, item.stepId).findLast(
    ({ id }) => id !== item.id && selectItemSession(tables, id)?.dose !== undefined,
  );
  const session = lastItem && selectItemSession(tables, lastItem.id);
  const lastDose = session && getSessionDose(session);
  if (!lastDose) return undefined;

  const isSameDose =
    convertAmount(lastDose.amount, lastDose.unit, scheduledDose.unit) === scheduledDose.amount &&
    toBasisKey(lastDose.basis) === toBasisKey(scheduledDose.basis);
  return isSameDose ? undefined : { lastDose, scheduledDose };
}

/** Open items are due or missed. */
export function isItemOpen(tables: Tables, item: ScheduleItem): boolean {
  return !item.skipped && !selectItemSession(tables, item.id);
}

/** The items among `itemIds` that still exist and are open. */
export function selectOpenItems(tables: Tables, itemIds: readonly string[]): ScheduleItem[] {
  return itemIds
    .map((itemId) => tables.scheduleItems.getById(itemId))
    .filter((item) => item !== undefined)
    .filter((item) => isItemOpen(tables, item));
}

/** A vial, a site or a dose that differs from the last logged one must be reviewed in the form. */
export function requiresSessionForm(tables: Tables, item: ScheduleItem): boolean {
  const { vialId, treatmentTypeId } = selectItemDetails(tables, item).sessionDefaults;
  return (
    vialId !== undefined ||
    tables.treatmentTypes.getById(treatmentTypeId)?.usesSiteMap === true ||
    selectDoseChange(tables, item) !== undefined
  );
}
