import fc from 'fast-check';

import type { RoutineStep } from '@/domain/records/routine';
import type { Vial } from '@/domain/records/vial';
import { toWeekdayMask } from '@/domain/schedule/weekdays';
import { createScheduleDriver } from '@tests/support/createScheduleDriver';
import { buildVial } from '@tests/support/records';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';
import { BLEND_CONTENTS } from '@tests/support/vialFixtures';

import { setRoutineActive } from './routineActions';
import { selectNeedsReorder, selectSpareVials, selectVialRunway } from './runwaySelectors';

const WEEKLY = { recurrence: 'every_n', everyN: 7 } as const;

async function createDriver(
  overrides: Partial<Vial>,
  steps: Partial<RoutineStep>[],
  spares: Vial[] = [],
) {
  const vial = buildVial(overrides);
  const routine = buildRoutine({
    steps: steps.map((step, index) => buildStep({ id: `step-${index}`, vialId: vial.id, ...step })),
  });
  const driver = await createScheduleDriver({ vials: [vial, ...spares], routines: [routine] });
  const { store, services } = driver.context;
  return {
    ...driver,
    getRunway: () => selectVialRunway(store.getState(), vial, services.clock.getNow()),
    getNeedsReorder: () => selectNeedsReorder(store.getState(), vial, services.clock.getNow()),
    getSpareIds: () => selectSpareVials(store.getState(), vial, '2027-01-11').map(({ id }) => id),
  };
}

async function getRunway(vial: Partial<Vial>, ...steps: Partial<RoutineStep>[]) {
  return (await createDriver(vial, steps)).getRunway();
}

describe('runway days', () => {
  it.each<[string, number, Partial<RoutineStep>, number]>([
    ['0.25 mg daily', 1, { defaultDose: 0.25 }, 4],
    ['0.1 mg daily', 0.3, { defaultDose: 0.1 }, 3],
    ['250 mcg daily', 5, { defaultDose: 250, doseUnit: 'mcg' }, 20],
    ['2.5 mg weekly', 10, { defaultDose: 2.5, ...WEEKLY }, 28],
    ['50 mg every 3.5 days', 200, { defaultDose: 50, recurrence: 'every_n', everyN: 3.5 }, 14],
    [
      '1 mg on two weekdays',
      4,
      { defaultDose: 1, recurrence: 'weekdays', weekdays: toWeekdayMask([1, 4]) },
      14,
    ],
    ['1 mg, 5 days on and 2 off', 7, { defaultDose: 1, cycle: { onDays: 5, offDays: 2 } }, 9],
    ['1 mg for 2 days, then 2 mg', 10, { titration: [{ dose: 1, lengthDays: 2 }, { dose: 2 }] }, 6],
    ['1 mg daily from next week', 5, { defaultDose: 1, startOffsetDays: 7 }, 5],
    ['1 mg in phases from next week', 5, { titration: [{ dose: 1 }], startOffsetDays: 7 }, 12],
    ['1 mg daily, beyond the forecast', 1000, { defaultDose: 1 }, 1000],
  ])('%s from %d mg', async (_name, amount, step, expectedDays) => {
    expect((await getRunway({ amount }, step))?.days).toBe(expectedDays);
  });

  it('adds up the steps that share the vial', async () => {
    const runway = await getRunway({ amount: 6 }, { defaultDose: 1 }, { defaultDose: 0.5 });
    expect(runway?.days).toBe(4);
  });

  it('deducts the whole blend for a dose of one component', async () => {
    const { amount, components } = BLEND_CONTENTS;
    const doseBasis = { kind: 'component', substance: 'BPC-157' } as const;
    const runway = await getRunway({ amount, components }, { defaultDose: 0.25, doseBasis });
    expect(runway?.days).toBe(20);
  });

  it('is undefined without a step', async () => {
    expect(await getRunway({})).toBeUndefined();
  });

  it('is undefined for a discarded vial', async () => {
    expect(await getRunway({ discardedAt: 0 }, { defaultDose: 1 })).toBeUndefined();
  });

  it('is undefined after the last day of the step', async () => {
    const driver = await createDriver({}, [{ defaultDose: 1, endDate: '2027-01-11' }]);
    await driver.openAt('2027-01-12', '09:00');
    expect(driver.getRunway()).toBeUndefined();
  });

  it('is 0 for an empty vial on the off days of a cycle', async () => {
    const driver = await createDriver({ amount: 1 }, [
      { defaultDose: 1, cycle: { onDays: 1, offDays: 6 } },
    ]);
    await driver.logItem('2027-01-11');
    await driver.openAt('2027-01-12', '09:00');
    expect(driver.getRunway()?.days).toBe(0);
  });

  it('is undefined while the routine is paused', async () => {
    const driver = await createDriver({}, [{ defaultDose: 1 }]);
    await setRoutineActive(driver.context, 'routine-1', false);
    expect(driver.getRunway()).toBeUndefined();
  });

  it('asks for no reorder when the step ends before the supply', async () => {
    const runway = await getRunway({ amount: 5 }, { defaultDose: 1, endDate: '2027-01-13' });
    expect(runway).toEqual({ needsReorder: false });
  });
});

