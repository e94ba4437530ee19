import { screen } from '@testing-library/react-native';

import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { DAY_MS } from '@/domain/localDate';
import type { Dataset } from '@/domain/records/collections';
import { press, typeText } from '@tests/support/interactions';
import { openPickMode, tapFace } from '@tests/support/mapInteractions';
import { buildSession, buildVial, NOW } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';
import { openNewSession, openSessionDetail, saveSession } from '@tests/support/sessionForm';
import { buildPoint, LEFT_THIGH, RIGHT_THIGH } from '@tests/support/sitePointFixtures';

const vial = buildVial();
const otherVial = buildVial({ id: 'other', productName: 'TB-500', substance: 'TB-500' });
const step = buildStep({
  treatmentTypeId: BUILTIN_TYPES.peptide.id,
  vialId: vial.id,
  defaultDose: 0.25,
});
const routine = buildRoutine({ steps: [step] });

async function openEditor(records: Partial<Dataset>) {
  const app = await renderApp({ records: { vials: [vial], ...records } });
  await openSessionDetail(/^BPC-157/);
  await press('Edit');
  return app;
}

async function choose(rowName: RegExp, optionName: string | RegExp) {
  await press(rowName);
  await press(optionName, 'radio');
}

describe('point doses', () => {
  const twoPoints = [LEFT_THIGH, RIGHT_THIGH].map((position, index) =>
    buildPoint({ id: `point-${index}`, ...position, dose: 2 }),
  );

  test('a single point follows a corrected total', async () => {
    const points = [buildPoint({ dose: 0.25 })];
    const app = await openEditor({ sessions: [buildSession({ dose: 0.25, points }, vial)] });
    await typeText('Dose', '0.5');

    expect((await saveSession(app))?.points).toMatchObject([{ dose: 0.5 }]);
  });

  test('keep their numbers when only the unit of the total is corrected', async () => {
    const sessions = [buildSession({ dose: 4, points: twoPoints }, vial)];
    const app = await openEditor({ sessions });
    await press('mcg', 'radio');
    await typeText('Dose', '4');

    expect(await saveSession(app)).toMatchObject({
      doseUnit: 'mcg',
      points: [{ dose: 2 }, { dose: 2 }],
    });
  });

  test('are converted when the same total is typed in another unit', async () => {
    const sessions = [buildSession({ dose: 4, points: twoPoints }, vial)];
    const app = await openEditor({ sessions });
    await press('mcg', 'radio');
    await typeText('Dose', '4000');

    expect((await saveSession(app))?.points).toMatchObject([{ dose: 2000 }, { dose: 2000 }]);
  });

  test('can be restated in a unit that does not convert', async () => {
    const sessions = [buildSession({ substance: 'BPC-157', dose: 4, points: twoPoints })];
    const app = await openEditor({ sessions });
    await press('IU', 'radio');
    await press('I meant 4 IU');

    expect(await saveSession(app)).toMatchObject({
      dose: 4,
      doseUnit: 'IU',
      points: [{ dose: 2 }, { dose: 2 }],
    });
  });
});

test('the area follows the points', async () => {
  const app = await renderApp();
  await openPickMode('Muscle relaxant');
  await tapFace(0.55, 0.9);
  await press('Done');

  expect((await saveSession(app))?.area).toBe('neck');
});

