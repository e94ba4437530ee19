import { addLocalDays, toLocalDate, toTimestamp } from '@/domain/localDate';
import { listTreatedPoints, type TreatedPoint } from '@/domain/map/treatedPoints';
import type { Session } from '@/domain/records/session';
import type { SitePoint } from '@/domain/records/sitePoint';
import type { SessionInput } from '@/domain/session';

import { buildSession, NOW } from './records';

export const LEFT_THIGH = { view: 'body_front', x: 0.45, y: 0.6 } as const;
export const RIGHT_THIGH = { view: 'body_front', x: 0.55, y: 0.6 } as const;
export const RIGHT_FOREHEAD = { view: 'face', x: 0.6, y: 0.25 } as const;
export const LEFT_CHEEK = { view: 'face', x: 0.35, y: 0.56 } as const;
export const RIGHT_CHEEK = { view: 'face', x: 0.65, y: 0.56 } as const;

/** By default, a point on the right forehead without a dose. */
export function buildPoint(overrides: Partial<SitePoint> = {}): SitePoint {
  return { id: 'point', ...RIGHT_FOREHEAD, ...overrides };
}

/** A session at 08:00, `ageDays` before `NOW`. */
export function buildPastSession(
  ageDays: number,
  points: readonly Partial<SitePoint>[],
  overrides: Partial<SessionInput> = {},
): Session {
  const id = overrides.id ?? `session-${ageDays}`;
  return buildSession({
    id,
    occurredAt: toTimestamp(addLocalDays(toLocalDate(NOW), -ageDays), '08:00'),
    points: points.map((point, index) => buildPoint({ id: `${id}-point-${index}`, ...point })),
    ...overrides,
  });
}

export function buildTreatedPoints(...sessions: Session[]): TreatedPoint[] {
  const sortedSessions = sessions.sort((first, second) => first.occurredAt - second.occurredAt);
  return listTreatedPoints(sortedSessions, NOW);
}
