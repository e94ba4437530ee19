import fc from 'fast-check';

import { epochDayToDate } from '../localDate';
import {
  downsamplePoints,
  findNearestPointIndex,
  getDayRange,
  getValueExtent,
  getWeekStartDay,
} from './chartRange';

/** Monday 11 January 2027. */
const TODAY = 20_829;

test.each([
  ['month', 1000, '2026-12-13'],
  ['all', 1000, '2024-04-16'],
  ['year', 20, '2026-12-22'],
  ['year', 0, '2027-01-05'],
] as const)('the %s range with %d days of records starts on %s', (preset, dayCount, expected) => {
  const { startDay } = getDayRange(preset, TODAY, TODAY - dayCount);

  expect(epochDayToDate(startDay)).toBe(expected);
});

test.each([
  [0, '2027-01-10'],
  [1, '2027-01-11'],
  [6, '2027-01-09'],
])('with first weekday %d, the week starts on %s', (firstWeekday, expectedDate) => {
  expect(epochDayToDate(getWeekStartDay(TODAY + 0.9, firstWeekday))).toBe(expectedDate);
});

test.each([
  [0, 0],
  [14, 0],
  [16, 1],
  [99, 1],
])('the point nearest to day %d has index %d', (day, expectedIndex) => {
  const points = [10, 20].map((pointDay) => ({ day: pointDay, value: 1 }));

  expect(findNearestPointIndex(points, day)).toBe(expectedIndex);
});

describe('downsamplePoints', () => {
  const range = { startDay: 0, endDay: 5000 };
  const toPoints = (values: number[]) => values.map((value, day) => ({ day, value }));

  test('keeps at most four points per column', () => {
    const points = toPoints(Array.from({ length: 5000 }, (_, index) => Math.sin(index)));

    expect(downsamplePoints(points, range, 100).length).toBeLessThanOrEqual(400);
  });

  test('keeps the lowest and the highest value', () => {
    fc.assert(
      fc.property(fc.array(fc.integer(), { minLength: 20, maxLength: 200 }), (values) => {
        const points = toPoints(values);

        expect(getValueExtent(downsamplePoints(points, range, 5))).toEqual(getValueExtent(points));
      }),
      { seed: 5, numRuns: 50 },
    );
  });
});
