import Svg, { Path } from 'react-native-svg';

import { CANVAS_SIZE } from '@/domain/map/diagrams';
import { FULL_FRAME, toViewBox } from '@/domain/map/framing';
import { createCirclesPath } from '@/domain/map/markerPaths';
import type { AgeBand } from '@/domain/map/treatedPoints';
import type { Position } from '@/domain/zoomTransform';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

export const AGE_BAND_COLORS: Record<AgeBand, ColorName> = {
  recent: 'pointRed',
  intermediate: 'pointAmber',
  old: 'pointGrey',
};

/** Marker sizes in pixels. They stay the same at every zoom. */
const DOT_RADIUS = 4.5;
const HALO_RADIUS = 10;
const RING_WIDTH = 1.6;
export const MARKER_SPACING = 11;

interface AgeMarkersProps {
  band: AgeBand;
  positions: readonly Position[];
  /** The canvas's side on screen, zoom included. */
  pixelsPerCanvas: number;
}

/** All markers of one age band in at most two paths. Each band has its own shape. */
export function AgeMarkers({ band, positions, pixelsPerCanvas }: AgeMarkersProps) {
  const color = useTheme().colors[AGE_BAND_COLORS[band]];
  if (positions.length === 0) return null;
  const pixel = CANVAS_SIZE / pixelsPerCanvas;
  const createPath = (radius: number) => createCirclesPath(positions, radius * pixel);

  if (band === 'old') {
    const path = createPath(DOT_RADIUS - RING_WIDTH / 2);
    return <Path d={path} fill="none" stroke={color} strokeWidth={RING_WIDTH * pixel} />;
  }
  return (
    <>
      {band === 'recent' && <Path d={createPath(HALO_RADIUS)} fill={color} fillOpacity={0.18} />}
      <Path d={createPath(DOT_RADIUS)} fill={color} />
    </>
  );
}

const SWATCH_SIZE = 2 * HALO_RADIUS;
const SWATCH_POSITIONS = [{ x: 0.5, y: 0.5 }];

/** One marker on its own, for a legend or a list. */
export function AgeSwatch({ band }: { band: AgeBand }) {
  return (
    <Svg aria-hidden width={SWATCH_SIZE} height={SWATCH_SIZE} viewBox={toViewBox(FULL_FRAME)}>
      <AgeMarkers band={band} positions={SWATCH_POSITIONS} pixelsPerCanvas={SWATCH_SIZE} />
    </Svg>
  );
}
