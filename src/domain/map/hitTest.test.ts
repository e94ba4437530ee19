import {
  buildPastSession,
  buildTreatedPoints,
  LEFT_CHEEK,
  RIGHT_CHEEK,
} from '@tests/support/sitePointFixtures';

import { findTappedMarker } from './hitTest';
import { getMarkers } from './markers';

const TREATED_POINTS = buildTreatedPoints(
  buildPastSession(1, [{ x: 0.6 }]),
  buildPastSession(2, [{ x: 0.61 }]),
  buildPastSession(3, [{ x: 0.56 }]),
  buildPastSession(4, [{ ...LEFT_CHEEK, coversZone: true }]),
);

function getHitAges(x: number, y: number) {
  const marker = findTappedMarker(getMarkers(TREATED_POINTS, 0.02), { view: 'face', x, y }, 0.06);
  return marker?.members.map(({ ageDays }) => ageDays);
}

test('a tap finds the nearest point only', () => {
  expect(getHitAges(0.57, 0.25)).toEqual([3]);
});

test('a tap lists overlapping points, newest first', () => {
  expect(getHitAges(0.62, 0.25)).toEqual([1, 2]);
});

test('a tap beyond the touch radius finds nothing', () => {
  expect(getHitAges(0.6, 0.32)).toBeUndefined();
});

test('a tap anywhere in a marked zone finds the mark', () => {
  expect(getHitAges(0.43, 0.52)).toEqual([4]);
});

test('a tap on the other side of a marked zone finds nothing', () => {
  expect(getHitAges(RIGHT_CHEEK.x, RIGHT_CHEEK.y)).toBeUndefined();
});
