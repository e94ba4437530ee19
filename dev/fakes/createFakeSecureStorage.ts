import type { SecureStorage } from '@/services/secureStorage/SecureStorage';

export function createFakeSecureStorage(): SecureStorage {
  return {};
}
