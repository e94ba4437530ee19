import type { ScreenPrivacy } from '@/services/screenPrivacy/ScreenPrivacy';

export function createFakeScreenPrivacy(): ScreenPrivacy {
  return {};
}
