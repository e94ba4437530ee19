import { useEffect, useMemo, useState } from 'react';

import { ContentsCard } from '@/components/tasks/ContentsCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useAuthenticate } from '@/hooks/useAuthenticate';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { countContents } from '@/importExport/backup/backupContents';
import type { RecoveryKey } from '@/importExport/backup/recoveryCode';
import { loadConfirmedRecoveryKey } from '@/importExport/backup/recoveryKeyStorage';
import { selectDeviceState } from '@/store/settings';
import { toDataset } from '@/store/tables';
import type { Problem } from '@/strings/Problem';

import { RecoveryCodeCard } from './RecoveryCodeCard';

interface BackupOverviewStepProps {
  problem?: Problem;
  onStart: () => unknown;
  onClose: () => void;
}

export function BackupOverviewStep({ problem, onStart, onClose }: BackupOverviewStepProps) {
  const services = useServices();
  const authenticate = useAuthenticate();
  const { formatDateTime } = useFormatter();
  const today = useToday();
  const tables = useTables();
  const counts = useMemo(() => countContents(toDataset(tables)), [tables]);
  const { lastBackupAt } = selectDeviceState(tables);
  const [recoveryKey, setRecoveryKey] = useState<RecoveryKey>();
  const [isCodeVisible, setIsCodeVisible] = useState(false);

  useEffect(() => {
    // Creating a backup reports a failure of the secure storage.
    loadConfirmedRecoveryKey(services).then(setRecoveryKey, () => undefined);
  }, [services]);

  const showCode = useAction(async () => {
    const result = await authenticate('Show your recovery code');
    if (result === 'failed') throw new Error('Device authentication failed');
    setIsCodeVisible(result !== 'cancelled');
  }, 'Your phone couldn’t confirm that it’s you. Try again.');

  return (
    <Screen
      title="Backup"
      onBack={onClose}
      footer={<Button label="Create backup" onPress={onStart} />}
    >
      {problem && <Banner tone="error" {...problem} />}
      <ContentsCard
        overline="Last backup"
        title={lastBackupAt === undefined ? 'None yet' : formatDateTime(lastBackupAt, today)}
        caption="Stipple has no server, so a backup is your only other copy."
        contents={{ label: 'On this phone now', counts }}
      />
      <RowGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title="One encrypted file"
          caption="Every record and photo. Only your recovery code opens it."
        />
        <ListRow
          icon="cloud-upload-outline"
          title="Keep it off this phone"
          caption="A cloud drive or a computer is safe if your phone is lost."
        />
      </RowGroup>
      {recoveryKey && (
        <>
          <RowGroup>
            <ListRow
              icon="key-outline"
              title="Show recovery code"
              caption="You’ll need it on a new phone"
              onPress={showCode.run}
            />
          </RowGroup>
          <Sheet
            visible={isCodeVisible}
            title="Your recovery code"
            onClose={() => setIsCodeVisible(false)}
          >
            <Text color="secondaryText">
              Anyone with this code and a backup file can read your records.
            </Text>
            <RecoveryCodeCard recoveryKey={recoveryKey} />
          </Sheet>
        </>
      )}
    </Screen>
  );
}
