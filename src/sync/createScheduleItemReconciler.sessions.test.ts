import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { toTimestamp } from '@/domain/localDate';
import type { RoutineStep } from '@/domain/records/routine';
import { updateSteps } from '@/domain/schedule/routineEdits';
import { refreshEntitlement } from '@/store/entitlementActions';
import { setRoutineActive } from '@/store/routineActions';
import { deleteSessions } from '@/store/sessionActions';
import { createStepDriver } from '@tests/support/createScheduleDriver';
import { buildStep } from '@tests/support/routineFixtures';

const { microneedling, muscleRelaxant } = BUILTIN_TYPES;
const FAR_FUTURE = '2099-01-01';

describe('sessions', () => {
  const pauseAfter = { treatmentTypeId: microneedling.id, dayCount: 5 };
  const toxinStep = {
    treatmentTypeId: muscleRelaxant.id,
    recurrence: 'after_last_session',
    everyN: 90,
  } as const;

  it('makes an item due again, at the current time of its step, when its session is deleted', async () => {
    const driver = await createStepDriver();
    await driver.logItem('2027-01-11', { id: 'session-1' });
    await driver.changeSteps({ timeOfDay: '20:00' });
    await deleteSessions(driver.context, ['session-1']);
    await driver.reconcile();
    expect(driver.describeItems('2027-01-11')).toEqual(['2027-01-11 20:00 due']);
  });

  it('makes an old item missed again when its session is deleted', async () => {
    const driver = await createStepDriver();
    await driver.logItem('2027-01-11', { id: 'session-1' });
    await driver.openAt('2027-01-13', '09:00');
    await deleteSessions(driver.context, ['session-1']);
    await driver.reconcile();
    expect(driver.describeItems('2027-01-11')).toEqual(['2027-01-11 08:00 missed']);
  });

  it('removes the items that a session of another treatment pauses', async () => {
    const driver = await createStepDriver({ pauseAfter });
    await driver.saveSession({ treatmentTypeId: microneedling.id });
    expect(driver.describeItems('2027-01-11', '2027-01-17')).toEqual(['2027-01-17 08:00 due']);
  });

  it('restores the paused items when that session is deleted', async () => {
    const driver = await createStepDriver({ pauseAfter });
    await driver.saveSession({ id: 'session-1', treatmentTypeId: microneedling.id });
    await deleteSessions(driver.context, ['session-1']);
    await driver.reconcile();
    expect(driver.getItems('2027-01-11', '2027-01-17')).toHaveLength(7);
  });

  it('removes the missed items that a backdated session pauses', async () => {
    const driver = await createStepDriver({ pauseAfter });
    await driver.openAt('2027-01-15', '09:00');
    const occurredAt = toTimestamp('2027-01-12', '07:00');
    await driver.saveSession({ treatmentTypeId: microneedling.id, occurredAt });
    expect(driver.describeItems('2027-01-11', '2027-01-17')).toEqual(['2027-01-11 08:00 missed']);
  });

  it('removes paused missed items of more than 7 days ago', async () => {
    const driver = await createStepDriver({ pauseAfter });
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
      const driver = await createStepDriver({ pauseAfter, ...step });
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
    const driver = await createStepDriver({ ...toxinStep, everyN: 10, pauseAfter });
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
      const driver = await createStepDriver({ ...toxinStep, everyN: 30, pauseAfter });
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
    const driver = await createStepDriver(toxinStep);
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
      const driver = await createStepDriver({}, { steps });
      await driver.logItem('2027-01-11');
      expect(driver.getItems('2027-01-11').map((item) => item.stepId)).toEqual(expectedStepIds);
    },
  );

  it('moves the next item to N days after an unlinked session', async () => {
    const driver = await createStepDriver(toxinStep);
    await driver.openAt('2027-01-14', '15:00');
    await driver.saveSession({ treatmentTypeId: muscleRelaxant.id });
    expect(driver.describeItems('2027-01-11', FAR_FUTURE)).toEqual([
      '2027-01-11 08:00 missed',
      '2027-04-14 08:00 due',
    ]);
  });

  it('counts from the day of a late log, not from the day of its item', async () => {
    const driver = await createStepDriver(toxinStep);
    await driver.openAt('2027-01-14', '15:00');
    await driver.logItem('2027-01-11');
    expect(driver.describeItems('2027-01-12', FAR_FUTURE)).toEqual(['2027-04-14 08:00 due']);
  });
});
