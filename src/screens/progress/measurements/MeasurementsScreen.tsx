import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { Screen } from '@/components/ui/Screen';
import { useBottomInset } from '@/components/ui/useTabBarInset';
import { getDisplayValue } from '@/domain/progress/measurementSeries';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routeParams';
import { SPACING } from '@/theme/tokens';

import { isFromHealthApp } from './measurementForm';
import { formatMeasurement, getSeriesName } from './measurementText';
import { useMeasurementSeries } from './useMeasurementSeries';

export function MeasurementsScreen({ navigation, route }: ScreenProps<'Measurements'>) {
  const { seriesKey } = route.params;
  const formatter = useFormatter();
  const today = useToday();
  const paddingBottom = useBottomInset();
  const { allSeries, weightUnit } = useMeasurementSeries();
  const series = allSeries.find(({ key }) => key === seriesKey);
  const measurements = useMemo(() => [...(series?.measurements ?? [])].reverse(), [series]);
  const addAction = {
    label: 'Add value',
    onPress: () => navigation.navigate('MeasurementEditor', { seriesKey }),
  };

  if (!series) {
    return (
      <Screen title="Measurements">
        <EmptyState
          icon="scale-outline"
          title="No values left"
          message="Add a value to chart it beside your doses."
          action={addAction}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={getSeriesName(series)}
      scrollable={false}
      headerRight={<IconButton icon="add" variant="accent" {...addAction} />}
    >
      <FlashList
        data={measurements}
        keyExtractor={(measurement) => measurement.id}
        // A new value is inserted at the top, where it must be visible.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingTop: SPACING.sm, paddingBottom }}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === measurements.length - 1}>
            <ListRow
              title={formatter.formatDateTime(item.measuredAt, today, item.utcOffsetMinutes)}
              caption={isFromHealthApp(item) ? 'From the health app' : undefined}
              value={formatMeasurement(getDisplayValue(item, weightUnit), series.unit, formatter)}
              chevron
              onPress={() => navigation.navigate('MeasurementEditor', { measurementId: item.id })}
            />
          </RowGroupItem>
        )}
      />
    </Screen>
  );
}
