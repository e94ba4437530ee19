import { epochDayToDate } from '@/domain/localDate';
import { getValueExtent, type ChartPoint } from '@/domain/progress/chartRange';
import type { Formatter } from '@/strings/createFormatter';

/** The text alternative of a line or step chart: its first, latest, lowest and highest value. */
export function describeSeries(
  name: string,
  points: readonly ChartPoint[],
  formatValue: (value: number) => string,
  formatter: Formatter,
): string {
  const [first] = points;
  const latest = points.at(-1);
  const extent = getValueExtent(points);
  if (!first || !latest || !extent) return `${name}: no values.`;

  const describePoint = ({ day, value }: ChartPoint) =>
    `${formatValue(value)} on ${formatter.formatDate(epochDayToDate(Math.floor(day)))}`;
  if (points.length === 1) return `${name}: ${describePoint(first)}.`;
  return (
    `${name}: ${formatter.formatCount(points.length, 'value')}, ` +
    `from ${describePoint(first)} to ${describePoint(latest)}. ` +
    `Lowest ${formatValue(extent.min)}, highest ${formatValue(extent.max)}.`
  );
}
