import { useAction } from '@/components/ui/useAction';
import type { PermissionState } from '@/domain/records/deviceState';
import {
  requestNotificationPermission,
  selectNotificationPermission,
} from '@/store/reminderSettings';

import { useAppContext } from './useAppContext';
import { useRecords } from './useRecords';

interface NotificationPermission {
  permission: PermissionState;
  /** Shows the system dialog, or the system settings once the dialog can no longer appear. */
  allow: () => Promise<boolean>;
}

export function useNotificationPermission(): NotificationPermission {
  const context = useAppContext();
  const permission = useRecords(selectNotificationPermission);
  const { run } = useAction(
    () =>
      permission === 'undetermined'
        ? requestNotificationPermission(context)
        : context.services.systemLinks.openSettings(),
    'Couldn’t turn on notifications. Allow them for Stipple in your phone’s settings.',
  );
  return { permission, allow: run };
}
