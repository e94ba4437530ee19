import { screen } from '@testing-library/react-native';

import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import type { Session } from '@/domain/records/session';
import { press, typeText } from '@tests/support/interactions';
import { openPickMode, tapFace } from '@tests/support/mapInteractions';
import { renderApp } from '@tests/support/renderApp';
import { saveSession } from '@tests/support/sessionForm';
import { buildPastSession, LEFT_THIGH, RIGHT_THIGH } from '@tests/support/sitePointFixtures';

const DOSE_LABEL = 'Dose at this point';
const TOXIN = {
  treatmentTypeId: BUILTIN_TYPES.muscleRelaxant.id,
  area: 'face',
  doseUnit: 'units',
} as const;

/** One side of a symmetric 20-point pattern. */
const FIRST_POSITION = [0.55, 0.22] as const;
const OTHER_POSITIONS = [
  [0.65, 0.25],
  [0.55, 0.3],
  [0.71, 0.42],
  [0.54, 0.38],
  [0.71, 0.48],
  [0.63, 0.35],
  [0.69, 0.62],
  [0.54, 0.76],
  [0.6, 0.7],
] as const;

/** Performs and counts taps. Typing is not counted, but the tap that focuses a field is. */
function createTapCounter() {
  const counter = {
    tapCount: 0,
    press: (name: string | RegExp, role?: string) => countTap(press(name, role)),
    tapFace: (x: number, y: number) => countTap(tapFace(x, y)),
    focusAndType: (label: string, text: string) => countTap(typeText(label, text)),
  };
  function countTap(interaction: Promise<void>) {
    counter.tapCount += 1;
    return interaction;
  }
  return counter;
}

async function startSession(treatmentName: string, sessions: Session[] = []) {
  const app = await renderApp({ records: { sessions } });
  await openPickMode(treatmentName);
  return app;
}

test('a symmetric 20-point pattern takes 14 taps the first time', async () => {
  const app = await startSession('Muscle relaxant');
  const user = createTapCounter();

  await user.press('Mirror', 'checkbox');
  await user.tapFace(...FIRST_POSITION);
  await user.focusAndType(DOSE_LABEL, '2');
  await user.press('Same dose for the next points');
  for (const [x, y] of OTHER_POSITIONS) await user.tapFace(x, y);
  await user.press('Done');

  const session = await saveSession(app);
  expect(user.tapCount).toBe(14);
  expect(session?.points.map(({ dose }) => dose)).toEqual(Array(20).fill(2));
  expect(session).toMatchObject({ dose: 40, doseUnit: 'units' });
});

test('repeating a 20-point pattern takes 2 taps', async () => {
  const pattern = [FIRST_POSITION, ...OTHER_POSITIONS].flatMap(([x, y]) => [
    { x, y, dose: 2 },
    { x: 1 - x, y, dose: 2 },
  ]);
  const app = await startSession('Muscle relaxant', [
    buildPastSession(90, pattern, { ...TOXIN, dose: 40 }),
  ]);
  const user = createTapCounter();

  await user.press(/^Repeat last session/);
  await user.press('Done');

  const session = await saveSession(app);
  expect(user.tapCount).toBe(2);
  expect(session).toMatchObject({
    id: expect.not.stringMatching('session-90') as string,
    dose: 40,
    points: pattern,
  });
});

test('the running total adds the offered dose of a second point', async () => {
  await startSession('Muscle relaxant');
  await tapFace(0.6, 0.25);
  await typeText(DOSE_LABEL, '2.5');
  await tapFace(0.4, 0.25);

  expect(screen.getByText('2 points · 5 units')).toBeOnTheScreen();
});

test('an invalid dose keeps pick mode open with its error', async () => {
  await startSession('Muscle relaxant');
  await tapFace(0.6, 0.25);
  await typeText(DOSE_LABEL, '5,000');
  await press('Done');

  expect(screen.getByRole('button', { name: 'Use 5000' })).toBeOnTheScreen();
});

test('closing pick mode with new points asks before discarding them', async () => {
  await startSession('Muscle relaxant');
  await tapFace(0.6, 0.25);
  await press('Close');

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('the zone list adds a point without a touch on the map', async () => {
  const app = await startSession('GLP-1');
  await press('Zone list');
  await press('Left thigh');
  await press('Done');

  expect((await saveSession(app))?.points).toMatchObject([
    { view: 'body_front', x: 0.4475, y: 0.6 },
  ]);
});

test('the point list deletes a point without a touch on the map', async () => {
  await startSession('Muscle relaxant');
  await tapFace(0.6, 0.25);
  await tapFace(0.35, 0.56);
  await press(/^Total/);
  await press('Right forehead', 'radio');
  await press('Delete point');
  await press('Done');

  expect(screen.getByRole('button', { name: 'Sites, Left cheek, 1 point' })).toBeOnTheScreen();
});

test('a renamed point keeps its name', async () => {
  const app = await startSession('Muscle relaxant');
  await tapFace(0.6, 0.25);
  await press('Rename point');
  await typeText('Name', 'Frontalis, high');
  await press('Save name');
  await press('Done');

  expect((await saveSession(app))?.points).toMatchObject([{ label: 'Frontalis, high' }]);
});

test('microneedling marks whole zones', async () => {
  const app = await startSession('Microneedling');
  await tapFace(0.35, 0.56);
  await press('Done');

  expect((await saveSession(app))?.points).toMatchObject([
    { x: 0.355, y: 0.565, coversZone: true },
  ]);
});

test('the session form names the least recent site', async () => {
  await startSession('Peptide', [
    buildPastSession(21, [LEFT_THIGH]),
    buildPastSession(7, [RIGHT_THIGH]),
  ]);
  await press('Done');

  expect(
    screen.getByRole('button', { name: 'Sites, Least recent site: left thigh, 21 days' }),
  ).toBeOnTheScreen();
});
