import { Image } from 'expo-image';
import { useEffect, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '@/services/camera/Camera';

import { drawSampleImageUri } from '../sampleData/drawSampleImage';
import { createFakePermission, type PermissionControls } from './createFakePermission';

export interface FakeCamera extends Camera, PermissionControls {
  /** While true, a preview reports an error when it mounts. */
  setUnavailable(isUnavailable: boolean): void;
}

/** Shows and captures a drawn face with the front camera, and a drawn torso with the back one. */
export function createFakeCamera(): FakeCamera {
  const permission = createFakePermission('undetermined');
  let isCameraUnavailable = false;

  function FakeCameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps) {
    const uri = drawSampleImageUri(facing === 'front' ? 'face' : 'body', 1);
    useImperativeHandle(ref, () => ({ takePicture: async () => uri }));
    useEffect(() => (isCameraUnavailable ? onError() : onReady()), [onError, onReady]);
    return <Image source={{ uri }} style={StyleSheet.absoluteFill} accessibilityLabel="" />;
  }

  return {
    ...permission,
    getPermission: async () => permission.getPermissionState(),
    Preview: FakeCameraPreview,
    setUnavailable: (isUnavailable) => void (isCameraUnavailable = isUnavailable),
  };
}
