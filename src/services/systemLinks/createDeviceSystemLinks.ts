import { Linking } from 'react-native';

import type { SystemLinks } from './SystemLinks';

export function createDeviceSystemLinks(): SystemLinks {
  return {
    openSettings: () => Linking.openSettings(),
    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}
