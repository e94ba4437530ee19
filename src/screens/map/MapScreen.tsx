import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { AgeSwatch, MARKER_SPACING } from '@/components/siteMap/AgeMarkers';
import { HistoryLayer } from '@/components/siteMap/HistoryLayer';
import { LegendItem } from '@/components/siteMap/LegendItem';
import { PointRings } from '@/components/siteMap/PointRings';
import { SiteCanvas } from '@/components/siteMap/SiteCanvas';
import { playHaptic } from '@/components/ui/haptics';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { TabScreen } from '@/components/ui/TabScreen';
import { useTabBarInset } from '@/components/ui/useTabBarInset';
import { findTappedMarker } from '@/domain/map/hitTest';
import { getMarkers } from '@/domain/map/markers';
import { AGE_BANDS, type AgeBand } from '@/domain/map/treatedPoints';
import type { SitePosition, SiteView } from '@/domain/records/sitePoint';
import { useFormatter } from '@/hooks/useFormatter';
import type { MapFilters } from '@/store/mapSelectors';
import { SITE_VIEW_LABELS } from '@/strings/labels';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '@/theme/tokens';

import { EmptyMapRow } from './EmptyMapRow';
import { MapFilterChips } from './MapFilterChips';
import { SelectionCard } from './SelectionCard';
import { useCanvasHeight } from './useCanvasHeight';
import { useTreatedPoints } from './useTreatedPoints';
import { ViewControl } from './ViewControl';

const AGE_BAND_LABELS: Record<AgeBand, string> = {
  recent: 'Under 7 days',
  intermediate: '7–29 days',
  old: '30+ days',
};
/** The header, controls, legend, one row and the tab bar. */
const RESERVED_HEIGHT = 396;

const LEGEND = AGE_BANDS.map((band) => (
  <LegendItem key={band} swatch={<AgeSwatch band={band} />} label={AGE_BAND_LABELS[band]} />
));

export function MapScreen() {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const tabBarInset = useTabBarInset();
  const canvasHeight = useCanvasHeight(RESERVED_HEIGHT);
  const scrollRef = useRef<ScrollView>(null);
  const scrollHeight = useRef(0);

  const [filters, setFilters] = useState<MapFilters>({ windowDays: 90 });
  const [chosenView, setChosenView] = useState<SiteView>();
  // The selection is derived from the tap, so it follows edits, deletions and filter changes.
  const [tap, setTap] = useState<{ position: SitePosition; pixelsPerCanvas: number }>();

  const treatedPoints = useTreatedPoints(filters);
  const newestView = treatedPoints[0]?.point.view;
  const view = chosenView ?? newestView ?? 'face';
  const viewPoints = useMemo(
    () => treatedPoints.filter(({ point }) => point.view === view),
    [treatedPoints, view],
  );
  const positions = useMemo(() => viewPoints.map(({ point }) => point), [viewPoints]);
  const selectedMarker = useMemo(() => {
    if (tap?.position.view !== view) return undefined;
    const markers = getMarkers(viewPoints, MARKER_SPACING / tap.pixelsPerCanvas);
    return findTappedMarker(markers, tap.position, MIN_TOUCH_SIZE / 2 / tap.pixelsPerCanvas);
  }, [viewPoints, view, tap]);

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
        <SiteCanvas
          key={view}
          view={view}
          height={canvasHeight}
          accessibilityLabel={`${SITE_VIEW_LABELS[view]} map, ${formatCount(viewPoints.length, 'point')}. Coverage lists them by zone.`}
          initialPositions={positions}
          legend={LEGEND}
          onTap={(position, pixelsPerCanvas) => {
            playHaptic('selection');
            setTap({ position, pixelsPerCanvas });
          }}
          renderBackground={(pixelsPerCanvas) => (
            <HistoryLayer
              view={view}
              treatedPoints={viewPoints}
              pixelsPerCanvas={pixelsPerCanvas}
            />
          )}
          renderForeground={(pixelsPerCanvas) => (
            <PointRings
              positions={selectedMarker ? [selectedMarker.point] : []}
              pixelsPerCanvas={pixelsPerCanvas}
              radius={12}
              color="accent"
            />
          )}
        />
        {selectedMarker && (
          <View onLayout={revealSelection}>
            <SelectionCard marker={selectedMarker} />
          </View>
        )}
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
