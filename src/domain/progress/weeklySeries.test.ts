import {
  calculateAdherence,
  calculateWeeklyAdherence,
  countPerWeek,
  toWeekRange,
  type ItemOutcome,
} from './weeklySeries';

/** 11 January 2027. */
const MONDAY = 20_829;
const THREE_WEEKS = { startDay: MONDAY, endDay: MONDAY + 21 };

function buildOutcomes(count: number, status: ItemOutcome['status'], day = MONDAY): ItemOutcome[] {
  return Array.from({ length: count }, () => ({ day, status }));
}

test('toWeekRange widens both ends to whole weeks', () => {
  expect(toWeekRange({ startDay: MONDAY + 3, endDay: MONDAY + 15 }, 1)).toEqual(THREE_WEEKS);
});

test('toWeekRange keeps a range of whole weeks', () => {
  expect(toWeekRange(THREE_WEEKS, 1)).toEqual(THREE_WEEKS);
});

test('countPerWeek includes empty weeks and ignores days outside the range', () => {
  const days = [MONDAY - 1, MONDAY, MONDAY + 6, MONDAY + 14, MONDAY + 21];

  expect(countPerWeek(days, THREE_WEEKS).map((point) => point.value)).toEqual([2, 0, 1]);
});

test('skipped and missed items both lower adherence', () => {
  const outcomes = [
    ...buildOutcomes(2, 'logged'),
    ...buildOutcomes(1, 'skipped'),
    ...buildOutcomes(1, 'missed'),
  ];

  expect(calculateAdherence(outcomes)).toEqual({
    loggedCount: 2,
    skippedCount: 1,
    missedCount: 1,
    percent: 50,
  });
});

test('one missed item in 1,000 is not shown as 100%', () => {
  const outcomes = [...buildOutcomes(999, 'logged'), ...buildOutcomes(1, 'missed')];

  expect(calculateAdherence(outcomes)?.percent).toBe(99);
});

test('a week with nothing scheduled has no adherence', () => {
  const outcomes = [...buildOutcomes(1, 'logged'), ...buildOutcomes(1, 'missed', MONDAY + 14)];

  expect(calculateWeeklyAdherence(outcomes, THREE_WEEKS)).toEqual([
    { day: MONDAY + 3.5, value: 100 },
    { day: MONDAY + 17.5, value: 0 },
  ]);
});
