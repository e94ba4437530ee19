import { Path } from 'react-native-svg';

import { CANVAS_SIZE } from '@/domain/map/diagrams';
import { createCirclesPath } from '@/domain/map/markerPaths';
import type { Position } from '@/domain/zoomTransform';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

interface PointRingsProps {
  positions: readonly Position[];
  pixelsPerCanvas: number;
  /** In pixels. */
  radius: number;
  color: ColorName;
}

/** Highlights points, for example the selected ones. */
export function PointRings({ positions, pixelsPerCanvas, radius, color }: PointRingsProps) {
  const { colors } = useTheme();
  if (positions.length === 0) return null;
  const pixel = CANVAS_SIZE / pixelsPerCanvas;
  return (
    <Path
      d={createCirclesPath(positions, radius * pixel)}
      fill="none"
      stroke={colors[color]}
      strokeWidth={2 * pixel}
    />
  );
}
