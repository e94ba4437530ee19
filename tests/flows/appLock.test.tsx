import { screen } from '@testing-library/react-native';

import { press, typeText } from '@tests/support/interactions';
import { createBackupBytes } from '@tests/support/backups';
import { createTestContext } from '@tests/support/createTestContext';
import { flushAsyncWork, renderApp, type RenderedApp } from '@tests/support/renderApp';
import { buildRoutine } from '@tests/support/routineFixtures';

/** Ends in Settings, with every later prompt cancelled. */
async function turnOnAppLock(): Promise<RenderedApp> {
  const app = await renderApp({ records: { routines: [buildRoutine()] } });
  await press('Settings');
  await press('App lock', 'switch');
  app.services.deviceAuthentication.setResult('cancelled');
  return app;
}

async function leaveAndReturn({ services }: RenderedApp): Promise<void> {
  await flushAsyncWork(() => services.appLifecycle.setState('background'));
  await flushAsyncWork(() => services.appLifecycle.setState('active'));
}

test('at launch, Unlock is the only control that a screen reader finds', async () => {
  const app = await turnOnAppLock();
  await app.restart();

  expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  expect(screen.queryByRole('tab')).toBeNull();
});

test('an open form keeps its input behind the lock', async () => {
  const app = await turnOnAppLock();
  const bytes = await createBackupBytes(await createTestContext());
  app.services.fileExchange.setPickedFile({ name: 'backup.stipple', bytes });
  await press(/^Restore a backup/);
  await press('Choose backup file');
  await typeText('Recovery code', '000G');

  await leaveAndReturn(app);
  app.services.deviceAuthentication.setResult('authenticated');
  await press('Unlock');

  expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue('000G');
});

test('the lock covers an open sheet', async () => {
  const app = await turnOnAppLock();
  await press('Delete all data');

  await leaveAndReturn(app);

  expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
});

test('a notification link opens its form only after unlocking', async () => {
  const app = await turnOnAppLock();
  const { notifier, deviceAuthentication } = app.services;
  const [notification] = await notifier.getPendingNotifications();
  await app.restart();
  await flushAsyncWork(() => notification && notifier.respond(notification));
  expect(screen.queryByRole('button', { name: 'Save session' })).toBeNull();

  deviceAuthentication.setResult('authenticated');
  await press('Unlock');

  expect(screen.getByRole('button', { name: 'Save session' })).toBeOnTheScreen();
});

test('the app switcher shows no content', async () => {
  const { services } = await turnOnAppLock();
  await flushAsyncWork(() => services.appLifecycle.setState('inactive'));

  expect(services.screenPrivacy.isProtected()).toBe(true);
  expect(screen.queryByText('Your data')).toBeNull();
});

test('the app opens when the device passcode has been removed', async () => {
  const app = await turnOnAppLock();
  app.services.deviceAuthentication.setResult('unavailable');
  await app.restart();

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('the lock cannot be turned off without authenticating', async () => {
  await turnOnAppLock();
  await press('App lock', 'switch');

  expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
});

test('the lock cannot be turned on without a device passcode', async () => {
  const { services } = await renderApp();
  services.deviceAuthentication.setResult('unavailable');
  await press('Settings');
  await press('App lock', 'switch');

  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  expect(screen.getByText(/^Set a passcode/)).toBeOnTheScreen();
});
