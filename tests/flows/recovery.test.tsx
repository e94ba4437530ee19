import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/createFakeServices';
import { seedRecords } from '@dev/sampleData/seedRecords';
import { createBackupBytes, createPhotoContext, RECOVERY_CODE } from '@tests/support/backups';
import { press, typeText } from '@tests/support/interactions';
import { buildSession, buildVial } from '@tests/support/records';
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
  await press('Unlock to recover');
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

  await press('Unlock to recover');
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

describe('after damage to the vials', () => {
  const SUMMARY = '1 session, 0 vials, 0 routines';

  async function launchDamagedApp(appLock: boolean) {
    const services = createFakeServices();
    await seedRecords(services, {
      ...records,
      vials: [buildVial()],
      deviceState: [{ id: 'deviceState', appLock }],
    });
    const key = (await services.storage.getKeys()).find((other) => other.endsWith('.vials.0'));
    await services.storage.setValue(String(key), 'corrupt');
    return renderApp({ services, shouldSeed: false });
  }

  test('the counts show at once with the app lock off', async () => {
    await launchDamagedApp(false);
    expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
  });

  test('the app lock hides the counts and the recovery', async () => {
    await launchDamagedApp(true);
    expect(screen.queryByText(SUMMARY)).toBeNull();
    expect(screen.queryByText('Recover records')).toBeNull();
  });

  test.each(['cancelled', 'failed'] as const)(
    'a prompt that is %s reveals nothing',
    async (result) => {
      const { services } = await launchDamagedApp(true);
      services.deviceAuthentication.setResult(result);
      await press('Unlock to recover');
      expect(screen.queryByText(SUMMARY)).toBeNull();
    },
  );

  test.each(['authenticated', 'unavailable'] as const)(
    'the result %s allows the recovery',
    async (result) => {
      const app = await launchDamagedApp(true);
      app.services.deviceAuthentication.setResult(result);
      await press('Unlock to recover');
      await press('Recover records');
      await press('Continue');
      await waitForTabTransition();
      expect((await app.readStoredTables()).sessions.records).toEqual(records.sessions);
    },
  );

  test('leaving the app locks the counts again', async () => {
    const { services } = await launchDamagedApp(true);
    await press('Unlock to recover');
    await screen.findByText(SUMMARY);
    await flushAsyncWork(() => services.appLifecycle.setState('background'));
    expect(screen.queryByText(SUMMARY)).toBeNull();
  });

  test('leaving the app cancels an open confirmation', async () => {
    const { services } = await launchDamagedApp(true);
    await press('Unlock to recover');
    await press('Recover records');
    await flushAsyncWork(() => services.appLifecycle.setState('background'));
    await waitFor(() => expect(screen.queryByText('Continue')).toBeNull());
  });

  test('the app lock hides the screen in the app switcher', async () => {
    const { services } = await launchDamagedApp(true);
    expect(services.screenPrivacy.isProtected()).toBe(true);
  });
});

test('records of a newer version are refused untouched', async () => {
  const app = await renderApp({ records });
  await app.services.storage.setValue('manifest', '{"formatVersion":2}');
  const setValue = jest.spyOn(app.services.storage, 'setValue');
  await app.restart();

  expect(screen.getByText('Update Stipple')).toBeOnTheScreen();
  expect(setValue).not.toHaveBeenCalled();
});
