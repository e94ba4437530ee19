import { screen } from '@testing-library/react-native';

import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { toTimestamp } from '@/domain/localDate';
import type { Vial } from '@/domain/records/vial';
import { press, typeText } from '@tests/support/interactions';
import { buildSession, buildVial } from '@tests/support/records';
import type { RenderedApp } from '@tests/support/renderApp';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';
import {
  chooseRecurrence,
  chooseVial,
  finishRoutine,
  renderAppBeforeFirstStep,
  setClock,
  startRoutine,
} from '@tests/support/routineInteractions';
import { readSessions } from '@tests/support/sessionForm';
import { BLEND_CONTENTS } from '@tests/support/vialFixtures';

function buildPremixedVial(name: string, amount: number, fillVolumeMl: number): Vial {
  return buildVial({
    kind: 'premixed',
    productName: name,
    substance: name,
    amount,
    fillVolumeMl,
    diluentMl: undefined,
    reconstitutedAt: undefined,
  });
}

async function logDose(title: string): Promise<void> {
  await press(`Log dose, ${title}`);
  await press('Save session');
}

async function readItemDates(app: RenderedApp, startDate: string, endDate: string, title?: string) {
  return (await app.readStoredTables()).scheduleItems.records
    .filter((item) => item.date >= startDate && item.date <= endDate)
    .filter((item) => title === undefined || item.title === title)
    .map((item) => item.date);
}

it('logs a weekly titration of 2.5, 5 and 7.5 mg with the draw of each phase', async () => {
  const app = await renderAppBeforeFirstStep({ vials: [buildPremixedVial('Tirzepatide', 60, 6)] });
  await startRoutine('Weekly injection', 'GLP-1');
  await chooseVial('Tirzepatide');
  await typeText('Dose', '2.5');
  await press('Change the dose over time');
  await typeText('Phase 1 length', '28');
  await typeText('Phase 2 dose', '5');
  await press('Add a phase');
  await typeText('Phase 2 length', '28');
  await typeText('Phase 3 dose', '7.5');
  await chooseRecurrence('Every few days');
  await typeText('Every', '7');
  expect(
    screen.getByText(/^2.5 mg for 4 weeks, then 5 mg for 4 weeks, then 7.5 mg/),
  ).toBeOnTheScreen();
  await finishRoutine();

  for (const date of ['2027-01-11', '2027-02-01', '2027-02-08', '2027-03-08']) {
    await setClock(app, date, '08:00');
    await logDose('Tirzepatide');
  }

  const draws = (await readSessions(app)).map(({ dose, drawVolumeMl }) => [dose, drawVolumeMl]);
  expect(draws).toEqual([
    [2.5, 0.25],
    [2.5, 0.25],
    [5, 0.5],
    [7.5, 0.75],
  ]);
});

it('schedules a blend 5 days on and 2 off in 8-week cycles', async () => {
  const { amount, components } = BLEND_CONTENTS;
  const vial = buildVial({ productName: 'Repair blend', substance: 'Blend', amount, components });
  const app = await renderAppBeforeFirstStep({ vials: [vial] });
  await startRoutine('Recovery', 'Peptide');
  await chooseVial('Repair blend');
  await typeText('Dose', '250');
  await press('mcg', 'radio');
  await press('BPC-157', 'radio');
  await chooseRecurrence('On chosen days');
  for (const weekday of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await press(weekday, 'checkbox');
  }
  await press('More options');
  await press('Cycle on and off', 'switch');
  await typeText('On for', '56');
  await typeText('Off for', '28');
  expect(
    screen.getByText('Monday to Friday at 08:00, 8 weeks on and 4 weeks off'),
  ).toBeOnTheScreen();
  await finishRoutine();

  await setClock(app, '2027-03-05', '08:00');
  await logDose('Repair blend');

  expect(await readSessions(app)).toMatchObject([
    { dose: 250, doseUnit: 'mcg', drawVolumeMl: 0.1, deductedAmount: 0.5 },
  ]);
  expect(await readItemDates(app, '2027-02-26', '2027-04-05')).toEqual([
    '2027-02-26',
    '2027-03-01',
    '2027-03-02',
    '2027-03-03',
    '2027-03-04',
    '2027-03-05',
    '2027-04-05',
  ]);
});

