import { Image } from 'expo-image';
import { useEffect, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';

import type { PermissionState } from '@/domain/records/deviceState';
import type { Camera, CameraPreviewProps } from '@/services/camera/Camera';

import { drawSampleImageUri } from '../sampleData/drawSampleImage';

export interface FakeCamera extends Camera {
  setPermission(permission: PermissionState): void;
  /** The user's answer to the system dialog. */
  setRequestResult(permission: 'granted' | 'denied'): void;
  /** While true, a preview reports an error when it mounts. */
  setUnavailable(isUnavailable: boolean): void;
}

/** Shows and captures a drawn face with the front camera, and a drawn torso with the back one. */
export function createFakeCamera(): FakeCamera {
  let permission: PermissionState = 'undetermined';
  let requestResult: PermissionState = 'granted';
  let isCameraUnavailable = false;

  function FakeCameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps) {
    const uri = drawSampleImageUri(facing === 'front' ? 'face' : 'body', 1);
    useImperativeHandle(ref, () => ({ takePicture: async () => uri }));
    useEffect(() => (isCameraUnavailable ? onError() : onReady()), [onError, onReady]);
    return <Image source={{ uri }} style={StyleSheet.absoluteFill} accessibilityLabel="" />;
  }

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = requestResult;
      return permission;
    },
    Preview: FakeCameraPreview,
    setPermission: (newPermission) => void (permission = newPermission),
    setRequestResult: (result) => void (requestResult = result),
    setUnavailable: (isUnavailable) => void (isCameraUnavailable = isUnavailable),
  };
}
