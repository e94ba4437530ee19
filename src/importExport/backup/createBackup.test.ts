import { createPhotoContext, RECOVERY_KEY } from '@tests/support/backups';
import { createTestContext } from '@tests/support/createTestContext';
import { buildSession } from '@tests/support/records';

import { getBackupErrorReason } from './BackupError';
import { createBackup } from './createBackup';

test('names the file by its local date and time', async () => {
  const { file } = await createBackup(await createTestContext(), RECOVERY_KEY);
  expect(file.name).toBe('Stipple-2027-01-11-0804.stipple');
});

test('reports progress that rises to 1', async () => {
  const context = await createPhotoContext({ first: [1], second: [2] });
  const fractions: number[] = [];
  await createBackup(context, RECOVERY_KEY, { onProgress: (value) => fractions.push(value) });
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('writes each photo before it reads the next', async () => {
  const context = await createPhotoContext({ first: [1], second: [2], third: [3] });
  const { photoFiles, fileExchange } = context.services;
  fileExchange.setCapacityBytes(1_000_000);
  const { readBytes } = photoFiles;
  const availableBytesAtReads = new Set<number>();
  photoFiles.readBytes = (fileName, variant) => {
    availableBytesAtReads.add(fileExchange.getAvailableBytes());
    return readBytes(fileName, variant);
  };
  await createBackup(context, RECOVERY_KEY);
  expect(availableBytesAtReads.size).toBe(6);
});

test('counts a photo whose file is missing, and still succeeds', async () => {
  const context = await createPhotoContext({ first: [1], second: [2] });
  await context.services.photoFiles.deletePhoto('second.jpg');
  expect(await createBackup(context, RECOVERY_KEY)).toMatchObject({ missingPhotoCount: 1 });
});

test.each([0.1, 0.6])('leaves no file when cancelled at progress %d', async (abortFraction) => {
  const context = await createPhotoContext({ first: [1], second: [2] });
  const controller = new AbortController();
  const backup = createBackup(context, RECOVERY_KEY, {
    signal: controller.signal,
    onProgress: (fraction) => fraction >= abortFraction && controller.abort(),
  });
  await expect(backup).rejects.toMatchObject({ reason: 'cancelled' });
  expect(context.services.fileExchange.getTemporaryFileNames()).toEqual([]);
});

test.each([
  ['before writing', 100],
  ['while writing', 500],
])('leaves no file when the disk is full %s', async (_, capacityBytes) => {
  const context = await createPhotoContext({ first: new Uint8Array(200) });
  context.services.fileExchange.setCapacityBytes(capacityBytes);
  expect(await createBackup(context, RECOVERY_KEY).catch(getBackupErrorReason)).toBe('diskFull');
  expect(context.services.fileExchange.getTemporaryFileNames()).toEqual([]);
});

test('fails rather than produce a file that a restore would reject', async () => {
  const context = await createTestContext({ sessions: [{ ...buildSession(), dose: -1 }] });
  await expect(createBackup(context, RECOVERY_KEY)).rejects.toMatchObject({
    reason: 'invalidRecord',
  });
});
