import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { AppLockSettings } from '@/screens/appLock/AppLockSettings';
import { selectDeviceState } from '@/store/settings';

import { DeleteAllSheet } from './DeleteAllSheet';

export function DataSettingsSection() {
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const today = useToday();
  const lastBackupAt = useRecords((tables) => selectDeviceState(tables).lastBackupAt);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <Section title="Your data">
      <RowGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title="Backup"
          caption={
            lastBackupAt === undefined
              ? 'No backup yet'
              : `Last backup: ${formatDateTime(lastBackupAt, today)}`
          }
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="refresh-outline"
          title="Restore a backup"
          caption="Replaces what’s on this phone"
          onPress={() => navigation.navigate('Restore')}
        />
        <ListRow
          icon="download-outline"
          title="Import"
          caption="From a spreadsheet or your notes"
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon="share-outline"
          title="Export"
          caption="CSV, or a PDF for your clinician"
          onPress={() => navigation.navigate('Export')}
        />
      </RowGroup>
      <AppLockSettings />
      <RowGroup>
        <ListRow
          destructive
          icon="trash-outline"
          title="Delete all data"
          chevron={false}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </RowGroup>
      {isConfirmingDeletion && <DeleteAllSheet onClose={() => setIsConfirmingDeletion(false)} />}
    </Section>
  );
}
