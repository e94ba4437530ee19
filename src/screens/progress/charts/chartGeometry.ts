import { nice, ticks } from 'd3-array';
import { area, curveLinear, curveStepAfter, line } from 'd3-shape';

import {
  downsamplePoints,
  getValueExtent,
  type ChartPoint,
  type DayRange,
} from '@/domain/progress/chartRange';

/** `step` holds each value until the next. `line` is the only kind whose axis can omit zero. */
export type ChartKind = 'step' | 'line' | 'weeklyCount' | 'weeklyPercent';

export const CHART_HEIGHT = 168;
/** The same for every chart, so that stacked charts share their time axis. */
export const PLOT = { left: 42, right: 8, top: 24, bottom: CHART_HEIGHT - 32 };

const VALUE_TICK_COUNT = 3;
/** A narrower plot cannot fit a date between the first and the last. */
const MIN_WIDTH_FOR_MIDDLE_DATE = 230;
const MIN_DOT_SPACING = 8;
const MAX_BAR_WIDTH = 22;
const MAX_BAR_RADIUS = 4;

export type ChartGeometry = ReturnType<typeof createChartGeometry>;

export function isBarChart(kind: ChartKind): boolean {
  return kind === 'weeklyCount' || kind === 'weeklyPercent';
}

type Interval = readonly [start: number, end: number];

/** d3-scale would add its time and colour packages to the bundle for this. */
function createLinearScale([inputStart, inputEnd]: Interval, [outputStart, outputEnd]: Interval) {
  const slope = (outputEnd - outputStart) / (inputEnd - inputStart);
  return (value: number) => outputStart + (value - inputStart) * slope;
}

export function createChartGeometry(
  kind: ChartKind,
  points: readonly ChartPoint[],
  range: DayRange,
  width: number,
) {
  const plotRight = width - PLOT.right;
  const plotWidth = plotRight - PLOT.left;
  const dayInterval: Interval = [range.startDay, range.endDay];
  const xInterval: Interval = [PLOT.left, plotRight];
  const xScale = createLinearScale(dayInterval, xInterval);
  const { domain, valueTicks } = createValueAxis(kind, points);
  const yScale = createLinearScale(domain, [PLOT.bottom, PLOT.top]);
  const getX = (point: ChartPoint) => xScale(point.day);
  const getY = (point: ChartPoint) => yScale(point.value);

  const weekWidth = (plotWidth * 7) / (range.endDay - range.startDay);
  const barWidth = Math.min(MAX_BAR_WIDTH, weekWidth * 0.68);
  const createBarPath = (point: ChartPoint) => drawBar(getX(point), getY(point), barWidth);

  const linePoints = isBarChart(kind) ? [] : downsamplePoints(points, range, plotWidth);
  const curve = kind === 'step' ? curveStepAfter : curveLinear;
  const showsDots = linePoints.length * MIN_DOT_SPACING <= plotWidth;

  return {
    width,
    plotRight,
    xScale,
    getDayAtX: createLinearScale(xInterval, dayInterval),
    yScale,
    valueTicks,
    dateTicks: createDateTicks(range, isBarChart(kind) ? 7 : 1, plotWidth),
    linePath: line(getX, getY).curve(curve)(linePoints) ?? '',
    areaPath: area(getX, PLOT.bottom, getY).curve(curve)(linePoints) ?? '',
    dotPoints: showsDots ? linePoints : [],
    barsPath: isBarChart(kind) ? points.map(createBarPath).join('') : '',
    createBarPath,
  };
}

function createValueAxis(
  kind: ChartKind,
  points: readonly ChartPoint[],
): { domain: Interval; valueTicks: number[] } {
  if (kind === 'weeklyPercent') return { domain: [0, 100], valueTicks: [0, 50, 100] };
  const { min, max } = getValueExtent(points) ?? { min: 0, max: 0 };
  const padding = (max - min) * 0.1 || Math.abs(max) * 0.05 || 1;
  const paddedMin = min >= 0 ? Math.max(0, min - padding) : min - padding;
  const domain = nice(kind === 'line' ? paddedMin : 0, max + padding, VALUE_TICK_COUNT);
  const valueTicks = ticks(...domain, VALUE_TICK_COUNT);
  return {
    domain,
    valueTicks: kind === 'weeklyCount' ? valueTicks.filter(Number.isInteger) : valueTicks,
  };
}

/** Labels the first, middle and last period of `periodDays` in `range` with its first day. */
function createDateTicks({ startDay, endDay }: DayRange, periodDays: number, plotWidth: number) {
  const periodCount = (endDay - startDay) / periodDays;
  const createTick = (periodIndex: number, textAnchor: 'start' | 'middle' | 'end') => {
    const fractions = { start: 0, middle: (periodIndex + 0.5) / periodCount, end: 1 };
    const x = PLOT.left + fractions[textAnchor] * plotWidth;
    return { day: startDay + periodIndex * periodDays, x, textAnchor };
  };
  if (periodCount <= 2) {
    return Array.from({ length: periodCount }, (_, index) => createTick(index, 'middle'));
  }
  const outerTicks = [createTick(0, 'start'), createTick(periodCount - 1, 'end')];
  if (plotWidth < MIN_WIDTH_FOR_MIDDLE_DATE) return outerTicks;
  return [...outerTicks, createTick(Math.floor(periodCount / 2), 'middle')];
}

/** A zero value draws a thin stub, which tells it apart from a week without data. */
function drawBar(centerX: number, valueY: number, width: number): string {
  const top = Math.min(valueY, PLOT.bottom - 1.5);
  const radius = Math.min(MAX_BAR_RADIUS, width / 2, PLOT.bottom - top);
  const left = centerX - width / 2;
  const right = centerX + width / 2;
  return (
    `M${left},${PLOT.bottom}V${top + radius}Q${left},${top} ${left + radius},${top}` +
    `H${right - radius}Q${right},${top} ${right},${top + radius}V${PLOT.bottom}Z`
  );
}
