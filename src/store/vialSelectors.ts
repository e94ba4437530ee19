import { toSubstanceKey, type Dose } from '@/domain/dose';
import { getDoseWarnings, type DoseWarning } from '@/domain/doseWarnings';
import { toLocalDate } from '@/domain/localDate';
import type { LocalDate, Timestamp } from '@/domain/records/fields';
import type { Session } from '@/domain/records/session';
import type { Vial, VialContents } from '@/domain/records/vial';
import { getVialContents, getVialState, type VialState } from '@/domain/vial';

import type { RecordIndex } from './RecordTable';
import { SESSIONS_BY_VIAL } from './sessionIndexes';
import type { Tables } from './tables';

const SESSIONS_BY_SUBSTANCE: RecordIndex<Session> = (session) =>
  session.substance && toSubstanceKey(session.substance);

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

interface PlannedDose {
  dose: Dose;
  occurredAt: Timestamp;
  vial?: Vial;
  /** Defaults to the vial's current contents. An edited session passes its stored ones. */
  contents?: VialContents;
  /** Used without a vial. */
  substance?: string;
  wasteMl?: number;
  /** The session that is being edited. */
  sessionId?: string;
}

export function selectDoseWarnings(tables: Tables, plannedDose: PlannedDose): DoseWarning[] {
  const { dose, occurredAt, vial, wasteMl, sessionId } = plannedDose;
  const substanceKey = toSubstanceKey(vial?.substance ?? plannedDose.substance ?? '');
  const previousSessions = tables.sessions
    .getGroup(SESSIONS_BY_SUBSTANCE, substanceKey)
    .filter((session) => session.occurredAt <= occurredAt && session.id !== sessionId);
  return getDoseWarnings({
    dose,
    wasteMl,
    contents: plannedDose.contents ?? (vial && getVialContents(vial)),
    vialState:
      vial && selectVialStateWithoutSession(tables, vial, toLocalDate(occurredAt), sessionId),
    previousSessions,
  });
}
