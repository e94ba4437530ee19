import type { Timestamp } from '../records/fields';
import type { ScheduleItem } from '../records/scheduleItem';

/** The steps of one routine at one time. They share a notification or a calendar event. */
export interface ReminderGroup {
  /** The ID of the first item. */
  id: string;
  time: Timestamp;
  items: ScheduleItem[];
}

export interface ReminderText {
  title: string;
  body: string;
}

/** Names the treatments and doses of `items`. Planners receive one only with the user's consent. */
export type DescribeItems = (items: readonly ScheduleItem[]) => ReminderText;

/** Returns the groups, soonest first. */
export function groupReminders(
  items: readonly ScheduleItem[],
  getTime: (item: ScheduleItem) => Timestamp,
): ReminderGroup[] {
  const groupsByKey = new Map<string, ReminderGroup>();
  for (const item of items) {
    const time = getTime(item);
    const key = `${item.routineId} ${time}`;
    const group = groupsByKey.get(key);
    if (group) group.items.push(item);
    else groupsByKey.set(key, { id: item.id, time, items: [item] });
  }
  return [...groupsByKey.values()].sort((first, second) => first.time - second.time);
}
