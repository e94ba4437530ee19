import type { SitePoint } from '../records/sitePoint';
import type { Position } from '../zoomTransform';

import { CANVAS_SIZE } from './diagrams';
import { getDistance, getSite, getZoneShape } from './sites';
import type { Vertex } from './zones';

function formatLength(length: number): string {
  return String(Math.round(length * 100) / 100);
}

/** One SVG path with a circle at each normalized position. `radius` is in canvas units. */
export function createCirclesPath(positions: readonly Position[], radius: number): string {
  const arc = `a${formatLength(radius)} ${formatLength(radius)} 0 1 0`;
  const diameter = formatLength(2 * Number(formatLength(radius)));
  const circle = `${arc} ${diameter} 0${arc} -${diameter} 0Z`;
  return positions
    .map(({ x, y }) => {
      return `M${formatLength(x * CANVAS_SIZE - radius)} ${formatLength(y * CANVAS_SIZE)}${circle}`;
    })
    .join('');
}

const CORNER_RADIUS = 12;

/** The position `CORNER_RADIUS` along an edge from `corner`, at most halfway. */
function formatCornerEnd(corner: Vertex, neighbor: Vertex): string {
  const fraction = Math.min(0.5, CORNER_RADIUS / getDistance(corner, neighbor));
  const x = corner.x + (neighbor.x - corner.x) * fraction;
  const y = corner.y + (neighbor.y - corner.y) * fraction;
  return `${formatLength(x)} ${formatLength(y)}`;
}

/** Rounds every corner except those on the midline, where the two halves of a zone join. */
function createPolygonPath(polygon: readonly Vertex[]): string {
  const corners = polygon.map((corner, index) => {
    const vertex = `${corner.x} ${corner.y}`;
    if (corner.x === CANVAS_SIZE / 2) return vertex;
    const previous = polygon.at(index - 1) ?? corner;
    const next = polygon[(index + 1) % polygon.length] ?? corner;
    return `${formatCornerEnd(corner, previous)}Q${vertex} ${formatCornerEnd(corner, next)}`;
  });
  return `M${corners.join('L')}Z`;
}

/**
 * One SVG path with the zone of each point, on the point's side. Clip it to the diagram's
 * silhouette. The mirrored half is reversed, so that both halves have the same winding.
 */
export function createZonesPath(points: readonly SitePoint[]): string {
  return points
    .map((point) => {
      const { polygon } = getZoneShape(point);
      const { side } = getSite(point);
      const mirrored = polygon.map(({ x, y }) => ({ x: CANVAS_SIZE - x, y })).reverse();
      const leftPath = side === 'right' ? '' : createPolygonPath(mirrored);
      const rightPath = side === 'left' ? '' : createPolygonPath(polygon);
      return leftPath + rightPath;
    })
    .join('');
}