describe('changing the treatment type', () => {
  test('gives an empty dose the new type’s unit', async () => {
    await renderApp();
    await openNewSession('Muscle relaxant');
    await choose(/^Treatment,/, 'Filler');

    expect(screen.getByRole('radio', { name: 'mL' })).toBeChecked();
  });

  test('replaces the default area', async () => {
    const app = await renderApp();
    await openNewSession('Filler');
    await choose(/^Treatment,/, 'GLP-1');

    expect((await saveSession(app))?.area).toBe('body');
  });

  test('removes the vial that the old type suggested', async () => {
    const sessions = [buildSession({ dose: 0.25, occurredAt: NOW - DAY_MS }, vial)];
    await renderApp({ records: { vials: [vial], sessions } });
    await openNewSession('Peptide');
    await choose(/^Treatment,/, 'GLP-1');

    expect(screen.getByRole('button', { name: /^Vial, (none|Choose a vial)/ })).toBeOnTheScreen();
  });

  test('keeps a chosen vial and a typed dose', async () => {
    const app = await renderApp({ records: { vials: [vial] } });
    await openNewSession('Peptide', /^BPC-157/);
    await typeText('Dose', '0.25');
    await choose(/^Treatment,/, 'GLP-1');

    expect(await saveSession(app)).toMatchObject({ vialId: vial.id, dose: 0.25, doseUnit: 'mg' });
  });

  test('unlinks a stored session from its schedule item', async () => {
    const sessions = [buildSession({ dose: 0.25, scheduleItemId: 'step-1:2027-01-11' }, vial)];
    const app = await openEditor({ routines: [routine], sessions });
    await choose(/^Treatment,/, 'GLP-1');

    expect((await saveSession(app))?.scheduleItemId).toBeUndefined();
  });
});

describe('choosing another substance for a scheduled dose', () => {
  async function chooseOtherSubstance(routines = [routine]) {
    const app = await renderApp({ records: { vials: [vial, otherVial], routines } });
    await press('Log dose, BPC-157');
    await choose(/^Vial,/, /^TB-500/);
    return app;
  }

  test('clears the dose', async () => {
    await chooseOtherSubstance();

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('');
  });

  test('keeps the link when no other step uses that vial', async () => {
    const app = await chooseOtherSubstance();
    await typeText('Dose', '1');

    expect((await saveSession(app))?.scheduleItemId).toBe('step-1:2027-01-11');
  });

  test('links to the step that uses that vial', async () => {
    const otherStep = buildStep({ ...step, id: 'step-2', vialId: otherVial.id });
    const app = await chooseOtherSubstance([buildRoutine({ steps: [step, otherStep] })]);
    await typeText('Dose', '1');

    expect((await saveSession(app))?.scheduleItemId).toBe('step-2:2027-01-11');
  });
});

describe('editing an unlinked session that matches an open item', () => {
  const records = { routines: [routine], sessions: [buildSession({ dose: 0.25 }, vial)] };

  test('leaves it unlinked', async () => {
    const app = await openEditor(records);

    expect((await saveSession(app))?.scheduleItemId).toBeUndefined();
  });

  test('can link it', async () => {
    const app = await openEditor(records);
    await press(/^Counts as scheduled/, 'switch');

    expect((await saveSession(app))?.scheduleItemId).toBe('step-1:2027-01-11');
  });
});

test('a backdated session can use a vial that was discarded since', async () => {
  const app = await renderApp({ records: { vials: [{ ...vial, discardedAt: NOW }] } });
  await openNewSession('Peptide');
  await press(/^Date and time/);
  await typeText('Date (YYYY-MM-DD)', '2027-01-08');
  await press('Done');
  await choose(/^Vial,/, /^BPC-157/);
  await typeText('Dose', '0.25');

  expect((await saveSession(app))?.vialId).toBe(vial.id);
});

describe('a dose that was logged before its routine existed', () => {
  const records = {
    vials: [vial],
    routines: [routine],
    sessions: [buildSession({ dose: 0.25 }, vial)],
  };

  test('can be counted as the scheduled dose from Today', async () => {
    const app = await renderApp({ records });
    await press('Count it as this dose');

    expect((await app.readStoredTables()).sessions.records).toMatchObject([
      { scheduleItemId: 'step-1:2027-01-11' },
    ]);
  });

  test('is announced in the form of the scheduled dose', async () => {
    await renderApp({ records });
    await press('Log dose, BPC-157');

    expect(screen.getByText('Already logged')).toBeOnTheScreen();
  });
});
