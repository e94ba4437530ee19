import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from './ScreenPrivacy';

const MAX_BLUR_INTENSITY = 1;

export function createDeviceScreenPrivacy(): ScreenPrivacy {
  return {
    setProtected(isProtected) {
      if (Platform.OS === 'ios') {
        return isProtected
          ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
          : disableAppSwitcherProtectionAsync();
      }
      return isProtected ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    },
  };
}
