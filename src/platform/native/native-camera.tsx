import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraViewProps } from '@/platform/camera';
import { awaitWithTimeout } from '@/utils/timeout';

const CAPTURE_TIMEOUT_MS = 10_000;

export const nativeCamera: Camera = {
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
};

export function NativeCameraView({
  ref,
  accessibilityLabel,
  isTorchOn,
  zoom,
  onReady,
  onMountError,
  onBarcodeScanned,
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called while the camera view is unmounted');

      // On Android, a capture before the camera is configured never settles.
      const picture = await awaitWithTimeout(
        cameraRef.current.takePictureAsync({ quality: 0.92 }),
        CAPTURE_TIMEOUT_MS,
        'takePictureAsync',
      );
      // iOS resolves without `uri` when the cache write fails.
      return picture.uri || null;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      facing="back"
      ratio="4:3"
      // Android can stay white when the view unmounts during the shutter animation.
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      enableTorch={isTorchOn}
      zoom={zoom}
      onCameraReady={onReady}
      onMountError={({ message }) => onMountError(new Error(message))}
      barcodeScannerSettings={{ barcodeTypes: ['code39', 'code128', 'datamatrix', 'qr', 'pdf417'] }}
      onBarcodeScanned={onBarcodeScanned && (({ data }) => onBarcodeScanned(data))}
    />
  );
}
