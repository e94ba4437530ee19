import { DAY_MS, toLocalDate, toTimestamp } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import type { CalendarSyncScope } from '@/domain/records/deviceState';
import {
  diffCalendarEvents,
  planCalendarEvents,
  type PlannedCalendarEvent,
} from '@/domain/reminders/planCalendarEvents';
import type { AppContext } from '@/store/AppContext';
import { disableCalendarSync } from '@/store/reminderSettings';
import { selectDeviceState, updateDeviceState } from '@/store/settings';

import type { Reconciler } from './Reconciler';
import { createItemDescriber } from './reminderDetails';

/** Also covers events that the user moved by hand, or that an earlier installation left. */
const SCOPE_MARGIN_MS = 30 * DAY_MS;

interface CalendarPlan {
  /** Absent when sync is off. */
  calendarId?: string;
  startAt: Timestamp;
  events: PlannedCalendarEvent[];
}

export function createCalendarReconciler(): Reconciler {
  let appliedPlanKey: string | undefined;

  return {
    dependencies: ['routines', 'scheduleItems', 'settings', 'deviceState'],

    async reconcile(context, triggers) {
      const plan = createPlan(context);
      const planKey = JSON.stringify(plan);
      // The user can edit the calendar only while away from the app.
      const mayBeEdited = triggers.has('launch') || triggers.has('foreground');
      if (!mayBeEdited && planKey === appliedPlanKey) return;

      appliedPlanKey = undefined;
      await applyPlan(context, plan);
      appliedPlanKey = planKey;
    },
  };
}

/** Starts today: past events are removed, so no history accumulates in a cloud calendar. */
function createPlan({ services, store }: AppContext): CalendarPlan {
  const tables = store.getState();
  const { calendarId } = selectDeviceState(tables);
  const startAt = toTimestamp(toLocalDate(services.clock.getNow()));
  if (calendarId === undefined) return { startAt, events: [] };

  const items = tables.scheduleItems
    .getRange(startAt, Infinity)
    .filter((item) => !item.skipped && tables.routines.getById(item.routineId)?.calendarSyncOn);
  const events = planCalendarEvents(items, calendarId, createItemDescriber(services, tables));
  return { calendarId, startAt, events };
}

async function applyPlan(context: AppContext, plan: CalendarPlan): Promise<void> {
  const { calendar } = context.services;
  const { calendarSyncScope: previousScope } = selectDeviceState(context.store.getState());
  if (plan.calendarId === undefined && !previousScope) return;

  if ((await calendar.getPermission()) !== 'granted') {
    if (plan.calendarId !== undefined) await disableCalendarSync(context, 'accessDenied');
    return;
  }
  const writableIds = new Set((await calendar.getWritableCalendars()).map(({ id }) => id));
  if (plan.calendarId !== undefined && !writableIds.has(plan.calendarId)) {
    await disableCalendarSync(context, 'calendarRemoved');
    return;
  }

  // The scope widens before any write, so that an interrupted run leaves no event outside it.
  const plannedScope = getPlannedScope(plan);
  const scope = mergeScopes(plannedScope, previousScope ?? plannedScope);
  await saveScope(context, scope);

  const reachableIds = scope.calendarIds.filter((id) => writableIds.has(id));
  const deviceEvents = await calendar.getEvents(reachableIds, scope.startAt, scope.endAt);
  const { deletedEventIds, updates, creations } = diffCalendarEvents(plan.events, deviceEvents);
  for (const eventId of deletedEventIds) await calendar.deleteEvent(eventId);
  for (const { eventId, details } of updates) await calendar.updateEvent(eventId, details);
  for (const event of creations) await calendar.createEvent(event.calendarId, event);

  // A hidden calendar stays in scope, to be cleared when it is visible again.
  const calendarIds = scope.calendarIds.filter(
    (id) => id === plan.calendarId || !writableIds.has(id),
  );
  await saveScope(context, calendarIds.length > 0 ? { ...plannedScope, calendarIds } : undefined);
}

function getPlannedScope({ calendarId, startAt, events }: CalendarPlan): CalendarSyncScope {
  return {
    calendarIds: calendarId === undefined ? [] : [calendarId],
    startAt: startAt - SCOPE_MARGIN_MS,
    endAt: (events.at(-1)?.endAt ?? startAt) + SCOPE_MARGIN_MS,
  };
}

function mergeScopes(first: CalendarSyncScope, second: CalendarSyncScope): CalendarSyncScope {
  return {
    calendarIds: [...new Set([...first.calendarIds, ...second.calendarIds])],
    startAt: Math.min(first.startAt, second.startAt),
    endAt: Math.max(first.endAt, second.endAt),
  };
}

async function saveScope(context: AppContext, scope: CalendarSyncScope | undefined): Promise<void> {
  const { calendarSyncScope } = selectDeviceState(context.store.getState());
  if (JSON.stringify(scope) === JSON.stringify(calendarSyncScope)) return;
  await updateDeviceState(context, { calendarSyncScope: scope });
}
