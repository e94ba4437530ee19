import type { SitePoint } from '../records/sitePoint';

import { areSitesOverlapping, getDistance, getSite } from './sites';
import type { TreatedPoint } from './treatedPoints';

export const OVER_TREATMENT_DISTANCE = 0.05;
/** Absorbs binary rounding: 0.55 - 0.5 is slightly above 0.05. */
const DISTANCE_EPSILON = 1e-9;

/** An earlier point that is younger than `intervalDays`. */
export interface RecoveringPoint extends TreatedPoint {
  intervalDays: number;
}

interface DraftSession {
  /** Absent for a session that has not been saved. */
  sessionId: string | undefined;
  treatmentTypeId: string | undefined;
}

/** The ages in `treatedPoints` must be relative to the draft session's `occurredAt`. */
export function listRecoveringPoints(
  treatedPoints: readonly TreatedPoint[],
  { sessionId, treatmentTypeId }: DraftSession,
  getIntervalDays: (treatmentTypeId: string | undefined) => number,
): RecoveringPoint[] {
  const draftIntervalDays = getIntervalDays(treatmentTypeId);
  const recoveringPoints: RecoveringPoint[] = [];
  for (const { point, session, ageDays } of treatedPoints) {
    const intervalDays = Math.max(draftIntervalDays, getIntervalDays(session.treatmentTypeId));
    if (session.id !== sessionId && ageDays >= 0 && ageDays < intervalDays) {
      recoveringPoints.push({ point, session, ageDays, intervalDays });
    }
  }
  return recoveringPoints;
}

function arePointsOverlapping(first: SitePoint, second: SitePoint): boolean {
  if (first.view !== second.view) return false;
  if (first.coversZone || second.coversZone) {
    return areSitesOverlapping(getSite(first), getSite(second));
  }
  return getDistance(first, second) <= OVER_TREATMENT_DISTANCE + DISTANCE_EPSILON;
}

export interface OverTreatment {
  /** The draft points that overlap a recovering point. */
  points: SitePoint[];
  /** The newest recovering point that any of them overlaps. */
  earlierPoint: RecoveringPoint;
}

export function findOverTreatment(
  draftPoints: readonly SitePoint[],
  recoveringPoints: readonly RecoveringPoint[],
): OverTreatment | undefined {
  const points: SitePoint[] = [];
  let earlierPoint: RecoveringPoint | undefined;
  for (const point of draftPoints) {
    const overlap = recoveringPoints.find((other) => arePointsOverlapping(point, other.point));
    if (!overlap) continue;
    points.push(point);
    if (!earlierPoint || overlap.session.occurredAt > earlierPoint.session.occurredAt) {
      earlierPoint = overlap;
    }
  }
  return earlierPoint && { points, earlierPoint };
}
