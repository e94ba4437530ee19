import {
  PhotoLibraryDeniedError,
  type PhotoLibrary,
  type TemporaryImage,
} from '@/services/photoLibrary/PhotoLibrary';

import { drawSampleImageUri } from '../sampleData/drawSampleImage';

export interface FakePhotoLibrary extends PhotoLibrary {
  /** What the user picks from now on. An empty array cancels the picker. */
  setSelection(images: TemporaryImage[]): void;
  setPendingImages(images: TemporaryImage[]): void;
  setAccessDenied(isDenied: boolean): void;
}

export function createFakePhotoLibrary(): FakePhotoLibrary {
  let selection: TemporaryImage[] | undefined;
  let pendingImages: TemporaryImage[] = [];
  let isAccessDenied = false;

  return {
    async pickImages(maxImageCount) {
      if (isAccessDenied) throw new PhotoLibraryDeniedError('isAccessDenied is true');
      const images =
        selection ?? [0, 1].map((progress) => ({ uri: drawSampleImageUri('face', progress) }));
      return images.slice(0, maxImageCount);
    },
    takePendingImages: async () => pendingImages.splice(0),
    setSelection: (images) => void (selection = images),
    setPendingImages: (images) => void (pendingImages = [...images]),
    setAccessDenied: (isDenied) => void (isAccessDenied = isDenied),
  };
}
