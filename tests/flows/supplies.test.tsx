import { screen } from '@testing-library/react-native';

import { openTab, press, typeText } from '@tests/support/interactions';
import { buildVial } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';
import { openNewSession } from '@tests/support/sessionForm';
import { enterNewVial, openVial } from '@tests/support/vialInteractions';

describe('a record that is added from the session form is selected', () => {
  test('a vial', async () => {
    await renderApp();
    await openNewSession('Peptide');
    await press(/^Vial/);
    await press('Add a vial');
    await typeText('Product name', 'BPC-157');
    await typeText('Amount', '5');
    await press('Save vial');

    expect(screen.getByRole('button', { name: /^Vial, BPC-157/ })).toBeOnTheScreen();
  });

  test('a product', async () => {
    await renderApp();
    await openNewSession('Topical');
    await press(/^Product/);
    await press('Add a product');
    await typeText('Name', 'Retinol');
    await typeText('Category', 'Serum');
    await press('Save product');

    expect(screen.getByRole('button', { name: 'Product, Retinol' })).toBeOnTheScreen();
  });

  test('a treatment type', async () => {
    await renderApp();
    await press('New session');
    await press('Add a treatment type');
    await typeText('Name', 'hCG');
    await press('Save type');

    expect(screen.getByRole('button', { name: 'Treatment, hCG' })).toBeOnTheScreen();
  });
});

test('a sealed vial can be mixed without leaving the session', async () => {
  const vials = [buildVial({ diluentMl: undefined, reconstitutedAt: undefined })];
  await renderApp({ records: { vials } });
  await openNewSession('Peptide', /^BPC-157/);
  await typeText('Dose', '0.25');
  await press('Add the diluent');
  await typeText('Diluent', '2');
  await press('Save vial');

  expect(screen.getByText('10 syringe units')).toBeOnTheScreen();
});

test('a refill with another name can take the substance of an earlier vial', async () => {
  const app = await renderApp({ records: { vials: [buildVial()] } });
  await openTab('Vials');
  await press('Add vial');
  await typeText('Product name', 'Refill');
  await press('BPC-157', 'radio');
  await typeText('Amount', '10');
  await press('Save vial');

  expect((await app.readStoredTables()).vials.records.at(-1)).toMatchObject({
    productName: 'Refill',
    substance: 'BPC-157',
  });
});

test('an ambiguous amount is questioned before the vial is saved', async () => {
  await renderApp();
  await enterNewVial();
  await typeText('Amount', '5,000');

  expect(screen.getByRole('button', { name: 'Use 5000' })).toBeOnTheScreen();
});

test('a vial whose unit was corrected points out the step that still has the old unit', async () => {
  const vial = buildVial({ amountUnit: 'IU' });
  const step = buildStep({ vialId: vial.id, defaultDose: 1, doseUnit: 'units' });
  await renderApp({ records: { vials: [vial], routines: [buildRoutine({ steps: [step] })] } });
  await openVial(/^BPC-157/);

  expect(screen.getByText(/no longer matches this vial’s unit/)).toBeOnTheScreen();
});

test.each([
  ['Muscle relaxant', 'units'],
  ['Filler', 'By volume'],
])('a vial that is added for %s starts as %p', async (treatmentName, expectedOption) => {
  await renderApp();
  await openNewSession(treatmentName);
  await press(/^Vial/);
  await press('Add a vial');

  expect(screen.getByRole('radio', { name: expectedOption })).toBeChecked();
});
