import { expect, test } from './support/fixtures';
import { MapCanvas } from './support/MapCanvas';
import type { PreviewApp } from './support/PreviewApp';

// Each test follows one kind of user from an empty app on Monday 11 January 2027 into April.

async function choose(app: PreviewApp, rowName: RegExp, optionName: string | RegExp) {
  await app.press(rowName);
  await app.press(optionName, 'radio');
}

async function typeFields(app: PreviewApp, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await app.typeText(label, text);
}

async function startRoutine(app: PreviewApp, name: string, treatmentName: string) {
  await app.press('All routines');
  await app.press('New routine');
  await app.typeText('Routine name', name);
  await app.press('Add a step');
  await choose(app, /^Treatment,/, treatmentName);
}

async function finishRoutine(app: PreviewApp) {
  for (const label of ['Add to routine', 'Save routine', 'Back']) await app.press(label);
}

async function startVial(app: PreviewApp, productName: string) {
  await app.press(/^Vial,/);
  await app.press('Add a vial');
  await app.typeText('Product name', productName);
}

async function expectText(app: PreviewApp, text: string) {
  await expect(app.page.getByText(text).filter({ visible: true }).last()).toBeVisible();
}

/** A usual dose takes these two taps. */
async function logDose(app: PreviewApp, title: string, now: string) {
  await app.setNow(now);
  await app.press(new RegExp(`^Log( dose,)? ${title}`));
  await app.press('Save session');
  await expect(app.page.getByRole('button', { name: 'Save session' })).toBeHidden();
}

test('GLP-1 with a titration, then a peptide blend', async ({ app }) => {
  await app.open({ records: {}, now: '2027-01-11T07:00:00Z' });
  await app.press('New session');
  await app.press('GLP-1', 'radio');
  await startVial(app, 'Semaglutide');
  await app.press('Premixed', 'radio');
  await typeFields(app, { Strength: '2.5', 'Fill volume': '0.5' });
  await app.press('Save vial');
  await app.typeText('Dose', '10');
  await app.press('syringe units', 'radio');
  await expectText(app, 'That is a dose of 0.25 mg.');
  await app.press('Save session');

  await startRoutine(app, 'Weekly', 'GLP-1');
  await choose(app, /^Vial,/, /^Semaglutide/);
  await app.typeText('Dose', '0.25');
  await app.press('Change the dose over time');
  await typeFields(app, { 'Phase 1 length': '28', 'Phase 2 dose': '0.5' });
  await choose(app, /^Repeat,/, /^Every few days/);
  await app.typeText('Every', '7');
  await finishRoutine(app);
  await app.press('Count it as this dose');

  for (const date of ['01-18', '01-26', '02-01']) {
    await logDose(app, 'Semaglutide', `2027-${date}T07:30:00Z`);
  }
  await app.setNow('2027-02-08T08:00:00Z');
  await expectText(app, 'This takes 0.5 mg, but the vial has 0.25 mg left.');
  await app.press('Log dose, Semaglutide');
  await startVial(app, 'Refill');
  await app.press('Semaglutide', 'radio');
  await app.press('Premixed', 'radio');
  await typeFields(app, { Strength: '5', 'Fill volume': '2' });
  await app.press('Save vial');
  await expectText(app, '0.5 mg ÷ 5 mg/mL');
  await expectText(app, 'This vial is 5 mg/mL and your previous one was 2.5 mg/mL');
  await app.press('Save session');
  await app.press('Save anyway');
  await app.press(/^Refill/);

  await startRoutine(app, 'Recovery', 'Peptide');
  await startVial(app, 'Blend');
  await app.press('Make it a blend');
  await typeFields(app, { 'Substance 1': 'BPC-157', 'Amount 1': '5' });
  await typeFields(app, { 'Substance 2': 'TB-500', 'Amount 2': '10' });
  await app.press('Save vial');
  await app.typeText('Dose', '250');
  await app.press('mcg', 'radio');
  await app.press('BPC-157', 'radio');
  await finishRoutine(app);

  await logDose(app, 'Refill', '2027-04-12T08:00:00Z');
  await app.press('Log dose, Blend');
  await app.press('Add the diluent');
  await app.typeText('Diluent', '3');
  await app.press('Save vial');
  await expectText(app, '15 syringe units');
  await app.press('Save session');

  await app.openTab('Vials');
  await expectText(app, '9 of 10 mg left');
  await expectText(app, '14.25 of 15 mg left');
});

