import type { DeviceAuthentication } from '@/services/deviceAuthentication/DeviceAuthentication';

export function createFakeDeviceAuthentication(): DeviceAuthentication {
  return {};
}
