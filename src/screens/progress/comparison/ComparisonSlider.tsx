import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import type { PhotoPair } from '@/domain/progress/photoComparison';
import { clamp } from '@/domain/zoomTransform';
import { useFormatter } from '@/hooks/useFormatter';
import { TOUCH_SLOP } from '@/hooks/useZoomGesture';
import { describePhoto } from '@/strings/photoDescriptions';
import { LIGHT_COLORS } from '@/theme/colors';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS } from '@/theme/tokens';

import { ZoomedPhoto, ZoomPane, type usePhotoZoom } from './ZoomPane';

const INITIAL_FRACTION = 0.5;
const ACCESSIBILITY_STEP = 0.1;

interface ComparisonSliderProps extends ReturnType<typeof usePhotoZoom> {
  pair: PhotoPair;
}

/** The earlier photo covers the later one to the left of the handle. Fills its parent. */
export function ComparisonSlider({
  pair,
  zoom,
  paneSize,
  handlePaneLayout,
}: ComparisonSliderProps) {
  const formatter = useFormatter();
  const { width } = paneSize;
  const fraction = useSharedValue(INITIAL_FRACTION);
  const [settledFraction, setSettledFraction] = useState(INITIAL_FRACTION);

  // The clip moves left and its content right by the same distance, so a drag needs no layout.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (fraction.get() - 1) * width }],
  }));
  const clippedContentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - fraction.get()) * width }],
  }));
  const handleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.get() * width - MIN_TOUCH_SIZE / 2 }],
  }));

  const createDragGesture = () =>
    Gesture.Pan()
      .maxPointers(1)
      .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
      .onChange(({ changeX }) => {
        'worklet';
        fraction.set(clamp(fraction.get() + changeX / width, 0, 1));
      })
      .onEnd(() => {
        'worklet';
        scheduleOnRN(setSettledFraction, fraction.get());
      });

  function moveHandle(actionName: string) {
    const step = actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    const nextFraction = clamp(settledFraction + step, 0, 1);
    fraction.set(nextFraction);
    setSettledFraction(nextFraction);
  }

  return (
    <>
      <ZoomPane
        label={`Left: ${describePhoto(pair.earlier, formatter)}. Right: ${describePhoto(pair.later, formatter)}`}
        zoom={zoom}
        onLayout={handlePaneLayout}
        // While zoomed, a drag on the photo pans it and only the handle moves the divider.
        extraGesture={createDragGesture().enabled(!zoom.isZoomed)}
      >
        <ZoomedPhoto photo={pair.later} zoom={zoom} />
        <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, clippedContentStyle]}>
            <ZoomedPhoto photo={pair.earlier} zoom={zoom} />
          </Animated.View>
        </Animated.View>
      </ZoomPane>
      <GestureDetector gesture={createDragGesture()}>
        <Animated.View
          accessible
          accessibilityRole="adjustable"
          aria-label="Share of the earlier photo"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(settledFraction * 100)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => moveHandle(nativeEvent.actionName)}
          style={[styles.handle, handleStyle]}
        >
          <View style={styles.divider} />
          <View style={styles.knob}>
            <ThemeProvider appearance="light">
              <Icon name="caret-back" size={12} />
              <Icon name="caret-forward" size={12} />
            </ThemeProvider>
          </View>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  // Opaque, so that the later photo does not show beside a narrower earlier one.
  clip: { overflow: 'hidden', backgroundColor: LIGHT_COLORS.photoBackground },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  divider: {
    position: 'absolute',
    width: 2,
    height: '100%',
    backgroundColor: LIGHT_COLORS.onPhoto,
  },
  knob: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: LIGHT_COLORS.onPhoto,
    boxShadow: SHADOWS.floating,
  },
});
