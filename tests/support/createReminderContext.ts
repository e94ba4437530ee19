import type { Dataset } from '@/domain/records/collections';
import type { RoutineStep } from '@/domain/records/routine';
import { createCalendarReconciler } from '@/sync/createCalendarReconciler';
import { createNotificationReconciler } from '@/sync/createNotificationReconciler';
import { createScheduleItemReconciler } from '@/sync/createScheduleItemReconciler';
import type { SyncTrigger } from '@/sync/Reconciler';

import { createTestContext } from './createTestContext';
import { updateRoutineSteps } from './updateRoutineSteps';

export type ReminderContext = Awaited<ReturnType<typeof createReminderContext>>;

/** A launched store whose item, notification and calendar reconcilers run only on `reconcile`. */
export async function createReminderContext(records: Partial<Dataset>) {
  const context = await createTestContext(records);
  const reconcilers = [
    createScheduleItemReconciler(),
    createNotificationReconciler(),
    createCalendarReconciler(),
  ];

  async function reconcile(trigger: SyncTrigger = 'recordChange'): Promise<void> {
    for (const reconciler of reconcilers) await reconciler.reconcile(context, new Set([trigger]));
  }

  const updateSteps = (update: Partial<RoutineStep>) => updateRoutineSteps(context, update);

  await reconcile('launch');
  return { ...context, reconcile, updateSteps };
}
