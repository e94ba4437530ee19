import { screen } from '@testing-library/react-native';

import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import type { Routine } from '@/domain/records/routine';
import type { Vial } from '@/domain/records/vial';
import { press, typeText } from '@tests/support/interactions';
import { buildVial } from '@tests/support/records';
import { renderApp, type RenderedApp } from '@tests/support/renderApp';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

const ROUTINE = buildRoutine({
  name: 'Skincare',
  steps: [buildStep({ name: 'Cleanser' }), buildStep({ id: 'step-2', name: 'Serum' })],
});

async function openRoutines(routines: Routine[] = [ROUTINE]): Promise<RenderedApp> {
  const app = await renderApp({ records: { routines } });
  await press('All routines');
  return app;
}

async function readRoutines(app: RenderedApp) {
  return (await app.readStoredTables()).routines.records;
}

async function readStepNames(app: RenderedApp) {
  return (await readRoutines(app)).flatMap(({ steps }) => steps.map((step) => step.name));
}

describe('the routine list', () => {
  it('creates skin cycling from its layout, one step a night', async () => {
    const app = await openRoutines([]);
    await press(/^Skin cycling/);
    await press('Save routine');

    const { scheduleItems } = await app.readStoredTables();
    expect(scheduleItems.records.slice(0, 5).map(({ date, title }) => `${date} ${title}`)).toEqual([
      '2027-01-11 Exfoliant',
      '2027-01-12 Retinoid',
      '2027-01-13 First recovery night',
      '2027-01-14 Second recovery night',
      '2027-01-15 Exfoliant',
    ]);
  });

  it('pauses a routine', async () => {
    await openRoutines();
    await press('Options for Skincare');
    await press(/^Pause/);
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('resumes a paused routine', async () => {
    await openRoutines();
    await press('Options for Skincare');
    await press(/^Pause/);
    await screen.findByText('Paused');

    await press('Options for Skincare');
    await press(/^Resume/);
    expect(screen.queryByText('Paused')).toBeNull();
  });

  it('duplicates a routine', async () => {
    const app = await openRoutines();
    await press('Options for Skincare');
    await press(/^Duplicate/);
    await press('Save routine');

    expect((await readRoutines(app)).map(({ name }) => name)).toEqual([
      'Skincare',
      'Skincare copy',
    ]);
  });

  it('deletes a routine after confirmation', async () => {
    await openRoutines();
    await press('Options for Skincare');
    await press(/^Delete/);
    await press('Delete');

    expect(screen.getByText('No routines yet')).toBeOnTheScreen();
  });
});

describe('the routine editor', () => {
  it('requires a name and a step', async () => {
    await openRoutines([]);
    await press('New routine');
    await press('Save routine');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one step.')).toBeOnTheScreen();
  });

  it('reorders steps', async () => {
    const app = await openRoutines();
    await press(/^Skincare/);
    await press('Reorder');
    await press('Move Serum up');
    await press('Save routine');

    expect(await readStepNames(app)).toEqual(['Serum', 'Cleanser']);
  });

  it('removes a step', async () => {
    const app = await openRoutines();
    await press(/^Skincare/);
    await press(/^Serum/);
    await press('Remove step');
    await press('Save routine');

    expect(await readStepNames(app)).toEqual(['Cleanser']);
  });

  it('asks before discarding a changed step', async () => {
    await openRoutines();
    await press(/^Skincare/);
    await press(/^Serum/);
    await typeText('Step name', 'Retinol');
    await press('Update step');
    await press('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('states the dose of today when phases are added to a running step', async () => {
    const steps = [buildStep({ name: 'Injection', defaultDose: 2.5 })];
    await openRoutines([{ ...ROUTINE, startDate: '2026-11-02', steps }]);
    await press(/^Skincare/);
    await press(/^Injection/);
    await press('Change the dose over time');
    await typeText('Phase 1 length', '28');
    await typeText('Phase 2 dose', '5');

    expect(screen.getByText('Today is in phase 2: 5 mg')).toBeOnTheScreen();
  });

  it('shows an error at the phase that lacks a length', async () => {
    await openRoutines([
      { ...ROUTINE, steps: [buildStep({ name: 'Injection', defaultDose: 2.5 })] },
    ]);
    await press(/^Skincare/);
    await press(/^Injection/);
    await press('Change the dose over time');
    await typeText('Phase 2 dose', '5');
    await press('Update step');

    expect(screen.getByLabelText('Phase 1 length')).toHaveProp(
      'accessibilityHint',
      'Enter a number.',
    );
  });

  it('keeps the dose of the second phase when the first is removed', async () => {
    const step = buildStep({
      name: 'Injection',
      titration: [{ dose: 2.5, lengthDays: 28 }, { dose: 5 }],
    });
    const app = await openRoutines([{ ...ROUTINE, steps: [step] }]);
    await press(/^Skincare/);
    await press(/^Injection/);
    await press('Remove phase 1');
    await press('Update step');
    await press('Save routine');

    expect((await readRoutines(app))[0]?.steps).toEqual([
      buildStep({ name: 'Injection', defaultDose: 5 }),
    ]);
  });

  it('keeps the input when saving fails', async () => {
    const app = await openRoutines();
    await press(/^Skincare/);
    await typeText('Routine name', 'Evening');
    app.services.storage.setFailure('write');
    await press('Save routine');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Routine name')).toHaveDisplayValue('Evening');
  });
});

describe('logging the last dose of a vial', () => {
  async function emptyVial(spares: Vial[]): Promise<RenderedApp> {
    const step = buildStep({
      treatmentTypeId: BUILTIN_TYPES.peptide.id,
      vialId: 'vial-1',
      defaultDose: 1,
    });
    const vial = buildVial({ amount: 1, diluentMl: 0.5, batch: 'A1' });
    const app = await renderApp({
      records: { vials: [vial, ...spares], routines: [buildRoutine({ steps: [step] })] },
    });
    await press('Log dose, BPC-157');
    await press('Save session');
    return app;
  }

  it('offers to move its steps to a sealed spare', async () => {
    const spare = buildVial({ id: 'spare', diluentMl: undefined, reconstitutedAt: undefined });
    const app = await emptyVial([spare]);
    await press(/^Sealed/);

    expect((await readRoutines(app))[0]?.steps).toMatchObject([
      { vialId: 'spare', defaultDose: 1 },
    ]);
  });

  it('offers to move its steps to a sealed copy', async () => {
    const app = await emptyVial([]);
    await press(/^A new vial like this one/);

    const { routines, vials } = await app.readStoredTables();
    const nextVial = vials.getById(routines.records[0]?.steps[0]?.vialId);
    expect([nextVial?.amount, nextVial?.batch, nextVial?.diluentMl]).toEqual([
      1,
      undefined,
      undefined,
    ]);
  });
});
