import { memo, useId } from 'react';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { epochDayToDate } from '@/domain/localDate';
import type { ChartPoint } from '@/domain/progress/chartRange';
import type { SideEffectMarker } from '@/domain/progress/doseSeries';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILIES } from '@/theme/typography';

import {
  CHART_HEIGHT,
  isBarChart,
  PLOT,
  type ChartGeometry,
  type ChartKind,
} from './chartGeometry';

const LABEL_FONT_SIZE = 11;
/** A longer value label shrinks to fit beside the plot. */
const MAX_LABEL_LENGTH = 5;

interface ChartPlotProps {
  kind: ChartKind;
  geometry: ChartGeometry;
  axisLabel: string;
  markers: readonly SideEffectMarker[];
}

/** Everything that stays the same while a finger moves over the chart. */
export const ChartPlot = memo(function ChartPlot(props: ChartPlotProps) {
  const { kind, geometry, markers } = props;
  const { colors } = useTheme();
  const gradientId = useId();
  const { xScale, yScale } = geometry;
  const markerXs = new Set(markers.map((marker) => Math.round(xScale(marker.day))));

  return (
    <Svg width={geometry.width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.22} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <ChartAxes {...props} />
      {isBarChart(kind) ? (
        <Path d={geometry.barsPath} fill={colors.syringeLiquid} />
      ) : (
        <>
          <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
          <Path
            d={geometry.linePath}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </>
      )}
      {geometry.dotPoints.map(({ day, value }, index) => (
        <Circle key={index} cx={xScale(day)} cy={yScale(value)} r={3} fill={colors.accent} />
      ))}
      {markerXs.size > 0 && (
        <Path
          d={[...markerXs].map((x) => `M${x},${PLOT.bottom + 3}l4.5,8h-9Z`).join('')}
          fill={colors.pointAmber}
        />
      )}
    </Svg>
  );
});

function ChartAxes({ geometry, axisLabel }: ChartPlotProps) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const today = useToday();
  const { valueTicks, dateTicks, yScale, plotRight } = geometry;
  const font = {
    fill: colors.secondaryText,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: LABEL_FONT_SIZE,
  };

  return (
    <G>
      <Text {...font} x={0} y={LABEL_FONT_SIZE}>
        {axisLabel}
      </Text>
      {valueTicks.map((value) => {
        const label = formatter.formatNumber(value);
        const y = yScale(value);
        return (
          <G key={value}>
            <Line x1={PLOT.left} x2={plotRight} y1={y} y2={y} stroke={colors.border} />
            <Text
              {...font}
              fontSize={LABEL_FONT_SIZE * Math.min(1, MAX_LABEL_LENGTH / label.length)}
              x={PLOT.left - 8}
              y={y + 4}
              textAnchor="end"
            >
              {label}
            </Text>
          </G>
        );
      })}
      {dateTicks.map(({ day, x, textAnchor }) => (
        <Text key={day} {...font} x={x} textAnchor={textAnchor} y={CHART_HEIGHT - 5}>
          {formatter.formatDate(epochDayToDate(day), today)}
        </Text>
      ))}
    </G>
  );
}

interface ChartCursorProps {
  kind: ChartKind;
  geometry: ChartGeometry;
  point: ChartPoint;
}

/** Highlights the point whose value is shown above the chart. */
export function ChartCursor({ kind, geometry, point }: ChartCursorProps) {
  const { colors } = useTheme();
  const x = geometry.xScale(point.day);
  const y = geometry.yScale(point.value);
  return (
    <Svg width={geometry.width} height={CHART_HEIGHT}>
      {isBarChart(kind) ? (
        <Path d={geometry.createBarPath(point)} fill={colors.accent} />
      ) : (
        <>
          <Line
            x1={x}
            x2={x}
            y1={y}
            y2={PLOT.bottom}
            stroke={colors.accent}
            strokeDasharray="2 3"
          />
          <Circle cx={x} cy={y} r={8} fill={colors.accent} fillOpacity={0.22} />
          <Circle cx={x} cy={y} r={4} fill={colors.accent} />
        </>
      )}
    </Svg>
  );
}
