import { screen } from '@testing-library/react-native';

import { press } from '@tests/support/interactions';
import { openSessionPhotoField } from '@tests/support/photoInteractions';
import { flushAsyncWork, renderApp } from '@tests/support/renderApp';

async function pressAddPhotoWithCameraDenied() {
  const { services } = await renderApp();
  services.camera.setPermission('denied');
  await openSessionPhotoField();
  await press('Add photo');
  return services;
}

test('with camera access denied, Add photo shows the settings prompt', async () => {
  const { systemLinks } = await pressAddPhotoWithCameraDenied();

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await press('Open Settings');
  expect(systemLinks.openedUrls).toEqual(['app-settings:']);
});

test('the camera works on return from Settings', async () => {
  const { camera, appLifecycle } = await pressAddPhotoWithCameraDenied();

  await flushAsyncWork(() => {
    appLifecycle.setState('background');
    camera.setPermission('granted');
    appLifecycle.setState('active');
  });
  await press('Take photo');

  expect(screen.getByRole('button', { name: 'Shutter' })).toBeEnabled();
});
