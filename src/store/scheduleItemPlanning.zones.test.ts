import fc from 'fast-check';

import {
  addLocalDays,
  DAY_MS,
  HOUR_MS,
  toLocalDate,
  toTimeOfDay,
  toTimestamp,
} from '@/domain/localDate';
import { EMPTY_DATASET } from '@/domain/records/collections';
import type { Routine, RoutineStep } from '@/domain/records/routine';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import { applyRoutineActive, applyRoutineInput } from '@/domain/schedule/routineEdits';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

import { planScheduleItems } from './scheduleItemPlanning';
import { applyChanges, createTables } from './tables';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 100 };
const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Opens the app at each of `instants` and returns the stored items. */
function generateItems(routine: Routine, instants: number[], items: readonly ScheduleItem[] = []) {
  let tables = createTables({ ...EMPTY_DATASET, routines: [routine], scheduleItems: items });
  for (const now of instants) tables = applyChanges(tables, planScheduleItems(tables, now));
  return tables.scheduleItems.records;
}

function generateFrom(startDate: string, step: Partial<RoutineStep>) {
  const routine = buildRoutine({ startDate, steps: [buildStep(step)] });
  return generateItems(routine, [routine.createdAt]);
}

const getDates = (items: readonly ScheduleItem[]) => items.map((item) => item.date).sort();

describe('a change of clocks', () => {
  const transitions = {
    'America/New_York': {
      dayBeforeGap: '2027-03-13',
      expectedHours: 47,
      skippedTime: '02:15',
      expectedTime: '03:15',
      repeatDate: '2027-11-07',
      repeatedTime: '01:45',
      expectedInstant: '2027-11-07T05:45:00.000Z',
    },
    'Europe/Berlin': {
      dayBeforeGap: '2027-03-27',
      expectedHours: 47,
      skippedTime: '02:15',
      expectedTime: '03:15',
      repeatDate: '2027-10-31',
      repeatedTime: '02:45',
      expectedInstant: '2027-10-31T00:45:00.000Z',
    },
    'Australia/Lord_Howe': {
      dayBeforeGap: '2027-10-02',
      expectedHours: 47.5,
      skippedTime: '02:15',
      expectedTime: '02:45',
      repeatDate: '2027-04-04',
      repeatedTime: '01:45',
      expectedInstant: '2027-04-03T14:45:00.000Z',
    },
    UTC: {
      dayBeforeGap: '2027-03-13',
      expectedHours: 48,
      skippedTime: '02:15',
      expectedTime: '02:15',
      repeatDate: '2027-11-07',
      repeatedTime: '01:45',
      expectedInstant: '2027-11-07T01:45:00.000Z',
    },
  };

  // The literal values exist for these zones. In any other zone only the properties below run.
  for (const [zone, transition] of Object.entries(transitions)) {
    if (zone !== TIME_ZONE) continue;
    const { dayBeforeGap, expectedHours, skippedTime, repeatDate, repeatedTime } = transition;

    it(`in ${zone} keeps 08:00 two days later, after ${expectedHours} hours`, () => {
      const [first = 0, second = 0] = generateFrom(dayBeforeGap, {
        recurrence: 'every_n',
        everyN: 2,
      }).map((item) => item.dueAt);
      expect([toTimeOfDay(second), (second - first) / HOUR_MS]).toEqual(['08:00', expectedHours]);
    });

    it(`in ${zone} moves a skipped time forward on that day only`, () => {
      const items = generateFrom(dayBeforeGap, { timeOfDay: skippedTime }).slice(0, 3);
      expect(items.map((item) => toTimeOfDay(item.dueAt))).toEqual([
        skippedTime,
        transition.expectedTime,
        skippedTime,
      ]);
    });

    it(`in ${zone} schedules a repeated time once`, () => {
      const items = generateFrom(repeatDate, { timeOfDay: repeatedTime });
      const instants = items
        .filter((item) => toLocalDate(item.dueAt) === repeatDate)
        .map((item) => new Date(item.dueAt).toISOString());
      expect(instants).toEqual([transition.expectedInstant]);
    });
  }
});

/** Shortly before the transitions of the tested zones. */
const startDateArbitrary = fc.constantFrom('2027-03-08', '2027-03-25', '2027-09-28', '2027-10-27');
const timeArbitrary = fc.constantFrom('00:00', '01:45', '02:15', '08:00', '14:15', '23:59');
const dayCountArbitrary = fc.integer({ min: 1, max: 9 });
const stepArbitrary = fc
  .record(
    {
      recurrence: fc.constantFrom('daily', 'every_n', 'weekdays', 'after_last_session'),
      everyN: fc.constantFrom(1.5, 2, 3.5, 7, 45),
      weekdays: fc.integer({ min: 1, max: 127 }),
      timeOfDay: timeArbitrary,
      startOffsetDays: dayCountArbitrary,
      cycle: fc.record({ onDays: dayCountArbitrary, offDays: dayCountArbitrary }),
    },
    { requiredKeys: ['recurrence', 'everyN', 'weekdays', 'timeOfDay'] },
  )
  .map(buildStep);
