import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/localDate';
import type { Dataset } from '@/domain/records/collections';
import type { Measurement } from '@/domain/records/measurement';
import type { SessionInput } from '@/domain/session';
import { createSampleCheckIns } from '@dev/sampleData/createSamplePhotos';
import { openTab, press, typeText } from '@tests/support/interactions';
import { buildSession, NOW } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';
import { buildRoutine, buildScheduleItem } from '@tests/support/routineFixtures';

async function openProgress(records?: Partial<Dataset>) {
  const app = await renderApp({ records });
  await openTab('Progress');
  return app;
}

function buildSessionDaysAgo(daysAgo: number, overrides: Partial<SessionInput> = {}) {
  return buildSession({
    id: `session-${daysAgo}`,
    occurredAt: NOW - daysAgo * DAY_MS,
    ...overrides,
  });
}

function getChart(name: RegExp) {
  return screen.getByRole('adjustable', { name });
}

test('without photos, Progress shows the specified sentence', async () => {
  await openProgress();

  expect(screen.getByText('Add photos to sessions to see progress.')).toBeOnTheScreen();
});

describe('the timeline', () => {
  const createCheckIns = (photoCount: number, dayCount: number) =>
    createSampleCheckIns({ now: NOW, dayCount, photoCount, areas: ['face'] });

  test('of 2,000 photos mounts only the thumbnails near the viewport', async () => {
    await openProgress({ sessions: createCheckIns(2000, 1825) });
    await press('All 2000 photos');

    // Under Jest every row is 64 high, so the viewport and its draw distance hold about 20 rows.
    const thumbnailCount = screen.getAllByTestId('photo-thumbnail').length;
    expect(thumbnailCount).toBeGreaterThan(10);
    expect(thumbnailCount).toBeLessThan(70);
  });

  test('compares any two photos, with the time and the treatments between them', async () => {
    const treatments = [25, 15, 12, 5].map((daysAgo) => buildSessionDaysAgo(daysAgo));
    await openProgress({ sessions: [...createCheckIns(3, 30), ...treatments] });
    await press('All 3 photos');
    await press('Compare');
    await press('Check-in photo, Face, 1 Jan 2027', 'checkbox');
    await press('Check-in photo, Face, 22 Dec 2026', 'checkbox');
    await press('Compare photos');

    expect(screen.getByText('10 days apart')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Peptide/ })).toHaveTextContent(/2 sessions/);
  });
});

describe('the dose chart', () => {
  const substance = 'Tirzepatide';
  const sessions = [
    buildSessionDaysAgo(60, { substance, dose: 2500, doseUnit: 'mcg', sideEffects: ['Nausea'] }),
    buildSessionDaysAgo(3, { substance, dose: 5 }),
  ];

  test('has a text summary', async () => {
    await openProgress({ sessions });

    expect(getChart(/^Dose/)).toHaveAccessibleName(
      'Dose of Tirzepatide: 2 values, from 2.5 mg on 12 Nov 2026 to 5 mg on 8 Jan 2027. Lowest 2.5 mg, highest 5 mg.',
    );
  });

  test('reads an earlier value with its side effects', async () => {
    await openProgress({ sessions });
    fireEvent(getChart(/^Dose/), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(getChart(/^Dose/)).toHaveAccessibilityValue({ text: '2.5 mg, 12 Nov 2026 · Nausea' });
  });

  test('follows the chosen period', async () => {
    await openProgress({ sessions });
    await press('1M', 'radio');

    expect(getChart(/^Dose/)).toHaveAccessibleName('Dose of Tirzepatide: 5 mg on 8 Jan 2027.');
  });
});

test('sessions per week leaves out check-ins', async () => {
  const checkIns = createSampleCheckIns({ now: NOW, dayCount: 3, photoCount: 2 });
  await openProgress({ sessions: [buildSessionDaysAgo(2), ...checkIns] });

  expect(getChart(/^Sessions per week/)).toHaveAccessibleName(/1 session in 2 weeks/);
});

test('adherence counts logged, skipped and missed items, but not due ones', async () => {
  const loggedItem = buildScheduleItem({ date: '2027-01-08' });
  await openProgress({
    routines: [buildRoutine({ startDate: '2027-01-08' })],
    scheduleItems: [loggedItem, buildScheduleItem({ date: '2027-01-09', skipped: true })],
    sessions: [buildSessionDaysAgo(3, { scheduleItemId: loggedItem.id })],
  });

  expect(screen.getByText('33% overall: 1 logged, 1 skipped, 1 missed')).toBeOnTheScreen();
});

describe('measurements', () => {
  const weight: Measurement = {
    id: 'weight-1',
    kind: 'weight',
    value: 80,
    unit: 'kg',
    measuredAt: NOW - 7 * DAY_MS,
    utcOffsetMinutes: 0,
    updatedAt: NOW,
  };

  test('a weight in lb converts the earlier weights on the chart', async () => {
    await openProgress({ measurements: [weight] });
    await press('Add value');
    await typeText('Value', '174,5');
    await press('lb', 'radio');
    await press('Save value');

    expect(getChart(/^Weight/)).toHaveAccessibleName(/from 176.4 lb on .* to 174.5 lb on/);
  });

  test('a named value is charted with its unit', async () => {
    await openProgress();
    await press('Add value');
    await press('Other', 'radio');
    await typeText('Name', ' Waist ');
    await typeText('Value', '92');
    await typeText('Unit', 'cm');
    await press('Save value');

    expect(getChart(/^Waist/)).toHaveAccessibleName('Waist: 92 cm on 11 Jan 2027.');
  });

  test('an ambiguous number is not saved', async () => {
    const app = await openProgress();
    await press('Add value');
    await typeText('Value', '1,200');
    await press('Save value');

    expect((await app.readStoredTables()).measurements.records).toEqual([]);
  });

  test('an edit replaces the stored value', async () => {
    const app = await openProgress({ measurements: [weight] });
    await press('All values');
    await press(/80 kg/);
    await typeText('Value', '79.4');
    await press('Save value');

    expect((await app.readStoredTables()).measurements.records).toEqual([
      { ...weight, value: 79.4 },
    ]);
  });

  test('a weight from the health app cannot be edited', async () => {
    await openProgress({ measurements: [{ ...weight, healthSampleId: 'sample-1' }] });
    await press('All values');
    await press(/From the health app/);

    expect(screen.queryByLabelText('Value')).toBeNull();
  });

  test('a weight from the health app can be deleted', async () => {
    const app = await openProgress({ measurements: [{ ...weight, healthSampleId: 'sample-1' }] });
    await press('All values');
    await press(/From the health app/);
    await press('Delete value');
    await press('Delete');
    expect((await app.readStoredTables()).measurements.records).toEqual([]);
  });
});
