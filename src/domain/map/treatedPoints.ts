import { toEpochDay } from '../localDate';
import type { Timestamp } from '../records/fields';
import type { Session } from '../records/session';
import type { SitePoint } from '../records/sitePoint';
import { getSessionDay } from '../session';

/** A saved point with its session. Lists of these are ordered newest first. */
export interface TreatedPoint {
  point: SitePoint;
  session: Session;
  /** Calendar days since the session. Negative for a session after the reference day. */
  ageDays: number;
}

export const AGE_BANDS = ['recent', 'intermediate', 'old'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export function getAgeBand(ageDays: number): AgeBand {
  if (ageDays < 7) return 'recent';
  return ageDays < 30 ? 'intermediate' : 'old';
}

/**
 * `sessions` must be in chronological order. Age counts calendar days, so a weekly dose that is
 * taken a few minutes early is 7 days after the previous one.
 */
export function listTreatedPoints(
  sessions: readonly Session[],
  referenceTime: Timestamp,
): TreatedPoint[] {
  const referenceDay = toEpochDay(referenceTime);
  const treatedPoints: TreatedPoint[] = [];
  for (const session of sessions) {
    if (session.points.length === 0) continue;
    const ageDays = referenceDay - getSessionDay(session);
    for (const point of session.points) treatedPoints.push({ point, session, ageDays });
  }
  return treatedPoints.reverse();
}

/** The only point of a session received the session's whole dose. */
export function getPointDose({ point, session }: TreatedPoint): number | undefined {
  return point.dose ?? (session.points.length === 1 ? session.dose : undefined);
}
