import type { ScreenPrivacy } from '@/services/screenPrivacy/ScreenPrivacy';

interface FakeScreenPrivacy extends ScreenPrivacy {
  isProtected(): boolean;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  let isScreenProtected = false;
  return {
    async setProtected(isProtected) {
      isScreenProtected = isProtected;
    },
    isProtected: () => isScreenProtected,
  };
}
