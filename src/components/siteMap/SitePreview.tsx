import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { CANVAS_SIZE, DIAGRAMS } from '@/domain/map/diagrams';
import { getCloseFrame, toViewBox } from '@/domain/map/framing';
import { createCirclesPath } from '@/domain/map/markerPaths';
import type { SitePoint } from '@/domain/records/sitePoint';
import { DARK_COLORS, HIGHLIGHT_COLORS } from '@/theme/colors';

const FRAME_WIDTHS = { face: 0.62, body_front: 0.26, body_back: 0.26 };

interface SitePreviewProps {
  point: SitePoint;
  width?: number;
  height?: number;
}

/** A decorative line drawing around one point, for a `HighlightCard`. It fades out vertically. */
export function SitePreview({ point, width = 72, height = 100 }: SitePreviewProps) {
  const gradientId = useId();
  const frameWidth = FRAME_WIDTHS[point.view];
  const frame = getCloseFrame([point], {
    width: frameWidth,
    height: (frameWidth * height) / width,
  });
  const pixel = (frame.width * CANVAS_SIZE) / width;
  const lineColor = DARK_COLORS.onAccentContainer;
  const lines = DIAGRAMS[point.view].paths.filter((path) => path.stroke).map((path) => path.d);
  return (
    <Svg aria-hidden width={width} height={height} viewBox={toViewBox(frame)}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={frame.y * CANVAS_SIZE}
          y2={(frame.y + frame.height) * CANVAS_SIZE}
        >
          <Stop offset={0} stopColor={lineColor} stopOpacity={0} />
          <Stop offset={0.3} stopColor={lineColor} stopOpacity={0.6} />
          <Stop offset={0.7} stopColor={lineColor} stopOpacity={0.6} />
          <Stop offset={1} stopColor={lineColor} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d={lines.join('')}
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeWidth={0.8 * pixel}
      />
      <Path
        d={createCirclesPath([point], 8 * pixel)}
        fill={HIGHLIGHT_COLORS.glow}
        fillOpacity={0.4}
      />
      <Path d={createCirclesPath([point], 3.5 * pixel)} fill={DARK_COLORS.onAccent} />
    </Svg>
  );
}
