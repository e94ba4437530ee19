import { createBackup } from '@/importExport/backup/createBackup';
import { previewRestore } from '@/importExport/backup/previewRestore';
import { restoreBackup } from '@/importExport/backup/restoreBackup';
import type { Session } from '@/domain/records/session';

import { createTestContext, type TestContext } from './createTestContext';
import { buildPhoto, writePhotoFiles } from './photoFixtures';
import { buildSession } from './records';

export const RECOVERY_KEY = Uint8Array.from({ length: 16 }, (_, index) => index);
/** Spells `RECOVERY_KEY`. */
export const RECOVERY_CODE = '000G-40R4-0M30-E209-185G-R38E-1YZ4-BJS6';

/** A session whose one photo is the file `<id>.jpg`. */
export function buildPhotoSession(id: string): Session {
  return buildSession({ id, photos: [buildPhoto(id)] });
}

/** One session for each entry, with a photo file of that content. */
export async function createPhotoContext(bytesById: Record<string, ArrayLike<number>>) {
  const sessions = Object.keys(bytesById).map(buildPhotoSession);
  const context = await createTestContext({ sessions });
  for (const [id, bytes] of Object.entries(bytesById)) {
    await writePhotoFiles(context.services.photoFiles, [`${id}.jpg`], Uint8Array.from(bytes));
  }
  return context;
}

export async function createBackupBytes(context: TestContext): Promise<Uint8Array> {
  const { file } = await createBackup(context, RECOVERY_KEY);
  return context.services.fileExchange.openFile(file.uri).readBytes(file.sizeBytes);
}

export function previewBytes(context: TestContext, bytes: Uint8Array, recoveryKey = RECOVERY_KEY) {
  const file = context.services.fileExchange.addTemporaryFile({ name: 'backup.stipple', bytes });
  return previewRestore(context, { file, recoveryKey });
}

export async function restoreBytes(context: TestContext, bytes: Uint8Array): Promise<void> {
  await restoreBackup(context, await previewBytes(context, bytes));
}
