import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Camera, CameraViewProps } from '@/platform/camera';
import { awaitWithTimeout } from '@/utils/timeout';

const CAPTURE_TIMEOUT_MS = 10_000;
const ANDROID_WRITE_ERROR_CODES: unknown[] = ['ERR_WRITE_IMAGE', 'E_TAKING_PICTURE_FAILED'];
/** About 2x on common lenses. The magnification is `maximum ** zoom` on iOS and `maximum * zoom` on Android. */
const MAX_LIBRARY_ZOOM = Platform.OS === 'ios' ? 0.16 : 0.3;

export const nativeCamera: Camera = {
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
};

async function takePicture(camera: CameraView): Promise<string | null> {
  try {
    // On Android, a capture before the camera is configured never settles.
    const picture = await awaitWithTimeout(
      camera.takePictureAsync({ quality: 0.92 }),
      CAPTURE_TIMEOUT_MS,
      'takePictureAsync',
    );
    // iOS resolves without `uri` when the cache write fails.
    return picture.uri || null;
  } catch (error) {
    if (error instanceof Error && 'code' in error && ANDROID_WRITE_ERROR_CODES.includes(error.code))
      return null;
    throw error;
  }
}

/**
 * Returns true from the frame after mounting. Android can create a new camera view before it destroys the one
 * that the same commit removed, and destroying a view unbinds every camera.
 */
function useIsPastFirstFrame(): boolean {
  const [isPastFirstFrame, setIsPastFirstFrame] = useState(false);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsPastFirstFrame(true));

    return () => cancelAnimationFrame(frameId);
  }, []);

  return isPastFirstFrame;
}

export function NativeCameraView({
  ref,
  accessibilityLabel,
  isTorchOn,
  zoom = 0,
  onReady,
  onMountError,
  onBarcodeScanned,
}: CameraViewProps): ReactElement | null {
  const cameraRef = useRef<CameraView>(null);
  const isPastFirstFrame = useIsPastFirstFrame();

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called while the camera view is unmounted');

      return takePicture(cameraRef.current);
    },
  }));

  if (!isPastFirstFrame) return null;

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
      zoom={zoom * MAX_LIBRARY_ZOOM}
      onCameraReady={onReady}
      onMountError={({ message }) => onMountError(new Error(message))}
      barcodeScannerSettings={{ barcodeTypes: ['code39', 'code128', 'datamatrix', 'qr', 'pdf417'] }}
      onBarcodeScanned={onBarcodeScanned && (({ data }) => onBarcodeScanned(data))}
    />
  );
}
