import {
  addLocalDays,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toLocalDate,
  toTimestamp,
} from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import { areNotificationsEqual, type LocalNotification } from '@/domain/reminders/notification';
import { MAX_PENDING_NOTIFICATIONS, planNotifications } from '@/domain/reminders/planNotifications';
import { HORIZON_DAYS } from '@/domain/schedule/planStepItems';
import type { Notifier } from '@/services/notifier/Notifier';
import type { AppContext } from '@/store/AppContext';
import { saveNotificationPermission } from '@/store/reminderSettings';
import { selectLowVialIds } from '@/store/lowVials';
import { selectOpenItems, selectOpenItemsInRange } from '@/store/scheduleSelectors';
import { selectDeviceState, selectSettings, updateDeviceState } from '@/store/settings';
import { selectVialSteps } from '@/store/stepSelectors';
import type { Tables } from '@/store/tables';

import type { Reconciler } from './Reconciler';
import { createItemDescriber } from './reminderDetails';

/** Android may deliver an inexact alarm this long after its time. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;
/** An item is snoozed within a day of its `dueAt`, and for less than a day. */
const SNOOZE_LOOKBACK_MS = 2 * DAY_MS;
const REORDER_NOTICE_DELAY_MS = MINUTE_MS;
const QUEUE_END_TIME_OF_DAY = '10:00';

type ReorderNoticeTimes = Record<string, Timestamp>;

export function createNotificationReconciler(): Reconciler {
  return {
    dependencies: ['routines', 'scheduleItems', 'sessions', 'vials', 'settings', 'deviceState'],

    async reconcile(context, triggers) {
      const { notifier, clock } = context.services;
      const [permission, pending, delivered] = await Promise.all([
        notifier.permission(),
        notifier.getPendingNotifications(),
        notifier.getDeliveredNotifications(),
      ]);
      if (permission !== 'granted') {
        await saveNotificationPermission(context, permission);
        await Promise.all(pending.map(({ id }) => notifier.cancel(id)));
        return;
      }

      const tables = context.store.getState();
      const now = clock.getNow();
      const noticeTimes = selectReorderNoticeTimes(tables, now);
      const isRelevant = (notification: LocalNotification) =>
        isNotificationRelevant(tables, noticeTimes, notification);
      const delayed = pending.filter((entry) => isDelayed(entry, now) && isRelevant(entry));
      const planned = createPlan(context, noticeTimes, MAX_PENDING_NOTIFICATIONS - delayed.length);
      const keptIds = new Set([...delayed, ...planned].map(({ id }) => id));

      // Android still lists alarms that a force stop erased, and keeps them inexact after exact
      // alarms are allowed. Both happen outside the app, so returning to it renews every request.
      const renewsAll = triggers.has('launch') || triggers.has('foreground');
      const pendingById = new Map(pending.map((notification) => [notification.id, notification]));
      const unscheduled = planned.filter((notification) => {
        const current = pendingById.get(notification.id);
        return renewsAll || !current || !areNotificationsEqual(notification, current);
      });
      const obsoletePending = pending.filter(({ id }) => !keptIds.has(id));
      const obsoleteDelivered = delivered.filter((notification) => !isRelevant(notification));

      // Cancellation comes first, which keeps the queue within the limit throughout.
      await Promise.all(obsoletePending.map(({ id }) => notifier.cancel(id)));
      await scheduleNotifications(notifier, unscheduled);
      await saveReorderNoticeTimes(context, noticeTimes);
      await saveNotificationPermission(context, permission);
      await Promise.all(obsoleteDelivered.map(({ id }) => notifier.dismiss(id)));
    },
  };
}

/** A vial keeps its time while it stays low, so its notice is sent once. */
function selectReorderNoticeTimes(tables: Tables, now: Timestamp): ReorderNoticeTimes {
  const storedTimes = selectDeviceState(tables).reorderNoticeTimes ?? {};
  const pausedEntries = Object.entries(storedTimes).filter(
    ([vialId, dueAt]) => dueAt <= now && areVialStepsPaused(tables, vialId),
  );
  const lowEntries = selectLowVialIds(tables, now).map(
    (id) => [id, storedTimes[id] ?? now + REORDER_NOTICE_DELAY_MS] as const,
  );
  return Object.fromEntries([...pausedEntries, ...lowEntries]);
}

/** Such a vial has no runway, although its supply has not risen. */
function areVialStepsPaused(tables: Tables, vialId: string): boolean {
  const steps = selectVialSteps(tables, vialId);
  return steps.length > 0 && steps.every(({ routine }) => !routine.active);
}

async function saveReorderNoticeTimes(
  context: AppContext,
  reorderNoticeTimes: ReorderNoticeTimes,
): Promise<void> {
  const storedTimes = selectDeviceState(context.store.getState()).reorderNoticeTimes ?? {};
  if (JSON.stringify(storedTimes) === JSON.stringify(reorderNoticeTimes)) return;
  await updateDeviceState(context, { reorderNoticeTimes });
}

function createPlan(
  { services, store }: AppContext,
  noticeTimes: ReorderNoticeTimes,
  maxCount: number,
): LocalNotification[] {
  const tables = store.getState();
  const now = services.clock.getNow();
  const { showsReminderDetails } = selectSettings(tables);
  return planNotifications({
    items: selectOpenItemsInRange(tables, now - SNOOZE_LOOKBACK_MS, Infinity).filter((item) =>
      hasRemindersOn(tables, item),
    ),
    reorderNotices: Object.entries(noticeTimes).map(([vialId, dueAt]) => ({
      vialId,
      dueAt,
      vialName: showsReminderDetails ? tables.vials.getById(vialId)?.productName : undefined,
    })),
    now,
    horizonAt: toTimestamp(addLocalDays(toLocalDate(now), HORIZON_DAYS + 1), QUEUE_END_TIME_OF_DAY),
    describeItems: createItemDescriber(services, tables),
    maxCount,
  });
}

function hasRemindersOn(tables: Tables, item: ScheduleItem): boolean {
  return tables.routines.getById(item.routineId)?.remindersOn === true;
}

function isDelayed({ dueAt }: LocalNotification, now: Timestamp): boolean {
  return dueAt <= now && now - dueAt < MAX_DELIVERY_DELAY_MS;
}

/** A reminder that outlives its item could prompt a second dose. */
function isNotificationRelevant(
  tables: Tables,
  noticeTimes: ReorderNoticeTimes,
  { target }: LocalNotification,
): boolean {
  switch (target.kind) {
    case 'scheduleItems':
      return selectOpenItems(tables, target.itemIds).some((item) => hasRemindersOn(tables, item));
    case 'vial':
      return target.vialId in noticeTimes;
    case 'today':
      return false;
  }
}

/** Attempts every request before it reports a failure, so one rejection loses one reminder. */
async function scheduleNotifications(
  notifier: Notifier,
  notifications: readonly LocalNotification[],
): Promise<void> {
  const requests = notifications.map(({ id, dueAt, ...content }) =>
    notifier.schedule(id, dueAt, content),
  );
  await Promise.allSettled(requests);
  await Promise.all(requests);
}
