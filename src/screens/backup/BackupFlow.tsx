import { useState } from 'react';

import { DoneStep } from '@/components/tasks/DoneStep';
import { ProgressStep } from '@/components/tasks/ProgressStep';
import { playHaptic } from '@/components/ui/haptics';
import { useAppContext } from '@/hooks/useAppContext';
import { useTask } from '@/hooks/useTask';
import { useTemporaryFile } from '@/hooks/useTemporaryFile';
import { createBackup, type CreatedBackup } from '@/importExport/backup/createBackup';
import type { RecoveryKey } from '@/importExport/backup/recoveryCode';
import {
  confirmRecoveryKey,
  loadConfirmedRecoveryKey,
  preparePendingRecoveryKey,
} from '@/importExport/backup/recoveryKeyStorage';
import { updateDeviceState } from '@/store/settings';
import type { Problem } from '@/strings/Problem';

import { BackupOverviewStep } from './BackupOverviewStep';
import { describeBackupError } from './backupProblems';
import { FileRow } from './FileRow';
import { SaveCodeStep } from './SaveCodeStep';
import { SaveFileStep } from './SaveFileStep';

type Step =
  | { name: 'overview'; problem?: Problem }
  | { name: 'saveCode'; recoveryKey: RecoveryKey }
  | { name: 'creating' }
  | { name: 'saveFile' | 'done'; backup: CreatedBackup };

/** A whole screen that also works outside the navigator. */
export function BackupFlow({ onClose }: { onClose: () => void }) {
  const context = useAppContext();
  const { services } = context;
  const task = useTask();
  const holdFile = useTemporaryFile();
  const [step, setStep] = useState<Step>({ name: 'overview' });

  function showError(error: unknown): void {
    setStep({ name: 'overview', problem: describeBackupError(error) });
  }

  async function startBackup(): Promise<void> {
    const recoveryKey = await loadConfirmedRecoveryKey(services);
    if (!recoveryKey) {
      setStep({ name: 'saveCode', recoveryKey: await preparePendingRecoveryKey(services) });
      return;
    }
    setStep({ name: 'creating' });
    const backup = await createBackup(context, recoveryKey, task.start());
    holdFile(backup.file.uri);
    setStep({ name: 'saveFile', backup });
  }

  async function finishBackup(backup: CreatedBackup): Promise<void> {
    // The file is saved either way. A failure only leaves the previous date in Settings.
    await updateDeviceState(context, { lastBackupAt: backup.createdAt }).catch(() => undefined);
    playHaptic('success');
    setStep({ name: 'done', backup });
  }

  switch (step.name) {
    case 'overview':
      return (
        <BackupOverviewStep
          problem={step.problem}
          onStart={() => startBackup().catch(showError)}
          onClose={onClose}
        />
      );
    case 'saveCode':
      return (
        <SaveCodeStep
          recoveryKey={step.recoveryKey}
          onConfirm={() =>
            confirmRecoveryKey(services, step.recoveryKey).then(startBackup).catch(showError)
          }
          onBack={() => setStep({ name: 'overview' })}
        />
      );
    case 'creating':
      return (
        <ProgressStep
          screenTitle="Backup"
          title="Backing up"
          message="Stipple encrypts everything, then reads the file back to check it."
          percent={task.percent}
          onCancel={task.cancel}
        />
      );
    case 'saveFile':
      return (
        <SaveFileStep
          backup={step.backup}
          onSaved={() => finishBackup(step.backup)}
          onClose={onClose}
        />
      );
    case 'done':
      return (
        <DoneStep
          screenTitle="Backup"
          title="Backup saved"
          message="On a new phone, you’ll need this file and your recovery code."
          onClose={onClose}
        >
          <FileRow file={step.backup.file} />
        </DoneStep>
      );
  }
}
