import { createBackupExclusionReconciler } from './createBackupExclusionReconciler';
import { createCalendarReconciler } from './createCalendarReconciler';
import { createEntitlementReconciler } from './createEntitlementReconciler';
import { createHealthReconciler } from './createHealthReconciler';
import { createNotificationReconciler } from './createNotificationReconciler';
import { createPhotoFileReconciler } from './createPhotoFileReconciler';
import { createScheduleItemReconciler } from './createScheduleItemReconciler';
import { createTemporaryFileReconciler } from './createTemporaryFileReconciler';
import type { Reconciler } from './Reconciler';

export function createReconcilers(): Reconciler[] {
  return [
    createScheduleItemReconciler(),
    createEntitlementReconciler(),
    createNotificationReconciler(),
    createCalendarReconciler(),
    createHealthReconciler(),
    createPhotoFileReconciler(),
    createTemporaryFileReconciler(),
    createBackupExclusionReconciler(),
  ];
}
