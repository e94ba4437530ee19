import fc from 'fast-check';

import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { DAY_MS, toTimestamp } from '@/domain/localDate';
import type { Routine, RoutineStep } from '@/domain/records/routine';
import * as stepPlanning from '@/domain/schedule/planStepItems';
import { refreshEntitlement } from '@/store/entitlementActions';
import { updateSteps } from '@/domain/schedule/routineEdits';
import { deleteRoutine, saveRoutine, setRoutineActive } from '@/store/routineActions';
import { skipItems, snoozeItems, unskipItems } from '@/store/scheduleItemActions';
import { planScheduleItems } from '@/store/scheduleItemPlanning';
import { deleteSessions } from '@/store/sessionActions';
import { createScheduleDriver } from '@tests/support/createScheduleDriver';
import { NOW } from '@tests/support/records';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

const { microneedling, muscleRelaxant } = BUILTIN_TYPES;
const FAR_FUTURE = '2099-01-01';

/** The clock is at Monday 2027-01-11 08:04. */
function createDriver(step: Partial<RoutineStep> = {}, routine: Partial<Routine> = {}) {
  return createScheduleDriver({
    routines: [buildRoutine({ steps: [buildStep(step)], ...routine })],
  });
}

afterEach(() => jest.restoreAllMocks());

describe('generation', () => {
  it('generates 30 days ahead', async () => {
    const driver = await createDriver();
    expect(driver.describeItems('2027-02-10', FAR_FUTURE)).toEqual(['2027-02-10 08:00 due']);
  });

  it('creates no item that was due before the routine was created', async () => {
    const driver = await createScheduleDriver({});
    await saveRoutine(driver.context, buildRoutine({ startDate: '2027-01-01' }));
    await driver.reconcile();
    expect(driver.describeItems('2027-01-01', '2027-01-12')).toEqual(['2027-01-12 08:00 due']);
  });

  it('creates no item before createdAt after a flight east moves effectiveFrom back', async () => {
    const createdAt = toTimestamp('2027-01-11', '08:02');
    const driver = await createDriver({ effectiveFrom: '2027-01-11T02:02' }, { createdAt });
    expect(driver.getItems('2027-01-11')).toEqual([]);
  });

  it('backfills missed items after a long absence', async () => {
    const driver = await createDriver();
    await driver.openAt('2027-05-11', '09:00');
    expect(driver.getItems('2027-01-11', '2027-05-11')).toHaveLength(121);
  });

  it('backfills the days before an item that was skipped under an earlier timing', async () => {
    const driver = await createDriver({ recurrence: 'every_n', everyN: 90 });
    await driver.skipItem('2027-04-11');
    await driver.changeSteps({ recurrence: 'daily' });
    await driver.openAt('2027-05-11', '09:00');
    expect(driver.getItems('2027-01-11', '2027-05-11')).toHaveLength(121);
  });

  it('creates the next occurrence even when it is more than 30 days away', async () => {
    const driver = await createDriver({ recurrence: 'every_n', everyN: 90 });
    expect(driver.describeItems('2027-01-12', FAR_FUTURE)).toEqual(['2027-04-11 08:00 due']);
  });

  it('creates the following occurrence when a distant one is skipped', async () => {
    const driver = await createDriver({ recurrence: 'every_n', everyN: 90 });
    await driver.skipItem('2027-04-11');
    expect(driver.describeItems('2027-04-12', FAR_FUTURE)).toEqual(['2027-07-10 08:00 due']);
  });

  it('keeps one skipped item when tomorrow is skipped and regenerated', async () => {
    const driver = await createDriver();
    await driver.skipItem('2027-01-12');
    await driver.reconcile('launch');
    expect(driver.describeItems('2027-01-12')).toEqual(['2027-01-12 08:00 skipped']);
  });

  it('retries after a failed write', async () => {
    const driver = await createDriver();
    const { storage } = driver.context.services;
    storage.setFailure('write');
    await expect(driver.openAt('2027-01-12', '09:00')).rejects.toThrow();
    storage.setFailure(undefined);
    await driver.reconcile();
    expect(driver.getItems('2027-02-11')).toHaveLength(1);
  });
});

