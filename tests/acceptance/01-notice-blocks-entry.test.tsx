import { screen } from '@testing-library/react-native';

import { createServicesWithAccount } from '@tests/support/entitlementFixtures';
import { press } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

async function openNoticeOnFreshInstall() {
  const app = await renderApp({ services: createServicesWithAccount('new'), shouldSeed: false });
  await press('Get started');
  return app;
}

test('a fresh install shows the notice and no tabs', async () => {
  await openNoticeOnFreshInstall();
  expect(screen.getByText(/not medical advice, diagnosis or treatment/)).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('a restart without accepting still blocks entry', async () => {
  const app = await openNoticeOnFreshInstall();
  await app.restart();
  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('an acceptance that cannot be stored does not pass the notice', async () => {
  const app = await openNoticeOnFreshInstall();
  app.services.storage.setFailure('write');
  await press('I understand and accept');
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'I understand and accept' })).toBeOnTheScreen();
});

test('accepting leads through reminders and the paywall to Today, also after a restart', async () => {
  const app = await openNoticeOnFreshInstall();
  await press('I understand and accept');
  await press('Skip');
  await press('Start trial');
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  await app.restart();
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
