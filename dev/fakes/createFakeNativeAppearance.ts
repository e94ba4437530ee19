import type { Appearance } from '@/domain/records/settings';

export function createFakeNativeAppearance() {
  let currentAppearance: Appearance = 'system';
  return {
    setAppearance(appearance: Appearance) {
      currentAppearance = appearance;
    },
    getAppearance: () => currentAppearance,
  };
}
