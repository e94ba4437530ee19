import { Appearance } from 'react-native';

import type { NativeAppearance } from './NativeAppearance';

export function createDeviceNativeAppearance(): NativeAppearance {
  return {
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
