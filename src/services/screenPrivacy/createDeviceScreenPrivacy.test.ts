import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createDeviceScreenPrivacy } from './createDeviceScreenPrivacy';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

test.each([
  ['ios', true, 'enableAppSwitcherProtectionAsync'],
  ['ios', false, 'disableAppSwitcherProtectionAsync'],
  ['android', true, 'preventScreenCaptureAsync'],
  ['android', false, 'allowScreenCaptureAsync'],
] as const)('on %s, setProtected(%s) calls %s', async (platform, isProtected, functionName) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await createDeviceScreenPrivacy().setProtected(isProtected);
  expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(1);
});
