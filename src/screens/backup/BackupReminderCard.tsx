import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAction } from '@/components/ui/useAction';
import { isBackupReminderDue } from '@/domain/backupReminder';
import { toLocalDate } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { selectDeviceState, updateDeviceState } from '@/store/settings';
import type { Tables } from '@/store/tables';

/** `undefined` while there is nothing to back up. */
function selectFirstUseAt({ sessions, vials, routines }: Tables): Timestamp | undefined {
  const creationTimes = [sessions, vials, routines].flatMap(
    ({ records }) => records[0]?.createdAt ?? [],
  );
  return creationTimes.length > 0 ? Math.min(...creationTimes) : undefined;
}

export function BackupReminderCard() {
  const context = useAppContext();
  const navigation = useNavigation();
  const { formatRelativeDay } = useFormatter();
  const now = useNow();
  const deviceState = useRecords(selectDeviceState);
  const firstUseAt = useRecords(selectFirstUseAt);
  const dismissReminder = useAction(() =>
    updateDeviceState(context, { backupReminderDismissedAt: now }),
  );
  if (firstUseAt === undefined || !isBackupReminderDue(deviceState, firstUseAt, now)) return null;

  const { lastBackupAt } = deviceState;
  return (
    <RowGroup>
      <ListRow
        icon="shield-checkmark-outline"
        title="Back up your records"
        caption={
          lastBackupAt === undefined
            ? 'This phone has the only copy'
            : `Last backup ${formatRelativeDay(toLocalDate(lastBackupAt), toLocalDate(now))}`
        }
        onPress={() => navigation.navigate('Backup')}
        action={
          <IconButton
            icon="close"
            variant="plain"
            label="Dismiss backup reminder"
            onPress={dismissReminder.run}
          />
        }
      />
    </RowGroup>
  );
}
