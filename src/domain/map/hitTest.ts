import type { SitePoint, SitePosition } from '../records/sitePoint';
import type { Position } from '../zoomTransform';

import { areSitesOverlapping, getSite, isOnFigure } from './sites';
import type { TreatedPoint } from './treatedPoints';

/** The nearest of `candidates` within `radius`. A worklet, because a drag starts with it. */
export function findNearestPosition<Candidate extends Position>(
  candidates: readonly Candidate[],
  { x, y }: Position,
  radius: number,
): Candidate | undefined {
  'worklet';
  let nearest: Candidate | undefined;
  let nearestDistance = radius;
  for (const candidate of candidates) {
    const distance = Math.hypot(candidate.x - x, candidate.y - y);
    if (distance <= nearestDistance) {
      nearest = candidate;
      nearestDistance = distance;
    }
  }
  return nearest;
}

interface HitRadii {
  /** How far a tap may be from a point. */
  touchRadius: number;
  /** Points this close to each other are drawn as one marker. */
  overlapRadius: number;
}

export interface MapHit {
  /** The point to highlight. */
  target: SitePoint;
  /** `target` and the points that overlap it, newest first. */
  treatedPoints: TreatedPoint[];
}

/**
 * The point nearest to a tap, or else the whole zone marked under it. `treatedPoints` must all be
 * in the tap's view.
 */
export function findMapHit(
  treatedPoints: readonly TreatedPoint[],
  tap: SitePosition,
  { touchRadius, overlapRadius }: HitRadii,
): MapHit | undefined {
  const nearbyPoints = filterByDistance(treatedPoints, tap, touchRadius + overlapRadius);
  const candidates = nearbyPoints.map(({ point }) => point);
  const target = findNearestPosition(candidates, tap, touchRadius);
  if (target) {
    return { target, treatedPoints: filterByDistance(nearbyPoints, target, overlapRadius) };
  }
  if (!isOnFigure(tap)) return undefined;
  const site = getSite(tap);
  const zoneMarks = treatedPoints.filter(
    ({ point }) => point.coversZone && areSitesOverlapping(getSite(point), site),
  );
  return zoneMarks[0] && { target: zoneMarks[0].point, treatedPoints: zoneMarks };
}

/** Compares squared distances, because this loop runs over every point on each tap. */
function filterByDistance(
  treatedPoints: readonly TreatedPoint[],
  { x, y }: Position,
  radius: number,
): TreatedPoint[] {
  const squaredRadius = radius * radius;
  return treatedPoints.filter(({ point }) => {
    const offsetX = point.x - x;
    const offsetY = point.y - y;
    return offsetX * offsetX + offsetY * offsetY <= squaredRadius && !point.coversZone;
  });
}
