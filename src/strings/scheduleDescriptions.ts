import { toDose } from '@/domain/dose';
import { addLocalDays, getWeekday } from '@/domain/localDate';
import type { LocalDate } from '@/domain/records/fields';
import type { RoutineStep } from '@/domain/records/routine';
import { getIntervalDays } from '@/domain/schedule/occurrences';
import { getWallTimeOfDay, MINUTES_PER_DAY, parseMinuteOfDay } from '@/domain/schedule/wallClock';
import { listWeekdays, toWeekdayMask } from '@/domain/schedule/weekdays';

import type { Formatter } from './createFormatter';
import { describeDose } from './doseDescriptions';
import { WEEKDAY_LABELS } from './labels';

const MONDAY_TO_FRIDAY = toWeekdayMask([1, 2, 3, 4, 5]);

interface ScheduleContext {
  /** The routine's start date. */
  startDate: LocalDate;
  today: LocalDate;
  formatter: Formatter;
}

/** `5 days`, or `8 weeks` for two or more whole weeks. */
function describeDayCount(dayCount: number, formatter: Formatter): string {
  return dayCount > 7 && dayCount % 7 === 0
    ? formatter.formatCount(dayCount / 7, 'week')
    : formatter.formatCount(dayCount, 'day');
}

/** Sorts `weekdays` into the order of the user's week. */
export function sortWeekdays(weekdays: readonly number[], { preferences }: Formatter): number[] {
  const getIndex = (weekday: number) => (weekday - preferences.firstWeekday + 7) % 7;
  return [...weekdays].sort((first, second) => getIndex(first) - getIndex(second));
}

function describeWeekdays(mask: number, formatter: Formatter): string {
  if (mask === MONDAY_TO_FRIDAY) return 'Monday to Friday';
  const names = sortWeekdays(listWeekdays(mask), formatter).map((day) => WEEKDAY_LABELS[day]);
  if (names.length === 7) return 'Every day';
  const lastName = names.pop();
  return `Every ${names.length > 0 ? `${names.join(', ')} and ` : ''}${lastName}`;
}

function getFirstDate(step: RoutineStep, startDate: LocalDate): LocalDate {
  return addLocalDays(startDate, step.startOffsetDays ?? 0);
}

/** `Every Monday at 08:00`. */
function describeRecurrence(step: RoutineStep, { startDate, formatter }: ScheduleContext): string {
  const time = formatter.formatTimeOfDay(step.timeOfDay);
  const intervalDays = getIntervalDays(step);
  const days = formatter.formatCount(intervalDays, 'day');

  if (step.recurrence === 'weekdays')
    return `${describeWeekdays(step.weekdays, formatter)} at ${time}`;
  if (step.recurrence === 'after_last_session') return `${days} after the last session, at ${time}`;
  if (intervalDays === 1) return `Every day at ${time}`;
  if (!Number.isInteger(intervalDays)) {
    const otherTime = getWallTimeOfDay(parseMinuteOfDay(step.timeOfDay) + MINUTES_PER_DAY / 2);
    return `Every ${days}, alternating ${time} and ${formatter.formatTimeOfDay(otherTime)}`;
  }
  if (intervalDays % 7 !== 0) return `Every ${days} at ${time}`;

  const weekday = WEEKDAY_LABELS[getWeekday(getFirstDate(step, startDate))];
  return intervalDays === 7
    ? `Every ${weekday} at ${time}`
    : `Every ${describeDayCount(intervalDays, formatter)} on ${weekday} at ${time}`;
}

/** The recurrence with its cycle, a start that lies ahead, and the end date. */
export function describeSchedule(step: RoutineStep, context: ScheduleContext): string {
  const { startDate, today, formatter } = context;
  const { cycle, endDate } = step;
  const firstDate = getFirstDate(step, startDate);
  return [
    describeRecurrence(step, context),
    cycle &&
      `${describeDayCount(cycle.onDays, formatter)} on and ${describeDayCount(cycle.offDays, formatter)} off`,
    firstDate > today && `from ${formatter.formatDate(firstDate, today)}`,
    endDate && `until ${formatter.formatDate(endDate, today)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** `2.5 mg for 4 weeks, then 5 mg`. Empty without a titration. */
export function describeTitration(
  { titration = [], doseUnit }: RoutineStep,
  formatter: Formatter,
): string {
  return titration
    .map(({ dose, lengthDays }, index) => {
      const doseText = formatter.formatDose(dose, doseUnit);
      return lengthDays === undefined || index === titration.length - 1
        ? doseText
        : `${doseText} for ${describeDayCount(lengthDays, formatter)}`;
    })
    .join(', then ');
}

/** `0.25 mg`, or `2.5 → 5 → 7.5 mg` for a titration. Empty without a dose. */
export function describeDoseSequence(step: RoutineStep, formatter: Formatter): string {
  const doses = step.titration?.map(({ dose }) => dose) ?? [];
  const lastDose = toDose(doses.pop() ?? step.defaultDose, step.doseUnit, step.doseBasis);
  if (!lastDose) return '';
  const earlierDoses = doses.map((dose) => formatter.formatNumber(dose));
  return [...earlierDoses, describeDose(lastDose, formatter)].join(' → ');
}
