import type { Dataset } from '@/domain/records/collections';
import type { Timestamp } from '@/domain/records/fields';
import type { Session } from '@/domain/records/session';
import type { Services } from '@/services/Services';
import type { AppContext } from '@/store/AppContext';
import { pausePhotoCleanup } from '@/store/photoCleanup';
import { selectDeviceState, selectSettings } from '@/store/settings';
import type { Tables } from '@/store/tables';

import type { TaskOptions } from '../TaskOptions';

import type { BackupRecords } from './backupContents';
import { assertAvailableSpace } from './BackupError';
import type { RestorePreview } from './previewRestore';
import { readBackup } from './readBackup';
import type { RecoveryKey } from './recoveryCode';
import { confirmRecoveryKey, loadConfirmedRecoveryKey } from './recoveryKeyStorage';

interface RestoreOptions extends TaskOptions {
  /** Runs just before the switch, from which point `signal` has no effect. */
  onCommit?: () => void;
}

/**
 * Stages the backup's photos beside the current ones, then switches all records at once. Until
 * that switch no current record or photo is overwritten or deleted.
 */
export async function restoreBackup(
  context: AppContext,
  { source, conflictingFileNames, requiredBytes }: RestorePreview,
  { onCommit, ...taskOptions }: RestoreOptions = {},
): Promise<void> {
  const { services, store } = context;
  const { photoFiles } = services;
  assertAvailableSpace(requiredBytes, services.fileExchange.getAvailableBytes());

  const replacementNames = new Map(
    [...conflictingFileNames].map((name) => [name, `${services.idGenerator.createId()}.jpg`]),
  );
  const currentFileNames = new Set(await photoFiles.listFileNames());
  const stagedFileNames = new Set<string>();
  const resumePhotoCleanup = pausePhotoCleanup(context);

  try {
    const { createdAt, records } = await readBackup(services, source, {
      ...taskOptions,
      async onPhoto({ fileName, variant, bytes }) {
        const targetName = replacementNames.get(fileName) ?? fileName;
        if ((await photoFiles.getByteCount(targetName, variant)) !== undefined) return;
        if (!currentFileNames.has(targetName)) stagedFileNames.add(targetName);
        await photoFiles.writeBytes(targetName, variant, bytes);
      },
    });
    const sessions = records.sessions.map((session) => renamePhotos(session, replacementNames));
    onCommit?.();
    await store.replaceAll((tables) => createDataset({ ...records, sessions }, createdAt, tables));
  } catch (error) {
    // Cleanup would not delete these while another pause is active.
    await Promise.allSettled([...stagedFileNames].map((name) => photoFiles.deletePhoto(name)));
    throw error;
  } finally {
    await resumePhotoCleanup();
  }

  // The restore has succeeded. Without the key, the next backup just asks to save a new code.
  await adoptRecoveryKey(services, source.recoveryKey).catch(() => undefined);
}

function renamePhotos(session: Session, replacementNames: ReadonlyMap<string, string>): Session {
  const photos = session.photos.map((photo) => ({
    ...photo,
    filePath: replacementNames.get(photo.filePath) ?? photo.filePath,
  }));
  return { ...session, photos };
}

function createDataset(records: BackupRecords, createdAt: Timestamp, tables: Tables): Dataset {
  const deviceState = selectDeviceState(tables);
  const { disclaimerAcceptedAt } = selectSettings(tables);
  const [settings = selectSettings(tables)] = records.settings;
  return {
    ...records,
    settings: [
      { ...settings, disclaimerAcceptedAt: settings.disclaimerAcceptedAt ?? disclaimerAcceptedAt },
    ],
    healthSyncEntries: tables.healthSyncEntries.records,
    deviceState: [
      {
        ...deviceState,
        lastBackupAt: deviceState.lastBackupAt ?? createdAt,
        // The weights read since the backup are gone, so they must be read again.
        healthWeightCursor: undefined,
      },
    ],
  };
}

/** A new phone goes on using the code that the user has already saved. */
async function adoptRecoveryKey(services: Services, recoveryKey: RecoveryKey): Promise<void> {
  if (!(await loadConfirmedRecoveryKey(services))) await confirmRecoveryKey(services, recoveryKey);
}
