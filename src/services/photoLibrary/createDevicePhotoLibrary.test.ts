import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { createDevicePhotoLibrary } from './createDevicePhotoLibrary';
import { PhotoLibraryDeniedError } from './PhotoLibrary';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const launchPicker = launchImageLibraryAsync as jest.Mock;
const getPendingResult = getPendingResultAsync as jest.Mock;
const photoLibrary = createDevicePhotoLibrary();

test('pickImages requests several images with their EXIF data', async () => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });

  await photoLibrary.pickImages(12);

  expect(launchPicker).toHaveBeenLastCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: 12,
    exif: true,
  });
});

test('pickImages keeps the capture date and drops the location', async () => {
  const exif = {
    DateTimeOriginal: '2026:11:09 08:30:00',
    OffsetTimeOriginal: '+01:00',
    GPSLatitude: 51.5,
  };
  launchPicker.mockResolvedValue({ assets: [{ uri: 'file:///1.heic', exif }] });

  expect(await photoLibrary.pickImages(1)).toEqual([
    { uri: 'file:///1.heic', takenAt: Date.parse('2026-11-09T07:30:00Z') },
  ]);
});

test('pickImages resolves to no images when the user cancels', async () => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoLibrary.pickImages(5)).toEqual([]);
});

test('pickImages enforces maxImageCount when the picker ignores it', async () => {
  launchPicker.mockResolvedValue({ assets: [{ uri: 'file:///1.jpg' }, { uri: 'file:///2.jpg' }] });

  expect(await photoLibrary.pickImages(1)).toEqual([{ uri: 'file:///1.jpg' }]);
});

test('pickImages maps a permission error to PhotoLibraryDeniedError', async () => {
  launchPicker.mockRejectedValue(
    Object.assign(new Error('Rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );

  await expect(photoLibrary.pickImages(1)).rejects.toBeInstanceOf(PhotoLibraryDeniedError);
});

test('pickImages passes other errors through', async () => {
  const error = new Error('Failed to read picked image');
  launchPicker.mockRejectedValue(error);

  await expect(photoLibrary.pickImages(1)).rejects.toBe(error);
});

test('takePendingImages returns the selection of a destroyed activity', async () => {
  getPendingResult.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///1.jpg' }] });

  expect(await photoLibrary.takePendingImages()).toEqual([{ uri: 'file:///1.jpg' }]);
});

test.each([null, { code: 'E_FAILED', message: 'Failed' }])(
  'takePendingImages returns no images for the result %j',
  async (result) => {
    getPendingResult.mockResolvedValue(result);

    expect(await photoLibrary.takePendingImages()).toEqual([]);
  },
);