const routineArbitrary = fc
  .tuple(startDateArbitrary, stepArbitrary)
  .map(([startDate, step]) =>
    applyRoutineInput(
      undefined,
      buildRoutine({ startDate, steps: [step] }),
      toTimestamp(startDate),
    ),
  );
const hoursArbitrary = fc.integer({ min: 0, max: 70 * 24 });

function getInstants(routine: Routine, hours: number[]): number[] {
  return [0, ...hours].sort((a, b) => a - b).map((hour) => routine.createdAt + hour * HOUR_MS);
}

describe('generation', () => {
  it('is idempotent', () => {
    const property = fc.property(routineArbitrary, hoursArbitrary, (routine, hours) => {
      const instants = getInstants(routine, [hours]);
      const scheduleItems = generateItems(routine, instants);
      const tables = createTables({ ...EMPTY_DATASET, routines: [routine], scheduleItems });
      expect(planScheduleItems(tables, Math.max(...instants))).toEqual({});
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives the same items however often the app is opened', () => {
    const visitsArbitrary = fc.array(hoursArbitrary, { maxLength: 5 });
    const property = fc.property(routineArbitrary, visitsArbitrary, (routine, hours) => {
      const instants = getInstants(routine, hours);
      expect(generateItems(routine, instants)).toEqual(generateItems(routine, instants.slice(-1)));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives a daily step one item on each local date', () => {
    const property = fc.property(startDateArbitrary, timeArbitrary, (startDate, timeOfDay) => {
      const dates = generateFrom(startDate, { timeOfDay }).map((item) => toLocalDate(item.dueAt));
      expect(dates).toEqual(Array.from({ length: 31 }, (_, day) => addLocalDays(startDate, day)));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('leaves no item in a pause', () => {
    const daysArbitrary = fc.integer({ min: 1, max: 40 });
    const property = fc.property(routineArbitrary, daysArbitrary, (routine, pauseDays) => {
      const pausedAt = toTimestamp(addLocalDays(routine.startDate, 2), '12:00');
      const resumedAt = toTimestamp(addLocalDays(routine.startDate, 2 + pauseDays), '12:00');
      const paused = applyRoutineActive(routine, false, pausedAt);
      const resumed = applyRoutineActive(paused, true, resumedAt);
      const initialItems = generateItems(routine, [routine.createdAt]);
      const pausedItems = generateItems(paused, [pausedAt], initialItems);
      const items = generateItems(resumed, [resumedAt, resumedAt + 3 * DAY_MS], pausedItems);
      expect(items.filter(({ dueAt }) => dueAt >= pausedAt && dueAt < resumedAt)).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('a change of time zone', () => {
  // Jest cannot change the zone within a test. In a zone `shiftMs` to the east, the same wall-clock
  // times are instants `shiftMs` earlier, so shifted records are what that zone would have stored.
  const travelArbitrary = fc
    .tuple(routineArbitrary, fc.integer({ min: 3, max: 40 }), fc.integer({ min: -24, max: 24 }))
    .map(([routine, dayCount, halfHours]) => {
      const shiftMs = (halfHours * HOUR_MS) / 2;
      const now = toTimestamp(addLocalDays(routine.startDate, dayCount), '12:00');
      const homeItems = generateItems(routine, [routine.createdAt, now]);
      const foreignItems = generateItems(routine, [routine.createdAt, now + shiftMs]).map(
        (item) => ({ ...item, dueAt: item.dueAt - shiftMs }),
      );
      const foreignRoutine = { ...routine, createdAt: routine.createdAt - shiftMs };
      const items = generateItems(foreignRoutine, [now], foreignItems);
      return { now, homeItems, foreignItems, items };
    });

  it('keeps one item per occurrence', () => {
    const property = fc.property(travelArbitrary, ({ homeItems, items }) => {
      expect(getDates(items)).toEqual(getDates(homeItems));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('moves future items to the local wall-clock time', () => {
    const property = fc.property(travelArbitrary, ({ now, homeItems, items }) => {
      const isFuture = (item: ScheduleItem) => item.date > toLocalDate(now);
      expect(items.filter(isFuture)).toEqual(homeItems.filter(isFuture));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('leaves missed items as they were', () => {
    const property = fc.property(travelArbitrary, ({ now, foreignItems, items }) => {
      const isMissed = (item: ScheduleItem) => item.dueAt <= now - DAY_MS;
      expect(items.filter(isMissed)).toEqual(foreignItems.filter(isMissed));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
