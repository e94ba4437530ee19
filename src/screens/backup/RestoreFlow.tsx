import { useState } from 'react';

import { DoneStep } from '@/components/tasks/DoneStep';
import { ProgressStep } from '@/components/tasks/ProgressStep';
import { playHaptic } from '@/components/ui/haptics';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useTask } from '@/hooks/useTask';
import { useTemporaryFile } from '@/hooks/useTemporaryFile';
import { getBackupErrorReason } from '@/importExport/backup/BackupError';
import { previewRestore, type RestorePreview } from '@/importExport/backup/previewRestore';
import { assertBackupHeader, type BackupSource } from '@/importExport/backup/readBackup';
import { formatRecoveryCode } from '@/importExport/backup/recoveryCode';
import { loadConfirmedRecoveryKey } from '@/importExport/backup/recoveryKeyStorage';
import { restoreBackup } from '@/importExport/backup/restoreBackup';
import type { TemporaryFile } from '@/services/fileExchange/FileExchange';
import type { Problem } from '@/strings/Problem';

import { describeRestoreError } from './backupProblems';
import { ChooseFileStep } from './ChooseFileStep';
import { EnterCodeStep } from './EnterCodeStep';
import { PreviewStep } from './PreviewStep';

type Step =
  | { name: 'chooseFile'; problem?: Problem }
  | { name: 'enterCode'; file: TemporaryFile; code?: string; problem?: Problem }
  | { name: 'checking' }
  | { name: 'preview'; preview: RestorePreview; problem?: Problem }
  | { name: 'restoring'; isCommitting: boolean }
  | { name: 'done'; preview: RestorePreview };

/** A whole screen that also works outside the navigator. */
export function RestoreFlow({ onClose }: { onClose: () => void }) {
  const context = useAppContext();
  const { services } = context;
  const { formatCount } = useFormatter();
  const task = useTask();
  const holdFile = useTemporaryFile();
  const [step, setStep] = useState<Step>({ name: 'chooseFile' });

  function returnToStart(problem?: Problem): void {
    holdFile(undefined);
    setStep({ name: 'chooseFile', problem });
  }

  async function chooseFile(): Promise<void> {
    try {
      const file = await services.fileExchange.pickFile();
      if (!file) return;
      holdFile(file.uri);
      assertBackupHeader(services, file);
      const recoveryKey = await loadConfirmedRecoveryKey(services).catch(() => undefined);
      if (recoveryKey) await openBackup({ file, recoveryKey }, 'stored');
      else setStep({ name: 'enterCode', file });
    } catch (error) {
      returnToStart(describeRestoreError(error));
    }
  }

  async function openBackup(source: BackupSource, keyOrigin: 'stored' | 'typed'): Promise<void> {
    const { file, recoveryKey } = source;
    setStep({ name: 'checking' });
    try {
      setStep({ name: 'preview', preview: await previewRestore(context, source, task.start()) });
    } catch (error) {
      const problem = describeRestoreError(error);
      if (getBackupErrorReason(error) !== 'wrongCode') returnToStart(problem);
      else if (keyOrigin === 'stored') setStep({ name: 'enterCode', file });
      else setStep({ name: 'enterCode', file, code: formatRecoveryCode(recoveryKey), problem });
    }
  }

  async function applyBackup(preview: RestorePreview): Promise<void> {
    setStep({ name: 'restoring', isCommitting: false });
    try {
      await restoreBackup(context, preview, {
        ...task.start(),
        onCommit: () => setStep({ name: 'restoring', isCommitting: true }),
      });
    } catch (error) {
      setStep({ name: 'preview', preview, problem: describeRestoreError(error) });
      return;
    }
    playHaptic('success');
    setStep({ name: 'done', preview });
  }

  switch (step.name) {
    case 'chooseFile':
      return <ChooseFileStep problem={step.problem} onChooseFile={chooseFile} onClose={onClose} />;
    case 'enterCode':
      return (
        <EnterCodeStep
          file={step.file}
          initialCode={step.code}
          problem={step.problem}
          onSubmit={(recoveryKey) => openBackup({ file: step.file, recoveryKey }, 'typed')}
          onBack={() => returnToStart()}
        />
      );
    case 'checking':
      return (
        <ProgressStep
          screenTitle="Restore"
          title="Checking the file"
          message="Stipple reads the whole file first. Nothing on this phone changes yet."
          percent={task.percent}
          onCancel={task.cancel}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          preview={step.preview}
          problem={step.problem}
          onRestore={() => applyBackup(step.preview)}
          onBack={() => returnToStart()}
        />
      );
    case 'restoring':
      return (
        <ProgressStep
          screenTitle="Restore"
          title={step.isCommitting ? 'Finishing up' : 'Restoring'}
          message="Your current records stay as they are until the very end."
          percent={task.percent}
          onCancel={step.isCommitting ? undefined : task.cancel}
        />
      );
    case 'done': {
      const { backupCounts } = step.preview;
      const sessions = formatCount(backupCounts.sessions, 'session');
      const photos = formatCount(backupCounts.photos, 'photo');
      return (
        <DoneStep
          screenTitle="Restore"
          title="Backup restored"
          message={`${sessions} and ${photos} are on this phone, with your vials, routines and settings.`}
          onClose={onClose}
        />
      );
    }
  }
}
