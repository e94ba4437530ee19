import { ContentsCard } from '@/components/tasks/ContentsCard';
import { LeaveGuard } from '@/components/tasks/LeaveGuard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useConfirm } from '@/components/ui/useConfirm';
import { useFileExport } from '@/hooks/useFileExport';
import { useFormatter } from '@/hooks/useFormatter';
import { BACKUP_FILE_TYPE } from '@/importExport/backup/backupContents';
import type { CreatedBackup } from '@/importExport/backup/createBackup';

import { FileRow } from './FileRow';

interface SaveFileStepProps {
  backup: CreatedBackup;
  onSaved: () => Promise<void>;
  onClose: () => void;
}

export function SaveFileStep({ backup, onSaved, onClose }: SaveFileStepProps) {
  const { file, counts, missingPhotoCount } = backup;
  const { formatCount } = useFormatter();
  const confirm = useConfirm();

  async function confirmSharedFile() {
    const isSaved = await confirm({
      title: 'Is your backup saved?',
      message: 'Check that the file has arrived where you sent it.',
      confirmLabel: 'Yes, it’s saved',
      cancelLabel: 'Not yet',
    });
    if (isSaved) await onSaved();
  }

  const { saveFile, shareFile } = useFileExport(file.uri, BACKUP_FILE_TYPE, {
    onSaved,
    onShareSheetClosed: confirmSharedFile,
  });

  return (
    <Screen
      title="Backup"
      onBack={onClose}
      footer={
        <>
          <Button
            label="Save to a folder"
            icon="folder-outline"
            loading={saveFile.isPending}
            disabled={shareFile.isPending}
            onPress={saveFile.run}
          />
          <Button
            label="Share"
            icon="share-outline"
            variant="secondary"
            disabled={saveFile.isPending}
            onPress={shareFile.run}
          />
        </>
      }
    >
      <ContentsCard
        overline="One step left"
        title="Save your backup"
        caption="The file has been checked. Put it somewhere other than this phone, such as a cloud drive."
        contents={{ label: 'In this backup', counts }}
      />
      <FileRow file={file} />
      {missingPhotoCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(missingPhotoCount, 'photo')} not included`}
          message="The image is no longer on this phone. Every session is still in the backup."
        />
      )}
      <LeaveGuard
        title="Leave without saving?"
        message="This backup isn’t saved anywhere yet, and leaving discards it."
      />
    </Screen>
  );
}
