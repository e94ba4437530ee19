import { fireEvent, screen } from '@testing-library/react-native';

import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { DAY_MS } from '@/domain/localDate';
import type { Dataset } from '@/domain/records/collections';
import { press, typeText } from '@tests/support/interactions';
import { buildSession, buildVial, NOW } from '@tests/support/records';
import { flushAsyncWork, renderApp } from '@tests/support/renderApp';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';
import { openNewSession, openSessionDetail, readSessions } from '@tests/support/sessionForm';

const vial = buildVial();

async function openVialSession(records: Partial<Dataset> = {}) {
  const app = await renderApp({ records: { vials: [vial], ...records } });
  await openNewSession('Peptide', /^BPC-157/);
  return app;
}

describe('a new session', () => {
  test('stores a dose typed in syringe units as an amount of substance', async () => {
    const app = await openVialSession();
    await typeText('Dose', '10');
    await press('syringe units', 'radio');
    await press('Save session');

    expect(await readSessions(app)).toMatchObject([
      { dose: 0.25, doseUnit: 'mg', drawVolumeMl: 0.1 },
    ]);
  });

  test('is stored once when Save is tapped twice', async () => {
    const app = await openVialSession();
    await typeText('Dose', '0.25');
    const saveButton = screen.getByRole('button', { name: 'Save session' });
    await flushAsyncWork(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await readSessions(app)).toHaveLength(1);
  });

  test('needs no dose without a vial', async () => {
    const app = await renderApp();
    await openNewSession('Topical');
    await press('Save session');

    expect(await readSessions(app)).toMatchObject([
      { doseUnit: 'none', area: 'face', occurredAt: NOW },
    ]);
  });

  test('asks only for the fields of its category', async () => {
    await renderApp();
    await openNewSession('Red light');

    expect(screen.getByLabelText('Duration')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Dose')).toBeNull();
  });

  test('records a clinic visit with substance and batch and no vial', async () => {
    const app = await renderApp();
    await openNewSession('Muscle relaxant');
    await typeText('Substance', 'Botulinum toxin');
    await typeText('Dose', '20');
    await press('Photos, clinic and notes');
    await typeText('Batch', 'C77');
    await typeText('Clinic', ' Skin clinic ');
    await press('Bruising', 'checkbox');
    await press('Save session');

    expect(await readSessions(app)).toMatchObject([
      {
        substance: 'Botulinum toxin',
        dose: 20,
        doseUnit: 'units',
        batch: 'C77',
        clinic: 'Skin clinic',
        sideEffects: ['Bruising'],
      },
    ]);
  });

  test('offers a recent treatment with its dose', async () => {
    const sessions = [buildSession({ dose: 250, doseUnit: 'mcg', occurredAt: NOW - DAY_MS }, vial)];
    await renderApp({ records: { vials: [vial], sessions } });
    await press('Log', 'tab');
    await press('New session');
    await press(/BPC-157/);

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('250');
  });

  test('links to a matching open schedule item', async () => {
    const step = buildStep({
      id: 'step',
      treatmentTypeId: BUILTIN_TYPES.topical.id,
      timeOfDay: '09:00',
    });
    const app = await renderApp({ records: { routines: [buildRoutine({ steps: [step] })] } });
    await openNewSession('Topical');
    await press('Save session');

    expect(await readSessions(app)).toMatchObject([{ scheduleItemId: 'step:2027-01-11' }]);
  });
});

describe('bad input', () => {
  test.each([
    ['', 'Enter the dose.'],
    ['0', /above 0|more than 0|greater than 0/],
    ['2mg', /number/],
    ['5,000', /5000/],
  ])('the dose %p shows an error and keeps the text', async (text, expectedError) => {
    await openVialSession();
    await typeText('Dose', text);
    await press('Save session');

    expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen();
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue(text);
  });

  test('a dose in IU is blocked for a vial in mg', async () => {
    const app = await renderApp({ records: { vials: [vial] } });
    await openNewSession('Peptide');
    await press('IU', 'radio');
    await typeText('Dose', '250');
    await press(/^Vial/);
    await press(/^BPC-157/, 'radio');
    await press('Save session');

    expect(screen.getByText(/can’t be converted from IU/)).toBeOnTheScreen();
    expect(await readSessions(app)).toEqual([]);
  });

  test('a time more than one day ahead is refused', async () => {
    await renderApp();
    await openNewSession('Topical');
    await press(/^Date and time/);
    await typeText('Date (YYYY-MM-DD)', '2027-01-13');
    await press('Done');
    await press('Save session');

    expect(screen.getByText('A session can be at most one day in the future.')).toBeOnTheScreen();
  });

  test('a failed write keeps the form and its input', async () => {
    const app = await openVialSession();
    await typeText('Dose', '0.25');
    app.services.storage.setFailure('write');
    await press('Save session');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('0.25');
  });

  test('closing asks before typed input is discarded', async () => {
    await openVialSession();
    await typeText('Dose', '0.25');
    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('0.25');
  });
});

describe('a dose above the remaining amount', () => {
  async function submitLargeDose() {
    const app = await openVialSession();
    await typeText('Dose', '6');
    await press('Save session');
    return app;
  }

  test('is not stored when the user goes back', async () => {
    const app = await submitLargeDose();
    await press('Go back');

    expect(await readSessions(app)).toEqual([]);
  });

  test('is stored when the user overrides the warning', async () => {
    const app = await submitLargeDose();
    await press('Save anyway');

    expect(await readSessions(app)).toMatchObject([{ deductedAmount: 6 }]);
  });
});

describe('editing a session', () => {
  const session = buildSession(
    { dose: 0.25, utcOffsetMinutes: 540, notes: 'First', route: 'subcutaneous', wasteMl: 0.02 },
    vial,
  );

  async function openEditor(vials = [vial]) {
    const app = await renderApp({ records: { vials, sessions: [session] } });
    await openSessionDetail(/^BPC-157/);
    await press('Edit');
    return app;
  }

  test('changes nothing when it is saved untouched after its vial changed', async () => {
    const app = await openEditor([buildVial({ diluentMl: 1, batch: 'New' })]);
    await press('Save session');

    expect(await readSessions(app)).toEqual([session]);
  });

  test('replaces the old deduction', async () => {
    const app = await openEditor();
    await typeText('Dose', '0.5');
    await press('Save session');

    expect(await readSessions(app)).toMatchObject([{ id: session.id, deductedAmount: 0.55 }]);
  });
});

test('Log again keeps the dose and recomputes the draw for a new vial', async () => {
  const sessions = [buildSession({ dose: 0.25, occurredAt: NOW - DAY_MS }, vial)];
  const vials = [{ ...vial, discardedAt: NOW }, buildVial({ id: 'next', diluentMl: 1 })];
  const app = await renderApp({ records: { vials, sessions } });
  await openSessionDetail(/^BPC-157/);
  await press('Log again');
  await press('Save session');
  await press('Save anyway');

  expect((await readSessions(app)).at(-1)).toMatchObject({
    vialId: 'next',
    dose: 0.25,
    drawVolumeMl: 0.05,
  });
});
