import type { Timestamp } from '@/domain/records/fields';
import type { PermissionState } from '@/domain/records/deviceState';
import type { CalendarEvent, CalendarEventDetails } from '@/domain/reminders/calendarEvent';

export interface WritableCalendar {
  id: string;
  title: string;
  accountName: string;
  isDefault: boolean;
}

/** The device calendar. Every member but the first two rejects without permission. */
export interface Calendar {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Calendars whose events can be both written and read back. */
  getWritableCalendars(): Promise<WritableCalendar[]>;
  /** Every event within the range, including those that this app did not create. */
  getEvents(calendarIds: string[], startAt: Timestamp, endAt: Timestamp): Promise<CalendarEvent[]>;
  createEvent(calendarId: string, details: CalendarEventDetails): Promise<void>;
  /** Replaces every detail. For a deleted event, iOS rejects and Android resolves. */
  updateEvent(eventId: string, details: CalendarEventDetails): Promise<void>;
  /** Resolves when the event does not exist. */
  deleteEvent(eventId: string): Promise<void>;
}
