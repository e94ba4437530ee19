import { groupByKey } from '../groupByKey';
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
  return [...groupByKey(items, (item) => `${item.routineId} ${getTime(item)}`).values()]
    .map((group) => ({ id: group[0].id, time: getTime(group[0]), items: group }))
    .sort((first, second) => first.time - second.time);
}
