import { act, render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef, useImperativeHandle } from 'react';
import { Platform } from 'react-native';

import { nativeCamera, NativeCameraView } from './native-camera';

jest.mock('expo-camera', () => ({
  CameraView: jest.fn(),
  Camera: {
    getCameraPermissionsAsync: async () => ({ granted: false }),
    requestCameraPermissionsAsync: jest.fn(),
  },
}));

function renderCamera({ takePictureAsync = jest.fn(), ...props } = {}) {
  const ref = createRef();
  CameraView.mockImplementation(function MockCameraView({ ref: libraryRef }) {
    useImperativeHandle(libraryRef, () => ({ takePictureAsync }));
    return null;
  });

  render(
    <NativeCameraView
      ref={ref}
      accessibilityLabel="Front"
      isTorchOn={false}
      onReady={jest.fn()}
      onMountError={jest.fn()}
      {...props}
    />,
  );
  act(() => jest.advanceTimersToNextTimer());

  return { camera: ref.current, libraryProps: CameraView.mock.lastCall[0] };
}

test('mounts no native view in the commit that can remove the previous one', () => {
  CameraView.mockClear();

  render(<NativeCameraView accessibilityLabel="Front" />);

  expect(CameraView).not.toHaveBeenCalled();
});

test('returns the URI of the photo', async () => {
  const { camera } = renderCamera({ takePictureAsync: async () => ({ uri: 'file:///cache/Camera/1.jpg' }) });

  expect(await camera.takePhoto()).toBe('file:///cache/Camera/1.jpg');
});

test('returns null when a failed write resolves without a URI, as on iOS', async () => {
  const { camera } = renderCamera({ takePictureAsync: async () => ({ width: 3024, height: 4032 }) });

  expect(await camera.takePhoto()).toBeNull();
});

test('returns null when a failed write rejects, as on Android', async () => {
  const error = Object.assign(new Error('Writing image has failed'), { code: 'ERR_WRITE_IMAGE' });
  const { camera } = renderCamera({ takePictureAsync: () => Promise.reject(error) });

  expect(await camera.takePhoto()).toBeNull();
});

test('rejects when the capture never settles', async () => {
  const { camera } = renderCamera({ takePictureAsync: () => new Promise(() => undefined) });

  const errorMessage = camera.takePhoto().catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await errorMessage).toBe('takePictureAsync timed out after 10000 ms');
});

test('passes no capture option that would skip rotation or add a location', async () => {
  const takePictureAsync = jest.fn(async () => ({ uri: 'file:///cache/Camera/1.jpg' }));

  await renderCamera({ takePictureAsync }).camera.takePhoto();

  expect(takePictureAsync).toHaveBeenCalledWith({ quality: 0.92 });
});

test('frames the photo at 4:3 in the orientation of the device', () => {
  expect(renderCamera().libraryProps).toMatchObject({
    ratio: '4:3',
    responsiveOrientationWhenOrientationLocked: true,
  });
});

test('disables the shutter animation that can leave Android white', () => {
  expect(renderCamera().libraryProps.animateShutter).toBe(false);
});

test('limits full zoom to a fraction of the range of the lens', () => {
  expect(renderCamera({ zoom: 1 }).libraryProps.zoom).toBe(Platform.select({ ios: 0.16, android: 0.3 }));
});

test('reports a mount error', () => {
  const onMountError = jest.fn();

  renderCamera({ onMountError }).libraryProps.onMountError({ message: 'Camera in use' });

  expect(onMountError).toHaveBeenCalledWith(new Error('Camera in use'));
});

test('reads the permission without prompting', async () => {
  expect(await nativeCamera.hasPermission()).toBe(false);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
