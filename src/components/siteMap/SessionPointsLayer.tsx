import { Path, Text as SvgText } from 'react-native-svg';

import { CANVAS_SIZE } from '@/domain/map/diagrams';
import { createCirclesPath, createZonesPath } from '@/domain/map/markerPaths';
import { getDistance } from '@/domain/map/sites';
import type { SitePoint, SiteView } from '@/domain/records/sitePoint';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILIES } from '@/theme/typography';

import { FigureClip } from './FigureClip';

/** Sizes in pixels. */
const DOT_RADIUS = 5.5;
const LABEL_FONT_SIZE = 11;
const LABEL_GAP = 9;
const LABEL_CHARACTER_WIDTH = 7;
/** Each label is an SVG node, and more than this many are not legible anyway. */
const MAX_LABEL_COUNT = 60;

interface SessionPointsLayerProps {
  view: SiteView;
  /** The points of `view`. */
  points: readonly SitePoint[];
  pixelsPerCanvas: number;
}

/** One session's points with their doses, and its marked zones. */
export function SessionPointsLayer({ view, points, pixelsPerCanvas }: SessionPointsLayerProps) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const pixel = CANVAS_SIZE / pixelsPerCanvas;
  const zoneMarks = points.filter((point) => point.coversZone);
  const dots = points.filter((point) => !point.coversZone);

  /** A label goes above, outside or below its point, wherever no other point could be taken for its owner. */
  function renderLabel(point: SitePoint) {
    if (point.dose === undefined) return null;
    const text = formatNumber(point.dose);
    const halfWidth = (text.length * LABEL_CHARACTER_WIDTH) / 2;
    const outwardSign = point.x < 0.5 ? -1 : 1;
    const minClearance = (halfWidth + LABEL_GAP + DOT_RADIUS / 2) / pixelsPerCanvas;
    const center = [
      { x: point.x, y: point.y - (LABEL_GAP + LABEL_FONT_SIZE / 3) / pixelsPerCanvas },
      { x: point.x + (outwardSign * (LABEL_GAP + halfWidth)) / pixelsPerCanvas, y: point.y },
      { x: point.x, y: point.y + (LABEL_GAP + LABEL_FONT_SIZE / 3) / pixelsPerCanvas },
    ].find((candidate) =>
      dots.every((other) => other === point || getDistance(other, candidate) >= minClearance),
    );
    if (!center) return null;
    return (
      <SvgText
        key={point.id}
        x={center.x * CANVAS_SIZE}
        y={center.y * CANVAS_SIZE + 0.36 * LABEL_FONT_SIZE * pixel}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.semibold}
        fontSize={LABEL_FONT_SIZE * pixel}
        fill={colors.text}
      >
        {text}
      </SvgText>
    );
  }

  return (
    <>
      {zoneMarks.length > 0 && (
        <FigureClip view={view}>
          <Path d={createZonesPath(zoneMarks)} fill={colors.accent} fillOpacity={0.32} />
        </FigureClip>
      )}
      {dots.length > 0 && (
        <Path
          d={createCirclesPath(dots, DOT_RADIUS * pixel)}
          fill={colors.accent}
          stroke={colors.onAccent}
          strokeWidth={1.5 * pixel}
        />
      )}
      {points.length <= MAX_LABEL_COUNT && points.map(renderLabel)}
    </>
  );
}
