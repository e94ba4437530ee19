import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, press, typeText } from '@tests/support/interactions';
import { buildSession, buildVial } from '@tests/support/records';
import { flushAsyncWork, renderApp } from '@tests/support/renderApp';
import { enterNewVial, openVial } from '@tests/support/vialInteractions';

const vial = buildVial({ batch: 'B1' });
const usedVialRecords = { vials: [vial], sessions: [buildSession({ dose: 0.25 }, vial)] };

describe('a new vial', () => {
  test('shows its concentration before it is saved', async () => {
    await renderApp();
    await enterNewVial();
    expect(screen.getByText('2.5 mg/mL')).toBeOnTheScreen();
  });

  test('is saved once when Save is tapped twice', async () => {
    const app = await renderApp();
    await enterNewVial();
    const saveButton = screen.getByRole('button', { name: 'Save vial' });
    await flushAsyncWork(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect((await app.readStoredTables()).vials.records).toHaveLength(1);
  });

  test('asks which number an ambiguous amount means', async () => {
    const app = await renderApp();
    await enterNewVial();
    await typeText('Amount', '5,000');
    await press('Save vial');
    await press('Use 5000');
    await press('Save vial');
    expect((await app.readStoredTables()).vials.records).toMatchObject([{ amount: 5000 }]);
  });

  test('stays in the form after a failed write', async () => {
    const app = await renderApp();
    await enterNewVial();
    app.services.storage.setFailure('write');
    await press('Save vial');
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
  });

  test('can be a blend', async () => {
    const app = await renderApp();
    await enterNewVial();
    await press('Make it a blend');
    await typeText('Substance 1', 'BPC-157');
    await typeText('Substance 2', 'TB-500');
    await typeText('Amount 2', '10');
    await press('Save vial');
    expect((await app.readStoredTables()).vials.records).toMatchObject([
      { amount: 15, substance: 'BPC-157 + TB-500', components: [{ amount: 5 }, { amount: 10 }] },
    ]);
  });

  test('keeps its amount when a blend is undone', async () => {
    await renderApp();
    await enterNewVial();
    await press('Make it a blend');
    await press('Remove last substance');
    expect(screen.getByText('2.5 mg/mL')).toBeOnTheScreen();
  });

  test('can be measured by volume', async () => {
    const app = await renderApp();
    await enterNewVial();
    await press('By volume', 'radio');
    await typeText('Volume', '1,2');
    await press('Save vial');
    expect((await app.readStoredTables()).vials.records).toMatchObject([
      { kind: 'volume', amount: 1.2, amountUnit: 'mL' },
    ]);
  });

  test('can be premixed', async () => {
    await renderApp();
    await openTab('Vials');
    await press('Add vial');
    await typeText('Product name', 'Testosterone');
    await press('Premixed', 'radio');
    await typeText('Strength', '200');
    await typeText('Fill volume', '10');
    await press('Save vial');
    expect(screen.getByText('200 mg/mL')).toBeOnTheScreen();
  });

  test('that copies another is sealed and has no batch', async () => {
    const app = await renderApp({ records: usedVialRecords });
    await openVial(/^BPC-157/);
    await press('Add another like this');
    await press('Save vial');
    const copy = (await app.readStoredTables()).vials.records[1];
    expect([copy?.amount, copy?.diluentMl, copy?.batch]).toEqual([5, undefined, undefined]);
  });
});

describe('a used vial', () => {
  test('has a locked kind and unit family', async () => {
    await renderApp({ records: usedVialRecords });
    await openVial(/^BPC-157/);
    await press('Edit vial');
    expect(screen.getByRole('radio', { name: 'Premixed' })).toBeDisabled();
    expect(screen.queryByRole('radio', { name: 'IU' })).toBeNull();
  });

  test('asks before its concentration changes', async () => {
    await renderApp({ records: usedVialRecords });
    await openVial(/^BPC-157/);
    await press('Edit vial');
    await typeText('Diluent', '1');
    await press('Save vial');
    expect(screen.getByText(/from 2.5 mg\/mL to 5 mg\/mL/)).toBeOnTheScreen();
  });
});

describe('the substance lookup', () => {
  test('sends nothing until it is tapped', async () => {
    const app = await renderApp();
    await enterNewVial();
    expect(app.services.substanceLookup.requestedNames).toEqual([]);
  });

  test('stores the CID, formula and weight on the vial', async () => {
    const app = await renderApp();
    await enterNewVial();
    await press('Send name to PubChem');
    await press('Save vial');
    expect((await app.readStoredTables()).vials.records).toMatchObject([
      { pubchemCid: 2244, molecularFormula: 'C9H8O4', molecularWeight: 180.16 },
    ]);
  });

  test('lets the user choose among several records', async () => {
    const app = await renderApp();
    app.services.substanceLookup.setBehavior('several');
    await enterNewVial();
    await press('Send name to PubChem');
    await press(/C9H7NaO4/);
    await press('Save vial');
    expect((await app.readStoredTables()).vials.records).toMatchObject([{ pubchemCid: 23666729 }]);
  });

  test.each([
    ['not_found', 'No substance matched'],
    ['unavailable', 'Lookup unavailable offline'],
  ] as const)('reports %s as "%s"', async (behavior, expectedText) => {
    const app = await renderApp();
    app.services.substanceLookup.setBehavior(behavior);
    await enterNewVial();
    await press('Send name to PubChem');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
