import type { SecureStorage } from './SecureStorage';

export function createDeviceSecureStorage(): SecureStorage {
  return {};
}
