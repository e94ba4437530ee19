import type { ComponentType, Ref } from 'react';
import type { PermissionState } from '@/domain/records/deviceState';

export type CameraFacing = 'front' | 'back';

export interface CameraPreviewHandle {
  /** Resolves to the URI of a temporary image that is oriented like the preview. */
  takePicture(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  facing: CameraFacing;
  /** `takePicture` must not be called before this. */
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  getPermission(): Promise<PermissionState>;
  /** Shows the system dialog. A refusal resolves to `denied`. */
  requestPermission(): Promise<PermissionState>;
  /** The live image. It fills its parent, which must have a 3:4 aspect ratio. */
  Preview: ComponentType<CameraPreviewProps>;
}
