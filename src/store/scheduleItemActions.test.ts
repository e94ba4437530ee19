import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { DAY_MS, toTimestamp } from '@/domain/localDate';
import type { RoutineStep } from '@/domain/records/routine';
import { createReminderContext } from '@tests/support/createReminderContext';
import { buildVial, NOW } from '@tests/support/records';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

import { logItems, skipItems, unskipItems } from './scheduleItemActions';
import { selectOpenItems } from './scheduleSelectors';

const ITEM_ID = 'step-1:2027-01-11';

function createContext(step: Partial<RoutineStep> = {}) {
  return createReminderContext({
    vials: [buildVial()],
    routines: [buildRoutine({ steps: [buildStep(step)] })],
  });
}

describe('logItems', () => {
  it('stores a linked session with the step’s name and dose', async () => {
    const context = await createContext({ name: 'Vitamin D', defaultDose: 1000, doseUnit: 'IU' });
    await logItems(context, [ITEM_ID]);
    expect(context.store.getState().sessions.records).toMatchObject([
      {
        scheduleItemId: ITEM_ID,
        productName: 'Vitamin D',
        dose: 1000,
        doseUnit: 'IU',
        occurredAt: NOW,
      },
    ]);
  });

  it('stores one session for two concurrent calls', async () => {
    const context = await createContext();
    await Promise.all([logItems(context, [ITEM_ID]), logItems(context, [ITEM_ID])]);
    expect(context.store.getState().sessions.records).toHaveLength(1);
  });

  it('records an earlier day’s item at its scheduled time', async () => {
    const context = await createContext();
    context.services.clock.advance(2 * DAY_MS);
    expect(await logItems(context, [ITEM_ID])).toMatchObject([
      { occurredAt: toTimestamp('2027-01-11', '08:00') },
    ]);
  });

  it.each<[string, Partial<RoutineStep>]>([
    ['a vial', { vialId: 'vial-1', defaultDose: 0.25 }],
    ['a site', { treatmentTypeId: BUILTIN_TYPES.microneedling.id }],
  ])('leaves a step with %s to the form', async (_, step) => {
    expect(await logItems(await createContext(step), [ITEM_ID])).toEqual([]);
  });

  it('leaves a dose that differs from the last logged one to the form', async () => {
    const context = await createContext({ titration: [{ dose: 5, lengthDays: 1 }, { dose: 10 }] });
    await logItems(context, [ITEM_ID]);
    context.services.clock.advance(DAY_MS);
    expect(await logItems(context, ['step-1:2027-01-12'])).toEqual([]);
  });
});

describe('skipItems', () => {
  it('does not skip a logged item', async () => {
    const context = await createContext();
    await logItems(context, [ITEM_ID]);
    await skipItems(context, [ITEM_ID]);
    expect(context.store.getState().scheduleItems.getById(ITEM_ID)?.skipped).toBeUndefined();
  });

  it('is reversed by unskipItems', async () => {
    const context = await createContext();
    await skipItems(context, [ITEM_ID]);
    await unskipItems(context, [ITEM_ID]);
    expect(selectOpenItems(context.store.getState(), [ITEM_ID])).toHaveLength(1);
  });
});
