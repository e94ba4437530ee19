import type { ScreenPrivacy } from './ScreenPrivacy';

export function createDeviceScreenPrivacy(): ScreenPrivacy {
  return {};
}
