import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './KeyValueStorage';

export function createDeviceStorage(): KeyValueStorage {
  return {
    getKeys: () => AsyncStorage.getAllKeys(),
    async getValues(keys) {
      // The Android module rejects an empty key list.
      if (keys.length === 0) return [];
      const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((key) => valuesByKey.get(key) ?? null);
    },
    setValue: (key, value) => AsyncStorage.setItem(key, value),
    async removeValues(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
