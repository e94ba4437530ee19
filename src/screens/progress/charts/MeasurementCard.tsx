import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { sumDecimals } from '@/domain/decimal';
import { epochDayToDate } from '@/domain/localDate';
import { isInRange, type DayRange } from '@/domain/progress/chartRange';
import type { SideEffectMarker } from '@/domain/progress/doseSeries';
import { toMeasurementPoints } from '@/domain/progress/measurementSeries';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { SPACING } from '@/theme/tokens';

import { formatMeasurement, getSeriesName } from '../measurements/measurementText';
import { useMeasurementSeries } from '../measurements/useMeasurementSeries';
import { EmptyChart, ProgressCard } from '../ProgressCard';
import { describeSeries } from './describeSeries';
import { SeriesPicker } from './SeriesPicker';
import { TimeChart } from './TimeChart';

interface MeasurementCardProps {
  range: DayRange;
  markers: readonly SideEffectMarker[];
}

export function MeasurementCard({ range, markers }: MeasurementCardProps) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { allSeries, weightUnit } = useMeasurementSeries();
  const [selectedKey, setSelectedKey] = useState<string>();

  const series = allSeries.find(({ key }) => key === selectedKey) ?? allSeries[0];
  const points = useMemo(
    () =>
      toMeasurementPoints(series?.measurements ?? [], weightUnit).filter(({ day }) =>
        isInRange(day, range),
      ),
    [series, weightUnit, range],
  );
  const options = allSeries.map((option) => ({
    value: option.key,
    label: getSeriesName(option),
    caption: option.unit,
  }));
  const formatValue = (value: number) => formatMeasurement(value, series?.unit ?? '', formatter);

  function describeChange(): string | undefined {
    const [first] = points;
    const latest = points.at(-1);
    if (!first || !latest || first === latest) return undefined;
    const change = sumDecimals([latest.value, -first.value]);
    const since = `since ${formatter.formatDate(epochDayToDate(Math.floor(first.day)), today)}`;
    if (change === 0) return `No change ${since}`;
    return `${change > 0 ? 'Up' : 'Down'} ${formatValue(Math.abs(change))} ${since}`;
  }

  const emptyMessage = series
    ? 'No values in this period. Add one or choose a longer period.'
    : 'Track your weight, your waist or a lab result beside your doses.';

  return (
    <ProgressCard
      title="Measurements"
      headerRight={
        <SeriesPicker
          title="Measurement"
          options={options}
          value={series?.key}
          onChange={setSelectedKey}
        />
      }
    >
      {series && points.length > 0 ? (
        <TimeChart
          kind="line"
          points={points}
          range={range}
          axisLabel={series.unit}
          summary={describeSeries(getSeriesName(series), points, formatValue, formatter)}
          formatValue={formatValue}
          markers={markers}
        />
      ) : (
        <EmptyChart icon="scale-outline" message={emptyMessage} />
      )}
      {points.length > 1 && <Text variant="caption">{describeChange()}</Text>}
      <View style={styles.actions}>
        <Button
          label="Add value"
          icon="add"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('MeasurementEditor', { seriesKey: series?.key })}
        />
        {series && (
          <Button
            label="All values"
            variant="text"
            trailingIcon="chevron-forward"
            onPress={() => navigation.navigate('Measurements', { seriesKey: series.key })}
          />
        )}
      </View>
    </ProgressCard>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
});
