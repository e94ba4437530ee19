import { buildSession, buildVial, NOW } from '@tests/support/records';

import { DAY_MS, epochDayToDate } from '../localDate';
import type { Session } from '../records/session';
import type { SessionInput } from '../session';
import {
  chooseDefaultSeries,
  countSideEffects,
  createDoseSeries,
  createSideEffectMarkers,
} from './doseSeries';

function buildDailySessions(inputs: Partial<SessionInput>[]): Session[] {
  return inputs.map((input, index) =>
    buildSession({ substance: 'BPC-157', occurredAt: NOW + index * DAY_MS, ...input }),
  );
}

function summarizeSeries(sessions: Session[]) {
  return createDoseSeries(sessions, () => 'Fallback').map(({ substance, unit, points }) => [
    substance,
    unit,
    points.map((point) => point.value),
  ]);
}

test('mg and mcg share one series in the unit of the latest dose', () => {
  const sessions = buildDailySessions([
    { dose: 350, doseUnit: 'mcg' },
    { dose: 0.5, doseUnit: 'mg' },
  ]);

  expect(summarizeSeries(sessions)).toEqual([['BPC-157', 'mg', [0.35, 0.5]]]);
});

test('incompatible units never share a series', () => {
  const sessions = buildDailySessions([
    { dose: 1, doseUnit: 'mg' },
    { dose: 2, doseUnit: 'IU' },
    { dose: 3, doseUnit: 'units' },
  ]);

  expect(summarizeSeries(sessions)).toEqual([
    ['BPC-157', 'units', [3]],
    ['BPC-157', 'IU', [2]],
    ['BPC-157', 'mg', [1]],
  ]);
});

test('substance names match regardless of case', () => {
  const sessions = buildDailySessions([{ dose: 1, substance: 'bpc-157' }, { dose: 2 }]);

  expect(summarizeSeries(sessions)).toEqual([['BPC-157', 'mg', [1, 2]]]);
});

test('a dose without a substance takes the fallback name', () => {
  expect(summarizeSeries([buildSession({ dose: 1 })])).toEqual([['Fallback', 'mg', [1]]]);
});

test('a session without a dose has no series', () => {
  expect(summarizeSeries([buildSession()])).toEqual([]);
});

test('waste is not charted', () => {
  const vial = buildVial({ substance: 'Testosterone', amount: 400, diluentMl: 2 });

  expect(summarizeSeries([buildSession({ dose: 50, wasteMl: 0.05 }, vial)])).toEqual([
    ['Testosterone', 'mg', [50]],
  ]);
});

test.each([
  [500, { kind: 'total' }],
  [100, { kind: 'component', substance: 'TB-500' }],
] as const)('%d mcg of a blend with basis %j is charted per component', (dose, doseBasis) => {
  const components = [
    { substance: 'BPC-157', amount: 8 },
    { substance: 'TB-500', amount: 2 },
  ];
  const vial = buildVial({ amount: 10, components });

  expect(summarizeSeries([buildSession({ dose, doseUnit: 'mcg', doseBasis }, vial)])).toEqual([
    ['BPC-157', 'mcg', [400]],
    ['TB-500', 'mcg', [100]],
  ]);
});

test('a dose stays on the calendar day on which it happened', () => {
  const occurredAt = Date.parse('2027-01-10T20:00:00Z');
  const session = buildSession({ dose: 1, occurredAt, utcOffsetMinutes: 540 });

  const [series] = createDoseSeries([session], () => '');

  expect(series?.points.map((point) => epochDayToDate(point.day))).toEqual(['2027-01-11']);
});

test('the default series is one whose dose changes', () => {
  const sessions = buildDailySessions([{ dose: 1 }, { dose: 2 }, { dose: 9, substance: 'Zinc' }]);

  expect(chooseDefaultSeries(createDoseSeries(sessions, () => ''))?.substance).toBe('BPC-157');
});

test('side effects are counted per session, the most frequent first', () => {
  const sessions = buildDailySessions([
    { sideEffects: ['Fatigue', 'Nausea'] },
    { sideEffects: [] },
    { sideEffects: ['Nausea'] },
  ]);

  expect(countSideEffects(createSideEffectMarkers(sessions))).toEqual([
    { name: 'Nausea', sessionCount: 2 },
    { name: 'Fatigue', sessionCount: 1 },
  ]);
});
