import { type ComponentType, type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';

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
    onReady,
    onBarcodeScanned,
  }: CameraViewProps): ReactElement {
    const reportReady = useEffectEvent(onReady);

    useImperativeHandle(ref, () => ({
      takePhoto: async () =>
        camera.takePhoto(await imageSource?.readAssetBytes(imageSource.getAssetId(accessibilityLabel))),
    }));

    useEffect(() => {
      reportReady();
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
        style={StyleSheet.absoluteFill}
      >
        {imageSource && (
          <Image
            source={imageSource.getAssetId(accessibilityLabel)}
            resizeMode="contain"
            style={styles.image}
          />
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({ image: { width: '100%', height: '100%' } });
