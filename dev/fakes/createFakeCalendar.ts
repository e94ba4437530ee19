import type { CalendarEvent } from '@/domain/reminders/calendarEvent';
import type { Calendar, WritableCalendar } from '@/services/calendar/Calendar';
import { createFakePermission, type PermissionControls } from './createFakePermission';

const DEFAULT_CALENDARS: WritableCalendar[] = [
  { id: 'personal', title: 'Personal', accountName: 'On this phone', isDefault: true },
  { id: 'family', title: 'Family', accountName: 'Cloud account', isDefault: false },
];

type EventMethod = 'getEvents' | 'createEvent' | 'updateEvent' | 'deleteEvent';

export interface FakeCalendar extends Calendar, PermissionControls {
  /** The name of every event method called, oldest first. */
  calls: EventMethod[];
  /** The events of every calendar, soonest first. */
  getAllEvents(): CalendarEvent[];
  setCalendars(calendars: WritableCalendar[]): void;
  /** Makes every event method reject. */
  setFailing(isFailing: boolean): void;
  /** Gives every event a new ID, as an account sync may do. */
  reassignEventIds(): void;
}

export function createFakeCalendar(): FakeCalendar {
  const calls: EventMethod[] = [];
  let calendars = DEFAULT_CALENDARS;
  let events: CalendarEvent[] = [];
  const permission = createFakePermission('undetermined');
  let isFailing = false;
  let lastEventSerial = 0;

  const createEventId = () => `event-${++lastEventSerial}`;

  function assertPermission(): void {
    const state = permission.getPermissionState();
    if (state !== 'granted') throw new Error(`Calendar permission is ${state}`);
  }

  function recordCall(method: EventMethod): void {
    calls.push(method);
    assertPermission();
    if (isFailing) throw new Error(`Simulated failure of Calendar.${method}`);
  }

  return {
    ...permission,
    getPermission: async () => permission.getPermissionState(),
    async getWritableCalendars() {
      assertPermission();
      return calendars;
    },
    async getEvents(calendarIds, startAt, endAt) {
      recordCall('getEvents');
      return events.filter(
        (event) =>
          calendarIds.includes(event.calendarId) &&
          event.startAt >= startAt &&
          event.endAt <= endAt,
      );
    },
    async createEvent(calendarId, { title, notes, startAt, endAt }) {
      recordCall('createEvent');
      events.push({ id: createEventId(), calendarId, title, notes, startAt, endAt });
    },
    async updateEvent(eventId, { title, notes, startAt, endAt }) {
      recordCall('updateEvent');
      if (!events.some(({ id }) => id === eventId)) throw new Error(`No event has id ${eventId}`);
      events = events.map((event) =>
        event.id === eventId ? { ...event, title, notes, startAt, endAt } : event,
      );
    },
    async deleteEvent(eventId) {
      recordCall('deleteEvent');
      events = events.filter(({ id }) => id !== eventId);
    },

    calls,
    getAllEvents: () => [...events].sort((first, second) => first.startAt - second.startAt),
    setCalendars(value) {
      calendars = value;
    },
    setFailing(value) {
      isFailing = value;
    },
    reassignEventIds() {
      events = events.map((event) => ({ ...event, id: createEventId() }));
    },
  };
}
