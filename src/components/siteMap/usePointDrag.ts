import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findNearestPosition } from '@/domain/map/hitTest';
import type { SitePoint } from '@/domain/records/sitePoint';
import type { Position } from '@/domain/zoomTransform';
import { TOUCH_SLOP, type Zoom } from '@/hooks/useZoomGesture';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

interface PointDragOptions {
  points: readonly SitePoint[];
  /** The canvas's side at scale 1, in pixels. */
  canvasSide: number;
  onDrop: (pointId: string, position: Position) => void;
}

/** A drag that starts on a point moves that point instead of panning the canvas. */
export function usePointDrag(zoom: Zoom, { points, canvasSide, onDrop }: PointDragOptions) {
  const { getContentPosition, getTransform, isPanLocked } = zoom;
  const draggedId = useSharedValue<string | null>(null);
  const fingerPosition = useSharedValue<Position | null>(null);
  // A worklet freezes the objects that it captures, so it gets copies of the points.
  const handles = points.map(({ id, x, y }) => ({ id, x, y }));

  const gesture = Gesture.Pan()
    .enabled(handles.length > 0)
    .maxPointers(1)
    .minDistance(TOUCH_SLOP)
    .onTouchesDown(({ allTouches }) => {
      'worklet';
      // A second finger starts a pinch, which ends the drag.
      const touch = allTouches.length === 1 ? allTouches[0] : undefined;
      const radius = MIN_TOUCH_SIZE / 2 / (canvasSide * getTransform().scale);
      const handle = touch && findNearestPosition(handles, getContentPosition(touch), radius);
      draggedId.set(handle ? handle.id : null);
      fingerPosition.set(null);
      isPanLocked.set(handle !== undefined);
    })
    .onUpdate(({ x, y }) => {
      'worklet';
      if (draggedId.get() !== null) fingerPosition.set({ x, y });
    })
    .onEnd((_event, isCompleted) => {
      'worklet';
      const pointId = draggedId.get();
      // The point lands where its marker was last drawn.
      const position = fingerPosition.get();
      if (isCompleted && pointId !== null && position !== null) {
        scheduleOnRN(onDrop, pointId, getContentPosition(position));
      }
    })
    .onFinalize(() => {
      'worklet';
      draggedId.set(null);
      fingerPosition.set(null);
      isPanLocked.set(false);
    });

  const markerStyle = useAnimatedStyle(() => {
    const position = fingerPosition.get();
    return {
      opacity: position ? 1 : 0,
      transform: [{ translateX: position?.x ?? 0 }, { translateY: position?.y ?? 0 }],
    };
  });

  return { gesture, markerStyle };
}
