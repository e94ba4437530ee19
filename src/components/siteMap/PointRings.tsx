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
  /** A translucent disc instead of an outline, which would cross the point's dose label. */
  isFilled?: boolean;
}

/** Highlights points, for example the selected ones. */
export function PointRings({
  positions,
  pixelsPerCanvas,
  radius,
  color,
  isFilled,
}: PointRingsProps) {
  const { colors } = useTheme();
  if (positions.length === 0) return null;
  const pixel = CANVAS_SIZE / pixelsPerCanvas;
  const path = createCirclesPath(positions, radius * pixel);
  if (isFilled) return <Path d={path} fill={colors[color]} fillOpacity={0.28} />;
  return <Path d={path} fill="none" stroke={colors[color]} strokeWidth={2 * pixel} />;
}
