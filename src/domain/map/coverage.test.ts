import {
  buildPastSession,
  buildTreatedPoints,
  LEFT_THIGH,
  RIGHT_THIGH,
} from '@tests/support/sitePointFixtures';

import type { Session } from '../records/session';

import { calculateCoverage } from './coverage';

function getLeftThighCoverage(...sessions: Session[]) {
  return calculateCoverage(buildTreatedPoints(...sessions)).get('thigh:left');
}

test('a site has its latest age and its counts', () => {
  const coverage = getLeftThighCoverage(
    buildPastSession(9, [LEFT_THIGH, LEFT_THIGH]),
    buildPastSession(4, [LEFT_THIGH]),
    buildPastSession(1, [RIGHT_THIGH]),
  );
  expect(coverage).toMatchObject({ latest: { ageDays: 4 }, sessionCount: 2, pointCount: 3 });
});

test('doses of one substance sum across mass units without binary error', () => {
  const coverage = getLeftThighCoverage(
    buildPastSession(2, [LEFT_THIGH], { dose: 200, doseUnit: 'mcg', substance: 'BPC-157' }),
    buildPastSession(1, [LEFT_THIGH], { dose: 0.1, doseUnit: 'mg', substance: 'bpc-157' }),
  );
  expect(coverage?.doseTotals).toMatchObject([{ amount: 0.3, unit: 'mg' }]);
});

test('doses of different substances stay separate', () => {
  const coverage = getLeftThighCoverage(
    buildPastSession(2, [LEFT_THIGH], { dose: 5, substance: 'Tirzepatide' }),
    buildPastSession(1, [LEFT_THIGH], { dose: 50, substance: 'Testosterone' }),
  );
  expect(coverage?.doseTotals).toMatchObject([{ amount: 50 }, { amount: 5 }]);
});

test('doses in units that do not convert stay separate', () => {
  const coverage = getLeftThighCoverage(
    buildPastSession(2, [LEFT_THIGH], { dose: 2, doseUnit: 'IU' }),
    buildPastSession(1, [LEFT_THIGH], { dose: 1, doseUnit: 'mg' }),
  );
  expect(coverage?.doseTotals).toMatchObject([{ unit: 'mg' }, { unit: 'IU' }]);
});

test('a session in two sites contributes only the doses of the points in each', () => {
  const points = [
    { ...LEFT_THIGH, dose: 2 },
    { ...RIGHT_THIGH, dose: 3 },
  ];
  const coverage = getLeftThighCoverage(buildPastSession(1, points, { dose: 5 }));
  expect(coverage?.doseTotals).toMatchObject([{ amount: 2 }]);
});

test('a session dose that is spread over two sites is unknown in each', () => {
  const coverage = getLeftThighCoverage(
    buildPastSession(1, [LEFT_THIGH, RIGHT_THIGH], { dose: 5 }),
  );
  expect(coverage).toMatchObject({ doseTotals: [], hasUnknownDoses: true });
});
