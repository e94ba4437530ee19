import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { toLocalDate } from '@/domain/localDate';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { hasUserRecords, type RecoveryPlan } from '@/storage/planRecovery';
import { loadRecords, recoverRecords, type LoadResult } from '@/store/loadRecords';

import { ProblemScreen } from './ProblemScreen';
import { useRecoveryLock } from './useRecoveryLock';

interface RecoveryScreenProps {
  plan: RecoveryPlan;
  onLoad: (result: LoadResult) => void;
}

export function RecoveryScreen({ plan, onLoad }: RecoveryScreenProps) {
  const services = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const lock = useRecoveryLock(plan.mayBeLocked);
  const hasRecords = hasUserRecords(plan.dataset);
  const recoveryLabel = hasRecords ? 'Recover records' : 'Start without records';

  const retry = useAction(async () => {
    const result = await loadRecords(services);
    if (result.status === 'failed')
      showToast({ message: 'Your records still can’t be opened.', tone: 'error' });
    onLoad(result);
  });
  const recovery = useAction(async () => onLoad(await recoverRecords(services, plan)));

  async function confirmRecovery() {
    const isConfirmed = await confirm({
      title: `${recoveryLabel}?`,
      message:
        'Anything that can’t be read is replaced for good. Your photo files are kept, and you can still restore a backup afterwards.',
      confirmLabel: 'Continue',
      destructive: !hasRecords,
    });
    if (isConfirmed) await recovery.run();
  }

  const isBusy = retry.isPending || recovery.isPending;
  return (
    <ProblemScreen
      icon="shield-half-outline"
      title="Your records didn’t open"
      message="Nothing has been changed or deleted. Restarting your phone or freeing up space can help."
      footer={
        <>
          <Button
            label="Try again"
            onPress={retry.run}
            loading={retry.isPending}
            disabled={isBusy}
          />
          <Button
            label={lock.isLocked ? 'Unlock to recover' : recoveryLabel}
            variant="secondary"
            onPress={lock.isLocked ? lock.unlock : confirmRecovery}
            loading={recovery.isPending}
            disabled={isBusy}
          />
        </>
      }
    >
      {lock.isLocked ? <LockNotice hasFailed={lock.hasFailed} /> : <RecoverySummary plan={plan} />}
    </ProblemScreen>
  );
}

function LockNotice({ hasFailed }: { hasFailed: boolean }) {
  return hasFailed ? (
    <Banner
      tone="error"
      message="Your phone couldn’t confirm that it’s you. Unlock once more, or use your passcode."
    />
  ) : (
    <RowGroup>
      <ListRow
        icon="lock-closed-outline"
        title="Unlock to see what can be recovered"
        caption="Use your face, fingerprint or passcode"
      />
    </RowGroup>
  );
}

function RecoverySummary({ plan }: { plan: RecoveryPlan }) {
  const format = useFormatter();
  const { dataset, snapshotSavedAt, lostPartitionCount } = plan;
  if (!hasUserRecords(dataset)) {
    return (
      <Banner
        tone="warning"
        message="No readable copy was found on this phone. If you have a backup file, start without records and then restore it."
      />
    );
  }

  const contents = [
    format.formatCount(dataset.sessions.length, 'session'),
    format.formatCount(dataset.vials.length, 'vial'),
    format.formatCount(dataset.routines.length, 'routine'),
  ];
  return (
    <Section title="What can be recovered">
      <RowGroup>
        <ListRow icon="reader-outline" title={contents.join(', ')} />
        {snapshotSavedAt !== undefined && (
          <ListRow
            icon="time-outline"
            title={`Safety copy from ${format.formatDate(toLocalDate(snapshotSavedAt))}, ${format.formatTime(snapshotSavedAt)}`}
            caption="Used only for the records that can’t be read"
          />
        )}
      </RowGroup>
      {lostPartitionCount > 0 && (
        <Banner
          tone="warning"
          message="Some records can’t be recovered. Check your vial amounts afterwards, or restore a backup."
        />
      )}
    </Section>
  );
}
