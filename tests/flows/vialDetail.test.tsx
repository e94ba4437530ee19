import { screen } from '@testing-library/react-native';
import { openTab, press, typeText } from '@tests/support/interactions';
import { buildSession, buildVial } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';
import { BLEND_CONTENTS } from '@tests/support/vialFixtures';
import { openVial } from '@tests/support/vialInteractions';

import type { Vial } from '@/domain/records/vial';

async function openDetail(overrides: Partial<Vial> = {}) {
  const app = await renderApp({ records: { vials: [buildVial(overrides)] } });
  await openVial(/^BPC-157/);
  return app;
}

describe('the dose calculator', () => {
  test('converts syringe units of a toxin to its own units', async () => {
    await openDetail({ amount: 100, amountUnit: 'units', diluentMl: 2.5 });
    await press('syringe units', 'radio');
    await typeText('Dose', '10');
    expect(screen.getByText('That is a dose of 4 units.')).toBeOnTheScreen();
  });

  test('shows the exact volume where rounding changes it by more than 2%', async () => {
    await openDetail({ kind: 'premixed', amount: 2000, fillVolumeMl: 10, diluentMl: undefined });
    await typeText('Dose', '35');
    expect(screen.getByText('0.18 mL')).toBeOnTheScreen();
    expect(screen.getByText('Exact: 0.175 mL')).toBeOnTheScreen();
  });

  test.each([
    ['0.01', /below 1 syringe unit/],
    ['3', /more than your 1 mL syringe holds/],
  ])('shows a notice for a dose of %s mg', async (dose, expectedText) => {
    await openDetail();
    await typeText('Dose', dose);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows no draw for a blend until the basis is chosen', async () => {
    await openDetail({ amount: 10, components: BLEND_CONTENTS.components });
    await typeText('Dose', '0.25');
    expect(screen.queryByText('Draw')).toBeNull();
  });

  test("shows each component's share of a blend", async () => {
    await openDetail({ amount: 10, components: BLEND_CONTENTS.components });
    await typeText('Dose', '0.25');
    await press('TB-500', 'radio');
    expect(screen.getAllByText('0.25 mg')).toHaveLength(2);
  });
});

describe('an adjustment', () => {
  test('converts waste in mL through the concentration', async () => {
    await openDetail();
    await press('Adjust supply');
    await press('Waste', 'radio');
    await press('mL', 'radio');
    await typeText('Amount lost', '0.1');
    await press('Save adjustment');
    expect(screen.getByText('4.75 mg')).toBeOnTheScreen();
  });

  test('asks before it discards a typed amount', async () => {
    await openDetail();
    await press('Adjust supply');
    await typeText('Amount really left', '3');
    await press('Close');
    await press('Keep editing');
    expect(screen.getByLabelText('Amount really left')).toHaveDisplayValue('3');
  });

  test('cannot waste more than is left', async () => {
    await openDetail();
    await press('Adjust supply');
    await press('Waste', 'radio');
    await typeText('Amount lost', '6');
    await press('Save adjustment');
    expect(screen.getByText('Only 5 mg is left.')).toBeOnTheScreen();
  });
});

test('discarding can be undone', async () => {
  const app = await openDetail();
  await press('Discard vial');
  await press('Undo');
  expect((await app.readStoredTables()).vials.records[0]).not.toHaveProperty('discardedAt');
});

test('deleting a used vial first states how many sessions use it', async () => {
  const vial = buildVial();
  await renderApp({
    records: { vials: [vial], sessions: [buildSession({ dose: 0.25 }, vial)] },
  });
  await openVial(/^BPC-157/);
  await press('Delete vial');
  expect(screen.getByText(/linked to 1 session/)).toBeOnTheScreen();
});

test('deleting a used vial keeps its session', async () => {
  const vial = buildVial();
  const app = await renderApp({
    records: { vials: [vial], sessions: [buildSession({ dose: 0.25 }, vial)] },
  });
  await openVial(/^BPC-157/);
  await press('Delete vial');
  await press('Delete');

  const { vials, sessions } = await app.readStoredTables();
  expect(vials.records).toEqual([]);
  expect(sessions.records).toMatchObject([{ dose: 0.25, productName: 'BPC-157' }]);
});

test('the first dose that the vial cannot cover is shown', async () => {
  const routines = [buildRoutine({ steps: [buildStep({ vialId: 'vial-1', defaultDose: 2 })] })];
  await renderApp({ records: { vials: [buildVial()], routines } });
  await openVial(/^BPC-157/);
  expect(screen.getByText(/^Not enough for 2 mg due in 2 days/)).toBeOnTheScreen();
});

test('the list tags an expired vial', async () => {
  await renderApp({ records: { vials: [buildVial({ expiry: '2027-01-10' })] } });
  await openTab('Vials');
  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

test('choosing an expired vial for a session needs confirmation', async () => {
  await renderApp({ records: { vials: [buildVial({ expiry: '2027-01-10' })] } });
  await openTab('Log');
  await press('New session');
  await press('Peptide', 'radio');
  await press(/^Vial/);
  await press(/^BPC-157.*Expired/, 'radio');
  expect(screen.getByText('Use an expired vial?')).toBeOnTheScreen();
});
