import type { PhotoLibrary } from './PhotoLibrary';

export function createDevicePhotoLibrary(): PhotoLibrary {
  return {};
}
