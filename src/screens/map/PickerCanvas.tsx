import { useMemo } from 'react';
import { Keyboard, View } from 'react-native';
import { G } from 'react-native-svg';

import { HistoryLayer } from '@/components/siteMap/HistoryLayer';
import { LegendItem } from '@/components/siteMap/LegendItem';
import { PointRings } from '@/components/siteMap/PointRings';
import { SessionPointsLayer } from '@/components/siteMap/SessionPointsLayer';
import { SiteCanvas } from '@/components/siteMap/SiteCanvas';
import type { OverTreatment, RecoveringPoint } from '@/domain/map/overTreatment';
import { listDraggablePoints } from '@/domain/map/pointEdits';
import type { SiteView } from '@/domain/records/sitePoint';
import { useRecords } from '@/hooks/useRecords';
import { selectEarlierPoints, type SiteContext } from '@/store/mapSelectors';
import type { DraftEditResult, SiteDraft, SiteDraftStore } from '@/store/siteDraftStore';
import { SITE_VIEW_LABELS } from '@/strings/labels';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS } from '@/theme/tokens';

import { INTERVAL_OPACITY, IntervalLayer } from './IntervalLayer';
import { useCanvasHeight } from './useCanvasHeight';

/** The header, controls, dose prompt, Done button and, unless compact, the legend. */
const RESERVED_HEIGHT = 412;
const COMPACT_RESERVED_HEIGHT = 300;
/** In pixels. Smaller than a touch target, so that points can be dropped close together. */
const SELECTION_RADIUS = 10;
const HISTORY_DAYS = 90;
const HISTORY_OPACITY = 0.5;

interface PickerCanvasProps {
  view: SiteView;
  draft: SiteDraft;
  actions: SiteDraftStore;
  context: SiteContext;
  isCompact: boolean;
  recoveringPoints: readonly RecoveringPoint[];
  overTreatment: OverTreatment | undefined;
  onEdit: (result: DraftEditResult) => void;
}

export function PickerCanvas({
  view,
  draft,
  actions,
  context,
  isCompact,
  recoveringPoints,
  overTreatment,
  onEdit,
}: PickerCanvasProps) {
  const styles = useStyles();
  const height = useCanvasHeight(isCompact ? COMPACT_RESERVED_HEIGHT : RESERVED_HEIGHT);
  const shadedPoints = useMemo(
    () => recoveringPoints.filter(({ point }) => point.view === view),
    [recoveringPoints, view],
  );
  const sessions = useRecords((tables) => tables.sessions);
  const earlierPoints = useMemo(
    () =>
      selectEarlierPoints(sessions, context, HISTORY_DAYS).filter(
        ({ point }) => point.view === view,
      ),
    [sessions, context, view],
  );
  const points = draft.points.filter((point) => point.view === view);
  const selectedPoints = points.filter(({ id }) => draft.selectedIds.includes(id));
  const warnedPoints = listDraggablePoints(overTreatment?.points ?? [], view);
  return (
    <SiteCanvas
      key={view}
      view={view}
      height={height}
      accessibilityLabel={`${SITE_VIEW_LABELS[view]} map. Use the zone list to add points.`}
      initialPositions={points}
      zoomButtonEdge={isCompact ? 'top' : 'bottom'}
      draggablePoints={listDraggablePoints(points, view)}
      onTap={(position, pixelsPerCanvas) => {
        Keyboard.dismiss();
        onEdit(actions.applyTap(position, SELECTION_RADIUS / pixelsPerCanvas));
      }}
      onDoubleTap={actions.revertTap}
      onDrop={(pointId, position) => onEdit(actions.dropPoint(pointId, position))}
      legend={
        <>
          <LegendItem swatch={<View style={styles.draftSwatch} />} label="This session" />
          <LegendItem swatch={<View style={styles.intervalSwatch} />} label="Inside its interval" />
        </>
      }
      renderBackground={(pixelsPerCanvas) => (
        <>
          <IntervalLayer view={view} recoveringPoints={shadedPoints} />
          <G fillOpacity={HISTORY_OPACITY} strokeOpacity={HISTORY_OPACITY}>
            <HistoryLayer
              view={view}
              treatedPoints={earlierPoints}
              pixelsPerCanvas={pixelsPerCanvas}
            />
          </G>
        </>
      )}
      renderForeground={(pixelsPerCanvas) => (
        <>
          <PointRings
            positions={warnedPoints}
            pixelsPerCanvas={pixelsPerCanvas}
            radius={7}
            color="onWarningContainer"
          />
          <PointRings
            positions={selectedPoints}
            pixelsPerCanvas={pixelsPerCanvas}
            radius={20}
            isFilled
            color="accent"
          />
          <SessionPointsLayer view={view} points={points} pixelsPerCanvas={pixelsPerCanvas} />
        </>
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  draftSwatch: {
    width: 10,
    height: 10,
    margin: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  intervalSwatch: {
    width: 16,
    height: 16,
    margin: 2,
    borderRadius: RADIUS.pill,
    opacity: INTERVAL_OPACITY,
    backgroundColor: colors.pointAmber,
  },
}));
