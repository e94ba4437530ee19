import { capitalizeText } from '../capitalizeText';
import type { Area } from '../records/fields';
import type { SitePoint, SitePosition, SiteView } from '../records/sitePoint';
import type { Position } from '../zoomTransform';

import { CANVAS_SIZE } from './diagrams';
import {
  isPairedZone,
  ZONE_NAMES,
  ZONE_SHAPES,
  type Vertex,
  type ZoneId,
  type ZoneShape,
} from './zones';

export type Side = 'left' | 'centre' | 'right';

/** A zone and a side. The side of an unpaired zone is always `centre`. */
export interface Site {
  zoneId: ZoneId;
  side: Side;
}

const CANVAS_CENTER = CANVAS_SIZE / 2;
/** Half the width of the band that counts as the midline. The body is drawn at a smaller scale. */
const MIDLINE_TOLERANCE: Record<SiteView, number> = {
  face: 0.02,
  body_front: 0.005,
  body_back: 0.005,
};
const SIDE_NAMES: Record<Side, string> = { left: 'Left', centre: 'Centre', right: 'Right' };

/** Four decimal places are finer than a pixel at the highest zoom. */
export function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10_000) / 10_000;
}

export function getDistance(first: Position, second: Position): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getSide({ view, x }: SitePosition): Side {
  if (roundCoordinate(Math.abs(x - 0.5)) <= MIDLINE_TOLERANCE[view]) return 'centre';
  return x < 0.5 ? 'left' : 'right';
}

export function mirrorPosition({ view, x, y }: SitePosition): SitePosition {
  return { view, x: roundCoordinate(1 - x), y };
}

function toRightHalfVertex({ x, y }: Position): Vertex {
  return { x: CANVAS_CENTER + Math.abs(x - 0.5) * CANVAS_SIZE, y: y * CANVAS_SIZE };
}

/** Ray casting: a vertex is inside when a ray from it crosses an odd number of edges. */
function containsVertex(polygon: readonly Vertex[], { x, y }: Vertex): boolean {
  let isInside = false;
  let start = polygon[polygon.length - 1];
  for (const end of polygon) {
    if (start && start.y > y !== end.y > y) {
      const crossingX = start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
      if (x < crossingX) isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

function findContainingShape(position: SitePosition): ZoneShape | undefined {
  const vertex = toRightHalfVertex(position);
  return ZONE_SHAPES[position.view].find(
    ({ polygon, top, bottom }) =>
      vertex.y >= top && vertex.y <= bottom && containsVertex(polygon, vertex),
  );
}

function getNearestShape(position: SitePosition): ZoneShape {
  const vertex = toRightHalfVertex(position);
  return ZONE_SHAPES[position.view].reduce((nearest, shape) =>
    getDistance(shape.anchor, vertex) < getDistance(nearest.anchor, vertex) ? shape : nearest,
  );
}

export function isOnFigure(position: SitePosition): boolean {
  return findContainingShape(position) !== undefined;
}

// Records are immutable, and coverage looks up every point of a year on each filter change.
const shapesByPosition = new WeakMap<SitePosition, ZoneShape>();

/** A position beside the figure belongs to the zone with the nearest anchor. */
export function getZoneShape(position: SitePosition): ZoneShape {
  let shape = shapesByPosition.get(position);
  if (!shape) {
    shape = findContainingShape(position) ?? getNearestShape(position);
    shapesByPosition.set(position, shape);
  }
  return shape;
}

export function getSite(position: SitePosition): Site {
  const { zoneId } = getZoneShape(position);
  return { zoneId, side: isPairedZone(zoneId) ? getSide(position) : 'centre' };
}

export function getPointArea(position: SitePosition): Area {
  if (getSite(position).zoneId === 'neck') return 'neck';
  return position.view === 'face' ? 'face' : 'body';
}

export function getSiteKey({ zoneId, side }: Site): string {
  return `${zoneId}:${side}`;
}

/** True for the same site, and for the midline of a zone and either of its sides. */
export function areSitesOverlapping(first: Site, second: Site): boolean {
  return (
    first.zoneId === second.zoneId &&
    (first.side === second.side || first.side === 'centre' || second.side === 'centre')
  );
}

export function getAnchorPosition(view: SiteView, { anchor }: ZoneShape, side: Side): SitePosition {
  const position = { view, x: anchor.x / CANVAS_SIZE, y: anchor.y / CANVAS_SIZE };
  if (side === 'centre') return { ...position, x: 0.5 };
  return side === 'left' ? mirrorPosition(position) : position;
}

export function getZoneLabel(zoneId: ZoneId): string {
  return capitalizeText(ZONE_NAMES[zoneId]);
}

/** "Left thigh", "Centre forehead", "Chin". */
export function getSiteLabel({ zoneId, side }: Site): string {
  return isPairedZone(zoneId) ? `${SIDE_NAMES[side]} ${ZONE_NAMES[zoneId]}` : getZoneLabel(zoneId);
}

export function getPointLabel(point: SitePosition & Pick<SitePoint, 'label'>): string {
  return point.label ?? getSiteLabel(getSite(point));
}

/**
 * Names each zone once, with its side if only one side has points: "Forehead, left cheek".
 * Zones beyond `maxZoneCount` are counted instead. Returns an empty string for no points.
 */
export function describeSites(points: readonly SitePoint[], maxZoneCount = Infinity): string {
  const namesByZone = new Map<string, string>();
  for (const point of points) {
    const site = getSite(point);
    const key = point.label ?? site.zoneId;
    const name = point.label ?? getSiteLabel(site).toLowerCase();
    const previousName = namesByZone.get(key) ?? name;
    namesByZone.set(key, previousName === name ? name : ZONE_NAMES[site.zoneId]);
  }
  const names = [...namesByZone.values()];
  const list = names.slice(0, maxZoneCount).join(', ');
  const omittedCount = names.length - maxZoneCount;
  return capitalizeText(omittedCount > 0 ? `${list} and ${omittedCount} more` : list);
}
