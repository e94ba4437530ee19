import { screen } from '@testing-library/react-native';
import { openTab, press, typeText } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';

async function openTreatmentTypes() {
  const app = await renderApp();
  await press('Settings');
  await press(/Treatment types/);
  return app;
}

test("a new type starts from its category's interval", async () => {
  const app = await openTreatmentTypes();
  await press('Add treatment type');
  await typeText('Name', 'RF needling');
  await press(/^Category/);
  await press('Microneedling', 'radio');
  await press('Save type');
  expect((await app.readStoredTables()).treatmentTypes.records.at(-1)).toMatchObject({
    name: 'RF needling',
    minIntervalDays: 28,
    usesSiteMap: true,
    builtin: false,
  });
});

test('a name must be unique', async () => {
  await openTreatmentTypes();
  await press('Add treatment type');
  await typeText('Name', 'peptide');
  await press('Save type');
  expect(screen.getByText('Another type has this name.')).toBeOnTheScreen();
});

test("a built-in type's interval can be changed", async () => {
  const app = await openTreatmentTypes();
  await press(/Muscle relaxant/);
  await typeText('Over-treatment interval', '90');
  await press('Save type');
  const { treatmentTypes } = await app.readStoredTables();
  expect(treatmentTypes.getById(BUILTIN_TYPES.muscleRelaxant.id)?.minIntervalDays).toBe(90);
});

test('an archived type is not offered for a session', async () => {
  await renderApp({ records: { treatmentTypes: [{ ...BUILTIN_TYPES.peel, archived: true }] } });
  await openTab('Log');
  await press('New session');
  expect(screen.getByRole('radio', { name: 'Filler' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Peel' })).toBeNull();
});
