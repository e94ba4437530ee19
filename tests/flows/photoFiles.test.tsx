import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/localDate';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { drawSampleImageUri } from '@dev/sampleData/drawSampleImage';
import { press } from '@tests/support/interactions';
import { buildPhoto, writePhotoFiles } from '@tests/support/photoFixtures';
import { addLibraryPhotos, openSessionPhotoField } from '@tests/support/photoInteractions';
import { buildSession, NOW } from '@tests/support/records';
import { flushAsyncWork, renderApp, type RenderedApp } from '@tests/support/renderApp';
import { openSessionDetail } from '@tests/support/sessionForm';

const IMAGE_URI = drawSampleImageUri('face', 1);

async function readPhotos(app: RenderedApp) {
  return (await app.readStoredTables()).sessions.records.map((session) => session.photos);
}

describe('in the session form', () => {
  async function openFormWithOnePickedImage() {
    const app = await renderApp();
    app.services.photoLibrary.setSelection([{ uri: IMAGE_URI }]);
    await openSessionPhotoField();
    return app;
  }

  test('several library photos keep their original dates', async () => {
    const app = await openFormWithOnePickedImage();
    const dates = [NOW - 90 * DAY_MS, NOW - 30 * DAY_MS];
    app.services.photoLibrary.setSelection(dates.map((takenAt) => ({ uri: IMAGE_URI, takenAt })));
    await addLibraryPhotos();
    await press('Save session');

    expect(await readPhotos(app)).toMatchObject([[{ takenAt: dates[0] }, { takenAt: dates[1] }]]);
  });

  test('an unsaved photo survives the cleanup on foreground', async () => {
    const { services } = await openFormWithOnePickedImage();
    await addLibraryPhotos();
    await flushAsyncWork(() => services.appLifecycle.setState('active'));

    expect(await services.photoFiles.listFileNames()).toHaveLength(1);
  });

  test('saving keeps the file', async () => {
    const { services } = await openFormWithOnePickedImage();
    await addLibraryPhotos();
    await press('Save session');

    expect(await services.photoFiles.listFileNames()).toHaveLength(1);
  });

  test('cancelling leaves no file', async () => {
    const { services } = await openFormWithOnePickedImage();
    await addLibraryPhotos();
    await press('Close');
    await press('Discard');

    expect(await services.photoFiles.listFileNames()).toEqual([]);
  });

  test('a full disk shows an error and the session still saves', async () => {
    const app = await openFormWithOnePickedImage();
    app.services.photoFiles.setStorageFull(true);
    await addLibraryPhotos();

    expect(screen.getByRole('alert')).toHaveTextContent(/your phone’s storage is full/);
    await press('Close');
    await press('Save session');
    expect(await readPhotos(app)).toEqual([[]]);
  });

  test('denied library access shows the settings prompt', async () => {
    const { services } = await openFormWithOnePickedImage();
    services.photoLibrary.setAccessDenied(true);
    await addLibraryPhotos();

    expect(screen.getByRole('alert')).toHaveTextContent(/Photo access is off/);
  });

  test('a selection that Android interrupted can be added', async () => {
    const { services } = await openFormWithOnePickedImage();
    services.photoLibrary.setPendingImages([{ uri: IMAGE_URI }]);
    await press('Add photo');
    await press(/you chose earlier/);

    expect(screen.getByRole('button', { name: /^Before photo/ })).toBeOnTheScreen();
  });
});

describe('in a stored session', () => {
  const occurredAt = NOW - 21 * DAY_MS;
  const beforePhoto = buildPhoto('before', { takenAt: occurredAt });

  async function openStoredSession() {
    const services = createFakeServices();
    services.photoLibrary.setSelection([{ uri: IMAGE_URI }]);
    await writePhotoFiles(services.photoFiles, ['before.jpg']);
    const session = buildSession({ occurredAt, area: 'face', photos: [beforePhoto] });
    const app = await renderApp({ services, records: { sessions: [session] } });
    await openSessionDetail(/^Peptide/);
    return app;
  }

  test('an after photo can be added weeks later', async () => {
    const app = await openStoredSession();
    await addLibraryPhotos();

    expect(await readPhotos(app)).toMatchObject([
      [beforePhoto, { kind: 'after', area: 'face', takenAt: NOW }],
    ]);
  });

  test('a photo that cannot be saved leaves no file', async () => {
    const { services } = await openStoredSession();
    services.storage.setFailure('write');
    await addLibraryPhotos();

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t add the photo/);
    await press('Close');
    expect(await services.photoFiles.listFileNames()).toEqual(['before.jpg']);
  });

  test('removing a photo deletes its file and keeps the session', async () => {
    const app = await openStoredSession();
    await press(/^Before photo/);
    await press('Edit photo');
    await press('Remove photo');
    await press('Remove');

    expect(await app.services.photoFiles.listFileNames()).toEqual([]);
    expect(await readPhotos(app)).toEqual([[]]);
  });

  test('discarding an edit keeps a photo that it removed', async () => {
    const { services } = await openStoredSession();
    await press('Edit');
    await press(/^Before photo/);
    await press('Remove photo');
    await press('Close');
    await press('Discard');

    expect(await services.photoFiles.listFileNames()).toEqual(['before.jpg']);
  });

  test('deleting the session deletes its files', async () => {
    const { services } = await openStoredSession();
    await press('Delete session');
    await press('Delete');

    expect(await services.photoFiles.listFileNames()).toEqual([]);
  });

  test('a file that cannot be loaded shows a placeholder', async () => {
    await openStoredSession();
    fireEvent(screen.getByTestId('photo-thumbnail'), 'error', { nativeEvent: { error: 'ENOENT' } });

    expect(screen.getByText('Photo missing')).toBeOnTheScreen();
  });
});
