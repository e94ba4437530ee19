export type DeviceAuthentication = object;