describe('changing a step', () => {
  it('has nothing more due today when the logged 08:00 step moves to 20:00', async () => {
    const driver = await createDriver();
    await driver.logItem('2027-01-11');
    await driver.changeSteps({ timeOfDay: '20:00' });
    expect(driver.describeItems('2027-01-11', '2027-01-12')).toEqual([
      '2027-01-11 08:00 logged',
      '2027-01-12 20:00 due',
    ]);
  });

  it('keeps the open item of today when the step moves to a time that has passed', async () => {
    const driver = await createDriver({ timeOfDay: '20:00' });
    await driver.changeSteps({ timeOfDay: '07:00' });
    expect(driver.describeItems('2027-01-11')).toEqual(['2027-01-11 07:00 due']);
  });

  it('does not turn a due item into a missed one', async () => {
    const driver = await createDriver({ timeOfDay: '20:00' });
    await driver.openAt('2027-01-12', '09:00');
    await driver.changeSteps({ timeOfDay: '07:00' });
    expect(driver.describeItems('2027-01-11')).toEqual(['2027-01-11 20:00 due']);
  });

  it('keeps a skipped item on a day that the step no longer has', async () => {
    const driver = await createDriver();
    await driver.skipItem('2027-01-12');
    await driver.changeSteps({ recurrence: 'every_n', everyN: 7 });
    expect(driver.describeItems('2027-01-12', '2027-01-18')).toEqual([
      '2027-01-12 08:00 skipped',
      '2027-01-18 08:00 due',
    ]);
  });

  it('adds no missed items for the days before the change', async () => {
    const driver = await createDriver({ recurrence: 'every_n', everyN: 7 });
    await driver.openAt('2027-01-15', '09:00');
    await driver.changeSteps({ recurrence: 'daily' });
    expect(driver.describeItems('2027-01-11', '2027-01-16')).toEqual([
      '2027-01-11 08:00 missed',
      '2027-01-16 08:00 due',
    ]);
  });

  it('changes the dose of due items and not of missed ones', async () => {
    const driver = await createDriver({ defaultDose: 5 });
    await driver.openAt('2027-01-12', '09:00');
    await driver.changeSteps({ defaultDose: 2.5 });
    const doses = driver.getItems('2027-01-11', '2027-01-13').map((item) => item.dose);
    expect(doses).toEqual([5, 2.5, 2.5]);
  });

  it('changes the unit of due items when the number stays the same', async () => {
    const driver = await createDriver({ defaultDose: 5 });
    await driver.changeSteps({ doseUnit: 'mcg' });
    expect(driver.getItem('2027-01-11').doseUnit).toBe('mcg');
  });

  it('drops a snooze when the time changes', async () => {
    const driver = await createDriver();
    await snoozeItems(driver.context, ['step-1:2027-01-11'], toTimestamp('2027-01-11', '09:00'));
    await driver.changeSteps({ timeOfDay: '08:30' });
    expect(driver.getItem('2027-01-11').snoozedUntil).toBeUndefined();
  });

  it('keeps a snooze when the time stays the same', async () => {
    const driver = await createDriver();
    const snoozedUntil = toTimestamp('2027-01-11', '09:00');
    const snoozedItem = { ...driver.getItem('2027-01-11'), snoozedUntil };
    await driver.context.store.commit(() => ({ scheduleItems: { put: [snoozedItem] } }));
    await driver.changeSteps({ name: 'Retinol' });
    expect(driver.getItem('2027-01-11')).toMatchObject({ title: 'Retinol', snoozedUntil });
  });
});

