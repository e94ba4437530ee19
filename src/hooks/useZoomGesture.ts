import { useMemo, useState } from 'react';
import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clamp,
  clampTranslation,
  IDENTITY_TRANSFORM,
  scaleAboutPosition,
  toContentPosition,
  type Position,
  type Size,
  type ZoomTransform,
} from '@/domain/zoomTransform';

const DOUBLE_TAP_SCALE = 3;
/** From this scale up, a double tap zooms out. */
const DOUBLE_TAP_RESET_SCALE = 2;
const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_DISTANCE = 20;
const ZOOM_DURATION_MS = 240;
/** A touch that moves further than this is a drag, not a tap. */
export const TOUCH_SLOP = 8;

interface ZoomOptions {
  viewportSize: Size;
  /** The size of the centred content at scale 1. Defaults to `viewportSize`. */
  contentSize?: Size;
  maxScale: number;
  initialTransform?: ZoomTransform;
}

export type Zoom = ReturnType<typeof useZoom>;

/** Zoom state. Apply `animatedStyle` to an `Animated.View` that fills the viewport. */
export function useZoom({
  viewportSize,
  contentSize = viewportSize,
  maxScale,
  initialTransform = IDENTITY_TRANSFORM,
}: ZoomOptions) {
  const scale = useSharedValue(initialTransform.scale);
  const translateX = useSharedValue(initialTransform.translateX);
  const translateY = useSharedValue(initialTransform.translateY);
  const isPanLocked = useSharedValue(false);
  const [settledTransform, setSettledTransform] = useState(initialTransform);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { scale: scale.get() },
    ],
  }));

  const { width, height } = viewportSize;
  const { width: contentWidth, height: contentHeight } = contentSize;
  const worklets = useMemo(() => {
    const viewport = { width, height };
    const content = { width: contentWidth, height: contentHeight };

    const getTransform = (): ZoomTransform => {
      'worklet';
      return { scale: scale.get(), translateX: translateX.get(), translateY: translateY.get() };
    };
    const setTransform = (transform: ZoomTransform) => {
      'worklet';
      const clamped = clampTranslation(transform, viewport, content);
      scale.set(clamped.scale);
      translateX.set(clamped.translateX);
      translateY.set(clamped.translateY);
    };
    const getScaledTransform = (nextScale: number, focalPosition: Position) => {
      'worklet';
      const clampedScale = clamp(nextScale, 1, maxScale);
      return scaleAboutPosition(getTransform(), clampedScale, focalPosition, viewport);
    };
    const settleTransform = () => {
      'worklet';
      scheduleOnRN(setSettledTransform, getTransform());
    };
    /** Animates to `nextScale` about `focalPosition`, by default the viewport's centre. */
    const zoomTo = (nextScale: number, focalPosition?: Position) => {
      'worklet';
      const focus = focalPosition ?? { x: width / 2, y: height / 2 };
      const target = clampTranslation(getScaledTransform(nextScale, focus), viewport, content);
      const timing = { duration: ZOOM_DURATION_MS };
      scale.set(withTiming(target.scale, timing));
      translateX.set(withTiming(target.translateX, timing));
      translateY.set(withTiming(target.translateY, timing));
      scheduleOnRN(setSettledTransform, target);
    };
    const getContentPosition = (viewportPosition: Position) => {
      'worklet';
      return toContentPosition(viewportPosition, getTransform(), viewport, content);
    };
    return {
      getTransform,
      setTransform,
      getScaledTransform,
      settleTransform,
      zoomTo,
      getContentPosition,
    };
  }, [width, height, contentWidth, contentHeight, maxScale, scale, translateX, translateY]);

  return {
    ...worklets,
    animatedStyle,
    /** Set by another gesture that handles the current drag itself. */
    isPanLocked,
    /** The transform after the last gesture, as React state. */
    settledTransform,
    isZoomed: settledTransform.scale > 1,
  };
}

interface TimedTap extends Position {
  timeMs: number;
}

function createTimedTap({ x, y }: Position): TimedTap {
  'worklet';
  return { x, y, timeMs: performance.now() };
}

function isDoubleTap(first: TimedTap | null, second: TimedTap): boolean {
  'worklet';
  return (
    first !== null &&
    second.timeMs - first.timeMs <= DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) <= DOUBLE_TAP_DISTANCE
  );
}

interface ZoomGestureOptions {
  /** Called at once, without waiting for a second tap. The content spans 0 to 1. */
  onTap?: (contentPosition: Position) => void;
  /** Called instead of `onTap` for the second tap of a double tap. */
  onDoubleTap?: () => void;
  /** Identifies the tap gesture to `getByGestureTestId`. */
  tapTestId?: string;
}

/**
 * Pinch, pan and double tap for one `GestureDetector` around the untransformed viewport. Viewports
 * of equal size can share one `zoom`. Pan is disabled at scale 1, so a parent view can scroll.
 */
export function useZoomGesture(
  zoom: Zoom,
  { onTap, onDoubleTap, tapTestId = 'zoom-tap' }: ZoomGestureOptions = {},
) {
  // A worklet copies each variable that it uses to the UI runtime, so none of them uses `zoom`.
  const { getTransform, setTransform, getScaledTransform, settleTransform } = zoom;
  const { zoomTo, getContentPosition, isPanLocked, isZoomed } = zoom;
  const previousTap = useSharedValue<TimedTap | null>(null);

  // The pinch event's own focal point is relative to the page in a browser, unlike its touches.
  const focalPosition = useSharedValue<Position>({ x: 0, y: 0 });
  const updateFocalPosition = ({ allTouches }: GestureTouchEvent) => {
    'worklet';
    const first = allTouches[0];
    const second = allTouches[1];
    if (!first || !second) return;
    focalPosition.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
  };

  const pinch = Gesture.Pinch()
    .onTouchesDown(updateFocalPosition)
    .onTouchesMove(updateFocalPosition)
    .onChange(({ scaleChange }) => {
      'worklet';
      setTransform(getScaledTransform(getTransform().scale * scaleChange, focalPosition.get()));
    })
    .onEnd(settleTransform);

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .minDistance(TOUCH_SLOP)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      if (isPanLocked.get()) return;
      const { scale, translateX, translateY } = getTransform();
      setTransform({ scale, translateX: translateX + changeX, translateY: translateY + changeY });
    })
    .onEnd(settleTransform);

  // A separate two-tap recognizer would delay every single tap until it had failed.
  const tap = Gesture.Tap()
    .withTestId(tapTestId)
    .maxDistance(TOUCH_SLOP)
    .onEnd((event, isRecognized) => {
      'worklet';
      if (!isRecognized) return;
      const currentTap = createTimedTap(event);
      if (isDoubleTap(previousTap.get(), currentTap)) {
        previousTap.set(null);
        zoomTo(getTransform().scale < DOUBLE_TAP_RESET_SCALE ? DOUBLE_TAP_SCALE : 1, currentTap);
        if (onDoubleTap) scheduleOnRN(onDoubleTap);
      } else {
        previousTap.set(currentTap);
        if (onTap) scheduleOnRN(onTap, getContentPosition(currentTap));
      }
    });

  return Gesture.Race(Gesture.Simultaneous(pinch, pan), tap);
}
