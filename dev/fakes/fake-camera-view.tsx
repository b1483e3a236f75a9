import { useRoute } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useIsLandscape } from '@/hooks/use-is-landscape';
import type { CameraViewProps } from '@/platform/camera';

import type { FakeCamera } from './fake-camera';

/** Supplies the picture that the fake camera shows and captures for a subject's label. */
export interface CameraImageSource {
  getAssetId(subjectLabel: string): number;
  readAssetBytes(assetId: number): Promise<Uint8Array>;
}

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
    const isLandscape = useIsLandscape();
    // The demo photos are landscape, so the simulated user turns the phone to match the hand-back overlay.
    const isHeldSideways = useRoute().name === 'HandBack' && !isLandscape;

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
            style={[styles.image, { transform: [{ scale: 1 + zoom }] }, isHeldSideways && styles.sideways]}
          />
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
  // Slightly more than 4/3, so that the overlay is visible against the same picture.
  sideways: { transform: [{ rotate: '90deg' }, { scale: 1.42 }] },
});
