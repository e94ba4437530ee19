import type { SecureStorage } from '@/services/secureStorage/SecureStorage';

export function createFakeSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getValue: async (key) => values.get(key),
    async setValue(key, value) {
      values.set(key, value);
    },
    async removeValue(key) {
      values.delete(key);
    },
  };
}
