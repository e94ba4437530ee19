import { screen } from '@testing-library/react-native';

import { formatRecoveryCode } from '@/importExport/backup/recoveryCode';
import { confirmRecoveryKey } from '@/importExport/backup/recoveryKeyStorage';
import {
  createBackupBytes,
  createPhotoContext,
  RECOVERY_CODE,
  RECOVERY_KEY,
} from '@tests/support/backups';
import { press, typeText } from '@tests/support/interactions';
import { buildSession } from '@tests/support/records';
import { renderApp, type RenderedApp } from '@tests/support/renderApp';

let backupBytes: Uint8Array;
beforeAll(async () => {
  backupBytes = await createBackupBytes(await createPhotoContext({ restored: [1, 2, 3] }));
});

async function chooseFile(app: RenderedApp, bytes: Uint8Array): Promise<void> {
  app.services.fileExchange.setPickedFile({ name: 'backup.stipple', bytes });
  await press('Choose backup file');
}

async function openRestoreScreen({ hasRecoveryCode = true } = {}) {
  const app = await renderApp({ records: { sessions: [buildSession({ id: 'current' })] } });
  if (hasRecoveryCode) await confirmRecoveryKey(app.services, RECOVERY_KEY);
  await press('Settings');
  await press(/^Restore a backup/);
  return app;
}

async function readSessionIds(app: RenderedApp): Promise<string[]> {
  return (await app.readStoredTables()).sessions.records.map(({ id }) => id);
}

test('a new phone restores from onboarding with the recovery code alone', async () => {
  const app = await renderApp({ shouldSeed: false });
  await press('Restore a backup');
  await chooseFile(app, backupBytes);
  await typeText('Recovery code', RECOVERY_CODE.toLowerCase());
  await press('Open backup');
  await press('Restore this backup');
  await screen.findByText('Backup restored');

  expect(await readSessionIds(app)).toEqual(['restored']);
  expect(await app.services.photoFiles.listFileNames()).toEqual(['restored.jpg']);
});

test('the preview says what the backup contains and what would be lost', async () => {
  await chooseFile(await openRestoreScreen(), backupBytes);

  expect(
    await screen.findByLabelText('Photos: 1 in the backup, 0 on this phone'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/You’ll lose 1 session /)).toBeOnTheScreen();
});

test('existing records are replaced only after a confirmation', async () => {
  const app = await openRestoreScreen();
  await chooseFile(app, backupBytes);
  await press('Restore this backup');
  expect(await readSessionIds(app)).toEqual(['current']);

  await press('Replace everything');
  await screen.findByText('Backup restored');

  expect(await readSessionIds(app)).toEqual(['restored']);
});

test('a mistyped code is reported at the field', async () => {
  await chooseFile(await openRestoreScreen({ hasRecoveryCode: false }), backupBytes);
  await typeText('Recovery code', `7${RECOVERY_CODE.slice(1)}`);
  await press('Open backup');

  expect(screen.getByText(/One of the characters is wrong/)).toBeOnTheScreen();
});

test('the code of another phone is reported, and stays in the field', async () => {
  const otherCode = formatRecoveryCode(new Uint8Array(16));
  await chooseFile(await openRestoreScreen({ hasRecoveryCode: false }), backupBytes);
  await typeText('Recovery code', otherCode);
  await press('Open backup');

  expect(await screen.findByText('That code doesn’t open this backup')).toBeOnTheScreen();
  expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue(otherCode);
});

test('asks for the code when the stored one does not open the backup', async () => {
  const app = await openRestoreScreen();
  await confirmRecoveryKey(app.services, new Uint8Array(16));
  await chooseFile(app, backupBytes);

  expect(await screen.findByLabelText('Recovery code')).toBeOnTheScreen();
});

test('each unusable file gets its own message, and its copy is deleted', async () => {
  const app = await openRestoreScreen();
  const alterByte = (alteredIndex: number) =>
    backupBytes.map((byte, index) => (index === alteredIndex ? byte ^ 2 : byte));
  const filesByMessage = {
    'This isn’t a Stipple backup': new Uint8Array(100),
    'Update Stipple first': alterByte(11),
    'This backup is incomplete': backupBytes.slice(0, -1),
    'This backup is damaged': alterByte(500),
  };

  for (const [message, bytes] of Object.entries(filesByMessage)) {
    await chooseFile(app, bytes);
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(app.services.fileExchange.getTemporaryFileNames()).toEqual([]);
  }
});

test('a restore that ran out of space can be tried again', async () => {
  const app = await openRestoreScreen();
  await chooseFile(app, backupBytes);
  app.services.photoFiles.setStorageFull(true);
  await press('Restore this backup');
  await press('Replace everything');
  await screen.findByText('Not enough space');

  app.services.photoFiles.setStorageFull(false);
  await press('Restore this backup');
  await press('Replace everything');

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});
