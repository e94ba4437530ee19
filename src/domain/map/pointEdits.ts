import type { SitePoint, SitePosition, SiteView } from '../records/sitePoint';

import {
  getAnchorPosition,
  getSide,
  getSite,
  getSiteKey,
  getZoneShape,
  mirrorPosition,
  roundCoordinate,
} from './sites';
import { isPairedZone } from './zones';

function roundPosition({ view, x, y }: SitePosition): SitePosition {
  return { view, x: roundCoordinate(x), y: roundCoordinate(y) };
}

/** A whole-zone mark sits on its zone's anchor, on the nearer side. */
function getZoneMarkPosition(position: SitePosition): SitePosition {
  const shape = getZoneShape(position);
  const nearerSide = position.x < 0.5 ? 'left' : 'right';
  const side = isPairedZone(shape.zoneId) ? nearerSide : 'centre';
  return getAnchorPosition(position.view, shape, side);
}

export function createPoint(
  id: string,
  position: SitePosition,
  { dose, coversZone }: Pick<SitePoint, 'dose' | 'coversZone'>,
): SitePoint {
  return {
    id,
    ...roundPosition(coversZone ? getZoneMarkPosition(position) : position),
    ...(dose !== undefined && { dose }),
    ...(coversZone && { coversZone }),
  };
}

export function findZoneMark(
  points: readonly SitePoint[],
  position: SitePosition,
): SitePoint | undefined {
  const siteKey = getSiteKey(getSite(getZoneMarkPosition(position)));
  return points.find(
    (point) =>
      point.coversZone && point.view === position.view && getSiteKey(getSite(point)) === siteKey,
  );
}

/** The point at exactly the mirrored position. A point on the midline has none. */
export function findMirrorPoint(
  points: readonly SitePoint[],
  point: SitePoint,
): SitePoint | undefined {
  const { view, x, y } = mirrorPosition(point);
  return points.find(
    (other) =>
      other.id !== point.id &&
      other.view === view &&
      other.x === x &&
      other.y === y &&
      other.coversZone === point.coversZone,
  );
}

export function lacksMirrorPoint(points: readonly SitePoint[], point: SitePoint): boolean {
  return getSide(point) !== 'centre' && !findMirrorPoint(points, point);
}

/** Appends the missing mirror image of each of `sourcePoints`, with the same dose. */
export function addMirrorPoints(
  points: readonly SitePoint[],
  sourcePoints: readonly SitePoint[],
  createId: () => string,
): SitePoint[] {
  const mirrorPoints = sourcePoints
    .filter((point) => lacksMirrorPoint(points, point))
    .map((point) => createPoint(createId(), mirrorPosition(point), point));
  return [...points, ...mirrorPoints];
}

export function listDraggablePoints(points: readonly SitePoint[], view: SiteView): SitePoint[] {
  return points.filter((point) => point.view === view && !point.coversZone);
}

/** Moves `point`, and `mirrorPoint` opposite it. A moved point returns to its default label. */
export function movePoint(
  points: readonly SitePoint[],
  point: SitePoint,
  position: SitePosition,
  mirrorPoint?: SitePoint,
): SitePoint[] {
  const rounded = roundPosition(position);
  return points.map((other) => {
    if (other.id === point.id) return createPoint(other.id, rounded, other);
    if (other.id === mirrorPoint?.id) return createPoint(other.id, mirrorPosition(rounded), other);
    return other;
  });
}

export function setPointDoses(
  points: readonly SitePoint[],
  pointIds: readonly string[],
  dose: number | undefined,
): SitePoint[] {
  return points.map((point) => {
    if (!pointIds.includes(point.id)) return point;
    const { dose: previousDose, ...fields } = point;
    return dose === undefined ? fields : { ...fields, dose };
  });
}
