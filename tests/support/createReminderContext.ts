import type { Dataset } from '@/domain/records/collections';
import type { RoutineStep } from '@/domain/records/routine';
import { saveRoutine } from '@/store/routineActions';
import { createCalendarReconciler } from '@/sync/createCalendarReconciler';
import { createNotificationReconciler } from '@/sync/createNotificationReconciler';
import { createScheduleItemReconciler } from '@/sync/createScheduleItemReconciler';
import type { SyncTrigger } from '@/sync/Reconciler';

import { createTestContext } from './createTestContext';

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

  /** Applies `update` to every step of the first routine, as the routine editor would. */
  async function updateSteps(update: Partial<RoutineStep>): Promise<void> {
    const [routine] = context.store.getState().routines.records;
    if (!routine) throw new Error('updateSteps requires a stored routine');
    const steps = routine.steps.map((step) => ({ ...step, ...update }));
    await saveRoutine(context, { ...routine, steps });
  }

  await reconcile('launch');
  return { ...context, reconcile, updateSteps };
}
