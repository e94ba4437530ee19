// Android. On iOS, Metro resolves createDeviceHealth.ios.ts instead.
export { createDeviceHealthConnect as createDeviceHealth } from './createDeviceHealthConnect';
