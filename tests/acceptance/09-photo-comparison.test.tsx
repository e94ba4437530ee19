import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/localDate';
import { drawSampleImageUri } from '@dev/sampleData/drawSampleImage';
import { openTab, press } from '@tests/support/interactions';
import { addCameraPhoto, openSessionPhotoField } from '@tests/support/photoInteractions';
import { NOW } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';

test('Progress compares the before and after photos of a session in date order', async () => {
  const app = await renderApp();
  const { camera, photoLibrary } = app.services;
  camera.setPermission('granted');
  photoLibrary.setSelection([{ uri: drawSampleImageUri('face', 0), takenAt: NOW - 14 * DAY_MS }]);

  // The later photo is added first, so that the order cannot come from the form.
  await openSessionPhotoField();
  await addCameraPhoto();
  await press(/^Before photo/);
  await press('After', 'radio');
  await press('Done');
  await press('Add photo');
  await press('Before', 'radio');
  await press('Choose from library');
  await press('Save session');
  await app.restart();
  await openTab('Progress');
  await press('Compare');

  expect(screen.getByRole('radio', { name: 'Side by side' })).toBeChecked();
  const [leftPhoto, rightPhoto] = screen.getAllByRole('img', { name: /photo, Face/ });
  expect(leftPhoto).toHaveAccessibleName('Before photo, Face, 28 Dec 2026');
  expect(rightPhoto).toHaveAccessibleName('After photo, Face, 11 Jan 2027');
});
