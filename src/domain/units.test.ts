import { convertAmount } from './units';

test.each([
  [250, 'mcg', 'mg', 0.25],
  [1.005, 'mg', 'mcg', 1005],
  [0.07, 'g', 'mg', 70],
  [1, 'mcg', 'g', 0.000001],
  [5000, 'IU', 'IU', 5000],
] as const)('converts %d %s to %s', (amount, sourceUnit, targetUnit, expectedAmount) => {
  expect(convertAmount(amount, sourceUnit, targetUnit)).toBe(expectedAmount);
});

test.each([
  ['IU', 'mg'],
  ['mcg', 'units'],
  ['IU', 'units'],
  ['mL', 'mg'],
] as const)('never converts %s to %s', (sourceUnit, targetUnit) => {
  expect(convertAmount(1, sourceUnit, targetUnit)).toBeUndefined();
});
