import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { getErrorCode } from '../getErrorCode';
import { parseExifDate } from './parseExifDate';
import { PhotoLibraryDeniedError, type PhotoLibrary, type TemporaryImage } from './PhotoLibrary';

/** The system picker runs in its own process, so this adapter requests no permission. */
export function createDevicePhotoLibrary(): PhotoLibrary {
  return {
    async pickImages(maxImageCount) {
      try {
        const result = await launchImageLibraryAsync({
          mediaTypes: ['images'],
          allowsMultipleSelection: true,
          selectionLimit: maxImageCount,
          exif: true,
        });
        // Some Android pickers ignore selectionLimit.
        return toTemporaryImages(result).slice(0, maxImageCount);
      } catch (error) {
        if (!getErrorCode(error).includes('PERMISSION')) throw error;
        throw new PhotoLibraryDeniedError('launchImageLibraryAsync was refused', { cause: error });
      }
    },
    async takePendingImages() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? toTemporaryImages(result) : [];
    },
  };
}

function toTemporaryImages({ assets }: ImagePickerResult): TemporaryImage[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, takenAt: parseExifDate(exif ?? {}) }));
}
