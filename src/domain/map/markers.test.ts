import { buildPastSession, buildTreatedPoints, LEFT_CHEEK } from '@tests/support/sitePointFixtures';

import { getMarkers } from './markers';
import type { TreatedPoint } from './treatedPoints';

const CLOSE_POINTS = buildTreatedPoints(
  buildPastSession(40, [{ x: 0.595 }]),
  buildPastSession(1, [{ x: 0.605 }]),
);

function getVisibleAges(treatedPoints: TreatedPoint[], spacing: number) {
  return getMarkers(treatedPoints, spacing).map(({ ageDays }) => ageDays);
}

test('a newer point hides an older one in the next grid cell', () => {
  expect(getVisibleAges(CLOSE_POINTS, 0.02)).toEqual([1]);
});

test('a smaller spacing reveals the older point', () => {
  expect(getVisibleAges(CLOSE_POINTS, 0.005)).toEqual([1, 40]);
});

test('only the newest mark of a zone is visible', () => {
  const zoneMark = { ...LEFT_CHEEK, coversZone: true };
  const marks = buildTreatedPoints(
    buildPastSession(35, [zoneMark]),
    buildPastSession(5, [zoneMark]),
  );
  expect(getVisibleAges(marks, 0.02)).toEqual([5]);
});

test('10,000 points in a square of side 0.1 need at most 36 markers', () => {
  const sessions = Array.from({ length: 100 }, (_, row) => {
    const points = Array.from({ length: 100 }, (_, column) => ({
      x: 0.45 + column / 1000,
      y: 0.2 + row / 1000,
    }));
    return buildPastSession(row, points);
  });
  expect(getVisibleAges(buildTreatedPoints(...sessions), 0.02).length).toBeLessThanOrEqual(36);
});
