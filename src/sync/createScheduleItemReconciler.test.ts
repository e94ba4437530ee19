import { toTimestamp } from '@/domain/localDate';
import { deleteRoutine, saveRoutine, setRoutineActive } from '@/store/routineActions';
import { snoozeItems } from '@/store/scheduleItemActions';
import { createScheduleDriver, createStepDriver } from '@tests/support/createScheduleDriver';
import { buildRoutine } from '@tests/support/routineFixtures';

const FAR_FUTURE = '2099-01-01';

describe('generation', () => {
  it('generates 30 days ahead', async () => {
    const driver = await createStepDriver();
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
    const driver = await createStepDriver({ effectiveFrom: '2027-01-11T02:02' }, { createdAt });
    expect(driver.getItems('2027-01-11')).toEqual([]);
  });

  it('backfills missed items after a long absence', async () => {
    const driver = await createStepDriver();
    await driver.openAt('2027-05-11', '09:00');
    expect(driver.getItems('2027-01-11', '2027-05-11')).toHaveLength(121);
  });

  it('backfills the days before an item that was skipped under an earlier timing', async () => {
    const driver = await createStepDriver({ recurrence: 'every_n', everyN: 90 });
    await driver.skipItem('2027-04-11');
    await driver.changeSteps({ recurrence: 'daily' });
    await driver.openAt('2027-05-11', '09:00');
    expect(driver.getItems('2027-01-11', '2027-05-11')).toHaveLength(121);
  });

  it('creates the next occurrence even when it is more than 30 days away', async () => {
    const driver = await createStepDriver({ recurrence: 'every_n', everyN: 90 });
    expect(driver.describeItems('2027-01-12', FAR_FUTURE)).toEqual(['2027-04-11 08:00 due']);
  });

  it('creates the following occurrence when a distant one is skipped', async () => {
    const driver = await createStepDriver({ recurrence: 'every_n', everyN: 90 });
    await driver.skipItem('2027-04-11');
    expect(driver.describeItems('2027-04-12', FAR_FUTURE)).toEqual(['2027-07-10 08:00 due']);
  });

  it('keeps one skipped item when tomorrow is skipped and regenerated', async () => {
    const driver = await createStepDriver();
    await driver.skipItem('2027-01-12');
    await driver.reconcile('launch');
    expect(driver.describeItems('2027-01-12')).toEqual(['2027-01-12 08:00 skipped']);
  });

  it('retries after a failed write', async () => {
    const driver = await createStepDriver();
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
    const driver = await createStepDriver();
    await driver.logItem('2027-01-11');
    await driver.changeSteps({ timeOfDay: '20:00' });
    expect(driver.describeItems('2027-01-11', '2027-01-12')).toEqual([
      '2027-01-11 08:00 logged',
      '2027-01-12 20:00 due',
    ]);
  });

  it('keeps the open item of today when the step moves to a time that has passed', async () => {
    const driver = await createStepDriver({ timeOfDay: '20:00' });
    await driver.changeSteps({ timeOfDay: '07:00' });
    expect(driver.describeItems('2027-01-11')).toEqual(['2027-01-11 07:00 due']);
  });

  it('does not turn a due item into a missed one', async () => {
    const driver = await createStepDriver({ timeOfDay: '20:00' });
    await driver.openAt('2027-01-12', '09:00');
    await driver.changeSteps({ timeOfDay: '07:00' });
    expect(driver.describeItems('2027-01-11')).toEqual(['2027-01-11 20:00 due']);
  });

  it('keeps a skipped item on a day that the step no longer has', async () => {
    const driver = await createStepDriver();
    await driver.skipItem('2027-01-12');
    await driver.changeSteps({ recurrence: 'every_n', everyN: 7 });
    expect(driver.describeItems('2027-01-12', '2027-01-18')).toEqual([
      '2027-01-12 08:00 skipped',
      '2027-01-18 08:00 due',
    ]);
  });

  it('adds no missed items for the days before the change', async () => {
    const driver = await createStepDriver({ recurrence: 'every_n', everyN: 7 });
    await driver.openAt('2027-01-15', '09:00');
    await driver.changeSteps({ recurrence: 'daily' });
    expect(driver.describeItems('2027-01-11', '2027-01-16')).toEqual([
      '2027-01-11 08:00 missed',
      '2027-01-16 08:00 due',
    ]);
  });

  it('changes the dose of due items and not of missed ones', async () => {
    const driver = await createStepDriver({ defaultDose: 5 });
    await driver.openAt('2027-01-12', '09:00');
    await driver.changeSteps({ defaultDose: 2.5 });
    const doses = driver.getItems('2027-01-11', '2027-01-13').map((item) => item.dose);
    expect(doses).toEqual([5, 2.5, 2.5]);
  });

  it('changes the unit of due items when the number stays the same', async () => {
    const driver = await createStepDriver({ defaultDose: 5 });
    await driver.changeSteps({ doseUnit: 'mcg' });
    expect(driver.getItem('2027-01-11').doseUnit).toBe('mcg');
  });

  it('drops a snooze when the time changes', async () => {
    const driver = await createStepDriver();
    await snoozeItems(driver.context, ['step-1:2027-01-11'], toTimestamp('2027-01-11', '09:00'));
    await driver.changeSteps({ timeOfDay: '08:30' });
    expect(driver.getItem('2027-01-11').snoozedUntil).toBeUndefined();
  });

  it('keeps a snooze when the time stays the same', async () => {
    const driver = await createStepDriver();
    const snoozedUntil = toTimestamp('2027-01-11', '09:00');
    const snoozedItem = { ...driver.getItem('2027-01-11'), snoozedUntil };
    await driver.context.store.commit(() => ({ scheduleItems: { put: [snoozedItem] } }));
    await driver.changeSteps({ name: 'Retinol' });
    expect(driver.getItem('2027-01-11')).toMatchObject({ title: 'Retinol', snoozedUntil });
  });
});

describe('pausing and deleting a routine', () => {
  it('removes future items on pause', async () => {
    const driver = await createStepDriver();
    await setRoutineActive(driver.context, 'routine-1', false);
    expect(driver.describeItems('2027-01-11', FAR_FUTURE)).toEqual(['2027-01-11 08:00 due']);
  });

  it('creates no item for the paused time on resume', async () => {
    const driver = await createStepDriver();
    await setRoutineActive(driver.context, 'routine-1', false);
    await driver.openAt('2027-01-15', '09:00');
    await setRoutineActive(driver.context, 'routine-1', true);
    await driver.reconcile();
    expect(driver.describeItems('2027-01-12', '2027-01-16')).toEqual(['2027-01-16 08:00 due']);
  });

  it('keeps logged, skipped and missed items on delete', async () => {
    const driver = await createStepDriver();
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
