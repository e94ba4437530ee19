import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/localDate';
import { createServicesWithAccount, queryPaywall } from '@tests/support/entitlementFixtures';
import { openTab, press } from '@tests/support/interactions';
import { buildSession, buildVial } from '@tests/support/records';
import { flushAsyncWork, renderApp } from '@tests/support/renderApp';

async function openLogAfterTrial(): Promise<void> {
  const vial = buildVial();
  const session = buildSession({ dose: 0.25, vialId: vial.id, notes: 'Slight redness' }, vial);
  const app = await renderApp({
    services: createServicesWithAccount('trial'),
    records: { vials: [vial], sessions: [session] },
  });
  await flushAsyncWork(() => app.services.clock.advance(3 * DAY_MS));
  await app.restart();
  await openTab('Log');
}

test('after the trial, + on Log opens the paywall', async () => {
  await openLogAfterTrial();
  await press('New session');
  expect(queryPaywall()).toBeOnTheScreen();
});

test('after the trial, history remains readable', async () => {
  await openLogAfterTrial();
  await press(/BPC-157/);
  expect(screen.getByText('Slight redness')).toBeOnTheScreen();
});
