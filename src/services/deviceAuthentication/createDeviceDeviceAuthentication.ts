import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { DeviceAuthentication } from './DeviceAuthentication';

const CANCEL_ERRORS: readonly LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

export function createDeviceDeviceAuthentication(): DeviceAuthentication {
  return {
    async authenticate(promptMessage) {
      try {
        // Only the enrolled level proves that there is no passcode. The prompt's `not_available`
        // error also covers a busy sensor, which must not open the lock.
        if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
        // A prompt requested as the app leaves the screen may never settle, and blocks later ones.
        if (Platform.OS === 'android') await cancelAuthenticate();
        const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
        if (result.success) return 'authenticated';
        return CANCEL_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
      } catch {
        return 'failed';
      }
    },
  };
}
