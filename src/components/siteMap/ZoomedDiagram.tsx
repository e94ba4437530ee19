import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { DIAGRAMS } from '@/domain/map/diagrams';
import { getVisibleFrame, toViewBox } from '@/domain/map/framing';
import type { SiteView } from '@/domain/records/sitePoint';
import { IDENTITY_TRANSFORM, type Size } from '@/domain/zoomTransform';
import type { Zoom } from '@/hooks/useZoomGesture';
import { useTheme } from '@/theme/ThemeProvider';

import { DiagramFigure } from './DiagramFigure';

/** How far beyond the viewport a zoomed diagram is drawn, in pixels, ready for a pan. */
const OVERSCAN = 120;

interface ZoomedDiagramProps {
  view: SiteView;
  zoom: Zoom;
  viewportSize: Size;
  canvasSide: number;
  background: ReactNode;
  /** Has its own `Svg`, so that a change to it does not draw `background` again. */
  foreground: ReactNode;
}

/**
 * On a phone an `Svg` is a bitmap, which blurs when its view is scaled. The visible part is
 * therefore drawn again after each gesture, inside a view that cancels the settled transform: at
 * rest it appears pixel for pixel, and during a gesture it moves on the UI thread. A plain figure
 * beneath it fills whatever the gesture uncovers.
 */
export function ZoomedDiagram({
  view,
  zoom,
  viewportSize,
  canvasSide,
  background,
  foreground,
}: ZoomedDiagramProps) {
  const { colors } = useTheme();
  const { settledTransform, isZoomed, animatedStyle } = zoom;
  const { scale, translateX, translateY } = settledTransform;
  const margin = isZoomed ? OVERSCAN : 0;
  const wholeFrame = getVisibleFrame(IDENTITY_TRANSFORM, viewportSize, canvasSide, 0);
  const settledFrame = getVisibleFrame(settledTransform, viewportSize, canvasSide, margin);
  const settledSvgProps = {
    width: viewportSize.width + 2 * margin,
    height: viewportSize.height + 2 * margin,
    viewBox: toViewBox(settledFrame),
  };
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.layers, animatedStyle]}>
      {isZoomed && (
        <Svg {...viewportSize} viewBox={toViewBox(wholeFrame)}>
          <DiagramFigure view={view} />
        </Svg>
      )}
      <View
        style={{
          position: 'absolute',
          left: -margin,
          top: -margin,
          backgroundColor: colors.surfaceVariant,
          transform: [
            { scale: 1 / scale },
            { translateX: -translateX },
            { translateY: -translateY },
          ],
        }}
      >
        <Svg {...settledSvgProps}>
          <DiagramFigure view={view} strokeWidth={DIAGRAMS[view].strokeWidth / Math.sqrt(scale)} />
          {background}
        </Svg>
        <View style={StyleSheet.absoluteFill}>
          <Svg {...settledSvgProps}>{foreground}</Svg>
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layers: { pointerEvents: 'none' } });
