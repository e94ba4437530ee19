import type { Session } from '@/domain/records/session';
import { createSession, isTooFarInFuture, type SessionInput } from '@/domain/session';
import type { Services } from '@/services/Services';

import type { AppContext } from './AppContext';
import type { Tables } from './tables';

/** The record that saving `input` would store. For actions that commit more than sessions. */
export function prepareSession(services: Services, tables: Tables, input: SessionInput): Session {
  const now = services.clock.getNow();
  const previous = tables.sessions.getById(input.id);
  if (input.occurredAt !== previous?.occurredAt && isTooFarInFuture(input.occurredAt, now)) {
    throw new Error(`occurredAt ${input.occurredAt} is more than one day after ${now}`);
  }
  return createSession(input, {
    id: input.id ?? services.idGenerator.createId(),
    now,
    vial: tables.vials.getById(input.vialId),
    product: tables.products.getById(input.productId),
    previous,
  });
}

/** Creates or replaces all of `inputs` in one commit and returns the stored records. */
export async function saveSessions(
  { services, store }: AppContext,
  inputs: readonly SessionInput[],
): Promise<Session[]> {
  let sessions: Session[] = [];
  await store.commit((tables) => {
    sessions = inputs.map((input) => prepareSession(services, tables, input));
    return { sessions: { put: sessions } };
  });
  return sessions;
}

/** Changes fields that neither the dose nor the vial's balance depends on. */
export function updateSession(
  { services, store }: AppContext,
  sessionId: string,
  getUpdate: (session: Session) => Partial<Pick<Session, 'photos' | 'scheduleItemId'>>,
): Promise<void> {
  return store.commit((tables) => {
    const session = tables.sessions.getById(sessionId);
    if (!session) throw new Error(`sessionId ${sessionId} does not exist`);
    const updatedAt = services.clock.getNow();
    return { sessions: { put: [{ ...session, ...getUpdate(session), updatedAt }] } };
  });
}

/** Makes a stored session count as the schedule item `scheduleItemId`. */
export function linkSession(
  context: AppContext,
  sessionId: string,
  scheduleItemId: string,
): Promise<void> {
  return updateSession(context, sessionId, () => ({ scheduleItemId }));
}

/** Vial balances, item statuses and photo files follow from the remaining sessions. */
export function deleteSessions(
  { store }: AppContext,
  sessionIds: readonly string[],
): Promise<void> {
  return store.commit(() => ({ sessions: { remove: sessionIds } }));
}
