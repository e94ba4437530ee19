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
  const groups: ReminderGroup[] = [];
  const groupsByRoutine = new Map<string, Map<Timestamp, ReminderGroup>>();
  for (const item of items) {
    const time = getTime(item);
    let groupsByTime = groupsByRoutine.get(item.routineId);
    if (!groupsByTime) {
      groupsByTime = new Map();
      groupsByRoutine.set(item.routineId, groupsByTime);
    }
    let group = groupsByTime.get(time);
    if (!group) {
      group = { id: item.id, time, items: [] };
      groupsByTime.set(time, group);
      groups.push(group);
    }
    group.items.push(item);
  }
  return groups.sort((first, second) => first.time - second.time);
}
