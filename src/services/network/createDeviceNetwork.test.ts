import { getNetworkStateAsync } from 'expo-network';

import { createDeviceNetwork } from './createDeviceNetwork';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false }, false],
  [{}, true],
])('state %j gives isOnline %s', async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
  expect(await createDeviceNetwork().isOnline()).toBe(expected);
});

test('a failed query counts as online', async () => {
  jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('No connectivity manager'));
  expect(await createDeviceNetwork().isOnline()).toBe(true);
});