test('TRT every 3.5 days with hCG in IU', async ({ app }) => {
  await app.open({ records: {}, now: '2027-01-11T07:00:00Z' });
  await startRoutine(app, 'TRT', 'TRT');
  await startVial(app, 'Testosterone');
  await app.press('Premixed', 'radio');
  await typeFields(app, { Strength: '200', 'Fill volume': '1' });
  await app.press('Save vial');
  await app.typeText('Dose', '70');
  await choose(app, /^Repeat,/, /^Every few days/);
  await app.typeText('Every', '3.5');
  await app.press('Add to routine');
  await app.press('Add a step');
  await startVial(app, 'hCG');
  await typeFields(app, { Amount: '5,000', Diluent: '2' });
  await app.press('Use 5000');
  await app.press('IU', 'radio');
  await app.press('Save vial');
  await app.typeText('Dose', '500');
  await finishRoutine(app);

  await expectText(app, '70 mg · 0.35 mL · 35 syringe units');
  await logDose(app, 'Testosterone', '2027-01-11T08:00:00Z');
  await expectText(app, '500 IU · 0.20 mL · 20 syringe units');
  await logDose(app, 'hCG', '2027-01-11T08:05:00Z');
  await logDose(app, 'Testosterone', '2027-01-14T20:00:00Z');
  await expectText(app, '60 mg left');
  await app.press(/^A new vial like this one/);
  await typeFields(app, { Strength: '250', 'Fill volume': '10' });
  await app.press('Save vial');
  await app.press('Skip hCG');

  for (const label of ['All routines', 'Options for TRT', /^Pause/]) await app.press(label);
  await app.setNow('2027-04-12T07:00:00Z');
  for (const label of ['Options for TRT', /^Resume/, 'Back']) await app.press(label);
  await expectText(app, '70 mg · 0.28 mL · 28 syringe units');

  await app.openTab('Log');
  await app.press(/^hCG, 500 IU/);
  await app.press('Edit');
  await app.typeText('Dose', '250');
  await app.press('Save session');
  await app.press('Back');
  await app.openTab('Vials');
  await expectText(app, '4750 of 5000 IU left');
});

test('clinic toxin and filler with daily skincare', async ({ app, page }) => {
  const map = new MapCanvas(page);
  await app.open({ records: {}, now: '2027-01-11T07:00:00Z' });
  await app.press('New session');
  await app.press('Filler', 'radio');
  await choose(app, /^Treatment,/, 'Muscle relaxant');
  await app.typeText('Substance', 'Botox');
  await app.press(/^Sites/);
  await app.press('Mirror', 'checkbox');
  await map.tapPosition({ x: 0.6, y: 0.25 });
  await app.typeText('Dose at this point', '4');
  await app.press('Done');
  await app.press(/^Photos, clinic and notes/);
  await app.typeText('Clinic', 'Lumi');
  await app.press('Save session');

  await app.press('New session');
  await app.press('Filler', 'radio');
  await typeFields(app, { Substance: 'Juvederm', Dose: '1' });
  await app.press(/^Photos, clinic and notes/);
  await app.press('Lumi', 'radio');
  await app.press('Save session');

  await startRoutine(app, 'Toxin', 'Muscle relaxant');
  await choose(app, /^Repeat,/, /^After the last session/);
  await app.typeText('Days after the last session', '90');
  await finishRoutine(app);
  for (const label of ['All routines', /^Evening skincare/, 'Save routine', 'Back']) {
    await app.press(label);
  }
  await app.setNow('2027-01-11T21:00:00Z');
  await app.press('Log all, Evening skincare');
  await expectText(app, 'All done');

  await app.setNow('2027-04-11T08:00:00Z');
  await app.press('Log session, Muscle relaxant');
  await app.press(/^Sites/);
  await app.press(/^Repeat last session/);
  await app.press('Done');
  await app.press('Save session');

  const readVisits = async () =>
    (await app.readStoredRecords()).sessions.filter(({ clinic }) => clinic);
  await expect.poll(readVisits).toMatchObject([
    { substance: 'Botox', dose: 8, doseUnit: 'units', clinic: 'Lumi' },
    { substance: 'Juvederm', dose: 1, doseUnit: 'mL', clinic: 'Lumi' },
    { substance: 'Botox', dose: 8, doseUnit: 'units', clinic: 'Lumi' },
  ]);
});
