import { useMemo, useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { AgeSwatch, MARKER_SPACING } from '@/components/siteMap/AgeMarkers';
import { HistoryLayer } from '@/components/siteMap/HistoryLayer';
import { LegendItem } from '@/components/siteMap/LegendItem';
import { PointRings } from '@/components/siteMap/PointRings';
import { SiteCanvas } from '@/components/siteMap/SiteCanvas';
import { playHaptic } from '@/components/ui/haptics';
import { shouldStartOnTorso } from '@/domain/map/framing';
import { findTappedMarker } from '@/domain/map/hitTest';
import { getMarkers } from '@/domain/map/markers';
import { AGE_BANDS, type AgeBand, type TreatedPoint } from '@/domain/map/treatedPoints';
import type { SitePosition, SiteView } from '@/domain/records/sitePoint';
import { useFormatter } from '@/hooks/useFormatter';
import { SITE_VIEW_LABELS } from '@/strings/labels';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { SelectionCard } from './SelectionCard';
import { useCanvasHeight } from './useCanvasHeight';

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

interface HistoryMapProps {
  view: SiteView;
  /** The points of `view`, newest first. */
  treatedPoints: readonly TreatedPoint[];
  onSelectionLayout: (event: LayoutChangeEvent) => void;
}

/** The diagram with its saved points, and below it the point that was tapped. */
export function HistoryMap({ view, treatedPoints, onSelectionLayout }: HistoryMapProps) {
  const { formatCount } = useFormatter();
  const canvasHeight = useCanvasHeight(RESERVED_HEIGHT);
  // The selection is derived from the tap, so it follows edits, deletions and filter changes.
  const [tap, setTap] = useState<{ position: SitePosition; pixelsPerCanvas: number }>();

  const positions = useMemo(() => treatedPoints.map(({ point }) => point), [treatedPoints]);
  const selectedMarker = useMemo(() => {
    if (tap?.position.view !== view) return undefined;
    const markers = getMarkers(treatedPoints, MARKER_SPACING / tap.pixelsPerCanvas);
    return findTappedMarker(markers, tap.position, MIN_TOUCH_SIZE / 2 / tap.pixelsPerCanvas);
  }, [treatedPoints, view, tap]);

  return (
    <>
      <SiteCanvas
        // A new point beyond the torso resets the zoom, which would otherwise hide it.
        key={`${view} ${shouldStartOnTorso(view, positions)}`}
        view={view}
        height={canvasHeight}
        accessibilityLabel={`${SITE_VIEW_LABELS[view]} map, ${formatCount(treatedPoints.length, 'point')}. Coverage lists them by zone.`}
        initialPositions={positions}
        legend={LEGEND}
        onTap={(position, pixelsPerCanvas) => {
          playHaptic('selection');
          setTap({ position, pixelsPerCanvas });
        }}
        renderBackground={(pixelsPerCanvas) => (
          <HistoryLayer
            view={view}
            treatedPoints={treatedPoints}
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
        <View onLayout={onSelectionLayout}>
          <SelectionCard marker={selectedMarker} />
        </View>
      )}
    </>
  );
}
