import { MINUTE_MS } from '@/domain/localDate';
import type { DeviceState } from '@/domain/records/deviceState';
import { createTestContext } from '@tests/support/createTestContext';

import { createAppLock } from './createAppLock';
import { updateDeviceState } from './settings';

const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Starts unlocked, with every later prompt cancelled. */
async function startAppLock(deviceState: Partial<DeviceState> = { appLock: true }) {
  const context = await createTestContext();
  const appLock = createAppLock(context);
  appLock.start();
  await updateDeviceState(context, deviceState);
  const { appLifecycle, clock, deviceAuthentication } = context.services;
  deviceAuthentication.setResult('cancelled');
  return {
    context,
    appLock,
    appLifecycle,
    deviceAuthentication,
    isLocked: () => appLock.state.getState().isLocked,
    async leaveAndReturn(absenceMs = 0) {
      appLifecycle.setState('background');
      clock.advance(absenceMs);
      appLifecycle.setState('active');
      await flushPromises();
    },
  };
}

test('is locked from the first state at launch', async () => {
  const { context } = await startAppLock();
  expect(createAppLock(context).state.getState().isLocked).toBe(true);
});

test('never locks while turned off', async () => {
  const { leaveAndReturn, isLocked } = await startAppLock({ appLock: false });
  await leaveAndReturn();
  expect(isLocked()).toBe(false);
});

test.each([
  ['authenticated', false],
  ['unavailable', false],
  ['cancelled', true],
  ['failed', true],
] as const)('after a return and the result %s, isLocked is %s', async (result, expected) => {
  const { leaveAndReturn, isLocked, deviceAuthentication } = await startAppLock();
  deviceAuthentication.setResult(result);
  await leaveAndReturn();
  expect(isLocked()).toBe(expected);
});

test.each([
  [4 * MINUTE_MS, false],
  [5 * MINUTE_MS, true],
  [-MINUTE_MS, true],
])('with a 5-minute delay, after %d ms isLocked is %s', async (absenceMs, expected) => {
  const { leaveAndReturn, isLocked } = await startAppLock({
    appLock: true,
    appLockDelayMinutes: 5,
  });
  await leaveAndReturn(absenceMs);
  expect(isLocked()).toBe(expected);
});

test('stays locked after a second absence that is shorter than the delay', async () => {
  const { leaveAndReturn, isLocked } = await startAppLock({
    appLock: true,
    appLockDelayMinutes: 5,
  });
  await leaveAndReturn(5 * MINUTE_MS);
  await leaveAndReturn();
  expect(isLocked()).toBe(true);
});

test('can be unlocked after a prompt that never settles', async () => {
  const { appLock, leaveAndReturn, isLocked, deviceAuthentication } = await startAppLock();
  jest.spyOn(deviceAuthentication, 'authenticate').mockReturnValueOnce(new Promise(() => {}));
  await leaveAndReturn();
  deviceAuthentication.setResult('authenticated');
  await appLock.unlock();
  expect(isLocked()).toBe(false);
});

test('does not lock for an iOS system dialog', async () => {
  const { appLifecycle, isLocked } = await startAppLock();
  appLifecycle.setState('inactive');
  appLifecycle.setState('active');
  expect(isLocked()).toBe(false);
});

describe.each(['before', 'after'])(
  'a prompt that backgrounds the app and settles %s its return',
  (order) => {
    async function runPrompt(result: 'authenticated' | 'cancelled') {
      const setup = await startAppLock();
      setup.deviceAuthentication.setResult(result);
      const authentication = setup.appLock.authenticate('Show your recovery code');
      setup.appLifecycle.setState('background');
      if (order === 'before') await authentication;
      setup.appLifecycle.setState('active');
      await flushPromises();
      return setup;
    }

    test('leaves the app unlocked when it succeeds', async () => {
      expect((await runPrompt('authenticated')).isLocked()).toBe(false);
    });

    test('locks the app when it is cancelled, since the user may have left', async () => {
      expect((await runPrompt('cancelled')).isLocked()).toBe(true);
    });

    test('opens no second prompt when it is cancelled', async () => {
      expect((await runPrompt('cancelled')).deviceAuthentication.getPromptCount()).toBe(1);
    });
  },
);
