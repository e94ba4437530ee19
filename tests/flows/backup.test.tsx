import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/localDate';
import { confirmRecoveryKey } from '@/importExport/backup/recoveryKeyStorage';
import { selectDeviceState } from '@/store/settings';
import { RECOVERY_CODE, RECOVERY_KEY } from '@tests/support/backups';
import { press } from '@tests/support/interactions';
import { buildSession } from '@tests/support/records';
import { flushAsyncWork, renderApp } from '@tests/support/renderApp';

const records = { sessions: [buildSession()] };

async function openBackupScreen({ hasRecoveryCode = true } = {}) {
  const app = await renderApp({ records });
  if (hasRecoveryCode) await confirmRecoveryKey(app.services, RECOVERY_KEY);
  await press('Settings');
  await press(/^Backup/);
  return app;
}

test('the first backup starts only after the user confirms saving the code', async () => {
  await openBackupScreen({ hasRecoveryCode: false });
  await press('Create backup');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await press(/saved this code/, 'checkbox');
  await press('Continue');

  expect(await screen.findByText('Save your backup')).toBeOnTheScreen();
});

test('Settings shows the date of a saved backup', async () => {
  await openBackupScreen();
  await press('Create backup');
  await press('Save to a folder');
  await press('Done');

  expect(screen.getByText('Last backup: Today, 08:04')).toBeOnTheScreen();
});

test('a shared backup does not count until the user says that it arrived', async () => {
  const app = await openBackupScreen();
  await press('Create backup');
  await press('Share');
  await press('Not yet');

  expect(selectDeviceState(await app.readStoredTables()).lastBackupAt).toBeUndefined();
});

test('leaving an unsaved backup asks first, then deletes the temporary file', async () => {
  const app = await openBackupScreen();
  await press('Create backup');
  await screen.findByText('Save your backup');
  await press('Back');
  await press('Leave');

  expect(app.services.fileExchange.getTemporaryFileNames()).toEqual([]);
});

test('cancelling returns to the overview without an error', async () => {
  const { services } = await openBackupScreen();
  const { importKey } = services.cipher;
  let resumeBackup = () => {};
  const pause = new Promise<void>((resolve) => (resumeBackup = resolve));
  services.cipher.importKey = (keyBytes) => pause.then(() => importKey(keyBytes));
  await press('Create backup');

  await press('Cancel');
  await flushAsyncWork(resumeBackup);

  expect(await screen.findByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a full disk is reported', async () => {
  const app = await openBackupScreen();
  app.services.fileExchange.setCapacityBytes(100);
  await press('Create backup');

  expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
});

test('the recovery code is shown only after device authentication', async () => {
  const { services } = await openBackupScreen();
  services.deviceAuthentication.setResult('cancelled');
  await press(/^Show recovery code/);
  expect(screen.queryByRole('button', { name: 'Copy code' })).toBeNull();

  services.deviceAuthentication.setResult('authenticated');
  await press(/^Show recovery code/);
  await press('Copy code');

  expect(await services.clipboard.getText()).toBe(RECOVERY_CODE);
});

test('Today shows a reminder after 30 days, which stays dismissed after a restart', async () => {
  const app = await renderApp({ records });
  expect(screen.queryByText('Back up your records')).toBeNull();
  await flushAsyncWork(() => app.services.clock.advance(30 * DAY_MS));

  await press('Dismiss backup reminder');
  await app.restart();

  expect(screen.queryByText('Back up your records')).toBeNull();
});
