import { CATEGORY_FIELDS } from '@/domain/categoryFields';
import { toSubstanceKey } from '@/domain/dose';
import { toLocalDate } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import type { Session } from '@/domain/records/session';
import type { TreatmentType } from '@/domain/records/treatmentType';
import type { Vial } from '@/domain/records/vial';
import { isTreatment, type SessionInput } from '@/domain/session';

import { createItemSessionInput } from './itemSessionInput';
import type { RecordIndex } from './RecordTable';
import { SESSIONS_BY_TREATMENT_TYPE } from './sessionIndexes';
import { selectVialSteps } from './stepSelectors';
import type { Tables } from './tables';
import { selectVialSessions, selectVialState } from './vialSelectors';

const MAX_RECENT_COUNT = 5;
/** Bounds the search for recent treatments, so that its cost does not grow with history. */
const RECENT_SEARCH_DEPTH = 200;
const VIAL_SUGGESTION_DEPTH = 10;
const MAX_CLINIC_COUNT = 3;

const SESSIONS_BY_CLINIC: RecordIndex<Session> = (session) => session.clinic;

/** Where a session form takes its first values from. At most one ID is set. */
export interface SessionSource {
  sessionId?: string;
  repeatSessionId?: string;
  scheduleItemId?: string;
  vialId?: string;
  treatmentTypeId?: string;
}

/** `undefined` when `source` does not determine a treatment type, so the user must choose one. */
export function selectInitialInput(
  tables: Tables,
  source: SessionSource,
  now: Timestamp,
): SessionInput | undefined {
  const editedSession = tables.sessions.getById(source.sessionId);
  if (editedSession) return editedSession;

  const repeatedSession = tables.sessions.getById(source.repeatSessionId);
  if (repeatedSession) return selectRepeatInput(tables, repeatedSession, now);

  const item = tables.scheduleItems.getById(source.scheduleItemId);
  if (item) return createItemSessionInput(tables, item, now);

  const lastVialSession = source.vialId
    ? selectVialSessions(tables, source.vialId).at(-1)
    : undefined;
  const vialStep = source.vialId ? selectVialSteps(tables, source.vialId)[0]?.step : undefined;
  const type = tables.treatmentTypes.getById(
    source.treatmentTypeId ?? (lastVialSession ?? vialStep)?.treatmentTypeId,
  );
  if (!type) return undefined;

  const defaults = selectTypeDefaults(tables, type, now);
  return {
    occurredAt: now,
    treatmentTypeId: type.id,
    area: lastVialSession?.area ?? defaults.area,
    route: (lastVialSession ?? defaults).route,
    vialId: source.vialId ?? defaults.vialId,
    doseUnit: 'none',
  };
}

/**
 * The area, route and vial last used with `type`. There is no vial when the type's recent sessions
 * name several substances, because a wrong guess would show a wrong draw.
 */
export function selectTypeDefaults(
  tables: Tables,
  type: TreatmentType,
  now: Timestamp,
): Pick<Session, 'area' | 'route' | 'vialId'> {
  const sessions = tables.sessions
    .getGroup(SESSIONS_BY_TREATMENT_TYPE, type.id)
    .slice(-VIAL_SUGGESTION_DEPTH);
  const lastSession = sessions.at(-1);
  const substanceKeys = new Set(sessions.map(({ substance = '' }) => toSubstanceKey(substance)));
  substanceKeys.delete('');
  return {
    area: lastSession?.area ?? CATEGORY_FIELDS[type.category].defaultArea,
    route: lastSession?.route,
    vialId:
      lastSession && substanceKeys.size === 1
        ? selectRepeatVial(tables, lastSession, now)?.id
        : undefined,
  };
}

/** The treatment and dose of `session`, without what belongs to that one occasion. */
function selectRepeatInput(tables: Tables, session: Session, now: Timestamp): SessionInput {
  const { treatmentTypeId, area, productId, productName, substance, dose, doseUnit, doseBasis } =
    session;
  const { wasteMl, durationMinutes, needleDepthMm, route, isMindful, clinic } = session;
  return {
    ...{ treatmentTypeId, area, productId, productName, substance, dose, doseUnit, doseBasis },
    ...{ wasteMl, durationMinutes, needleDepthMm, route, isMindful, clinic },
    vialId: selectRepeatVial(tables, session, now)?.id,
    occurredAt: now,
  };
}

/** The session's vial while it is in use, otherwise the next vial of the same substance. */
function selectRepeatVial(tables: Tables, session: Session, now: Timestamp): Vial | undefined {
  if (!session.vialContents || !session.substance) return undefined;
  const substanceKey = toSubstanceKey(session.substance);
  const getStatus = (vial: Vial) => selectVialState(tables, vial, toLocalDate(now)).status;
  const ownVial = tables.vials.getById(session.vialId);
  if (ownVial && getStatus(ownVial) === 'active') return ownVial;

  const vials = tables.vials.records.filter(
    (vial) => toSubstanceKey(vial.substance) === substanceKey,
  );
  return (
    vials.findLast((vial) => getStatus(vial) === 'active') ??
    vials.findLast((vial) => getStatus(vial) === 'sealed')
  );
}

/**
 * The latest session of each recently logged treatment, newest first. Those that have a dose or
 * were logged outside a routine come first, because Today already offers the routine steps.
 */
export function selectRecentTreatments(tables: Tables): Session[] {
  // Daily steps soon push a quarterly visit beyond the search depth.
  const lastSessionsOfTypes = [
    ...tables.sessions.getGroups(SESSIONS_BY_TREATMENT_TYPE).values(),
  ].flatMap((sessions) => sessions.slice(-1));
  const candidates = [
    ...lastSessionsOfTypes,
    ...tables.sessions.records.slice(-RECENT_SEARCH_DEPTH),
  ];
  const sessionsByTreatment = new Map<string, Session>();
  for (const session of candidates.reverse()) {
    const key = `${session.treatmentTypeId}:${session.productName ?? session.substance ?? ''}`;

    if (isTreatment(session) && !sessionsByTreatment.has(key))
      sessionsByTreatment.set(key, session);
  }
  const getRank = ({ scheduleItemId, dose }: Session) => Number(Boolean(scheduleItemId && !dose));
  return [...sessionsByTreatment.values()]
    .sort(
      (first, second) => getRank(first) - getRank(second) || second.occurredAt - first.occurredAt,
    )
    .slice(0, MAX_RECENT_COUNT);
}

/** The names of the clinics last visited, newest first. */
export function selectRecentClinics(tables: Tables): string[] {
  const getLastVisit = (sessions: readonly Session[]) => sessions.at(-1)?.occurredAt ?? 0;
  return [...tables.sessions.getGroups(SESSIONS_BY_CLINIC)]
    .sort(([, first], [, second]) => getLastVisit(second) - getLastVisit(first))
    .slice(0, MAX_CLINIC_COUNT)
    .map(([clinic]) => clinic);
}
