import { MINUTE_MS } from '../localDate';
import type { ScheduleItem } from '../records/scheduleItem';
import {
  formatItemReference,
  parseItemReference,
  type CalendarEvent,
  type CalendarEventDetails,
} from './calendarEvent';
import { groupReminders, type DescribeItems } from './reminderGroup';

const EVENT_DURATION_MS = 15 * MINUTE_MS;
const EDIT_HINT = 'Added by Stipple. To change this event, edit the routine in the app.';

export interface PlannedCalendarEvent extends CalendarEventDetails {
  calendarId: string;
  itemId: string;
}

interface CalendarDifference {
  deletedEventIds: string[];
  updates: { eventId: string; details: CalendarEventDetails }[];
  creations: PlannedCalendarEvent[];
}

/** One event for each routine and time among `items`, soonest first. */
export function planCalendarEvents(
  items: readonly ScheduleItem[],
  calendarId: string,
  describeItems: DescribeItems = () => ({ title: 'Stipple routine', body: '' }),
): PlannedCalendarEvent[] {
  return groupReminders(items, (item) => item.dueAt).map((group) => {
    const { title, body } = describeItems(group.items);
    return {
      calendarId,
      itemId: group.id,
      title,
      notes: [body, EDIT_HINT, formatItemReference(group.id)].filter(Boolean).join('\n'),
      startAt: group.time,
      endAt: group.time + EVENT_DURATION_MS,
    };
  });
}

/** The writes that turn `deviceEvents` into `plannedEvents`. Other apps' events are never in it. */
export function diffCalendarEvents(
  plannedEvents: readonly PlannedCalendarEvent[],
  deviceEvents: readonly CalendarEvent[],
): CalendarDifference {
  const unmatchedByItemId = new Map(plannedEvents.map((event) => [event.itemId, event]));
  const deletedEventIds: string[] = [];
  const updates: CalendarDifference['updates'] = [];
  for (const deviceEvent of deviceEvents) {
    const itemId = parseItemReference(deviceEvent.notes);
    if (itemId === undefined) continue;
    const plannedEvent = unmatchedByItemId.get(itemId);
    if (plannedEvent?.calendarId !== deviceEvent.calendarId) {
      deletedEventIds.push(deviceEvent.id);
      continue;
    }
    unmatchedByItemId.delete(itemId);
    if (!hasSameDetails(plannedEvent, deviceEvent)) {
      updates.push({ eventId: deviceEvent.id, details: plannedEvent });
    }
  }
  return { deletedEventIds, updates, creations: [...unmatchedByItemId.values()] };
}

function hasSameDetails(first: CalendarEventDetails, second: CalendarEventDetails): boolean {
  return (
    first.title === second.title &&
    first.startAt === second.startAt &&
    first.endAt === second.endAt &&
    normalizeWhitespace(first.notes) === normalizeWhitespace(second.notes)
  );
}

/** Calendar servers may rewrite line endings. */
function normalizeWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
