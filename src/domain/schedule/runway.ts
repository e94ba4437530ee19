import { calculateDeduction, type Dose, toDose } from '../dose';
import { epochDayToDate, toEpochDay, type EpochDay } from '../localDate';
import type { LocalDate, Timestamp } from '../records/fields';
import type { RoutineStep } from '../records/routine';
import type { Vial } from '../records/vial';
import { getVialContents } from '../vial';
import { getIntervalDays, iterateOccurrences } from './occurrences';
import { getScheduledDose, getStepDose } from './stepProgress';
import { isOnDay, type StepSchedule } from './stepSchedule';
import { getWallDay, resolveWallMinute, type WallMinute } from './wallClock';
import { listWeekdays } from './weekdays';

/** A forecast stops here. */
const MAX_FORECAST_DAYS = 730;
/** Absorbs binary rounding in the forecast's sums, as a fraction of the full vial. */
const AMOUNT_TOLERANCE = 1e-9;

export interface UncoveredDose {
  date: LocalDate;
  dueAt: Timestamp;
  /** Calendar days from today. 0 for a dose that is due today or overdue. */
  inDays: number;
  dose: Dose;
}

export interface Runway {
  /** Whole days of supply. Absent when every step ends before the supply does. */
  days?: number;
  /** Absent when the supply covers every scheduled dose of the next two years. */
  firstUncoveredDose?: UncoveredDose;
  /** `days` or `firstUncoveredDose` is within the vial's `reorderDays`. */
  needsReorder: boolean;
}

export interface RunwayInput {
  vial: Vial;
  remainingAmount: number;
  /** The steps of active routines that use the vial. */
  schedules: readonly StepSchedule[];
  /** False for an occurrence that is logged, skipped or missed. */
  isOpen: (step: RoutineStep, minute: WallMinute) => boolean;
  now: Timestamp;
}

interface Consumer {
  schedule: StepSchedule;
  /** What a dose of 1 in the step's unit takes from the vial, in the vial's unit. */
  deductionPerUnit: number;
}

interface Forecast {
  consumers: readonly Consumer[];
  /** In the vial's unit. */
  supply: number;
  today: EpochDay;
  dayCount: number;
}

/** `undefined` when no current step draws a dose from the vial. */
export function calculateRunway(input: RunwayInput): Runway | undefined {
  return forecastRunway(input, MAX_FORECAST_DAYS);
}

/** The `needsReorder` of `calculateRunway`, from a forecast that ends just after `reorderDays`. */
export function isReorderNeeded(input: RunwayInput): boolean {
  const dayCount = Math.min(input.vial.reorderDays + 1, MAX_FORECAST_DAYS);
  return forecastRunway(input, dayCount)?.needsReorder ?? false;
}

function forecastRunway(input: RunwayInput, dayCount: number): Runway | undefined {
  const today = toEpochDay(input.now);
  const consumers = input.schedules.flatMap((schedule) => {
    const deductionPerUnit = getDeductionPerUnit(input.vial, schedule.step);
    const hasDose = getScheduledDose(schedule, today) !== undefined;
    return deductionPerUnit && hasDose && schedule.endDay >= today
      ? [{ schedule, deductionPerUnit }]
      : [];
  });
  if (consumers.length === 0) return undefined;

  const supply = input.remainingAmount + input.vial.amount * AMOUNT_TOLERANCE;
  const forecast = { consumers, supply, today, dayCount };
  const days = input.remainingAmount > 0 ? countSupplyDays(forecast) : 0;
  const firstUncoveredDose = findFirstUncoveredDose(forecast, input.isOpen);
  const soonestDays = Math.min(days ?? Infinity, firstUncoveredDose?.inDays ?? Infinity);
  return { days, firstUncoveredDose, needsReorder: soonestDays <= input.vial.reorderDays };
}

/** Keeps decimal division out of the reconciliation that follows every save. */
const deductionCache = new WeakMap<RoutineStep, { vial: Vial; deduction: number | undefined }>();

function getDeductionPerUnit(vial: Vial, step: RoutineStep): number | undefined {
  const cached = deductionCache.get(step);
  if (cached?.vial === vial) return cached.deduction;
  const unitDose = toDose(1, step.doseUnit, step.doseBasis);
  const deduction = unitDose && calculateDeduction(getVialContents(vial), unitDose);
  deductionCache.set(step, { vial, deduction });
  return deduction;
}

function getDosesPerDay(step: RoutineStep): number {
  return step.recurrence === 'weekdays'
    ? listWeekdays(step.weekdays).length / 7
    : 1 / getIntervalDays(step);
}

function getDeduction({ schedule, deductionPerUnit }: Consumer, day: EpochDay): number {
  return (getScheduledDose(schedule, day) ?? 0) * deductionPerUnit;
}

function countSupplyDays({ consumers, supply, today, dayCount }: Forecast): number | undefined {
  const rates = consumers.map((consumer) => ({
    consumer,
    dosesPerDay: getDosesPerDay(consumer.schedule.step),
  }));
  let usedAmount = 0;
  for (let day = today; day < today + dayCount; day += 1) {
    for (const { consumer, dosesPerDay } of rates) {
      if (isInEffect(consumer.schedule, day))
        usedAmount += getDeduction(consumer, day) * dosesPerDay;
    }
    if (usedAmount > supply) return day - today;
  }
  // Beyond the forecast, its mean daily use continues.
  const continues = consumers.some(({ schedule }) => schedule.endDay >= today + dayCount);
  return continues && usedAmount > 0 ? Math.floor((supply / usedAmount) * dayCount) : undefined;
}

/** A step without titration or cycle has one daily average, which counts from today. */
function isInEffect(schedule: StepSchedule, day: EpochDay): boolean {
  const { titration, cycle } = schedule.step;
  return day <= schedule.endDay && (!(titration ?? cycle) || isOnDay(schedule, day));
}

function findFirstUncoveredDose(
  { consumers, supply, today, dayCount }: Forecast,
  isOpen: RunwayInput['isOpen'],
): UncoveredDose | undefined {
  // Yesterday's dose can still be due.
  const cursors = consumers.map((consumer) => {
    const occurrences = iterateOccurrences(consumer.schedule, today - 1);
    return { consumer, occurrences, minute: occurrences.next().value ?? Infinity };
  });
  let usedAmount = 0;
  for (;;) {
    const cursor = cursors.reduce((first, other) => (other.minute < first.minute ? other : first));
    const { consumer, minute } = cursor;
    const day = getWallDay(minute);
    if (day > today + dayCount) return undefined;

    if (isOpen(consumer.schedule.step, minute)) usedAmount += getDeduction(consumer, day);
    if (usedAmount > supply) {
      const dose = getStepDose(consumer.schedule, day);
      const inDays = Math.max(0, day - today);
      return dose && { date: epochDayToDate(day), dueAt: resolveWallMinute(minute), inDays, dose };
    }
    cursor.minute = cursor.occurrences.next().value ?? Infinity;
  }
}