describe('pausing and deleting a routine', () => {
  it('removes future items on pause', async () => {
    const driver = await createDriver();
    await setRoutineActive(driver.context, 'routine-1', false);
    expect(driver.describeItems('2027-01-11', FAR_FUTURE)).toEqual(['2027-01-11 08:00 due']);
  });

  it('creates no item for the paused time on resume', async () => {
    const driver = await createDriver();
    await setRoutineActive(driver.context, 'routine-1', false);
    await driver.openAt('2027-01-15', '09:00');
    await setRoutineActive(driver.context, 'routine-1', true);
    await driver.reconcile();
    expect(driver.describeItems('2027-01-12', '2027-01-16')).toEqual(['2027-01-16 08:00 due']);
  });

  it('keeps logged, skipped and missed items on delete', async () => {
    const driver = await createDriver();
    await driver.logItem('2027-01-11');
    await driver.skipItem('2027-01-12');
    await driver.openAt('2027-01-14', '09:00');
    await deleteRoutine(driver.context, 'routine-1');
    expect(driver.describeItems('2027-01-11', FAR_FUTURE)).toEqual([
      '2027-01-11 08:00 logged',
      '2027-01-12 08:00 skipped',
      '2027-01-13 08:00 missed',
    ]);
  });
});

describe('sessions', () => {
  const pauseAfter = { treatmentTypeId: microneedling.id, dayCount: 5 };
  const toxinStep = {
    treatmentTypeId: muscleRelaxant.id,
    recurrence: 'after_last_session',
    everyN: 90,
  } as const;

  it('makes an item due again, at the current time of its step, when its session is deleted', async () => {
    const driver = await createDriver();
    await driver.logItem('2027-01-11', { id: 'session-1' });
    await driver.changeSteps({ timeOfDay: '20:00' });
    await deleteSessions(driver.context, ['session-1']);
    await driver.reconcile();
    expect(driver.describeItems('2027-01-11')).toEqual(['2027-01-11 20:00 due']);
  });

  it('makes an old item missed again when its session is deleted', async () => {
    const driver = await createDriver();
    await driver.logItem('2027-01-11', { id: 'session-1' });
    await driver.openAt('2027-01-13', '09:00');
    await deleteSessions(driver.context, ['session-1']);
    await driver.reconcile();
    expect(driver.describeItems('2027-01-11')).toEqual(['2027-01-11 08:00 missed']);
  });

  it('removes the items that a session of another treatment pauses', async () => {
    const driver = await createDriver({ pauseAfter });
    await driver.saveSession({ treatmentTypeId: microneedling.id });
    expect(driver.describeItems('2027-01-11', '2027-01-17')).toEqual(['2027-01-17 08:00 due']);
  });

  it('restores the paused items when that session is deleted', async () => {
    const driver = await createDriver({ pauseAfter });
    await driver.saveSession({ id: 'session-1', treatmentTypeId: microneedling.id });
    await deleteSessions(driver.context, ['session-1']);
    await driver.reconcile();
    expect(driver.getItems('2027-01-11', '2027-01-17')).toHaveLength(7);
  });

  it('removes the missed items that a backdated session pauses', async () => {
    const driver = await createDriver({ pauseAfter });
    await driver.openAt('2027-01-15', '09:00');
    const occurredAt = toTimestamp('2027-01-12', '07:00');
    await driver.saveSession({ treatmentTypeId: microneedling.id, occurredAt });
    expect(driver.describeItems('2027-01-11', '2027-01-17')).toEqual(['2027-01-11 08:00 missed']);
  });

  it('removes paused missed items of more than 7 days ago', async () => {
    const driver = await createDriver({ pauseAfter });
    await driver.openAt('2027-03-01', '09:00');
    await refreshEntitlement(driver.context);
    const occurredAt = toTimestamp('2027-01-12', '07:00');
    await driver.saveSession({ treatmentTypeId: microneedling.id, occurredAt });
    expect(driver.describeItems('2027-01-11', '2027-01-18')).toEqual([
      '2027-01-11 08:00 missed',
      '2027-01-18 08:00 missed',
    ]);
  });

  describe('when a session paused missed items of more than 7 days ago', () => {
    async function createPausedDriver(step: Partial<RoutineStep> = {}) {
      const driver = await createDriver({ pauseAfter, ...step });
      await driver.openAt('2027-03-01', '09:00');
      await refreshEntitlement(driver.context);
      const originalItems = driver.getItems('2027-01-01', FAR_FUTURE);
      const occurredAt = toTimestamp('2027-01-11', '07:00');
      await driver.saveSession({ id: 'session-1', treatmentTypeId: microneedling.id, occurredAt });
      return { ...driver, originalItems };
    }

    it.each<[string, Partial<RoutineStep>]>([
      ['a daily step', {}],
      ['a step that follows its last session', toxinStep],
    ])('restores the items of %s when the session is deleted', async (_name, step) => {
      const driver = await createPausedDriver(step);
      await deleteSessions(driver.context, ['session-1']);
      await driver.reconcile();
      expect(driver.getItems('2027-01-01', FAR_FUTURE)).toEqual(driver.originalItems);
    });

    it('restores them at the next launch when no run followed the deletion', async () => {
      const driver = await createPausedDriver();
      await deleteSessions(driver.context, ['session-1']);
      await driver.reconcile('launch');
      expect(driver.getItems('2027-01-01', FAR_FUTURE)).toEqual(driver.originalItems);
    });

    it('moves the pause when the date of the session changes', async () => {
      const driver = await createPausedDriver();
      const occurredAt = toTimestamp('2027-01-13', '07:00');
      await driver.saveSession({ id: 'session-1', treatmentTypeId: microneedling.id, occurredAt });
      expect(driver.describeItems('2027-01-11', '2027-01-19')).toEqual([
        '2027-01-11 08:00 missed',
        '2027-01-12 08:00 missed',
        '2027-01-19 08:00 missed',
      ]);
    });

    it('restores nothing from before the last change of timing', async () => {
      const driver = await createPausedDriver();
      await driver.changeSteps({ timeOfDay: '20:00' });
      await deleteSessions(driver.context, ['session-1']);
      await driver.reconcile();
      expect(driver.getItems('2027-01-11', '2027-01-16')).toEqual([]);
    });
  });

  it('adds no missed item before the last logged one when the sessions of a step stop counting', async () => {
    const driver = await createDriver({ ...toxinStep, everyN: 10, pauseAfter });
    await driver.openAt('2027-01-14', '15:00');
    await driver.logItem('2027-01-11');
    await driver.openAt('2027-01-24', '15:00');
    await refreshEntitlement(driver.context);
    await driver.logItem('2027-01-24');
    await driver.openAt('2027-02-02', '15:00');
    await driver.changeSteps({ productId: 'other-product' });
    expect(driver.getItems('2027-01-12', '2027-01-23')).toEqual([]);
  });

  describe('when an edit stops the sessions of a step from counting', () => {
    /** Treats on 11 and 20 January, then misses 19 February and 21 March. */
    async function createTreatedDriver({ isLinked }: { isLinked: boolean }) {
      const driver = await createDriver({ ...toxinStep, everyN: 30, pauseAfter });
      const treat = (itemDate: string) =>
        isLinked
          ? driver.logItem(itemDate)
          : driver.saveSession({ treatmentTypeId: muscleRelaxant.id });
      await treat('2027-01-11');
      await driver.openAt('2027-01-20', '15:00');
      await refreshEntitlement(driver.context);
      await treat('2027-02-10');
      await driver.openAt('2027-04-01', '15:00');
      return driver;
    }

    it.each<[string, boolean, Partial<RoutineStep>]>([
      ['a new product and linked sessions', true, { productId: 'other-product' }],
      ['a new product and unlinked sessions', false, { productId: 'other-product' }],
      [
        'a new treatment type and linked sessions',
        true,
        { treatmentTypeId: BUILTIN_TYPES.other.id },
      ],
      [
        'a new treatment type and unlinked sessions',
        false,
        { treatmentTypeId: BUILTIN_TYPES.other.id },
      ],
    ])('keeps the old items with %s', async (_name, isLinked, update) => {
      const driver = await createTreatedDriver({ isLinked });
      const history = driver.describeItems('2027-01-01', '2027-03-24');
      await driver.changeSteps(update);
      await driver.reconcile('launch');
      expect(driver.describeItems('2027-01-01', '2027-03-24')).toEqual(history);
    });

    it('adds no old item when the routine is then paused', async () => {
      const driver = await createTreatedDriver({ isLinked: false });
      await driver.openAt('2027-04-19', '15:00');
      const history = driver.describeItems('2027-01-01', '2027-04-18');
      await driver.changeSteps({ productId: 'other-product' });
      await setRoutineActive(driver.context, 'routine-1', false);
      await driver.reconcile();
      await driver.reconcile('launch');
      expect(driver.describeItems('2027-01-01', '2027-04-18')).toEqual(history);
    });

    /** Version 1.0.0 kept `effectiveFrom` when the product changed. */
    async function createDriverWithStoredEdit() {
      const driver = await createTreatedDriver({ isLinked: false });
      await driver.context.store.commit(({ routines }) =>
        updateSteps(
          routines.records,
          () => true,
          (step) => ({ ...step, productId: 'other-product' }),
        ),
      );
      await driver.reconcile('launch');
      return driver;
    }

    it('keeps the old items when the stored edit is no change of timing', async () => {
      const driver = await createDriverWithStoredEdit();
      expect(driver.describeItems('2027-01-01', '2027-03-24')).toEqual([
        '2027-02-19 08:00 missed',
        '2027-03-21 08:00 missed',
      ]);
    });

    it('still removes an old missed item that a backdated session pauses', async () => {
      const driver = await createDriverWithStoredEdit();
      await refreshEntitlement(driver.context);
      const occurredAt = toTimestamp('2027-03-20', '07:00');
      await driver.saveSession({ treatmentTypeId: microneedling.id, occurredAt });
      expect(driver.getItems('2027-03-21')).toEqual([]);
    });
  });

  it('removes an old missed item that a backdated session postpones', async () => {
    const driver = await createDriver(toxinStep);
    await driver.openAt('2027-03-01', '09:00');
    await refreshEntitlement(driver.context);
    const occurredAt = toTimestamp('2027-01-05', '15:00');
    await driver.saveSession({ treatmentTypeId: muscleRelaxant.id, occurredAt });
    expect(driver.describeItems('2027-01-01', FAR_FUTURE)).toEqual(['2027-04-05 08:00 due']);
  });

  it.each([
    ['Forehead', 'Masseter', ['step-1', 'step-2']],
    ['Forehead', 'Forehead', ['step-1']],
  ])(
    'after %s is logged with %s also due, today has items of %j',
    async (name, otherName, expectedStepIds) => {
      const steps = [
        buildStep({ ...toxinStep, name }),
        buildStep({ ...toxinStep, id: 'step-2', name: otherName }),
      ];
      const driver = await createDriver({}, { steps });
      await driver.logItem('2027-01-11');
      expect(driver.getItems('2027-01-11').map((item) => item.stepId)).toEqual(expectedStepIds);
    },
  );

  it('moves the next item to N days after an unlinked session', async () => {
    const driver = await createDriver(toxinStep);
    await driver.openAt('2027-01-14', '15:00');
    await driver.saveSession({ treatmentTypeId: muscleRelaxant.id });
    expect(driver.describeItems('2027-01-11', FAR_FUTURE)).toEqual([
      '2027-01-11 08:00 missed',
      '2027-04-14 08:00 due',
    ]);
  });

  it('counts from the day of a late log, not from the day of its item', async () => {
    const driver = await createDriver(toxinStep);
    await driver.openAt('2027-01-14', '15:00');
    await driver.logItem('2027-01-11');
    expect(driver.describeItems('2027-01-12', FAR_FUTURE)).toEqual(['2027-04-14 08:00 due']);
  });
});

