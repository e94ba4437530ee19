import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { IconButton } from '@/components/ui/IconButton';
import type { Photo } from '@/domain/records/photo';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useZoom, useZoomGesture, type Zoom } from '@/hooks/useZoomGesture';

const MAX_SCALE = 6;
const BUTTON_ZOOM_SCALE = 2.5;

/** Zoom state for one or more `ZoomPane`s of equal size. */
export function usePhotoZoom() {
  const [paneSize, handlePaneLayout] = useLayoutSize();
  const zoom = useZoom({ viewportSize: paneSize, maxScale: MAX_SCALE });
  return { zoom, paneSize, handlePaneLayout };
}

interface ZoomPaneProps {
  label: string;
  zoom: Zoom;
  onLayout: (event: LayoutChangeEvent) => void;
  /** Recognized alongside the zoom gestures. */
  extraGesture?: PanGesture;
  children: ReactNode;
}

/** A viewport that fills its parent and handles pinch, pan and double tap. */
export function ZoomPane({ label, zoom, onLayout, extraGesture, children }: ZoomPaneProps) {
  const zoomGesture = useZoomGesture(zoom);
  return (
    <GestureDetector
      gesture={extraGesture ? Gesture.Simultaneous(zoomGesture, extraGesture) : zoomGesture}
      touchAction={zoom.isZoomed ? 'none' : 'pan-y'}
    >
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={onLayout}
        style={[StyleSheet.absoluteFill, styles.pane]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

/** The whole photo, never cropped, under the transform of `zoom`. */
export function ZoomedPhoto({ photo, zoom }: { photo: Photo; zoom: Zoom }) {
  return (
    <Animated.View testID="zoomed-photo" style={[StyleSheet.absoluteFill, zoom.animatedStyle]}>
      <PhotoImage fileName={photo.filePath} variant="full" contentFit="contain" />
    </Animated.View>
  );
}

/** The alternative to pinching, for one hand and for assistive technology. */
export function ZoomButton({ zoom }: { zoom: Zoom }) {
  return zoom.isZoomed ? (
    <IconButton icon="contract-outline" label="Reset zoom" onPress={() => zoom.zoomTo(1)} />
  ) : (
    <IconButton
      icon="search-outline"
      label="Zoom in"
      onPress={() => zoom.zoomTo(BUTTON_ZOOM_SCALE)}
    />
  );
}

const styles = StyleSheet.create({ pane: { overflow: 'hidden' } });
