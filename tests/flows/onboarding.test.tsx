import { screen } from '@testing-library/react-native';

import type { StoreAccount } from '@dev/fakes/createFakeEntitlementService';
import { createServicesWithAccount, queryPaywall } from '@tests/support/entitlementFixtures';
import { openTab, press } from '@tests/support/interactions';
import { flushAsyncWork, renderApp } from '@tests/support/renderApp';

function renderFreshInstall(account: StoreAccount = 'new') {
  return renderApp({ services: createServicesWithAccount(account), shouldSeed: false });
}

async function acceptNotice(): Promise<void> {
  await press('Get started');
  await press('I understand and accept');
}

test('closing the paywall enters the app in read-only mode', async () => {
  await renderFreshInstall();
  await acceptNotice();
  await press('Skip');
  await press('Close');
  await openTab('Log');
  await press('New session');
  expect(queryPaywall()).toBeOnTheScreen();
});

test('a subscriber who reinstalls does not have to pass the paywall', async () => {
  await renderFreshInstall('subscribed');
  await acceptNotice();
  await press('Skip');
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('a restart after accepting resumes at reminders', async () => {
  const app = await renderFreshInstall();
  await acceptNotice();
  await app.restart();
  expect(screen.getByRole('button', { name: 'Allow reminders' })).toBeOnTheScreen();
});

test('the welcome screen links to restoring a backup', async () => {
  await renderFreshInstall();
  await press('Restore a backup');
  expect(screen.getByRole('heading', { name: /^Restore/ })).toBeOnTheScreen();
});

test("the health app's request shows the privacy policy before onboarding", async () => {
  const app = await renderFreshInstall();
  await flushAsyncWork(app.services.health.requestPrivacyPolicy);
  expect(screen.getByRole('heading', { name: 'Privacy policy' })).toBeOnTheScreen();
});
