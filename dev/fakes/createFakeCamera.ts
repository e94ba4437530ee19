import type { Camera } from '@/services/camera/Camera';

export function createFakeCamera(): Camera {
  return {};
}
