import { buildPoint } from '@tests/support/sitePointFixtures';

import { convertPointDoses, sumPointDoses } from './pointDoses';

test('point doses sum without binary error', () => {
  expect(sumPointDoses([buildPoint({ dose: 0.1 }), buildPoint({ dose: 0.2 }), buildPoint()])).toBe(
    0.3,
  );
});

test('points without a dose have no sum', () => {
  expect(sumPointDoses([buildPoint()])).toBeUndefined();
});

test('a dose converts between mass units', () => {
  expect(convertPointDoses([buildPoint({ dose: 0.25 })], 'mg', 'mcg')[0]?.dose).toBe(250);
});

test('a dose that does not convert is dropped', () => {
  expect(convertPointDoses([buildPoint({ dose: 4 })], 'units', 'mg')).toEqual([buildPoint()]);
});
