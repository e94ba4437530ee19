import { buildPastSession, buildTreatedPoints } from '@tests/support/sitePointFixtures';

import { toTimestamp } from '../localDate';

import { getAgeBand, getPointDose, listTreatedPoints } from './treatedPoints';

test.each([
  [0, 'recent'],
  [6, 'recent'],
  [7, 'intermediate'],
  [29, 'intermediate'],
  [30, 'old'],
])('a point that is %d days old is %s', (ageDays, expectedBand) => {
  expect(getAgeBand(ageDays)).toBe(expectedBand);
});

test('age counts calendar days, not periods of 24 hours', () => {
  const session = buildPastSession(7, [{}]);
  const [treatedPoint] = listTreatedPoints([session], toTimestamp('2027-01-11', '00:01'));
  expect(treatedPoint?.ageDays).toBe(7);
});

test('a session keeps the calendar day of its own time zone', () => {
  const occurredAt = Date.parse('2027-01-08T23:00:00Z');
  const session = buildPastSession(0, [{}], { occurredAt, utcOffsetMinutes: 540 });
  expect(buildTreatedPoints(session)[0]?.ageDays).toBe(2);
});

test('the only point of a session has the session dose', () => {
  const treatedPoints = buildTreatedPoints(buildPastSession(1, [{}], { dose: 5 }));
  expect(treatedPoints.map(getPointDose)).toEqual([5]);
});

test('the session dose is not divided between several points', () => {
  const treatedPoints = buildTreatedPoints(buildPastSession(1, [{}, {}], { dose: 5 }));
  expect(treatedPoints.map(getPointDose)).toEqual([undefined, undefined]);
});
