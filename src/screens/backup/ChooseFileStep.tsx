import { ContentsCard } from '@/components/tasks/ContentsCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/components/ui/useAction';
import type { Problem } from '@/strings/Problem';

interface ChooseFileStepProps {
  problem?: Problem;
  onChooseFile: () => Promise<void>;
  onClose: () => void;
}

export function ChooseFileStep({ problem, onChooseFile, onClose }: ChooseFileStepProps) {
  // The picker copies the file before it returns, which takes a while for a large backup.
  const chooseFile = useAction(onChooseFile);
  return (
    <Screen
      title="Restore"
      onBack={onClose}
      footer={
        <Button
          label="Choose backup file"
          loading={chooseFile.isPending}
          onPress={chooseFile.run}
        />
      }
    >
      {problem && <Banner tone="error" {...problem} />}
      <ContentsCard
        overline="From a backup"
        title="Bring back your records"
        caption="You’ll see what the backup holds, and what it replaces, before anything changes."
      />
      <RowGroup>
        <ListRow
          icon="document-lock-outline"
          title="Your backup file"
          caption="Its name ends in .stipple"
        />
        <ListRow
          icon="key-outline"
          title="Your recovery code"
          caption="The 32 characters you saved before your first backup"
        />
      </RowGroup>
    </Screen>
  );
}
