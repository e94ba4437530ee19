import { toLocalDate } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import type { Session } from '@/domain/records/session';

import type { AppContext } from './AppContext';
import { createItemSessionInput } from './itemSessionInput';
import { requiresSessionForm, selectOpenItems } from './scheduleSelectors';
import { prepareSession } from './sessionActions';

/**
 * Logs the open items that need no form and returns their sessions. The check runs inside the
 * commit, so a double tap logs once. An earlier day's item is recorded at its scheduled time.
 */
export async function logItems(
  { services, store }: AppContext,
  itemIds: readonly string[],
): Promise<Session[]> {
  let sessions: Session[] = [];
  await store.commit((tables) => {
    const now = services.clock.getNow();
    sessions = selectOpenItems(tables, itemIds)
      .filter((item) => !requiresSessionForm(tables, item))
      .map((item) => {
        const occurredAt = item.date < toLocalDate(now) ? item.dueAt : now;
        return prepareSession(services, tables, createItemSessionInput(tables, item, occurredAt));
      });
    return { sessions: { put: sessions } };
  });
  return sessions;
}

export function skipItems({ store }: AppContext, itemIds: readonly string[]): Promise<void> {
  return store.commit((tables) => ({
    scheduleItems: {
      put: selectOpenItems(tables, itemIds).map((item) => ({ ...item, skipped: true })),
    },
  }));
}

export function unskipItems({ store }: AppContext, itemIds: readonly string[]): Promise<void> {
  return store.commit((tables) => ({
    scheduleItems: {
      put: itemIds
        .map((itemId) => tables.scheduleItems.getById(itemId))
        .filter((item) => item !== undefined)
        .map(({ skipped, ...item }) => item),
    },
  }));
}

/** Moves the reminder only. `dueAt`, and with it the missed threshold, stays. */
export function snoozeItems(
  { store }: AppContext,
  itemIds: readonly string[],
  snoozedUntil: Timestamp,
): Promise<void> {
  return store.commit((tables) => ({
    scheduleItems: {
      put: selectOpenItems(tables, itemIds).map((item) => ({ ...item, snoozedUntil })),
    },
  }));
}
