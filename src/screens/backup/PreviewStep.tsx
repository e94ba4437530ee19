import { ContentsCard } from '@/components/tasks/ContentsCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useConfirm } from '@/components/ui/useConfirm';
import { toLocalDate } from '@/domain/localDate';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import type { RestorePreview } from '@/importExport/backup/previewRestore';
import type { Problem } from '@/strings/Problem';

import { ComparisonTable } from './ComparisonTable';

interface PreviewStepProps {
  preview: RestorePreview;
  problem?: Problem;
  onRestore: () => Promise<void>;
  onBack: () => void;
}

export function PreviewStep({ preview, problem, onRestore, onBack }: PreviewStepProps) {
  const { createdAt, backupCounts, currentCounts, lostSessionCount, missingPhotoCount } = preview;
  const { formatCount, formatDate, formatRelativeDay, formatTime } = useFormatter();
  const today = useToday();
  const confirm = useConfirm();
  const createdDate = toLocalDate(createdAt);
  const hasRecords = Object.values(currentCounts).some((count) => count > 0);

  async function confirmRestore(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Replace your data?',
      message: `Every record, photo and setting goes back to how it was on ${formatDate(createdDate)}. This can’t be undone.`,
      confirmLabel: 'Replace everything',
      destructive: true,
    });
    if (isConfirmed) await onRestore();
  }

  return (
    <Screen
      title="Restore"
      onBack={onBack}
      footer={
        <Button label="Restore this backup" onPress={hasRecords ? confirmRestore : onRestore} />
      }
    >
      {problem && <Banner tone="error" {...problem} />}
      <ContentsCard
        overline="Backup from"
        title={`${formatDate(createdDate)}, ${formatTime(createdAt)}`}
        caption={`Made ${formatRelativeDay(createdDate, today)}. The whole file has been checked.`}
      />
      {hasRecords && (
        <Banner
          tone="warning"
          title="It replaces everything on this phone"
          message={
            lostSessionCount > 0
              ? `You’ll lose ${formatCount(lostSessionCount, 'session')} added or edited since. A restore doesn’t merge.`
              : 'Anything that isn’t in the backup will be lost. A restore doesn’t merge.'
          }
        />
      )}
      <ComparisonTable
        backupCounts={backupCounts}
        currentCounts={hasRecords ? currentCounts : undefined}
      />
      {missingPhotoCount > 0 && (
        <Banner
          tone="neutral"
          message={`${formatCount(missingPhotoCount, 'photo was', 'photos were')} already missing when this backup was made.`}
        />
      )}
    </Screen>
  );
}
