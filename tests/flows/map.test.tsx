import { screen } from '@testing-library/react-native';

import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import type { Session } from '@/domain/records/session';
import { openTab, press } from '@tests/support/interactions';
import { tapFace } from '@tests/support/mapInteractions';
import { renderApp } from '@tests/support/renderApp';
import { buildPastSession, LEFT_THIGH, RIGHT_FOREHEAD } from '@tests/support/sitePointFixtures';

function buildToxinSession(ageDays: number): Session {
  return buildPastSession(ageDays, [{ ...RIGHT_FOREHEAD, dose: 2 }], {
    treatmentTypeId: BUILTIN_TYPES.muscleRelaxant.id,
    area: 'face',
    dose: 2,
    doseUnit: 'units',
  });
}

async function openMap(...sessions: Session[]) {
  await renderApp({ records: { sessions } });
  await openTab('Map');
}

test('an empty map offers to log a session', async () => {
  await openMap();

  expect(screen.getByRole('button', { name: /^No points in the last 90 days/ })).toBeOnTheScreen();
});

test('the map opens on the view of the newest point', async () => {
  await openMap(buildToxinSession(3), buildPastSession(1, [LEFT_THIGH]));

  expect(screen.getByRole('radio', { name: 'Body front' })).toBeChecked();
});

test('the map zooms out when a point beyond the torso enters the time window', async () => {
  const calfPoint = { ...LEFT_THIGH, y: 0.8 };
  await openMap(buildPastSession(1, [LEFT_THIGH]), buildPastSession(120, [calfPoint]));
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();

  await press(/^Time window/);
  await press('365 days', 'radio');

  expect(screen.queryByRole('button', { name: 'Zoom out' })).toBeNull();
});

test('a tap on a point shows its dose and date', async () => {
  await openMap(buildToxinSession(3));
  await tapFace(0.6, 0.25);

  expect(screen.getByText('Right forehead · 2 units')).toBeOnTheScreen();
  expect(screen.getByText('Muscle relaxant · 8 Jan, 3 days ago')).toBeOnTheScreen();
});

test('a selected point links to its session', async () => {
  await openMap(buildToxinSession(3));
  await tapFace(0.6, 0.25);
  await press(/^Right forehead/);

  expect(screen.getByLabelText('Face map of this session')).toBeOnTheScreen();
});

test('overlapping points give a list', async () => {
  await openMap(...[3, 20, 40, 60].map(buildToxinSession));
  await tapFace(0.6, 0.25);
  await press('All 4 points here');

  expect(screen.getAllByRole('button', { name: /^Right forehead/ })).toHaveLength(4);
});

test('a shorter time window removes older points', async () => {
  await openMap(buildToxinSession(3), buildToxinSession(60));
  await press(/^Time window/);
  await press('30 days', 'radio');

  expect(screen.getByLabelText(/^Face map, 1 point\./)).toBeOnTheScreen();
});

test('the treatment filter removes other treatments', async () => {
  await openMap(buildToxinSession(3), buildPastSession(5, [RIGHT_FOREHEAD]));
  await press(/^Treatment, /);
  await press('Peptide', 'radio');

  expect(screen.getByLabelText(/^Face map, 1 point\./)).toBeOnTheScreen();
});

test('coverage compares the left and right of a zone', async () => {
  await openMap(buildToxinSession(3), buildToxinSession(60));
  await press(/^Coverage/);

  expect(screen.getByLabelText('Left forehead, not treated')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Right forehead, 3 days ago, 2 sessions, 4 units · Muscle relaxant'),
  ).toBeOnTheScreen();
});
