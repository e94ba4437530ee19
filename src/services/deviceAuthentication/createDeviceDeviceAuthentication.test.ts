import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { createDeviceDeviceAuthentication } from './createDeviceDeviceAuthentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
}));

const authenticate = () => createDeviceDeviceAuthentication().authenticate('Unlock Stipple');

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
});

test('allows the device passcode', async () => {
  expect(await authenticate()).toBe('authenticated');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock Stipple',
    disableDeviceFallback: false,
  });
});

test('cancels a pending prompt first on Android, the only platform that supports it', async () => {
  await authenticate();
  expect(cancelAuthenticate).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('is unavailable when the phone has no passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
  expect(await authenticate()).toBe('unavailable');
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['lockout', 'failed'],
  ['not_available', 'failed'],
] as const)('maps the error %s to %s', async (error, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
  expect(await authenticate()).toBe(expected);
});

test('fails when the library throws', async () => {
  jest.mocked(authenticateAsync).mockRejectedValue(new Error('No activity'));
  expect(await authenticate()).toBe('failed');
});
