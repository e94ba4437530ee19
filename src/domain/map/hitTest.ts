import type { SitePosition } from '../records/sitePoint';
import type { Position } from '../zoomTransform';

import type { Marker } from './markers';
import { areSitesOverlapping, getSite, isOnFigure } from './sites';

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

/** The marker nearest to `tap` within `radius`, or else the marker of the whole zone under it. */
export function findTappedMarker(
  markers: readonly Marker[],
  tap: SitePosition,
  radius: number,
): Marker | undefined {
  const nearestPoint = findNearestPosition(
    markers.map(({ point }) => point),
    tap,
    radius,
  );
  if (nearestPoint) return markers.find(({ point }) => point === nearestPoint);
  if (!isOnFigure(tap)) return undefined;
  const site = getSite(tap);
  return markers.find(({ point }) => point.coversZone && areSitesOverlapping(getSite(point), site));
}
