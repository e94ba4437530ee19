// The package root looks up iOS events by a different identifier than the one it returns.
import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarEvent, CalendarEventDetails } from '@/domain/reminders/calendarEvent';

import { getErrorCode } from '../getErrorCode';
import { toPermissionState } from '../toPermissionState';
import type { Calendar } from './Calendar';

export function createDeviceCalendar(): Calendar {
  return {
    getPermission: async () => toPermissionState(await ExpoCalendar.getCalendarPermissionsAsync()),

    requestPermission: async () =>
      toPermissionState(await ExpoCalendar.requestCalendarPermissionsAsync()),

    async getWritableCalendars() {
      const calendars = await ExpoCalendar.getCalendarsAsync(ExpoCalendar.EntityTypes.EVENT);
      const defaultCalendarId = await getDefaultCalendarId(calendars);
      // Android omits a hidden calendar's events from queries, so each run would add them again.
      return calendars
        .filter((calendar) => calendar.allowsModifications && calendar.isVisible !== false)
        .map(({ id, title, source }) => ({
          id,
          title,
          accountName: source.name,
          isDefault: id === defaultCalendarId,
        }));
    },

    async getEvents(calendarIds, startAt, endAt) {
      // The library throws on an empty list.
      if (calendarIds.length === 0) return [];
      const events = await ExpoCalendar.getEventsAsync(
        calendarIds,
        new Date(startAt),
        new Date(endAt),
      );
      return events.map(toCalendarEvent);
    },

    async createEvent(calendarId, details) {
      await ExpoCalendar.createEventAsync(calendarId, toNativeDetails(details));
    },

    async updateEvent(eventId, details) {
      await ExpoCalendar.updateEventAsync(eventId, toNativeDetails(details));
    },

    async deleteEvent(eventId) {
      try {
        await ExpoCalendar.deleteEventAsync(eventId);
      } catch (error) {
        // Android rejects a missing event with the same code as a failed deletion.
        if (!(await isEventMissing(eventId))) throw error;
      }
    },
  };
}

function isEventMissing(eventId: string): Promise<boolean> {
  return ExpoCalendar.getEventAsync(eventId).then(
    () => false,
    (error) => getErrorCode(error) === 'E_EVENT_NOT_FOUND',
  );
}

async function getDefaultCalendarId(
  calendars: ExpoCalendar.Calendar[],
): Promise<string | undefined> {
  if (Platform.OS === 'android') return calendars.find((calendar) => calendar.isPrimary)?.id;
  // iOS rejects when the device has no default calendar.
  const defaultCalendar = await ExpoCalendar.getDefaultCalendarAsync().catch(() => undefined);
  return defaultCalendar?.id;
}

/** An update clears omitted fields, so creation and update send the same complete set. */
function toNativeDetails({ title, notes, startAt, endAt }: CalendarEventDetails) {
  return {
    title,
    notes,
    startDate: new Date(startAt),
    endDate: new Date(endAt),
    allDay: false,
    alarms: [],
    availability: ExpoCalendar.Availability.FREE,
  };
}

function toCalendarEvent(event: ExpoCalendar.Event): CalendarEvent {
  return {
    id: event.id,
    calendarId: event.calendarId,
    // Both platforms return null for empty text, although the library's types say string.
    title: event.title ?? '',
    notes: event.notes ?? '',
    startAt: new Date(event.startDate).getTime(),
    endAt: new Date(event.endDate).getTime(),
  };
}
