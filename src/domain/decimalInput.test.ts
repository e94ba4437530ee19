import fc from 'fast-check';

import { formatDecimalInput, getAmbiguousValues, parseDecimalInput } from './decimalInput';

describe.each(['.', ','] as const)('with the decimal separator "%s"', (separator) => {
  test.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    [' 1.50 ', 1.5],
    ['.25', 0.25],
    ['0.250', 0.25],
    ['0,125', 0.125],
    ['5.', 5],
    ['5000', 5000],
    ['1.2500', 1.25],
  ])('parses "%s" as %d', (text, expectedValue) => {
    expect(parseDecimalInput(text, separator)).toEqual({ value: expectedValue });
  });

  test.each(['5,000', '5.000', '1.250', '12,500'])('reports "%s" as ambiguous', (text) => {
    expect(parseDecimalInput(text, separator)).toEqual({ error: 'ambiguous' });
  });

  test.each(['2mg', '1.2.3', '1e3', '-1', '+1', '.', '1 000', '1,000.5', '0x10', 'Infinity'])(
    'reports "%s" as invalid',
    (text) => {
      expect(parseDecimalInput(text, separator)).toEqual({ error: 'invalid' });
    },
  );

  test('rejects more digits than a number holds', () => {
    expect(parseDecimalInput('1.0000000000000001', separator)).toEqual({ error: 'invalid' });
  });

  test('reports whitespace as empty', () => {
    expect(parseDecimalInput('  ', separator)).toEqual({ error: 'empty' });
  });

  test('parses every formatted value back to itself', () => {
    fc.assert(
      fc.property(fc.nat(999_999_999), fc.nat(9), (digits, decimalCount) => {
        const value = Number(`${digits}e-${decimalCount}`);
        const text = formatDecimalInput(value, separator);
        expect(parseDecimalInput(text, separator)).toEqual({ value });
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test("three decimals are accepted after the locale's separator", () => {
  expect(parseDecimalInput('1,125', ',')).toEqual({ value: 1.125 });
});

test('three decimals are ambiguous after the other separator', () => {
  expect(parseDecimalInput('1,125', '.')).toEqual({ error: 'ambiguous' });
});

test.each(['5,000', '5.000'])('"%s" has a decimal and a grouped value', (text) => {
  expect(getAmbiguousValues(text)).toEqual({ decimalValue: 5, groupedValue: 5000 });
});
