import type { DeviceAuthentication } from './DeviceAuthentication';

export function createDeviceDeviceAuthentication(): DeviceAuthentication {
  return {};
}
