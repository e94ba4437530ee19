import { groupByKey } from '../groupByKey';
import type { Measurement, WeightUnit } from '../records/measurement';
import { convertWeight } from '../weight';
import { toFractionalDay, type ChartPoint } from './chartRange';

const WEIGHT_SERIES_KEY = 'weight';

export interface MeasurementSeries {
  key: string;
  /** Absent for weight. */
  name?: string;
  unit: string;
  /** Oldest first. */
  measurements: Measurement[];
}

/** Weights form one series. Other values share a series only if both name and unit match. */
function getMeasurementSeriesKey(measurement: Measurement): string {
  if (measurement.kind === 'weight') return WEIGHT_SERIES_KEY;
  return JSON.stringify([measurement.name.toLowerCase(), measurement.unit.toLowerCase()]);
}

/** Weight first, then the others by name. `measurements` must be sorted by time. */
export function createMeasurementSeries(
  measurements: readonly Measurement[],
  weightUnit: WeightUnit,
): MeasurementSeries[] {
  const allSeries = [...groupByKey(measurements, getMeasurementSeriesKey)].map(
    ([key, group]): MeasurementSeries => {
      const [oldest] = group;
      return oldest.kind === 'weight'
        ? { key, unit: weightUnit, measurements: group }
        : { key, name: oldest.name, unit: oldest.unit, measurements: group };
    },
  );
  const getSortKey = (series: MeasurementSeries) => series.name?.toLowerCase() ?? '';
  return allSeries.sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** The value in its series' unit. A converted or health app weight is rounded to 0.1. */
export function getDisplayValue(measurement: Measurement, weightUnit: WeightUnit): number {
  if (measurement.kind === 'custom') return measurement.value;
  if (measurement.unit === weightUnit && !measurement.healthSampleId) return measurement.value;
  return Math.round(convertWeight(measurement.value, measurement.unit, weightUnit) * 10) / 10;
}

export function toMeasurementPoints(
  measurements: readonly Measurement[],
  weightUnit: WeightUnit,
): ChartPoint[] {
  return measurements
    .map((measurement) => ({
      day: toFractionalDay(measurement.measuredAt, measurement.utcOffsetMinutes),
      value: getDisplayValue(measurement, weightUnit),
    }))
    .sort((first, second) => first.day - second.day);
}
