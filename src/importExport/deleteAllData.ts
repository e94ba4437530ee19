import { EMPTY_DATASET } from '@/domain/records/collections';
import { DEFAULT_DEVICE_STATE } from '@/domain/records/deviceState';
import type { Services } from '@/services/Services';
import type { AppContext } from '@/store/AppContext';
import { removeAllHealthSamples } from '@/store/healthActions';
import { selectDeviceState } from '@/store/settings';
import { removeCalendarEvents, removeNotifications } from '@/sync/removeReminders';

import { deleteRecoveryKeys } from './backup/recoveryKeyStorage';

export type DeletionPart = 'reminders' | 'healthSamples' | 'files' | 'recoveryCode';

/**
 * Erases everything but the cached subscription, and returns the parts that could not be erased:
 * a failing calendar or health app must not keep the records on the phone. Rejects, leaving the
 * photos, notifications and recovery code too, when the records cannot be erased.
 */
export async function deleteAllData(
  context: AppContext,
  { includesHealthSamples }: { includesHealthSamples: boolean },
): Promise<DeletionPart[]> {
  const { services, store } = context;
  const failedParts = new Set<DeletionPart>();
  const deletePart = (part: DeletionPart, deletion: Promise<void>) =>
    deletion.catch(() => void failedParts.add(part));

  // These two read the device state, so they precede its erasure.
  await deletePart('reminders', removeCalendarEvents(context));
  if (includesHealthSamples) await deletePart('healthSamples', removeAllHealthSamples(context));

  await store.replaceAll((tables) => ({
    ...EMPTY_DATASET,
    deviceState: [{ ...DEFAULT_DEVICE_STATE, entitlement: selectDeviceState(tables).entitlement }],
  }));

  await deletePart('reminders', removeNotifications(context));
  await deletePart('recoveryCode', deleteRecoveryKeys(services));
  await deletePart('files', deletePhotoFiles(services));
  await deletePart('files', services.fileExchange.clearCaches());
  // replaceAll tolerates a failure of these two, which leaves a copy of the records.
  await deletePart('files', store.cleanUpStorage());
  await deletePart('files', store.refreshSnapshot());
  return [...failedParts];
}

async function deletePhotoFiles({ photoFiles }: Services): Promise<void> {
  const fileNames = await photoFiles.listFileNames();
  await Promise.all(fileNames.map((fileName) => photoFiles.deletePhoto(fileName)));
  await photoFiles.deleteTemporaryImages();
}
