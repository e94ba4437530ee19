import type { Measurement, WeightUnit } from '../records/measurement';
import { createMeasurementSeries, getDisplayValue } from './measurementSeries';

const COMMON_FIELDS = { id: 'measurement-1', measuredAt: 0, utcOffsetMinutes: 0, updatedAt: 0 };

function buildWeight(value: number, unit: WeightUnit): Measurement {
  return { ...COMMON_FIELDS, kind: 'weight', value, unit };
}

function buildCustomValue(name: string, unit: string): Measurement {
  return { ...COMMON_FIELDS, kind: 'custom', value: 1, name, unit };
}

function summarizeSeries(measurements: Measurement[]) {
  return createMeasurementSeries(measurements, 'kg').map((series) => [
    series.name,
    series.unit,
    series.measurements.length,
  ]);
}

test.each([
  [80.25, 'kg', 'kg', 80.25],
  [80, 'kg', 'lb', 176.4],
  [180, 'lb', 'kg', 81.6],
] as const)('%d %s is shown in %s as %d', (value, unit, displayUnit, expectedValue) => {
  expect(getDisplayValue(buildWeight(value, unit), displayUnit)).toBe(expectedValue);
});

test('weights in kg and lb form one series, listed first', () => {
  const measurements = [buildCustomValue('Arm', 'cm'), buildWeight(80, 'kg'), buildWeight(1, 'lb')];

  expect(summarizeSeries(measurements)).toEqual([
    [undefined, 'kg', 2],
    ['Arm', 'cm', 1],
  ]);
});

test('names match regardless of case', () => {
  const measurements = [buildCustomValue('Waist', 'cm'), buildCustomValue('waist', 'cm')];

  expect(summarizeSeries(measurements)).toEqual([['Waist', 'cm', 2]]);
});

test('one name in two units forms two series', () => {
  const measurements = [buildCustomValue('Waist', 'cm'), buildCustomValue('Waist', 'in')];

  expect(summarizeSeries(measurements)).toHaveLength(2);
});
