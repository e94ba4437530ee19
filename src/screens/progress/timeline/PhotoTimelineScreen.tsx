import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoTile } from '@/components/photos/PhotoTile';
import { Chip } from '@/components/ui/Chip';
import { playHaptic } from '@/components/ui/haptics';
import { toOptions } from '@/components/ui/Option';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useBottomInset } from '@/components/ui/useTabBarInset';
import {
  createTimelineRows,
  type TimelinePeriod,
  type TimelineRow,
} from '@/domain/progress/photoTimeline';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routeParams';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

import { useAreaPhotos } from '../useAreaPhotos';
import { AreaChips } from './AreaChips';
import { NoPhotosState } from './NoPhotosState';
import { SelectionBar } from './SelectionBar';

const COLUMN_COUNT = 3;
const PERIOD_OPTIONS = toOptions<TimelinePeriod>({ week: 'By week', month: 'By month' });

export function PhotoTimelineScreen({ navigation, route }: ScreenProps<'PhotoTimeline'>) {
  const formatter = useFormatter();
  const today = useToday();
  const bottomInset = useBottomInset();
  const [area, setArea] = useState(route.params.area);
  const [period, setPeriod] = useState<TimelinePeriod>('month');
  /** `undefined` outside selection mode. The selection persists across areas. */
  const [selectedIds, setSelectedIds] = useState(route.params.selectedPhotoIds);

  const photos = useAreaPhotos(area);
  const { firstWeekday } = formatter.preferences;
  const rows = useMemo(
    () => createTimelineRows(photos, { period, firstWeekday, columnCount: COLUMN_COUNT }),
    [photos, period, firstWeekday],
  );

  function handlePhotoPress(photoId: string) {
    if (!selectedIds) return navigation.push('PhotoViewer', { photoId });
    playHaptic('selection');
    setSelectedIds(
      selectedIds.includes(photoId)
        ? selectedIds.filter((id) => id !== photoId)
        : [...selectedIds.slice(0, 1), photoId],
    );
  }

  function renderRow({ item: row }: { item: TimelineRow }) {
    if (row.type === 'header') {
      return (
        <View style={styles.periodHeader}>
          <Text role="heading" variant="sectionTitle" style={styles.periodTitle}>
            {period === 'month'
              ? formatter.formatMonth(row.startDate)
              : `Week of ${formatter.formatDate(row.startDate, today)}`}
          </Text>
          <Text variant="caption">{formatter.formatCount(row.photoCount, 'photo')}</Text>
        </View>
      );
    }
    return (
      <View style={styles.photoRow}>
        {row.photos.map((photo, columnIndex) => (
          // Keyed by column, so that a recycled row reuses its tiles.
          <PhotoTile
            key={columnIndex}
            photo={photo}
            isSelected={selectedIds?.includes(photo.id)}
            onPress={() => handlePhotoPress(photo.id)}
            style={styles.tile}
          />
        ))}
      </View>
    );
  }

  return (
    <Screen
      title="Timeline"
      scrollable={false}
      headerRight={
        <Chip
          label={selectedIds ? 'Cancel' : 'Compare'}
          onPress={() => setSelectedIds(selectedIds ? undefined : [])}
        />
      }
      footer={
        selectedIds && (
          <SelectionBar
            selectedIds={selectedIds}
            onDeselect={handlePhotoPress}
            onCompare={() => navigation.push('PhotoComparison', { photoIds: selectedIds })}
          />
        )
      }
    >
      <View style={styles.filters}>
        <SegmentedControl
          label="Group photos"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
        />
        <AreaChips value={area} onChange={setArea} />
      </View>
      <FlashList
        key={`${area}:${period}`}
        testID="photo-timeline"
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListEmptyComponent={
          <View style={styles.empty}>
            <NoPhotosState area={area} />
          </View>
        }
        contentContainerStyle={{ paddingBottom: selectedIds ? 0 : bottomInset }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
  periodHeader: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
  },
  periodTitle: { flex: 1 },
  photoRow: {
    flexDirection: 'row',
    paddingHorizontal: SCREEN_MARGIN - SPACING.xs,
    paddingBottom: SPACING.md,
  },
  tile: { width: `${100 / COLUMN_COUNT}%`, paddingHorizontal: SPACING.xs },
  empty: { padding: SCREEN_MARGIN },
});
