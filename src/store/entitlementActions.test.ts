import type { Entitlement } from '@/domain/entitlement';
import { DAY_MS } from '@/domain/localDate';
import { createTestContext, loadContext, type TestContext } from '@tests/support/createTestContext';
import { NOW } from '@tests/support/records';

import { refreshEntitlement, sendBillingRequest, verifyEntitlement } from './entitlementActions';
import { selectEntitlementStatus } from './readOnly';
import { selectDeviceState } from './settings';

function getStatus({ store, services }: TestContext) {
  return selectEntitlementStatus(store.getState(), services.clock.getNow());
}

async function createNewAccountContext(): Promise<TestContext> {
  const context = await createTestContext();
  context.services.entitlement.setAccount('new');
  await refreshEntitlement(context);
  return context;
}

describe('refreshEntitlement', () => {
  test("the store's inactive answer overrides a trusted cache", async () => {
    const context = await createTestContext();
    context.services.entitlement.setAccount('expired');
    await refreshEntitlement(context);
    expect(getStatus(context)).toBe('inactive');
  });

  test.each([
    [7 * DAY_MS, 'active'],
    [7 * DAY_MS + 1, 'unverified'],
  ])('an unreachable store %i ms after the last check leaves it %s', async (ageMs, expected) => {
    const context = await createTestContext();
    context.services.entitlement.setBehavior('unreachable');
    context.services.clock.advance(ageMs);
    await refreshEntitlement(context);
    expect(getStatus(context)).toBe(expected);
  });

  test("the store's offline answer does not override the cache", async () => {
    const context = await createTestContext();
    context.services.entitlement.setAccount('expired');
    context.services.network.setOnline(false);
    await refreshEntitlement(context);
    expect(getStatus(context)).toBe('active');
  });

  test('a successful check restarts the 7 days', async () => {
    const context = await createTestContext();
    context.services.clock.advance(6 * DAY_MS);
    await refreshEntitlement(context);
    context.services.clock.advance(6 * DAY_MS);
    expect(getStatus(context)).toBe('active');
  });

  test('a late inactive answer does not undo a purchase', async () => {
    const context = await createNewAccountContext();
    let resolveCheck: (entitlement: Entitlement) => void = () => undefined;
    const check = new Promise<Entitlement>((resolve) => (resolveCheck = resolve));
    jest.spyOn(context.services.entitlement, 'getEntitlement').mockReturnValueOnce(check);
    const refresh = refreshEntitlement(context);
    await sendBillingRequest(context, 'purchase');
    resolveCheck({ active: false });
    await refresh;
    expect(getStatus(context)).toBe('active');
  });
});

test('verifyEntitlement asks the store when the cache is too old', async () => {
  const context = await createTestContext();
  context.services.clock.advance(30 * DAY_MS);
  expect(await verifyEntitlement(context)).toBe(true);
});

describe('sendBillingRequest', () => {
  test('a started trial survives a restart', async () => {
    const context = await createNewAccountContext();
    await sendBillingRequest(context, 'startTrial');
    const { store } = await loadContext(context.services);
    expect(selectDeviceState(store.getState()).entitlement).toMatchObject({
      active: true,
      trialEndsAt: NOW + 3 * DAY_MS,
    });
  });

  test.each([
    ['cancel', 'cancelled'],
    ['refuse', 'refused'],
    ['unreachable', 'unreachable'],
  ] as const)('behavior %s rejects as %s and grants nothing', async (behavior, reason) => {
    const context = await createNewAccountContext();
    context.services.entitlement.setBehavior(behavior);
    await expect(sendBillingRequest(context, 'startTrial')).rejects.toMatchObject({ reason });
    expect(getStatus(context)).toBe('inactive');
  });
});
