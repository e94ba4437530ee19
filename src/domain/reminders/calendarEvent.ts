import type { Timestamp } from '../records/fields';

export interface CalendarEventDetails {
  title: string;
  notes: string;
  startAt: Timestamp;
  endAt: Timestamp;
}

export interface CalendarEvent extends CalendarEventDetails {
  /** Assigned by the system, which may change it when the calendar's account syncs. */
  id: string;
  calendarId: string;
}

const ITEM_REFERENCE_PATTERN = /stipple-item:([\w:@.-]+)/;

/** The line of an event's notes that marks it as this app's and identifies its schedule item. */
export function formatItemReference(itemId: string): string {
  return `stipple-item:${itemId}`;
}

/** Returns `undefined` for an event that this app did not create. */
export function parseItemReference(notes: string): string | undefined {
  return ITEM_REFERENCE_PATTERN.exec(notes)?.[1];
}
