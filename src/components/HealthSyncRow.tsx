import type { Session } from '@/domain/records/session';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { selectHealthSynced, selectIsHealthSyncOn } from '@/store/healthSelectors';

import { ListRow } from './ui/ListRow';
import { RowGroup } from './ui/RowGroup';
import { StatusChip } from './ui/StatusChip';

/** Renders nothing while sync is off, or when the health app can store nothing of `session`. */
export function HealthSyncRow({ session }: { session: Session }) {
  const { health } = useServices();
  const isSynced = useRecords((tables) =>
    selectIsHealthSyncOn(tables) ? selectHealthSynced(tables, session) : undefined,
  );
  if (isSynced === undefined) return null;
  return (
    <RowGroup>
      <ListRow
        icon="heart-outline"
        title={health.appName}
        caption={isSynced ? undefined : 'Stipple tries again when you next open it'}
        trailing={
          <StatusChip
            label={isSynced ? 'Synced' : 'Not synced'}
            tone={isSynced ? 'success' : 'warning'}
          />
        }
      />
    </RowGroup>
  );
}
