import type { PhotoFiles } from '@/services/photoFiles/PhotoFiles';

export function createFakePhotoFiles(): PhotoFiles {
  return {};
}
