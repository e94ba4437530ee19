import type { Camera } from './Camera';

export function createDeviceCamera(): Camera {
  return {};
}
