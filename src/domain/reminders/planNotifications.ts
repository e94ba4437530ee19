import type { Timestamp } from '../records/fields';
import type { ScheduleItem } from '../records/scheduleItem';
import type { LocalNotification } from './notification';
import { groupReminders, type DescribeItems, type ReminderGroup } from './reminderGroup';

/** iOS discards pending requests beyond this count. */
export const MAX_PENDING_NOTIFICATIONS = 64;

export interface ReorderNotice {
  vialId: string;
  dueAt: Timestamp;
  /** Present only when the user allows names in reminders. */
  vialName?: string;
}

export interface NotificationPlanInput {
  /** Open items of routines that have reminders on. */
  items: readonly ScheduleItem[];
  reorderNotices: readonly ReorderNotice[];
  now: Timestamp;
  /** Where generated items end, unless the app is opened again. */
  horizonAt: Timestamp;
  describeItems?: DescribeItems;
  maxCount?: number;
}

/** The notifications that should be pending at `now`, soonest first. */
export function planNotifications({
  items,
  reorderNotices,
  now,
  horizonAt,
  describeItems = describeItemsPrivately,
  maxCount = MAX_PENDING_NOTIFICATIONS,
}: NotificationPlanInput): LocalNotification[] {
  const groups = groupReminders(items, getReminderTime).filter((group) => group.time > now);
  // One slot stays free for the queue end notice.
  const notices = reorderNotices.filter((notice) => notice.dueAt > now).slice(0, maxCount - 1);
  const keptGroups = new Set(sortByPriority(groups).slice(0, maxCount - 1 - notices.length));

  const notifications = [
    ...notices.map(createReorderNotification),
    ...[...keptGroups].map((group) => createItemNotification(group, describeItems)),
  ];
  const queueEndAt = findQueueEnd(groups, keptGroups, horizonAt);
  if (queueEndAt !== undefined) notifications.push(createQueueEndNotification(queueEndAt));
  return notifications.sort((first, second) => first.dueAt - second.dueAt);
}

function getReminderTime(item: ScheduleItem): Timestamp {
  return Math.max(item.dueAt, item.snoozedUntil ?? item.dueAt);
}

/** Snoozes, then each step's next occurrence, then the rest. `groups` must be soonest first. */
function sortByPriority(groups: readonly ReminderGroup[]): ReminderGroup[] {
  const snoozes: ReminderGroup[] = [];
  const nextOccurrences: ReminderGroup[] = [];
  const laterOccurrences: ReminderGroup[] = [];
  const coveredStepIds = new Set<string>();
  for (const group of groups) {
    if (group.items.some((item) => item.dueAt !== group.time)) {
      snoozes.push(group);
    } else if (group.items.some((item) => !coveredStepIds.has(item.stepId))) {
      nextOccurrences.push(group);
      group.items.forEach((item) => coveredStepIds.add(item.stepId));
    } else {
      laterOccurrences.push(group);
    }
  }
  return [...snoozes, ...nextOccurrences, ...laterOccurrences];
}

/** The time from which reminders are incomplete: the first one omitted, or else the horizon. */
function findQueueEnd(
  groups: readonly ReminderGroup[],
  keptGroups: ReadonlySet<ReminderGroup>,
  horizonAt: Timestamp,
): Timestamp | undefined {
  const firstOmittedGroup = groups.find((group) => !keptGroups.has(group));
  if (firstOmittedGroup) return Math.min(firstOmittedGroup.time, horizonAt);
  return groups.some((group) => group.time < horizonAt) ? horizonAt : undefined;
}

const describeItemsPrivately: DescribeItems = ({ length }) => ({
  title: 'Routine reminder',
  body: length === 1 ? 'A step is due.' : `${length} steps are due.`,
});

function createItemNotification(
  { id, time, items }: ReminderGroup,
  describeItems: DescribeItems,
): LocalNotification {
  const { title, body } = describeItems(items);
  const itemIds = items.map((item) => item.id);
  return { id, dueAt: time, title, body, target: { kind: 'scheduleItems', itemIds } };
}

function createReorderNotification({ vialId, dueAt, vialName }: ReorderNotice): LocalNotification {
  return {
    id: `reorder:${vialId}`,
    dueAt,
    title: 'Time to reorder',
    body: `${vialName ?? 'One of your supplies'} is running low.`,
    target: { kind: 'vial', vialId },
  };
}

function createQueueEndNotification(dueAt: Timestamp): LocalNotification {
  return {
    id: 'queueEnd',
    dueAt,
    title: 'Keep your reminders coming',
    body: 'Open Stipple to see what is due and set up your next reminders.',
    target: { kind: 'today' },
  };
}