it('schedules testosterone every 3.5 days on Monday morning and Thursday evening', async () => {
  const app = await renderAppBeforeFirstStep({
    vials: [buildPremixedVial('Testosterone', 2000, 10)],
  });
  await startRoutine('TRT', 'TRT');
  await chooseVial('Testosterone');
  await typeText('Dose', '50');
  await chooseRecurrence('Every few days');
  await typeText('Every', '3.5');
  await finishRoutine();

  for (const [date, time] of [
    ['2027-01-11', '08:00'],
    ['2027-01-14', '20:00'],
    ['2027-01-18', '08:00'],
  ] as const) {
    await setClock(app, date, time);
    expect(screen.getByText(`Due now · ${time}`)).toBeOnTheScreen();
    await logDose('Testosterone');
  }

  const volumes = (await readSessions(app)).map((session) => session.drawVolumeMl);
  expect(volumes).toEqual([0.25, 0.25, 0.25]);
});

it('pauses only the retinol of six-step routines after microneedling', async () => {
  const buildSkincareRoutine = (name: string, timeOfDay: string, stepNames: string[]) =>
    buildRoutine({
      id: name,
      name,
      steps: stepNames.map((stepName) => buildStep({ id: stepName, name: stepName, timeOfDay })),
    });
  const app = await renderAppBeforeFirstStep({
    routines: [
      buildSkincareRoutine('Morning', '07:30', ['Wash', 'Mist', 'Serum', 'Gel', 'Lotion', 'SPF']),
      buildSkincareRoutine('Evening', '21:00', [
        'Balm',
        'Foam',
        'Toner',
        'Retinol',
        'Cream',
        'Oil',
      ]),
    ],
  });
  await press('All routines');
  await press('Evening');
  await press(/^Retinol/);
  await press('More options');
  await press('Pause after a treatment', 'switch');
  await press(/^Pause after,/);
  await press('Microneedling', 'radio');
  await typeText('Pause for', '5');
  await press('Update step');
  await press('Save routine');
  await press('Back');

  await setClock(app, '2027-01-11', '07:30');
  await press('Log all, Morning');
  await press('New session');
  await press('Microneedling', 'radio');
  await press('Save session');
  await setClock(app, '2027-01-11', '21:00');
  await press('Log all, Evening');

  const loggedNames = (await readSessions(app)).flatMap((session) => session.productName ?? []);
  expect(loggedNames.sort().join(' ')).toBe(
    'Balm Cream Foam Gel Lotion Mist Oil SPF Serum Toner Wash',
  );
  expect(await readItemDates(app, '2027-01-11', '2027-01-17', 'Retinol')).toEqual(['2027-01-17']);
});

it('schedules toxin 90 days after the last visit, and again from a late visit', async () => {
  const lastVisit = buildSession({
    treatmentTypeId: BUILTIN_TYPES.muscleRelaxant.id,
    occurredAt: toTimestamp('2026-12-01', '15:00'),
  });
  const app = await renderAppBeforeFirstStep({ sessions: [lastVisit] });
  await startRoutine('Clinic', 'Muscle relaxant');
  await chooseRecurrence('After the last session');
  await typeText('Days after the last session', '90');
  expect(screen.getByText('1 Mar, 08:00')).toBeOnTheScreen();
  await finishRoutine();

  await setClock(app, '2027-03-10', '15:00');
  await press('New session');
  await press('Muscle relaxant', 'radio');
  await press('Save session');

  expect(await readItemDates(app, '2027-01-11', '2027-12-31')).toEqual([
    '2027-03-01',
    '2027-06-08',
  ]);
});
