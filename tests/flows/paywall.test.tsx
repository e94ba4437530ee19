import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/localDate';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { createServicesWithAccount, queryPaywall } from '@tests/support/entitlementFixtures';
import { openTab, press } from '@tests/support/interactions';
import { flushAsyncWork, renderApp } from '@tests/support/renderApp';

async function pressAddSession(): Promise<void> {
  await openTab('Log');
  await press('New session');
}

async function openPaywall(configure?: (services: FakeServices) => void): Promise<FakeServices> {
  const { services } = await renderApp({ services: createServicesWithAccount('new') });
  configure?.(services);
  await pressAddSession();
  return services;
}

describe('offer', () => {
  test("shows the trial and the store's price", async () => {
    await openPaywall();
    expect(screen.getByText('3 days free, then $4.99 a month')).toBeOnTheScreen();
  });

  test('mentions no trial to an account that is not eligible', async () => {
    await openPaywall(({ entitlement }) => entitlement.setAccount('expired'));
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryByText(/trial|free/)).toBeNull();
  });

  test('has no purchase button while it loads', async () => {
    await openPaywall(({ entitlement }) => {
      entitlement.getOffer = () => new Promise(() => undefined);
    });
    expect(screen.getByRole('button', { name: 'Loading the price' })).toBeBusy();
    expect(screen.queryByRole('button', { name: 'Start trial' })).toBeNull();
  });

  test('loads on a retry after being offline', async () => {
    const { network } = await openPaywall((services) => services.network.setOnline(false));
    expect(screen.getByText('Can’t reach the store')).toBeOnTheScreen();
    network.setOnline(true);
    await press('Try again');
    expect(screen.getByRole('button', { name: 'Start trial' })).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('starting the trial ends read-only mode', async () => {
    await openPaywall();
    await press('Start trial');
    await press('New session');
    expect(queryPaywall()).toBeNull();
  });

  test('a second tap sends no second request', async () => {
    const { entitlement } = await openPaywall();
    const startTrial = jest.spyOn(entitlement, 'startTrial');
    startTrial.mockReturnValue(new Promise(() => undefined));
    await press('Start trial');
    await press('Waiting for the store');
    expect(startTrial).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['cancel', 'You haven’t been charged.'],
    ['refuse', 'The store couldn’t do that'],
    ['pending', 'Purchase pending'],
  ] as const)('store behavior %s stays on the paywall and says "%s"', async (behavior, text) => {
    await openPaywall(({ entitlement }) => entitlement.setBehavior(behavior));
    await press('Start trial');
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(queryPaywall()).toBeOnTheScreen();
  });

  test('approval of a pending purchase closes the paywall', async () => {
    const { entitlement } = await openPaywall();
    entitlement.setBehavior('pending');
    await press('Start trial');
    await flushAsyncWork(() => entitlement.setAccount('trial'));
    expect(queryPaywall()).toBeNull();
  });

  test('Restore says when there is nothing to restore', async () => {
    await openPaywall();
    await press('Restore');
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });
});

describe('a subscriber who is offline', () => {
  async function pressAddSessionAfter(offlineMs: number): Promise<void> {
    const app = await renderApp();
    app.services.network.setOnline(false);
    await flushAsyncWork(() => app.services.clock.advance(offlineMs));
    await app.restart();
    await pressAddSession();
  }

  test('can log for 7 days', async () => {
    await pressAddSessionAfter(7 * DAY_MS);
    expect(queryPaywall()).toBeNull();
  });

  test('is asked to go online after 7 days', async () => {
    await pressAddSessionAfter(7 * DAY_MS + 1);
    expect(screen.getByText('Confirm your subscription')).toBeOnTheScreen();
  });
});
