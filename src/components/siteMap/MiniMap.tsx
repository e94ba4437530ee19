import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CANVAS_SIZE } from '@/domain/map/diagrams';
import { getCloseFrame, getOverviewFrame, toViewBox } from '@/domain/map/framing';
import { createCirclesPath, createZonesPath } from '@/domain/map/markerPaths';
import type { SitePoint } from '@/domain/records/sitePoint';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';

import { DiagramFigure } from './DiagramFigure';

const BODY_FRAME_SIZE = { width: 0.36, height: 0.36 };
/** Above this many points, the dots shrink so that they stay apart. */
const MAX_LARGE_DOT_COUNT = 4;

/** A decorative thumbnail of the view that holds the first of `points`. */
export const MiniMap = memo(function MiniMap({
  points,
  size,
}: {
  points: readonly SitePoint[];
  size: number;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const view = points[0]?.view;
  if (!view) return null;

  const viewPoints = points.filter((point) => point.view === view);
  const zoneMarks = viewPoints.filter((point) => point.coversZone);
  const dots = viewPoints.filter((point) => !point.coversZone);
  const frame =
    view === 'face'
      ? getOverviewFrame(view, viewPoints)
      : getCloseFrame(viewPoints, BODY_FRAME_SIZE);
  const pixel = (frame.width * CANVAS_SIZE) / size;
  const dotRadius = size * (dots.length > MAX_LARGE_DOT_COUNT ? 0.034 : 0.065);
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={size} height={size} viewBox={toViewBox(frame)}>
        <DiagramFigure view={view} strokeWidth={0.6 * pixel} hidesDetail />
        {zoneMarks.length > 0 && (
          <Path d={createZonesPath(zoneMarks)} fill={colors.onAccentContainer} fillOpacity={0.6} />
        )}
        {dots.length > 0 && (
          <Path d={createCirclesPath(dots, dotRadius * pixel)} fill={colors.onAccentContainer} />
        )}
      </Svg>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceVariant,
    pointerEvents: 'none',
  },
}));