describe('first uncovered dose', () => {
  it('is in 14 days with 10 mg left, 2.5 mg today and then 5 mg weekly', async () => {
    const titration = [{ dose: 2.5, lengthDays: 7 }, { dose: 5 }];
    const runway = await getRunway({ amount: 10 }, { titration, ...WEEKLY });
    expect(runway?.firstUncoveredDose).toMatchObject({
      inDays: 14,
      date: '2027-01-25',
      dose: { amount: 5, unit: 'mg' },
    });
  });

  it('stays the same when the dose of today is logged', async () => {
    const driver = await createDriver({ amount: 1 }, [{ defaultDose: 0.25 }]);
    await driver.logItem('2027-01-11');
    expect(driver.getRunway()?.firstUncoveredDose?.date).toBe('2027-01-15');
  });

  it('moves back when a dose is skipped', async () => {
    const driver = await createDriver({ amount: 1 }, [{ defaultDose: 0.25 }]);
    await driver.skipItem('2027-01-12');
    expect(driver.getRunway()?.firstUncoveredDose?.date).toBe('2027-01-16');
  });

  it('is in 0 days when it is overdue', async () => {
    const driver = await createDriver({ amount: 1 }, [{ defaultDose: 2 }]);
    await driver.openAt('2027-01-12', '07:00');
    expect(driver.getRunway()?.firstUncoveredDose).toMatchObject({ date: '2027-01-11', inDays: 0 });
  });

  it('counts the dose of yesterday while it is still due', async () => {
    const driver = await createDriver({ amount: 1 }, [{ defaultDose: 0.25 }]);
    await driver.openAt('2027-01-12', '07:00');
    expect(driver.getRunway()?.firstUncoveredDose?.date).toBe('2027-01-15');
  });
});

describe('reorder', () => {
  it.each([
    [7, true],
    [8, false],
  ])('with %d days of supply and reorderDays 7 is %s', async (amount, expected) => {
    expect((await getRunway({ amount }, { defaultDose: 1 }))?.needsReorder).toBe(expected);
  });

  it('follows the reorderDays of the vial', async () => {
    const runway = await getRunway({ amount: 14, reorderDays: 14 }, { defaultDose: 1 });
    expect(runway?.needsReorder).toBe(true);
  });

  it('is needed when only the runway is within reorderDays', async () => {
    const step = { defaultDose: 5, startOffsetDays: 3, ...WEEKLY };
    expect(await getRunway({ amount: 5 }, step)).toMatchObject({
      days: 7,
      firstUncoveredDose: { inDays: 10 },
      needsReorder: true,
    });
  });

  it('is needed when only the first uncovered dose is within reorderDays', async () => {
    expect(await getRunway({ amount: 9 }, { defaultDose: 5, ...WEEKLY })).toMatchObject({
      days: 12,
      firstUncoveredDose: { inDays: 7 },
      needsReorder: true,
    });
  });
});

test('selectNeedsReorder agrees with the runway', async () => {
  const vialArbitrary = fc.record({
    amount: fc.integer({ min: 1, max: 40 }),
    reorderDays: fc.oneof(fc.nat(30), fc.constant(800)),
  });
  const stepArbitrary = fc.record(
    {
      defaultDose: fc.constantFrom(0.01, 1, 2.5),
      recurrence: fc.constant('every_n' as const),
      everyN: fc.constantFrom(1, 3.5, 7),
      startOffsetDays: fc.nat(10),
      cycle: fc.constant({ onDays: 5, offDays: 9 }),
      endDate: fc.constant('2027-01-25'),
    },
    { requiredKeys: ['defaultDose', 'recurrence', 'everyN'] },
  );
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 2 });
  await fc.assert(
    fc.asyncProperty(vialArbitrary, stepsArbitrary, async (vial, steps) => {
      const driver = await createDriver(vial, steps);
      expect(driver.getNeedsReorder()).toBe(driver.getRunway()?.needsReorder);
    }),
    { seed: 20270111, numRuns: 200 },
  );
});

test('the runway follows an edit of the vial’s unit', async () => {
  const { context, getRunway } = await createDriver({ amount: 5 }, [{ defaultDose: 1 }]);
  getRunway();
  const vial = buildVial({ amount: 5000, amountUnit: 'mcg' });
  const now = context.services.clock.getNow();
  expect(selectVialRunway(context.store.getState(), vial, now)?.days).toBe(5);
});

describe('selectSpareVials', () => {
  const getSpareIds = async (...spares: Partial<Vial>[]) =>
    (await createDriver({}, [{ defaultDose: 1 }], spares.map(buildVial))).getSpareIds();

  it('lists the first to expire first', async () => {
    const spareIds = await getSpareIds({ id: 'a' }, { id: 'b', expiry: '2027-06-01' });
    expect(spareIds).toEqual(['b', 'a']);
  });

  it('leaves out a blend with other proportions', async () => {
    const blend = { amount: 10, components: BLEND_CONTENTS.components };
    const components = [
      { substance: 'BPC-157', amount: 8 },
      { substance: 'TB-500', amount: 2 },
    ];
    const spares = [
      buildVial({ ...blend, id: 'same' }),
      buildVial({ ...blend, id: 'other', components }),
    ];
    expect((await createDriver(blend, [{ defaultDose: 1 }], spares)).getSpareIds()).toEqual([
      'same',
    ]);
  });

  it.each<[string, Partial<Vial>]>([
    ['another substance', { substance: 'TB-500' }],
    ['another unit family', { amountUnit: 'IU' }],
    ['a blend', { amount: 10, components: BLEND_CONTENTS.components }],
    ['an expired vial', { expiry: '2027-01-10' }],
    ['a discarded vial', { discardedAt: 0 }],
  ])('leaves out %s', async (_name, spare) => {
    expect(await getSpareIds({ id: 'spare', ...spare })).toEqual([]);
  });
});
