import type { PhotoLibrary } from '@/services/photoLibrary/PhotoLibrary';

export function createFakePhotoLibrary(): PhotoLibrary {
  return {};
}
