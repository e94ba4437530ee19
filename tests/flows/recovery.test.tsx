import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/createFakeServices';
import { createBackupBytes, createPhotoContext, RECOVERY_CODE } from '@tests/support/backups';
import { press, typeText } from '@tests/support/interactions';
import { buildSession } from '@tests/support/records';
import { flushAsyncWork, renderApp, waitForTabTransition } from '@tests/support/renderApp';

const records = { sessions: [buildSession({ productName: 'Tirzepatide' })] };

test('a failed read shows the recovery screen, and a retry opens the records', async () => {
  const app = await renderApp({ records });
  app.services.storage.setFailure('read');
  await app.restart();
  expect(screen.getByText('Your records didn’t open')).toBeOnTheScreen();

  app.services.storage.setFailure();
  await press('Try again');
  await waitForTabTransition();

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('records come back from the snapshot after the storage is emptied', async () => {
  const app = await renderApp({ records });
  await flushAsyncWork(() => app.services.appLifecycle.setState('background'));
  await app.services.storage.clear();
  await app.restart();
  expect(screen.getByText(/Safety copy from .*11 Jan.*08:04/)).toBeOnTheScreen();

  await press('Recover records');
  await press('Continue');
  await waitForTabTransition();

  expect((await app.readStoredTables()).sessions.records).toEqual(records.sessions);
});

test('a backup can be restored offline when nothing on the phone is readable', async () => {
  const bytes = await createBackupBytes(await createPhotoContext({ restored: [1] }));
  const services = createFakeServices();
  await services.storage.setValue('manifest', 'corrupt');
  services.entitlement.setBehavior('unreachable');
  services.fileExchange.setPickedFile({ name: 'backup.stipple', bytes });
  const app = await renderApp({ services, shouldSeed: false });

  await press('Start without records');
  await press('Continue');
  await press('Restore a backup');
  await press('Choose backup file');
  await typeText('Recovery code', RECOVERY_CODE);
  await press('Open backup');
  await press('Restore this backup');
  await screen.findByText('Backup restored');

  expect((await app.readStoredTables()).sessions.records).toMatchObject([{ id: 'restored' }]);
});

test('records of a newer version are refused untouched', async () => {
  const app = await renderApp({ records });
  await app.services.storage.setValue('manifest', '{"formatVersion":2}');
  const setValue = jest.spyOn(app.services.storage, 'setValue');
  await app.restart();

  expect(screen.getByText('Update Stipple')).toBeOnTheScreen();
  expect(setValue).not.toHaveBeenCalled();
});
