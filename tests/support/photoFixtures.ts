import type { Photo } from '@/domain/records/photo';
import { PHOTO_VARIANTS, type PhotoFiles } from '@/services/photoFiles/PhotoFiles';

import { NOW } from './records';

/** By default, a before photo of the face at `NOW`, stored as `<id>.jpg`. */
export function buildPhoto(id: string, overrides: Partial<Photo> = {}): Photo {
  return { id, kind: 'before', filePath: `${id}.jpg`, takenAt: NOW, area: 'face', ...overrides };
}

export async function writePhotoFiles(
  photoFiles: PhotoFiles,
  fileNames: readonly string[],
  bytes = Uint8Array.of(0xff, 0xd8),
) {
  for (const fileName of fileNames) {
    for (const variant of PHOTO_VARIANTS) {
      await photoFiles.writeBytes(fileName, variant, bytes);
    }
  }
}
