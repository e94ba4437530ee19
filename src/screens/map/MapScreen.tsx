import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { TabScreen } from '@/components/ui/TabScreen';
import { useTabBarInset } from '@/components/ui/useTabBarInset';
import type { SiteView } from '@/domain/records/sitePoint';
import type { MapFilters } from '@/store/mapSelectors';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

import { EmptyMapRow } from './EmptyMapRow';
import { HistoryMap } from './HistoryMap';
import { MapFilterChips } from './MapFilterChips';
import { useTreatedPoints } from './useTreatedPoints';
import { ViewControl } from './ViewControl';

export function MapScreen() {
  const navigation = useNavigation();
  const tabBarInset = useTabBarInset();
  const scrollRef = useRef<ScrollView>(null);
  const scrollHeight = useRef(0);

  const [filters, setFilters] = useState<MapFilters>({ windowDays: 90 });
  const [chosenView, setChosenView] = useState<SiteView>();

  const treatedPoints = useTreatedPoints(filters);
  const newestView = treatedPoints[0]?.point.view;
  const view = chosenView ?? newestView ?? 'face';
  const viewPoints = useMemo(
    () => treatedPoints.filter(({ point }) => point.view === view),
    [treatedPoints, view],
  );

  /** On a short screen the selection would appear outside the viewport. */
  function revealSelection({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const overflow = layout.y + layout.height + tabBarInset - scrollHeight.current;
    if (overflow > SPACING.xl) scrollRef.current?.scrollTo({ y: overflow });
  }

  return (
    <TabScreen title="Map" overline="Where and when" scrollable={false}>
      <ScrollView
        ref={scrollRef}
        onLayout={({ nativeEvent }) => (scrollHeight.current = nativeEvent.layout.height)}
        contentContainerStyle={[styles.content, { paddingBottom: tabBarInset }]}
      >
        <View style={styles.controls}>
          <ViewControl value={view} onChange={setChosenView} />
          <MapFilterChips filters={filters} onChange={setFilters} />
        </View>
        <HistoryMap view={view} treatedPoints={viewPoints} onSelectionLayout={revealSelection} />
        <RowGroup>
          {viewPoints.length === 0 ? (
            <EmptyMapRow filters={filters} otherView={newestView} onViewChange={setChosenView} />
          ) : (
            <ListRow
              icon="list-outline"
              title="Coverage"
              caption="Each zone, left and right"
              onPress={() => navigation.navigate('Coverage', { view, filters })}
            />
          )}
        </RowGroup>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, gap: SPACING.md },
  controls: { gap: 6, marginBottom: -6 },
});
