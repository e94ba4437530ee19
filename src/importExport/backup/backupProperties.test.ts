import fc from 'fast-check';

import type { IdentifiedRecord } from '@/domain/records/collections';
import { RECORD_SCHEMAS } from '@/domain/records/recordSchemas';
import { listPhotoFileNames } from '@/domain/session';
import { PHOTO_VARIANTS } from '@/services/photoFiles/PhotoFiles';
import {
  createBackupBytes,
  createPhotoContext,
  previewBytes,
  restoreBytes,
} from '@tests/support/backups';
import { createSchemaArbitrary } from '@tests/support/createSchemaArbitrary';
import { createTestContext, loadContext } from '@tests/support/createTestContext';
import { NOW } from '@tests/support/records';

import { BACKUP_COLLECTION_NAMES, type BackupRecords } from './backupContents';
import { BackupError } from './BackupError';

const recordsArbitrary = fc.record(
  Object.fromEntries(
    BACKUP_COLLECTION_NAMES.map((name) => [
      name,
      fc.uniqueArray(createSchemaArbitrary<IdentifiedRecord>(RECORD_SCHEMAS[name]), {
        selector: (record) => record.id,
        minLength: name === 'settings' ? 1 : 0,
        maxLength: name === 'settings' ? 1 : 4,
      }),
    ]),
  ),
) as fc.Arbitrary<unknown> as fc.Arbitrary<BackupRecords>;

test('backup then restore reproduces every record and photo', async () => {
  const photoBytes = fc.infiniteStream(fc.uint8Array({ maxLength: 300, size: 'max' }));
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, photoBytes, async (records, photoContents) => {
      const settings = records.settings.map((record) => ({ ...record, disclaimerAcceptedAt: NOW }));
      const source = await createTestContext({ ...records, settings });
      const photos = [...listPhotoFileNames(records.sessions)].flatMap((fileName) =>
        PHOTO_VARIANTS.map((variant) => ({
          fileName,
          variant,
          bytes: photoContents.next().value as Uint8Array,
        })),
      );
      for (const { fileName, variant, bytes } of photos) {
        await source.services.photoFiles.writeBytes(fileName, variant, bytes);
      }
      const target = await createPhotoContext({ 'replaced-session': [1] });

      await restoreBytes(target, await createBackupBytes(source));

      const restoredTables = (await loadContext(target.services)).store.getState();
      for (const name of BACKUP_COLLECTION_NAMES) {
        expect(restoredTables[name].records).toEqual(source.store.getState()[name].records);
      }
      for (const { fileName, variant, bytes } of photos) {
        expect(await target.services.photoFiles.readBytes(fileName, variant)).toEqual(bytes);
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});

describe('a modified backup', () => {
  let backupBytes: Uint8Array;
  beforeAll(async () => {
    backupBytes = await createBackupBytes(await createPhotoContext({ first: [1, 2, 3] }));
  });

  test('is rejected whichever byte is altered', async () => {
    const target = await createTestContext();
    const masks = fc.sample(fc.integer({ min: 1, max: 255 }), {
      seed: 1,
      numRuns: backupBytes.length,
    });
    for (const [alteredIndex, mask] of masks.entries()) {
      const bytes = backupBytes.slice();
      bytes[alteredIndex] = (bytes[alteredIndex] ?? 0) ^ mask;
      await expect(previewBytes(target, bytes)).rejects.toBeInstanceOf(BackupError);
    }
  });

  test('is rejected wherever it is truncated', async () => {
    const target = await createTestContext();
    for (let length = 0; length < backupBytes.length; length += 1) {
      await expect(previewBytes(target, backupBytes.subarray(0, length))).rejects.toMatchObject({
        reason: length < 8 ? 'notABackup' : 'truncated',
      });
    }
  });
});
