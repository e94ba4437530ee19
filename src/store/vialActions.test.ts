import { createTestContext, loadContext } from '@tests/support/createTestContext';
import { buildSession, buildVial } from '@tests/support/records';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

import type { AppContext } from './AppContext';
import {
  adjustVial,
  createVial,
  deleteAdjustment,
  deleteVial,
  editVial,
  setVialDiscarded,
} from './vialActions';
import { selectVialState } from './vialSelectors';

const vial = buildVial();
const session = buildSession({ dose: 0.25 }, vial);

function getStates({ store }: AppContext) {
  const tables = store.getState();
  return tables.vials.records.map((record) => selectVialState(tables, record, '2027-01-11'));
}

test('a new vial that is partly used starts at its opening amount', async () => {
  const context = await createTestContext();
  await createVial(context, { ...vial, openingAmount: 3.3 });
  expect(getStates(await loadContext(context.services))).toMatchObject([{ remainingAmount: 3.3 }]);
});

describe('editVial', () => {
  test('leaves the sessions of the vial unchanged', async () => {
    const context = await createTestContext({ vials: [vial], sessions: [session] });
    await editVial(context, vial.id, { ...vial, productName: 'Renamed', diluentMl: 1 });
    expect(context.store.getState().sessions.records).toEqual([session]);
  });

  test.each([{ amountUnit: 'IU' }, { kind: 'premixed', fillVolumeMl: 2 }] as const)(
    'rejects %j for a used vial',
    async (overrides) => {
      const context = await createTestContext({ vials: [vial], sessions: [session] });
      await expect(editVial(context, vial.id, { ...vial, ...overrides })).rejects.toThrow(
        'used vial',
      );
    },
  );

  test('accepts another unit family for an unused vial', async () => {
    const context = await createTestContext({ vials: [vial] });
    await editVial(context, vial.id, { ...vial, amountUnit: 'IU' });
    expect(context.store.getState().vials.records).toMatchObject([{ amountUnit: 'IU' }]);
  });
});

describe('adjustVial', () => {
  test('subtracts waste', async () => {
    const context = await createTestContext({ vials: [vial], sessions: [session] });
    await adjustVial(context, vial.id, { kind: 'waste', amount: 0.1 });
    expect(getStates(context)).toMatchObject([{ remainingAmount: 4.65 }]);
  });

  test('corrects an overdrawn vial to the stated amount', async () => {
    const sessions = [buildSession({ dose: 6 }, vial)];
    const context = await createTestContext({ vials: [vial], sessions });
    await adjustVial(context, vial.id, { kind: 'correction', amount: 0.5 });
    expect(getStates(context)).toMatchObject([{ remainingAmount: 0.5, status: 'active' }]);
  });
});

test('deleting an adjustment restores the balance', async () => {
  const adjustments = [
    { id: 'a', kind: 'waste', amount: -1, amountUnit: 'mg', createdAt: 0 } as const,
  ];
  const context = await createTestContext({ vials: [buildVial({ adjustments })] });
  await deleteAdjustment(context, vial.id, 'a');
  expect(getStates(context)).toMatchObject([{ remainingAmount: 5 }]);
});

test('a discarded vial can be restored', async () => {
  const context = await createTestContext({ vials: [buildVial({ discardedAt: 0 })] });
  await setVialDiscarded(context, vial.id, false);
  expect(getStates(context)).toMatchObject([{ status: 'active' }]);
});

describe('deleteVial', () => {
  test('keeps every field of its sessions but vialId', async () => {
    const context = await createTestContext({ vials: [vial], sessions: [session] });
    await deleteVial(context, vial.id);
    const { store } = await loadContext(context.services);
    expect(store.getState().sessions.records).toEqual([{ ...session, vialId: undefined }]);
  });

  test('clears the vial from steps', async () => {
    const routines = [buildRoutine({ steps: [buildStep({ vialId: vial.id })] })];
    const context = await createTestContext({ vials: [vial], routines });
    await deleteVial(context, vial.id);
    expect(context.store.getState().routines.records[0]?.steps[0]).not.toHaveProperty('vialId');
  });
});
