import type { LocalePreferences } from '@/services/locale/Locale';

import { createFormatter } from './createFormatter';

const BRITISH: LocalePreferences = {
  languageTag: 'en-GB',
  decimalSeparator: '.',
  uses24HourClock: true,
  firstWeekday: 1,
  timeZone: 'Europe/London',
};
const british = createFormatter(BRITISH);
const american = createFormatter({ ...BRITISH, languageTag: 'en-US', uses24HourClock: false });
const german = createFormatter({ ...BRITISH, languageTag: 'de-DE', decimalSeparator: ',' });
const TODAY = '2027-01-11';

describe('numbers', () => {
  test.each([
    [0.125, '0.125'],
    [0.000125, '0.000125'],
    [1234.5678, '1234.5678'],
  ])('%d keeps every digit', (value, expected) => {
    expect(british.formatNumber(value)).toBe(expected);
  });

  test.each([
    [0.1 + 0.2, '0.3'],
    [4.499999999999999, '4.5'],
    [0.999999999999999, '1'],
  ])('%d loses its floating-point residue', (value, expected) => {
    expect(british.formatNumber(value)).toBe(expected);
  });

  test.each([
    [1 / 6, '≈0.1667'],
    [10000 / 3, '≈3333.33'],
    [0.000000123456, '≈0.0000001235'],
  ])('%d is marked as approximate when shortened', (value, expected) => {
    expect(british.formatNumber(value)).toBe(expected);
  });

  test('a tiny value is neither zero nor in exponent notation', () => {
    expect(british.formatNumber(1e-7)).toBe('0.0000001');
  });

  test.each([
    [5000, '5000'],
    [50000, '50\u202f000'],
    [1250000.5, '1\u202f250\u202f000,5'],
  ])('%d has no grouping that resembles a decimal separator', (value, expected) => {
    expect(german.formatNumber(value)).toBe(expected);
  });

  test('input text is not grouped', () => {
    expect(german.formatInput(50000.25)).toBe('50000,25');
  });

  test('explicit rounding is half up in decimal', () => {
    expect(british.formatRounded(0.175, 2)).toBe('0.18');
  });

  test.each([
    [250, 'mcg', '250 mcg'],
    [1, 'units', '1 unit'],
    [0.5, 'units', '0.5 units'],
    [undefined, 'none', ''],
  ] as const)('a dose of %s %s reads "%s"', (dose, unit, expected) => {
    expect(british.formatDose(dose, unit)).toBe(expected);
  });

  test.each([
    [0.1, '0.10 mL'],
    [2, '2.00 mL'],
    [0.175, '0.175 mL'],
  ])('a volume of %d has at least two decimals', (volumeMl, expected) => {
    expect(british.formatVolume(volumeMl)).toBe(expected);
  });
});

describe('dates and times', () => {
  test.each([
    ['2027-01-11', 'Today'],
    ['2027-01-10', 'Yesterday'],
    ['2027-01-08', 'Friday 8 January'],
  ])('the heading of %s is %s', (date, expected) => {
    expect(british.formatDayHeading(date, TODAY)).toBe(expected);
  });

  test('a date in another year includes the year', () => {
    expect(british.formatDate('2026-12-26', TODAY)).toBe('26 Dec 2026');
  });

  test('the order of day and month follows an English locale', () => {
    expect(american.formatDate('2027-01-08', TODAY)).toBe('Jan 8');
  });

  test('month names stay English in another language', () => {
    expect(german.formatMonth('2027-03-01')).toBe('March 2027');
  });

  test.each([
    ['00:05', '12:05 AM'],
    ['12:00', '12:00 PM'],
    ['20:04', '8:04 PM'],
  ])('%s is %s on a 12-hour clock', (time, expected) => {
    expect(american.formatTimeOfDay(time)).toBe(expected);
  });

  test('an instant is shown in the given UTC offset', () => {
    expect(british.formatDateTime(Date.parse('2027-01-09T04:30Z'), TODAY, -300)).toBe(
      '8 Jan, 23:30',
    );
  });

  test.each([
    ['2027-01-08', '3 days ago'],
    ['2027-01-10', 'yesterday'],
    ['2027-01-25', 'in 14 days'],
  ])('%s is %s', (date, expected) => {
    expect(british.formatRelativeDay(date, TODAY)).toBe(expected);
  });
});
