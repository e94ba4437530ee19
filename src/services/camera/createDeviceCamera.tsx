import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { toPermissionState } from '../toPermissionState';
import type { Camera, CameraPreviewProps } from './Camera';

export function createDeviceCamera(): Camera {
  return {
    getPermission: async () => toPermissionState(await ExpoCamera.getCameraPermissionsAsync()),
    async requestPermission() {
      const { granted } = await ExpoCamera.requestCameraPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    Preview: DeviceCameraPreview,
  };
}

function DeviceCameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!cameraRef.current) throw new Error('takePicture requires a mounted CameraView');
      const picture = await cameraRef.current.takePictureAsync({ exif: false });
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      // The front preview is mirrored. Its photo must be too, to serve as an alignment overlay.
      mirror={facing === 'front'}
      ratio="4:3"
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
