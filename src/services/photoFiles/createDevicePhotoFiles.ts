import type { PhotoFiles } from './PhotoFiles';

export function createDevicePhotoFiles(): PhotoFiles {
  return {};
}
