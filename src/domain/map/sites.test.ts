import fc from 'fast-check';

import { buildPoint, LEFT_CHEEK, LEFT_THIGH, RIGHT_CHEEK } from '@tests/support/sitePointFixtures';

import { SITE_VIEWS } from '../records/sitePoint';

import {
  describeSites,
  getAnchorPosition,
  getPointLabel,
  getSite,
  isOnFigure,
  mirrorPosition,
} from './sites';
import { ZONE_SHAPES } from './zones';

describe('getPointLabel', () => {
  test.each([
    ['face', 0.64, 0.27, 'Right forehead'],
    ['face', 0.5, 0.25, 'Centre forehead'],
    ['face', 0.46, 0.36, 'Glabella'],
    ['face', 0.283, 0.45, 'Left crow’s feet'],
    ['face', 0.53, 0.68, 'Lips'],
    ['face', 0.31, 0.62, 'Left masseter'],
    ['body_front', 0.47, 0.41, 'Left upper abdomen'],
    ['body_front', 0.53, 0.42, 'Right lower abdomen'],
    ['body_front', 0.45, 0.6, 'Left thigh'],
    ['body_back', 0.46, 0.5, 'Left glute'],
    ['body_back', 0.575, 0.47, 'Right ventrogluteal'],
  ] as const)('%s at %d, %d is %s', (view, x, y, expectedLabel) => {
    expect(getPointLabel({ view, x, y })).toBe(expectedLabel);
  });

  test('a stored label replaces the default', () => {
    expect(getPointLabel({ ...LEFT_THIGH, label: 'Old scar' })).toBe('Old scar');
  });

  test('a point beside the figure takes the nearest zone', () => {
    expect(getPointLabel({ view: 'body_front', x: 0.1, y: 0.55 })).toBe('Left hand');
  });
});

describe('zones', () => {
  test.each(SITE_VIEWS)('each anchor of %s lies in its own zone', (view) => {
    const shapes = ZONE_SHAPES[view];
    const anchors = shapes.map((shape) => getAnchorPosition(view, shape, 'left'));
    expect(anchors.filter((anchor) => !isOnFigure(anchor))).toEqual([]);
    expect(anchors.map((anchor) => getSite(anchor).zoneId)).toEqual(
      shapes.map(({ zoneId }) => zoneId),
    );
  });

  test.each([
    ['face', { min: 0.35, max: 0.65 }, { min: 0.08, max: 0.99 }],
    ['face', { min: 0.24, max: 0.76 }, { min: 0.25, max: 0.52 }],
    ['body_front', { min: 0.42, max: 0.58 }, { min: 0.2, max: 0.52 }],
    ['body_back', { min: 0.42, max: 0.58 }, { min: 0.2, max: 0.53 }],
  ] as const)('%s has no gap between zones in x %j, y %j', (view, xRange, yRange) => {
    const gaps = [];
    for (let x: number = xRange.min; x <= xRange.max; x += 0.0031) {
      for (let y: number = yRange.min; y <= yRange.max; y += 0.0031) {
        if (!isOnFigure({ view, x, y })) gaps.push({ x, y });
      }
    }
    expect(gaps).toEqual([]);
  });

  test('the background is not on the figure', () => {
    expect(isOnFigure({ view: 'face', x: 0.05, y: 0.5 })).toBe(false);
  });

  test('a position and its mirror image are in the same zone', () => {
    const coordinate = fc.nat(10_000).map((value) => value / 10_000);
    const positions = fc.record({
      view: fc.constantFrom(...SITE_VIEWS),
      x: coordinate,
      y: coordinate,
    });
    fc.assert(
      fc.property(positions, (position) => {
        expect(getSite(mirrorPosition(position)).zoneId).toBe(getSite(position).zoneId);
      }),
      { seed: 1 },
    );
  });
});

describe('describeSites', () => {
  test('names the side of a zone with points on one side', () => {
    expect(describeSites([buildPoint(LEFT_THIGH), buildPoint(LEFT_THIGH)])).toBe('Left thigh');
  });

  test('omits the side of a zone with points on both sides', () => {
    const points = [
      buildPoint(LEFT_CHEEK),
      buildPoint(RIGHT_CHEEK),
      buildPoint(LEFT_CHEEK),
      buildPoint(),
    ];
    expect(describeSites(points)).toBe('Cheek, right forehead');
  });

  test('counts the zones beyond the limit', () => {
    const points = [buildPoint(), buildPoint(LEFT_CHEEK), buildPoint(LEFT_THIGH)];
    expect(describeSites(points, 1)).toBe('Right forehead and 2 more');
  });
});
