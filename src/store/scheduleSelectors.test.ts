import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { toTimestamp } from '@/domain/localDate';
import type { RoutineStep } from '@/domain/records/routine';
import { createScheduleDriver } from '@tests/support/createScheduleDriver';
import { buildVial } from '@tests/support/records';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

import { selectMatchingOpenItem } from './itemMatching';
import { deleteRoutine } from './routineActions';
import { selectDoseChange, selectItemDetails, selectMissedItems } from './scheduleSelectors';

const { peptide, topical } = BUILTIN_TYPES;

async function createDriver(step: Partial<RoutineStep> = {}) {
  const driver = await createScheduleDriver({
    vials: [
      buildVial(),
      buildVial({ id: 'same-substance' }),
      buildVial({ id: 'other-substance', substance: 'TB-500' }),
    ],
    routines: [buildRoutine({ steps: [buildStep(step)] })],
  });
  return { ...driver, getTables: driver.context.store.getState };
}

describe('selectMissedItems', () => {
  it('lists an item from exactly 24 hours after it was due', async () => {
    const { getTables } = await createDriver();
    const counts = ['07:59', '08:00'].map(
      (time) => selectMissedItems(getTables(), toTimestamp('2027-01-12', time)).length,
    );
    expect(counts).toEqual([0, 1]);
  });

  it('leaves out logged and skipped items', async () => {
    const { getTables, logItem, skipItem } = await createDriver();
    await logItem('2027-01-11');
    await skipItem('2027-01-12');
    const items = selectMissedItems(getTables(), toTimestamp('2027-01-14', '09:00'));
    expect(items.map((item) => item.date)).toEqual(['2027-01-13']);
  });
});

describe('selectItemDetails', () => {
  it('keeps the blend component that a missed item was scheduled with', async () => {
    const doseBasis = { kind: 'component', substance: 'BPC-157' } as const;
    const { getTables, getItem, openAt, changeSteps } = await createDriver({
      defaultDose: 1,
      doseBasis,
    });
    await openAt('2027-01-13', '09:00');
    await changeSteps({ doseBasis: { kind: 'total' } });
    const bases = ['2027-01-11', '2027-01-14'].map(
      (date) => selectItemDetails(getTables(), getItem(date)).dose?.basis,
    );
    expect(bases).toEqual([doseBasis, { kind: 'total' }]);
  });

  it('shows the old dose of a missed item but logs the current one', async () => {
    const { getTables, getItem, openAt, changeSteps } = await createDriver({ defaultDose: 5 });
    await openAt('2027-01-13', '09:00');
    await changeSteps({ defaultDose: 2.5 });
    expect(selectItemDetails(getTables(), getItem('2027-01-11'))).toMatchObject({
      dose: { amount: 5, unit: 'mg' },
      sessionDefaults: { dose: 2.5, doseUnit: 'mg' },
    });
  });

  it('logs the basis of a blend dose', async () => {
    const doseBasis = { kind: 'component', substance: 'TB-500' } as const;
    const { getTables, getItem } = await createDriver({ defaultDose: 0.25, doseBasis });
    const { sessionDefaults } = selectItemDetails(getTables(), getItem('2027-01-11'));
    expect(sessionDefaults.doseBasis).toEqual(doseBasis);
  });

  it('describes a missed item after its routine is deleted', async () => {
    const { context, getTables, getItem, openAt } = await createDriver({
      vialId: 'vial-1',
      defaultDose: 0.25,
    });
    await openAt('2027-01-13', '09:00');
    await deleteRoutine(context, 'routine-1');
    expect(selectItemDetails(getTables(), getItem('2027-01-11'))).toMatchObject({
      title: 'BPC-157',
      dose: { amount: 0.25, unit: 'mg' },
    });
  });
});

