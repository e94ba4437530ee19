import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

import { dateToEpochDay, epochDayToDate } from '../localDate';
import type { Routine, RoutineStep } from '../records/routine';
import { iterateOccurrences } from './occurrences';
import { createStepSchedule } from './stepSchedule';
import { getWallDay, getWallTimeOfDay } from './wallClock';
import { toWeekdayMask } from './weekdays';

interface Options {
  routine?: Partial<Routine>;
  lastSessionDate?: string;
  pauseTriggerDates?: string[];
  fromDate?: string;
}

/** The routine starts on Monday 2027-01-11. */
function listOccurrences(count: number, overrides: Partial<RoutineStep>, options: Options = {}) {
  const schedule = createStepSchedule(buildRoutine(options.routine), buildStep(overrides), {
    lastSessionDay: options.lastSessionDate ? dateToEpochDay(options.lastSessionDate) : undefined,
    pauseTriggerDays: options.pauseTriggerDates?.map(dateToEpochDay),
  });
  const fromDay = dateToEpochDay(options.fromDate ?? '2027-01-01');
  const occurrences: string[] = [];
  for (const minute of iterateOccurrences(schedule, fromDay)) {
    occurrences.push(`${epochDayToDate(getWallDay(minute))} ${getWallTimeOfDay(minute)}`);
    if (occurrences.length === count) break;
  }
  return occurrences;
}

/** Month and day of each occurrence. */
const listDates = (...parameters: Parameters<typeof listOccurrences>) =>
  listOccurrences(...parameters).map((occurrence) => occurrence.slice(5, 10));

describe('recurrence', () => {
  it('repeats daily from the start date', () => {
    expect(listDates(3, {})).toEqual(['01-11', '01-12', '01-13']);
  });

  it('counts every N days from the start date, whatever the first requested day', () => {
    const dates = listDates(2, { recurrence: 'every_n', everyN: 3 }, { fromDate: '2027-01-15' });
    expect(dates).toEqual(['01-17', '01-20']);
  });

  it('alternates Monday 08:00 and Thursday 20:00 every 3.5 days', () => {
    expect(listOccurrences(3, { recurrence: 'every_n', everyN: 3.5 })).toEqual([
      '2027-01-11 08:00',
      '2027-01-14 20:00',
      '2027-01-18 08:00',
    ]);
  });

  it('carries a half day from an evening into the next morning', () => {
    expect(listOccurrences(2, { recurrence: 'every_n', everyN: 1.5, timeOfDay: '20:00' })).toEqual([
      '2027-01-11 20:00',
      '2027-01-13 08:00',
    ]);
  });

  it('occurs only on the chosen weekdays', () => {
    const dates = listDates(3, { recurrence: 'weekdays', weekdays: toWeekdayMask([0, 3]) });
    expect(dates).toEqual(['01-13', '01-17', '01-20']);
  });

  it('ends the search when the weekdays never fall on an on day', () => {
    const cycle = { onDays: 1, offDays: 6 };
    expect(listDates(1, { recurrence: 'weekdays', weekdays: toWeekdayMask([2]), cycle })).toEqual(
      [],
    );
  });
});

describe('start, cycle and end', () => {
  it('delays the first day by the start offset', () => {
    const dates = listDates(2, { recurrence: 'every_n', everyN: 4, startOffsetDays: 1 });
    expect(dates).toEqual(['01-12', '01-16']);
  });

  it('leaves out the off days of a cycle', () => {
    const dates = listDates(4, { cycle: { onDays: 2, offDays: 3 } });
    expect(dates).toEqual(['01-11', '01-12', '01-16', '01-17']);
  });

  it('includes the end date and nothing after it', () => {
    expect(listDates(9, { endDate: '2027-01-12' })).toEqual(['01-11', '01-12']);
  });
});

describe('pauses', () => {
  it('leaves out the times at which the routine was paused', () => {
    const pauses = [{ start: '2027-01-11T09:00', end: '2027-01-14T07:00' }];
    expect(listDates(3, {}, { routine: { pauses } })).toEqual(['01-11', '01-14', '01-15']);
  });

  it('has an occurrence at the minute of resuming', () => {
    const pauses = [{ start: '2027-01-11T09:00', end: '2027-01-14T08:00' }];
    expect(listDates(2, {}, { routine: { pauses } })).toEqual(['01-11', '01-14']);
  });

  it('keeps the end of a routine pause that contains a pause after a treatment', () => {
    const pauseAfter = { treatmentTypeId: 'microneedling', dayCount: 2 };
    const routine = { pauses: [{ start: '2027-01-11T07:00', end: '2027-01-20T07:00' }] };
    const pauseTriggerDates = ['2027-01-12'];
    expect(listDates(1, { pauseAfter }, { routine, pauseTriggerDates })).toEqual(['01-20']);
  });

  it('has no occurrence after the start of an open pause', () => {
    const pauses = [{ start: '2027-01-12T07:00' }];
    expect(listDates(9, {}, { routine: { pauses } })).toEqual(['01-11']);
  });

  it('suspends the day of another treatment and the N days after it', () => {
    const pauseAfter = { treatmentTypeId: 'microneedling', dayCount: 5 };
    const dates = listDates(2, { pauseAfter }, { pauseTriggerDates: ['2027-01-12'] });
    expect(dates).toEqual(['01-11', '01-18']);
  });

  it('extends a pause when the other treatment is repeated within it', () => {
    const pauseAfter = { treatmentTypeId: 'microneedling', dayCount: 2 };
    const pauseTriggerDates = ['2027-01-11', '2027-01-13'];
    expect(listDates(1, { pauseAfter }, { pauseTriggerDates })).toEqual(['01-16']);
  });
});

describe('after the last session', () => {
  const step = { recurrence: 'after_last_session', everyN: 90 } as const;

  it('is due on the start date without a session', () => {
    expect(listDates(1, step)).toEqual(['01-11']);
  });

  it('is due N days after a session that precedes the routine', () => {
    expect(listDates(1, step, { lastSessionDate: '2026-12-01' })).toEqual(['03-01']);
  });

  it('is not due before the first day of the step', () => {
    const delayedStep = { ...step, startOffsetDays: 10 };
    expect(listDates(1, delayedStep, { lastSessionDate: '2026-01-01' })).toEqual(['01-21']);
  });

  it('is due at the next possible time when it is already overdue', () => {
    const overdueStep = { ...step, effectiveFrom: '2027-01-11T09:00' };
    expect(listDates(1, overdueStep, { lastSessionDate: '2026-01-01' })).toEqual(['01-12']);
  });

  it('is postponed to the end of a pause, not by another interval', () => {
    const routine = { pauses: [{ start: '2027-02-01T00:00', end: '2027-03-10T12:00' }] };
    expect(listDates(1, step, { lastSessionDate: '2026-12-01', routine })).toEqual(['03-11']);
  });

  it('has no occurrence while the routine is paused', () => {
    const routine = { pauses: [{ start: '2027-02-01T00:00' }] };
    expect(listDates(1, step, { lastSessionDate: '2026-12-01', routine })).toEqual([]);
  });
});