describe('incremental runs', () => {
  const steps = [buildStep(), buildStep({ id: 'step-2', timeOfDay: '21:00' })];

  it('plans no step after an item is logged', async () => {
    const driver = await createDriver({}, { steps });
    // The run that the commit of the first items triggers.
    await driver.reconcile();
    const planStepItems = jest.spyOn(stepPlanning, 'planStepItems');
    await driver.logItem('2027-01-11');
    expect(planStepItems).not.toHaveBeenCalled();
  });

  it('plans only the step whose item reopens', async () => {
    const driver = await createDriver({}, { steps });
    await driver.logItem('2027-01-11', { id: 'session-1' });
    await driver.reconcile('foreground');
    const planStepItems = jest.spyOn(stepPlanning, 'planStepItems');
    await deleteSessions(driver.context, ['session-1']);
    await driver.reconcile();
    expect(planStepItems.mock.calls.map(([input]) => input.schedule.step.id)).toEqual(['step-1']);
  });

  it('leaves nothing for a full plan to change', async () => {
    const stepArbitrary = fc.record(
      {
        recurrence: fc.constantFrom('every_n', 'after_last_session'),
        everyN: fc.constantFrom(1, 3.5, 20, 90),
        pauseAfter: fc.constant({ treatmentTypeId: microneedling.id, dayCount: 5 }),
      },
      { requiredKeys: ['recurrence', 'everyN'] },
    );
    const commandArbitrary = fc.record({
      name: fc.constantFrom('log', 'skip', 'unskip', 'delete', 'pause', 'changeDose'),
      index: fc.nat(40),
    });
    const commandsArbitrary = fc.array(commandArbitrary, { minLength: 10, maxLength: 25 });

    await fc.assert(
      fc.asyncProperty(stepArbitrary, commandsArbitrary, async (step, commands) => {
        const driver = await createDriver(step, { startDate: '2026-12-20' });
        const { context } = driver;
        for (const { name, index } of commands) {
          const { scheduleItems, sessions } = context.store.getState();
          const item = scheduleItems.records[index % scheduleItems.records.length];
          const session = sessions.records[index % sessions.records.length];
          if (name === 'log' && item) await driver.logItem(item.date);
          if (name === 'skip' && item) await skipItems(context, [item.id]);
          if (name === 'unskip' && item) await unskipItems(context, [item.id]);
          if (name === 'delete' && session) await deleteSessions(context, [session.id]);
          if (name === 'changeDose')
            await driver.changeSteps({ defaultDose: index + 1, doseUnit: 'mg' });
          if (name === 'pause') {
            await driver.saveSession({
              treatmentTypeId: microneedling.id,
              occurredAt: NOW - index * DAY_MS,
            });
          }
          await driver.reconcile();

          const { scheduleItems: change } = planScheduleItems(context.store.getState(), NOW);
          // An item that reopens before the recent days waits for the next full plan.
          const recentIds = change?.remove?.filter((id) => id >= 'step-1:2027-01-04') ?? [];
          expect({ put: change?.put ?? [], recentIds }).toEqual({ put: [], recentIds: [] });
        }
      }),
      { seed: 20270111, numRuns: 100 },
    );
  });

  it('does not commit when the items are current', async () => {
    const driver = await createDriver({}, { steps });
    const commit = jest.spyOn(driver.context.store, 'commit');
    await driver.reconcile('foreground');
    expect(commit).not.toHaveBeenCalled();
  });
});
