import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import { epochDayToDate } from '@/domain/localDate';
import {
  findNearestPointIndex,
  type ChartPoint,
  type DayRange,
} from '@/domain/progress/chartRange';
import type { SideEffectMarker } from '@/domain/progress/doseSeries';
import { getWeekPointStartDay } from '@/domain/progress/weeklySeries';
import { useFormatter } from '@/hooks/useFormatter';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useToday } from '@/hooks/useNow';
import { TOUCH_SLOP } from '@/hooks/useZoomGesture';
import { joinCaption } from '@/strings/createFormatter';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

import { CHART_HEIGHT, createChartGeometry, isBarChart, type ChartKind } from './chartGeometry';
import { ChartCursor, ChartPlot } from './ChartPlot';

const NO_MARKERS: readonly SideEffectMarker[] = [];
/** The margins, padding and border of a card. Sizes the chart until it has been measured. */
const CARD_INSET = 2 * (SCREEN_MARGIN + SPACING.xl + 1);

interface TimeChartProps {
  kind: ChartKind;
  /** Sorted by day and within `range`. Nothing is rendered when it is empty. */
  points: readonly ChartPoint[];
  range: DayRange;
  axisLabel: string;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  formatValue: (value: number) => string;
  markers?: readonly SideEffectMarker[];
}

/** Shows the latest value above the plot, or the one that the user touches. */
export function TimeChart(props: TimeChartProps) {
  const { kind, points, range, axisLabel, summary, formatValue, markers = NO_MARKERS } = props;
  const formatter = useFormatter();
  const today = useToday();
  const estimatedWidth = useWindowDimensions().width - CARD_INSET;
  const [{ width }, handleLayout] = useLayoutSize({ width: estimatedWidth, height: CHART_HEIGHT });
  const geometry = useMemo(
    () => createChartGeometry(kind, points, range, width),
    [kind, points, range, width],
  );

  // A point of an earlier series is not found, so new data shows its latest value.
  const [touchedPoint, setTouchedPoint] = useState<ChartPoint>();
  const shownIndex = touchedPoint ? points.indexOf(touchedPoint) : -1;
  const shownPoint = points.at(shownIndex);
  if (!shownPoint) return null;

  const selectNearestPoint = ({ x }: { x: number }) =>
    setTouchedPoint(points[findNearestPointIndex(points, geometry.getDayAtX(x))]);

  const selectAdjacentPoint = (actionName: string) => {
    const offset = actionName === 'increment' ? 1 : -1;
    setTouchedPoint(points[points.indexOf(shownPoint) + offset] ?? shownPoint);
  };

  // A vertical drag never activates the pan, so it scrolls the screen.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
      .onUpdate(selectNearestPoint),
    Gesture.Tap().runOnJS(true).maxDistance(TOUCH_SLOP).onStart(selectNearestPoint),
  );

  const shownDay = Math.floor(shownPoint.day);
  const date = isBarChart(kind)
    ? `Week of ${formatter.formatDate(epochDayToDate(getWeekPointStartDay(shownPoint)), today)}`
    : formatter.formatDay(epochDayToDate(shownDay), today);
  const sideEffects = markers.flatMap(({ day, names }) =>
    Math.floor(day) === shownDay ? names : [],
  );
  const caption = joinCaption(date, [...new Set(sideEffects)].join(', '));
  const valueText = formatValue(shownPoint.value);

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuemin={1}
      aria-valuemax={points.length}
      aria-valuenow={points.indexOf(shownPoint) + 1}
      aria-valuetext={`${valueText}, ${caption}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => selectAdjacentPoint(nativeEvent.actionName)}
      style={styles.chart}
    >
      <View>
        <Text variant="figure" maxFontSizeMultiplier={1.4}>
          {valueText}
        </Text>
        {/* One line, so that the plot does not move under the finger. */}
        <Text variant="caption" numberOfLines={1}>
          {caption}
        </Text>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} onLayout={handleLayout} style={styles.plot}>
          <View style={styles.layer}>
            <ChartPlot kind={kind} geometry={geometry} axisLabel={axisLabel} markers={markers} />
          </View>
          <View style={styles.layer}>
            <ChartCursor kind={kind} geometry={geometry} point={shownPoint} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.md },
  plot: { height: CHART_HEIGHT },
  layer: { position: 'absolute', pointerEvents: 'none' },
});
