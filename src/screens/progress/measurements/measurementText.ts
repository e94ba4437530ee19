import type { MeasurementSeries } from '@/domain/progress/measurementSeries';
import type { Formatter } from '@/strings/createFormatter';

export const WEIGHT_LABEL = 'Weight';

export function getSeriesName(series: MeasurementSeries): string {
  return series.name ?? WEIGHT_LABEL;
}

/** `81.5 kg`, or the number alone for a value without a unit. */
export function formatMeasurement(value: number, unit: string, formatter: Formatter): string {
  return `${formatter.formatNumber(value)} ${unit}`.trim();
}
