import { Platform } from 'react-native';

import { DevelopmentControls } from './DevelopmentControls';
import { createBrowserServices } from './preview/createBrowserServices';

async function createServices() {
  if (Platform.OS === 'web') {
    const fakes = createBrowserServices();
    return { fakes, services: fakes };
  }
  // Imported on demand, because some native libraries throw or load remote scripts in a browser.
  const { createPhoneServices } = await import('./preview/createPhoneServices');
  return createPhoneServices();
}

export async function createDevelopmentControls(): Promise<DevelopmentControls> {
  const { fakes, services } = await createServices();
  // A first launch sees the paywall. After a reload the account is subscribed.
  if ((await fakes.storage.getKeys()).length === 0) fakes.entitlement.setAccount('new');
  const controls = new DevelopmentControls(fakes, services);
  await controls.restartApp();
  globalThis.stipple = controls;
  return controls;
}
