// Metro resolves this file on iOS, so neither platform loads the other's native module.
export { createDeviceHealthKit as createDeviceHealth } from './createDeviceHealthKit';
