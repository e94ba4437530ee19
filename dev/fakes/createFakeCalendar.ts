import type { PermissionState } from '@/domain/records/deviceState';
import type { CalendarEvent } from '@/domain/reminders/calendarEvent';
import type { Calendar, WritableCalendar } from '@/services/calendar/Calendar';

const DEFAULT_CALENDARS: WritableCalendar[] = [
  { id: 'personal', title: 'Personal', accountName: 'On this phone', isDefault: true },
  { id: 'family', title: 'Family', accountName: 'Cloud account', isDefault: false },
];

type EventMethod = 'getEvents' | 'createEvent' | 'updateEvent' | 'deleteEvent';

export interface FakeCalendar extends Calendar {
  /** The name of every event method called, oldest first. */
  calls: EventMethod[];
  /** The events of every calendar, soonest first. */
  getAllEvents(): CalendarEvent[];
  setCalendars(calendars: WritableCalendar[]): void;
  getPermissionState(): PermissionState;
  setPermission(permission: PermissionState): void;
  /** The user's answer to the next permission dialog. */
  setPermissionAnswer(answer: 'granted' | 'denied'): void;
  /** Makes every event method reject. */
  setFailing(isFailing: boolean): void;
  /** Gives every event a new ID, as an account sync may do. */
  reassignEventIds(): void;
}

export function createFakeCalendar(): FakeCalendar {
  const calls: EventMethod[] = [];
  let calendars = DEFAULT_CALENDARS;
  let events: CalendarEvent[] = [];
  let permission: PermissionState = 'undetermined';
  let permissionAnswer: PermissionState = 'granted';
  let isFailing = false;
  let lastEventSerial = 0;

  const createEventId = () => `event-${++lastEventSerial}`;

  function assertPermission(): void {
    if (permission !== 'granted') throw new Error(`Calendar permission is ${permission}`);
  }

  function recordCall(method: EventMethod): void {
    calls.push(method);
    assertPermission();
    if (isFailing) throw new Error(`Simulated failure of Calendar.${method}`);
  }

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = permissionAnswer;
      return permission;
    },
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
    getPermissionState: () => permission,
    setPermission(value) {
      permission = value;
    },
    setPermissionAnswer(value) {
      permissionAnswer = value;
    },
    setFailing(value) {
      isFailing = value;
    },
    reassignEventIds() {
      events = events.map((event) => ({ ...event, id: createEventId() }));
    },
  };
}
