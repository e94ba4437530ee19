import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { createZonesPath } from '@/domain/map/markerPaths';
import { getMarkers } from '@/domain/map/markers';
import { AGE_BANDS, getAgeBand, type TreatedPoint } from '@/domain/map/treatedPoints';
import type { SiteView } from '@/domain/records/sitePoint';
import { useTheme } from '@/theme/ThemeProvider';

import { AGE_BAND_COLORS, AgeMarkers, MARKER_SPACING } from './AgeMarkers';
import { FigureClip } from './FigureClip';

interface HistoryLayerProps {
  view: SiteView;
  /** The points of `view`, newest first. */
  treatedPoints: readonly TreatedPoint[];
  pixelsPerCanvas: number;
}

/** Saved points by age. Memoized, so that a tap does not rebuild its paths. */
export const HistoryLayer = memo(function HistoryLayer({
  view,
  treatedPoints,
  pixelsPerCanvas,
}: HistoryLayerProps) {
  const { colors } = useTheme();
  const markers = getMarkers(treatedPoints, MARKER_SPACING / pixelsPerCanvas);
  const bands = [...AGE_BANDS].reverse().map((band) => {
    const points = markers
      .filter(({ ageDays }) => getAgeBand(ageDays) === band)
      .map(({ point }) => point);
    return { band, points, zoneMarks: points.filter((point) => point.coversZone) };
  });
  return (
    <G>
      <FigureClip view={view}>
        {bands.map(
          ({ band, zoneMarks }) =>
            zoneMarks.length > 0 && (
              <Path
                key={band}
                d={createZonesPath(zoneMarks)}
                fill={colors[AGE_BAND_COLORS[band]]}
                fillOpacity={0.14}
              />
            ),
        )}
      </FigureClip>
      {bands.map(({ band, points }) => (
        <AgeMarkers key={band} band={band} positions={points} pixelsPerCanvas={pixelsPerCanvas} />
      ))}
    </G>
  );
});
