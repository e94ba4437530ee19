import { render } from '@testing-library/react-native';
import { Camera as ExpoCamera, type CameraViewProps } from 'expo-camera';
import { createRef, useImperativeHandle as mockUseImperativeHandle, type Ref } from 'react';

import type { CameraFacing, CameraPreviewHandle } from './Camera';
import { createDeviceCamera } from './createDeviceCamera';

const mockTakePictureAsync = jest.fn();
let mockViewProps: CameraViewProps = {};

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView({ ref, ...props }: CameraViewProps & { ref: Ref<unknown> }) {
    mockViewProps = props;
    mockUseImperativeHandle(ref, () => ({ takePictureAsync: mockTakePictureAsync }));
    return null;
  },
}));

const camera = createDeviceCamera();

function renderPreview(facing: CameraFacing) {
  const props = { ref: createRef<CameraPreviewHandle>(), onReady: jest.fn(), onError: jest.fn() };
  render(<camera.Preview facing={facing} {...props} />);
  return props;
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('getPermission maps %j to %s', async (response, expectedPermission) => {
  (ExpoCamera.getCameraPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await camera.getPermission()).toBe(expectedPermission);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
])('requestPermission maps %j to %s', async (response, expectedPermission) => {
  (ExpoCamera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await camera.requestPermission()).toBe(expectedPermission);
});

test('takePicture resolves to the URI of the captured image', async () => {
  mockTakePictureAsync.mockResolvedValue({ uri: 'file:///cache/Camera/1.jpg' });
  const { ref } = renderPreview('back');

  expect(await ref.current?.takePicture()).toBe('file:///cache/Camera/1.jpg');
});

test.each([
  ['front', true],
  ['back', false],
] as const)('the %s camera has mirror set to %s', (facing, expectedMirror) => {
  renderPreview(facing);

  expect(mockViewProps).toMatchObject({ facing, mirror: expectedMirror });
});

test('onCameraReady calls onReady', () => {
  const { onReady } = renderPreview('back');

  mockViewProps.onCameraReady?.();

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('onMountError calls onError', () => {
  const { onError } = renderPreview('back');

  mockViewProps.onMountError?.({ message: 'Camera is in use' });

  expect(onError).toHaveBeenCalledTimes(1);
});
