import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { FigureClip } from '@/components/siteMap/FigureClip';
import { CANVAS_SIZE } from '@/domain/map/diagrams';
import { createCirclesPath, createZonesPath } from '@/domain/map/markerPaths';
import { getMarkers } from '@/domain/map/markers';
import { OVER_TREATMENT_DISTANCE } from '@/domain/map/overTreatment';
import type { TreatedPoint } from '@/domain/map/treatedPoints';
import type { SiteView } from '@/domain/records/sitePoint';
import { useTheme } from '@/theme/ThemeProvider';

export const INTERVAL_OPACITY = 0.22;
/** Points closer than this shade the same area to within a pixel or two. */
const MIN_SPACING = 0.005;

interface IntervalLayerProps {
  view: SiteView;
  /** The points of `view` that are inside their interval. */
  recoveringPoints: readonly TreatedPoint[];
}

/** Shades the areas in which a new point gets the over-treatment warning. */
export const IntervalLayer = memo(function IntervalLayer({
  view,
  recoveringPoints,
}: IntervalLayerProps) {
  const { colors } = useTheme();
  const points = getMarkers(recoveringPoints, MIN_SPACING).map(({ point }) => point);
  const dots = points.filter((point) => !point.coversZone);
  const zoneMarks = points.filter((point) => point.coversZone);
  return (
    <FigureClip view={view}>
      <G fill={colors.pointAmber} fillOpacity={INTERVAL_OPACITY}>
        {dots.length > 0 && (
          <Path d={createCirclesPath(dots, OVER_TREATMENT_DISTANCE * CANVAS_SIZE)} />
        )}
        {zoneMarks.length > 0 && <Path d={createZonesPath(zoneMarks)} />}
      </G>
    </FigureClip>
  );
});
