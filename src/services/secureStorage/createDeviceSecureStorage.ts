import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { SecureStorage } from './SecureStorage';

export function createDeviceSecureStorage(): SecureStorage {
  const options = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };
  return {
    getValue: async (key) => (await getItemAsync(key, options)) ?? undefined,
    setValue: (key, value) => setItemAsync(key, value, options),
    removeValue: (key) => deleteItemAsync(key, options),
  };
}
