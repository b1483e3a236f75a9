import { type ComponentType, type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { CameraViewProps } from '@/platform/camera';

import type { FakeCamera } from './fake-camera';

/** Supplies the picture that the fake camera shows and captures for a subject's label. */
export interface CameraImageSource {
  getAssetId(subjectLabel: string): number;
  readAssetBytes(assetId: number): Promise<Uint8Array>;
}

// Slightly above 1, so that the hand-back overlay is visible against the same picture.
const PREVIEW_SCALE = 1.06;

export function createFakeCameraView(
  camera: FakeCamera,
  imageSource?: CameraImageSource,
): ComponentType<CameraViewProps> {
  return function FakeCameraView({
    ref,
    accessibilityLabel,
    isTorchOn,
    zoom = 0,
    onMountError,
    onReady,
    onBarcodeScanned,
  }: CameraViewProps): ReactElement {
    const reportStartup = useEffectEvent(() =>
      camera.mountError ? onMountError(camera.mountError) : onReady(),
    );

    useImperativeHandle(ref, () => ({
      takePhoto: async () =>
        camera.takePhoto(await imageSource?.readAssetBytes(imageSource.getAssetId(accessibilityLabel))),
    }));

    useEffect(() => {
      reportStartup();
    }, []);

    useEffect(() => {
      camera.barcodeListener = onBarcodeScanned;
      return () => {
        camera.barcodeListener = undefined;
      };
    }, [onBarcodeScanned]);

    return (
      <View
        testID="camera-view"
        accessibilityLabel={accessibilityLabel}
        aria-selected={isTorchOn}
        aria-valuenow={zoom}
        style={StyleSheet.absoluteFill}
      >
        {imageSource && (
          <Image
            source={imageSource.getAssetId(accessibilityLabel)}
            resizeMode="contain"
            style={[styles.image, { transform: [{ scale: PREVIEW_SCALE + zoom }] }]}
          />
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});
