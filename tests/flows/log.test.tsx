import { screen } from '@testing-library/react-native';

import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { toTimestamp } from '@/domain/localDate';
import type { Dataset } from '@/domain/records/collections';
import { openTab, press, typeText } from '@tests/support/interactions';
import { buildSession } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';
import { buildScheduleItem } from '@tests/support/routineFixtures';

const sessions = [
  buildSession({ id: 'peptide', productName: 'BPC-157', dose: 250, doseUnit: 'mcg' }),
  buildSession({
    id: 'toxin',
    occurredAt: toTimestamp('2027-01-08', '14:30'),
    treatmentTypeId: BUILTIN_TYPES.muscleRelaxant.id,
    area: 'face',
    dose: 22,
    doseUnit: 'units',
    clinic: 'Harbour Clinic',
  }),
];
const scheduleItems = [buildScheduleItem({ date: '2027-01-09', title: 'Retinol' })];

async function openLog(records?: Partial<Dataset>) {
  const app = await renderApp({ records });
  await openTab('Log');
  return app;
}

const queryRow = (name: string | RegExp) => screen.queryByRole('button', { name });

test('an empty log offers to log a session', async () => {
  await openLog();

  expect(screen.getByRole('button', { name: 'Log a session' })).toBeOnTheScreen();
});

test('a session is listed with its dose under its day', async () => {
  await openLog({ sessions });

  expect(screen.getByRole('heading', { name: 'Friday 8 January' })).toBeOnTheScreen();
  expect(queryRow('Muscle relaxant, 22 units, 14:30, Face')).toBeOnTheScreen();
});

test('a blend dose names the component that it measures', async () => {
  const doseBasis = { kind: 'component', substance: 'TB-500' } as const;
  await openLog({ sessions: [buildSession({ dose: 250, doseUnit: 'mcg', doseBasis })] });

  expect(screen.getByText('08:04 · 250 mcg of TB-500 · Body')).toBeOnTheScreen();
});

test('pressing a session opens its detail screen', async () => {
  await openLog({ sessions });

  await press(/^Muscle relaxant/);

  expect(screen.getByText('Harbour Clinic')).toBeOnTheScreen();
});

test('a search hides the sessions that do not match', async () => {
  await openLog({ sessions });

  await typeText('Search the log', 'harbour');

  expect(queryRow(/^Muscle relaxant/)).toBeOnTheScreen();
  expect(queryRow(/^BPC-157, 250 mcg/)).toBeNull();
});

test.each([
  ['Treatment', 'Peptide'],
  ['Area', 'Body'],
  ['Product', 'BPC-157'],
])('the %s filter keeps only the sessions of %s', async (filterName, optionName) => {
  await openLog({ sessions });

  await press(new RegExp(`^${filterName} filter`));
  await press(optionName, 'radio');

  expect(queryRow(/^BPC-157, 250 mcg/)).toBeOnTheScreen();
  expect(queryRow(/^Muscle relaxant/)).toBeNull();
});

test('clearing a search without matches lists the sessions again', async () => {
  await openLog({ sessions });
  await typeText('Search the log', 'zzz');

  await press('Clear filters');

  expect(queryRow(/^BPC-157, 250 mcg/)).toBeOnTheScreen();
});

describe('a missed item', () => {
  async function openMissedItem() {
    const app = await openLog({ scheduleItems });
    await press(/^Retinol, Missed/);
    return app;
  }

  test('becomes a session when logged late', async () => {
    await openMissedItem();

    await press('Log late');
    await press('Use that time');
    await press('Save session');

    expect(queryRow(/^Retinol, Missed/)).toBeNull();
    expect(queryRow('Retinol, 08:00, Face')).toBeOnTheScreen();
  });

  test('leaves the list when skipped', async () => {
    await openMissedItem();

    await press('Skip');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  test('returns when the skip is undone', async () => {
    await openMissedItem();
    await press('Skip');

    await press('Undo');

    expect(queryRow(/^Retinol, Missed/)).toBeOnTheScreen();
  });

  test('keeps its sheet open when the skip cannot be saved', async () => {
    const app = await openMissedItem();
    app.services.storage.setFailure('write');

    await press('Skip');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });
});
