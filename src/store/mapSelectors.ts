import { DAY_MS, toEpochDay } from '@/domain/localDate';
import { findLeastRecentSite, getLatestPointsBySite } from '@/domain/map/leastRecentSite';
import { listRecoveringPoints, type RecoveringPoint } from '@/domain/map/overTreatment';
import { getSite, getSiteKey } from '@/domain/map/sites';
import { listTreatedPoints, type TreatedPoint } from '@/domain/map/treatedPoints';
import type { Timestamp } from '@/domain/records/fields';
import type { Session } from '@/domain/records/session';
import type { SitePosition } from '@/domain/records/sitePoint';

import { getSessionDay } from '@/domain/session';
import { SESSIONS_BY_TREATMENT_TYPE } from './sessionIndexes';
import type { Tables } from './tables';

type MapTables = Pick<Tables, 'sessions' | 'treatmentTypes'>;

export const WINDOWS_DAYS = [30, 90, 365] as const;
export type WindowDays = (typeof WINDOWS_DAYS)[number];

export interface MapFilters {
  /** Absent for all treatments. */
  treatmentTypeId?: string;
  windowDays: WindowDays;
}

/** The session that is being edited. */
export interface SiteContext {
  treatmentTypeId: string | undefined;
  occurredAt: Timestamp;
  /** Absent for a new session. */
  sessionId?: string;
}

/** Ages count calendar days in each session's own time zone, so a range needs this margin. */
const RANGE_MARGIN_MS = 3 * DAY_MS;
/** A site that went unused for this long before the treatment's latest session is out of rotation. */
const ROTATION_WINDOW_MS = 365 * DAY_MS;

function selectSessionsAround(sessions: Tables['sessions'], time: Timestamp, pastDayCount: number) {
  return sessions.getRange(time - pastDayCount * DAY_MS - RANGE_MARGIN_MS, time + RANGE_MARGIN_MS);
}

/** The points of every view that are at most `windowDays` old, newest first. */
export function selectTreatedPoints(
  sessions: Tables['sessions'],
  { treatmentTypeId, windowDays }: MapFilters,
  now: Timestamp,
): TreatedPoint[] {
  const matchingSessions = selectSessionsAround(sessions, now, windowDays).filter(
    (session) => treatmentTypeId === undefined || session.treatmentTypeId === treatmentTypeId,
  );
  return listTreatedPoints(matchingSessions, now).filter(({ ageDays }) => ageDays <= windowDays);
}

export function selectRecoveringPoints(
  { sessions, treatmentTypes }: MapTables,
  { treatmentTypeId, occurredAt, sessionId }: SiteContext,
): RecoveringPoint[] {
  const maxIntervalDays = Math.max(...treatmentTypes.records.map((type) => type.minIntervalDays));
  return listRecoveringPoints(
    listTreatedPoints(selectSessionsAround(sessions, occurredAt, maxIntervalDays), occurredAt),
    { sessionId, treatmentTypeId },
    (typeId) => treatmentTypes.getById(typeId)?.minIntervalDays ?? 0,
  );
}

function selectTypeSessions(sessions: Tables['sessions'], treatmentTypeId: string | undefined) {
  if (treatmentTypeId === undefined) return [];
  return sessions.getGroup(SESSIONS_BY_TREATMENT_TYPE, treatmentTypeId);
}

/** Sessions of the same calendar day count as earlier, as they do for the warning. */
function createEarlierSessionFilter({ occurredAt, sessionId }: SiteContext) {
  const day = toEpochDay(occurredAt);
  return (session: Session) =>
    session.points.length > 0 && session.id !== sessionId && getSessionDay(session) <= day;
}

/** The latest earlier session of the same treatment that has points. */
export function selectPatternSession(
  sessions: Tables['sessions'],
  context: SiteContext,
): Session | undefined {
  return selectTypeSessions(sessions, context.treatmentTypeId).findLast(
    createEarlierSessionFilter(context),
  );
}

export function selectLeastRecentSite(
  sessions: Tables['sessions'],
  context: SiteContext,
): TreatedPoint | undefined {
  const latestSession = selectPatternSession(sessions, context);
  if (!latestSession) return undefined;
  const startTime = latestSession.occurredAt - ROTATION_WINDOW_MS;
  const rotationSessions = selectTypeSessions(sessions, context.treatmentTypeId)
    .filter((session) => session.occurredAt >= startTime)
    .filter(createEarlierSessionFilter(context));
  return findLeastRecentSite(listTreatedPoints(rotationSessions, context.occurredAt));
}

/** The points of any treatment in about `dayCount` days before the session, newest first. */
export function selectEarlierPoints(
  sessions: Tables['sessions'],
  context: SiteContext,
  dayCount: number,
): TreatedPoint[] {
  const earlierSessions = selectSessionsAround(sessions, context.occurredAt, dayCount).filter(
    createEarlierSessionFilter(context),
  );
  return listTreatedPoints(earlierSessions, context.occurredAt);
}

/** The latest point of each site in the year before the session, by site key. */
export function selectLatestPointsBySite(
  sessions: Tables['sessions'],
  context: SiteContext,
): Map<string, TreatedPoint> {
  return getLatestPointsBySite(selectEarlierPoints(sessions, context, 365));
}

/** Days between the session and the previous use of the site at `position`, if within a year. */
export function selectSiteAge(
  sessions: Tables['sessions'],
  context: SiteContext,
  position: SitePosition,
): number | undefined {
  const siteKey = getSiteKey(getSite(position));
  return selectEarlierPoints(sessions, context, 365).find(
    ({ point }) => getSiteKey(getSite(point)) === siteKey,
  )?.ageDays;
}
