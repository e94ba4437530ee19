import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { getCanvasSide, getInitialTransform } from '@/domain/map/framing';
import type { SitePoint, SitePosition, SiteView } from '@/domain/records/sitePoint';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useZoom, useZoomGesture } from '@/hooks/useZoomGesture';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/tokens';

import { SideLabels } from './SideLabels';
import { usePointDrag } from './usePointDrag';
import { ZoomedDiagram } from './ZoomedDiagram';

const MAX_SCALE = 8;
const ZOOM_STEP = 2;
/** Larger than a fingertip, so that it shows during a drag. */
const DRAG_MARKER_SIZE = 64;

interface SiteCanvasProps {
  /** Also pass it as `key`, so that each view starts with its own zoom. */
  view: SiteView;
  height: number;
  accessibilityLabel: string;
  /** Positions that the initial zoom must not hide. */
  initialPositions: readonly SitePosition[];
  /** Returns the SVG content that taps leave unchanged. `pixelsPerCanvas` includes the zoom. */
  renderBackground: (pixelsPerCanvas: number) => ReactNode;
  renderForeground: (pixelsPerCanvas: number) => ReactNode;
  legend: ReactNode;
  /** Pass `top` where a footer can cover the canvas's lower part. */
  zoomButtonEdge?: 'top' | 'bottom';
  onTap: (position: SitePosition, pixelsPerCanvas: number) => void;
  onDoubleTap?: () => void;
  draggablePoints?: readonly SitePoint[];
  onDrop?: (pointId: string, position: SitePosition) => void;
}

/** A card with a zoomable diagram. It reports touches in normalized canvas coordinates. */
export function SiteCanvas({
  view,
  height,
  accessibilityLabel,
  initialPositions,
  renderBackground,
  renderForeground,
  legend,
  zoomButtonEdge = 'bottom',
  onTap,
  onDoubleTap,
  draggablePoints = [],
  onDrop,
}: SiteCanvasProps) {
  const styles = useStyles();
  const estimatedWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const [{ width }, handleLayout] = useLayoutSize({ width: estimatedWidth, height });
  const viewportSize = { width, height };
  const canvasSide = getCanvasSide(view, viewportSize);
  const [initialTransform] = useState(() =>
    getInitialTransform(view, initialPositions, canvasSide),
  );

  const zoom = useZoom({
    viewportSize,
    contentSize: { width: canvasSide, height: canvasSide },
    maxScale: MAX_SCALE,
    initialTransform,
  });
  const { scale } = zoom.settledTransform;
  const pixelsPerCanvas = canvasSide * scale;
  const zoomGesture = useZoomGesture(zoom, {
    onTap: (position) => onTap({ view, ...position }, pixelsPerCanvas),
    onDoubleTap,
    tapTestId: 'site-canvas-tap',
  });
  const drag = usePointDrag(zoom, {
    points: draggablePoints,
    canvasSide,
    onDrop: (pointId, position) => onDrop?.(pointId, { view, ...position }),
  });

  return (
    <Card padded={false}>
      <View style={styles.stage}>
        <GestureDetector gesture={Gesture.Simultaneous(zoomGesture, drag.gesture)}>
          <View
            accessible
            role="img"
            aria-label={accessibilityLabel}
            collapsable={false}
            onLayout={handleLayout}
            style={{ height }}
          >
            <ZoomedDiagram
              view={view}
              zoom={zoom}
              viewportSize={viewportSize}
              canvasSide={canvasSide}
              background={renderBackground(pixelsPerCanvas)}
              foreground={renderForeground(pixelsPerCanvas)}
            />
            <Animated.View style={[styles.dragMarker, drag.markerStyle]}>
              <View style={styles.dragMarkerDot} />
            </Animated.View>
          </View>
        </GestureDetector>
        <SideLabels />
        <View style={[styles.zoomButtons, styles[zoomButtonEdge]]}>
          {zoom.isZoomed && (
            <IconButton
              icon="remove"
              label="Zoom out"
              onPress={() => zoom.zoomTo(scale / ZOOM_STEP)}
            />
          )}
          <IconButton
            icon="add"
            label="Zoom in"
            disabled={scale >= MAX_SCALE}
            onPress={() => zoom.zoomTo(scale * ZOOM_STEP)}
          />
        </View>
      </View>
      <View style={styles.legend}>{legend}</View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card - 1,
    borderTopRightRadius: RADIUS.card - 1,
    backgroundColor: colors.surfaceVariant,
  },
  zoomButtons: { position: 'absolute', right: SPACING.sm, gap: SPACING.xs },
  // Below the side label, and reversed so that Zoom in stays under the finger.
  top: { top: 36, flexDirection: 'column-reverse' },
  bottom: { bottom: SPACING.sm },
  dragMarker: {
    position: 'absolute',
    left: -DRAG_MARKER_SIZE / 2,
    top: -DRAG_MARKER_SIZE / 2,
    width: DRAG_MARKER_SIZE,
    height: DRAG_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  dragMarkerDot: {
    width: 11,
    height: 11,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 11,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
