import { screen } from '@testing-library/react-native';

import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { DAY_MS } from '@/domain/localDate';
import type { Dataset } from '@/domain/records/collections';
import { createServicesWithAccount, queryPaywall } from '@tests/support/entitlementFixtures';
import { press } from '@tests/support/interactions';
import { buildPhoto } from '@tests/support/photoFixtures';
import { addCameraPhoto, openCamera, openCheckIn } from '@tests/support/photoInteractions';
import { buildSession, NOW } from '@tests/support/records';
import { flushAsyncWork, renderApp } from '@tests/support/renderApp';

async function openCheckInWithCameraAccess(records?: Partial<Dataset>) {
  const app = await renderApp({ records });
  app.services.camera.setPermission('granted');
  await openCheckIn();
  return app;
}

describe('a check-in', () => {
  test('is stored as a session whose photo follows the chosen area', async () => {
    const app = await openCheckInWithCameraAccess();
    await addCameraPhoto();
    await press('Neck', 'radio');
    await press('Save check-in');

    expect((await app.readStoredTables()).sessions.records).toMatchObject([
      {
        treatmentTypeId: BUILTIN_TYPES.checkIn.id,
        area: 'neck',
        photos: [{ kind: 'checkin', area: 'neck', takenAt: NOW }],
      },
    ]);
  });

  test('needs a photo', async () => {
    await openCheckInWithCameraAccess();
    await press('Save check-in');

    expect(screen.getByRole('alert')).toHaveTextContent('Add at least one photo.');
  });

  test('opens the paywall in read-only mode', async () => {
    const app = await renderApp({ services: createServicesWithAccount('trial') });
    await flushAsyncWork(() => app.services.clock.advance(3 * DAY_MS));
    await app.restart();
    await openCheckIn();

    expect(queryPaywall()).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('shows the settings prompt after the permission request is refused', async () => {
    const { services } = await renderApp();
    services.camera.setPermissionAnswer('denied');
    await openCheckIn();
    await openCamera();
    await press('Continue');

    expect(screen.getByRole('heading', { name: 'Camera access is off' })).toBeOnTheScreen();
  });

  test('overlays the latest photo of the same area', async () => {
    const photos = [
      buildPhoto('older-neck', { area: 'neck', takenAt: NOW - 2 * DAY_MS }),
      buildPhoto('latest-neck', { area: 'neck', takenAt: NOW - DAY_MS }),
      buildPhoto('face'),
    ];
    const { services } = await openCheckInWithCameraAccess({
      sessions: [buildSession({ photos })],
    });
    const getUri = jest.spyOn(services.photoFiles, 'getUri');
    await press('Neck', 'radio');
    await openCamera();

    expect(screen.getByTestId('alignment-overlay')).toBeOnTheScreen();
    expect(getUri).toHaveBeenCalledWith('latest-neck.jpg', 'full');
  });

  test('adds nothing when it is closed after a retake', async () => {
    const { services } = await openCheckInWithCameraAccess();
    await openCamera();
    await press('Shutter');
    await press('Retake');
    await press('Close');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
    expect(await services.photoFiles.listFileNames()).toEqual([]);
  });

  test('explains a preview that fails to start', async () => {
    const { services } = await openCheckInWithCameraAccess();
    services.camera.setUnavailable(true);
    await openCamera();

    expect(screen.getByRole('alert')).toHaveTextContent(/The camera didn’t start/);
  });

  test('counts down before it takes a photo with the timer on', async () => {
    await openCheckInWithCameraAccess();
    await openCamera();
    await press('Timer, off');
    await press('Shutter');

    expect(screen.getByRole('button', { name: 'Cancel timer' })).toBeOnTheScreen();
    await screen.findByRole('button', { name: 'Use photo' }, { timeout: 20_000 });
  });
});
