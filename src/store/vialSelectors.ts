import { isBlend, toSubstanceKey, type Dose } from '@/domain/dose';
import { getDoseWarnings, type DoseWarning } from '@/domain/doseWarnings';
import { toLocalDate } from '@/domain/localDate';
import type { LocalDate, Timestamp } from '@/domain/records/fields';
import type { Session } from '@/domain/records/session';
import type { Vial, VialContents } from '@/domain/records/vial';
import { getVialContents, getVialState, type VialState } from '@/domain/vial';

import type { RecordIndex } from './RecordTable';
import { SESSIONS_BY_VIAL } from './sessionIndexes';
import type { Tables } from './tables';

type SubstanceFields = Partial<Pick<Session, 'substance' | 'productName' | 'treatmentTypeId'>>;

/** A dose that names no substance is compared with those of its product or treatment type. */
function getDoseSubject({ substance, productName, treatmentTypeId }: SubstanceFields): string {
  return substance?.trim() || productName?.trim() || (treatmentTypeId ?? '');
}

const SESSIONS_BY_SUBSTANCE: RecordIndex<Session> = (session) =>
  session.dose === undefined ? undefined : toSubstanceKey(getDoseSubject(session));

const BLEND_SESSIONS_BY_SUBSTANCE: RecordIndex<Session> = (session) =>
  isBlend(session.vialContents) ? session.substance : undefined;

/** Keeps decimal arithmetic over a vial's history out of every render and reconciler run. */
const stateCache = new WeakMap<
  Vial,
  { sessions: readonly Session[]; today: LocalDate; state: VialState }
>();

/** Oldest first. */
export function selectVialSessions(tables: Tables, vialId: string): readonly Session[] {
  return tables.sessions.getGroup(SESSIONS_BY_VIAL, vialId);
}

/** The result keeps its identity until the vial, its sessions or `today` change. */
export function selectVialState(tables: Tables, vial: Vial, today: LocalDate): VialState {
  const sessions = selectVialSessions(tables, vial.id);
  const cached = stateCache.get(vial);
  if (cached?.sessions === sessions && cached.today === today) return cached.state;
  const state = getVialState(vial, sessions, today);
  stateCache.set(vial, { sessions, today, state });
  return state;
}

/** The state as if the session `sessionId` did not exist, for the form that edits it. */
export function selectVialStateWithoutSession(
  tables: Tables,
  vial: Vial,
  today: LocalDate,
  sessionId: string | undefined,
): VialState {
  if (tables.sessions.getById(sessionId)?.vialId !== vial.id) {
    return selectVialState(tables, vial, today);
  }
  const sessions = selectVialSessions(tables, vial.id).filter(({ id }) => id !== sessionId);
  return getVialState(vial, sessions, today);
}

/** The substance fields apply only without `vial`. */
interface PlannedDose extends SubstanceFields {
  dose: Dose;
  occurredAt: Timestamp;
  vial?: Vial;
  /** Defaults to the vial's current contents. An edited session passes its stored ones. */
  contents?: VialContents;
  wasteMl?: number;
  /** The session that is being edited. */
  sessionId?: string;
}

/** The sessions of `substance` and of every blend that contains it, oldest first. */
function selectSubstanceSessions(tables: Tables, substance: string): readonly Session[] {
  const substanceKey = toSubstanceKey(substance);
  const containsSubstance = (session: Session | undefined) =>
    session?.vialContents?.components?.some(
      (component) => toSubstanceKey(component.substance) === substanceKey,
    );
  const blendSessions = [...tables.sessions.getGroups(BLEND_SESSIONS_BY_SUBSTANCE).values()]
    .filter((sessions) => containsSubstance(sessions[0]))
    .flat();
  const sessions = tables.sessions.getGroup(SESSIONS_BY_SUBSTANCE, substanceKey);
  if (blendSessions.length === 0) return sessions;
  return [...sessions, ...blendSessions].sort(
    (first, second) => first.occurredAt - second.occurredAt,
  );
}

export function selectDoseWarnings(tables: Tables, plannedDose: PlannedDose): DoseWarning[] {
  const { dose, occurredAt, vial, wasteMl, sessionId } = plannedDose;
  return getDoseWarnings({
    dose,
    wasteMl,
    contents: plannedDose.contents ?? (vial && getVialContents(vial)),
    vialState:
      vial && selectVialStateWithoutSession(tables, vial, toLocalDate(occurredAt), sessionId),
    isDiscarded: vial?.discardedAt !== undefined && vial.discardedAt <= occurredAt,
    substance: vial?.substance ?? getDoseSubject(plannedDose),
    getPreviousSessions: (substance) =>
      selectSubstanceSessions(tables, substance).filter(
        (session) => session.occurredAt <= occurredAt && session.id !== sessionId,
      ),
  });
}