describe('selectDoseChange', () => {
  it('returns both doses when a titration steps up', async () => {
    const { getTables, getItem, logItem } = await createDriver({
      titration: [{ dose: 2.5, lengthDays: 1 }, { dose: 5 }],
    });
    await logItem('2027-01-11');
    expect(selectDoseChange(getTables(), getItem('2027-01-12'))).toEqual({
      lastDose: { amount: 2.5, unit: 'mg' },
      scheduledDose: { amount: 5, unit: 'mg' },
    });
  });

  it('reports a dose that is lower than the latest logged one', async () => {
    const { getTables, getItem, logItem } = await createDriver({ defaultDose: 2.5 });
    await logItem('2027-01-11');
    await logItem('2027-01-12', { dose: 5 });
    expect(selectDoseChange(getTables(), getItem('2027-01-13'))?.lastDose.amount).toBe(5);
  });

  it('reports the same amount with another basis', async () => {
    const doseBasis = { kind: 'component', substance: 'TB-500' } as const;
    const { getTables, getItem, logItem } = await createDriver({ defaultDose: 0.25, doseBasis });
    await logItem('2027-01-11', { doseBasis: { kind: 'total' } });
    expect(selectDoseChange(getTables(), getItem('2027-01-12'))).toBeDefined();
  });

  it('treats the same amount in another unit as unchanged', async () => {
    const { getTables, getItem, logItem } = await createDriver({ defaultDose: 0.25 });
    await logItem('2027-01-11', { dose: 250, doseUnit: 'mcg' });
    expect(selectDoseChange(getTables(), getItem('2027-01-12'))).toBeUndefined();
  });

  it('is undefined before the first logged dose', async () => {
    const { getTables, getItem } = await createDriver({ defaultDose: 0.25 });
    expect(selectDoseChange(getTables(), getItem('2027-01-11'))).toBeUndefined();
  });
});

describe('selectMatchingOpenItem', () => {
  const vialStep = { treatmentTypeId: peptide.id, vialId: 'vial-1', defaultDose: 0.25 };
  const occurredAt = toTimestamp('2027-01-11', '23:00');

  it('prefers the item of the same day to a nearer one', async () => {
    const { getTables } = await createDriver();
    const item = selectMatchingOpenItem(getTables(), { treatmentTypeId: topical.id, occurredAt });
    expect(item?.date).toBe('2027-01-11');
  });

  it('offers no other day when the item of that day is logged', async () => {
    const { getTables, logItem } = await createDriver();
    await logItem('2027-01-11');
    const item = selectMatchingOpenItem(getTables(), { treatmentTypeId: topical.id, occurredAt });
    expect(item).toBeUndefined();
  });

  it('offers no skipped item', async () => {
    const { getTables, skipItem } = await createDriver();
    await skipItem('2027-01-11');
    const item = selectMatchingOpenItem(getTables(), { treatmentTypeId: topical.id, occurredAt });
    expect(item).toBeUndefined();
  });

  it.each([
    ['treatment type', { treatmentTypeId: peptide.id, productId: 'serum' }],
    ['product', { treatmentTypeId: topical.id, productId: 'cream' }],
  ])('offers no item of another %s', async (_name, session) => {
    const { context } = await createScheduleDriver({
      products: [{ id: 'serum', name: 'Serum', category: 'Serum' }],
      routines: [buildRoutine({ steps: [buildStep({ productId: 'serum' })] })],
    });
    expect(
      selectMatchingOpenItem(context.store.getState(), { ...session, occurredAt }),
    ).toBeUndefined();
  });

  it('prefers the step that has the name of the session', async () => {
    const steps = [buildStep({ name: 'Cleanser' }), buildStep({ id: 'step-2', name: 'Retinol' })];
    const { context } = await createScheduleDriver({ routines: [buildRoutine({ steps })] });
    const session = { treatmentTypeId: topical.id, productName: 'retinol', occurredAt };
    expect(selectMatchingOpenItem(context.store.getState(), session)?.title).toBe('Retinol');
  });

  it('matches a weekly dose that is two days late', async () => {
    const { getTables } = await createDriver({ recurrence: 'every_n', everyN: 7 });
    const session = { treatmentTypeId: topical.id, occurredAt: toTimestamp('2027-01-13', '10:00') };
    expect(selectMatchingOpenItem(getTables(), session)?.date).toBe('2027-01-11');
  });

  it.each([
    ['same-substance', '2027-01-11'],
    ['other-substance', undefined],
  ])('for a session from the vial %s returns the item of %s', async (vialId, expectedDate) => {
    const { getTables } = await createDriver(vialStep);
    const session = { treatmentTypeId: peptide.id, vialId, occurredAt };
    expect(selectMatchingOpenItem(getTables(), session)?.date).toBe(expectedDate);
  });
});
