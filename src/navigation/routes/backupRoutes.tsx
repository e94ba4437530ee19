import { BackupScreen } from '@/screens/backup/BackupScreen';
import { RestoreScreen } from '@/screens/backup/RestoreScreen';

import { Stack } from '../Stack';

export type BackupRouteParams = {
  Backup: undefined;
  Restore: undefined;
};

export function renderBackupRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
      <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
    </Stack.Group>
  );
}
