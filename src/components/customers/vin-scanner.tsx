import IconCameraOff from '@tabler/icons-react-native/IconCameraOff';
import IconTextScan2 from '@tabler/icons-react-native/IconTextScan2';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { ActionFooter } from '@/components/layouts/action-footer';
import { ScrollBody } from '@/components/layouts/scroll-body';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { extractVin } from '@/domain/vin';
import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';
import { useServices } from '@/hooks/use-services';
import { useReadVinPhoto } from '@/hooks/use-vin';
import type { CameraHandle } from '@/platform/camera';
import { RADIUS } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { VinConfirmation } from './vin-confirmation';

interface VinScannerProps {
  isTorchOn: boolean;
  onConfirm(vin: string): void;
  /** Must remount the scanner, which also recovers a stalled barcode detector. */
  onRetry(): void;
}

/** Reads one VIN, from a barcode or from printed text, and asks the user to confirm it. */
export function VinScanner({ isTorchOn, onConfirm, onRetry }: VinScannerProps): ReactElement {
  const styles = useStyles();
  const { CameraView, haptics } = useServices().platform;
  const isFocused = useIsScreenFocused();
  const readVinPhoto = useReadVinPhoto();
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [vin, setVin] = useState<string | null>(null);

  function showVin(scannedVin: string | null): void {
    if (scannedVin === null) return;

    haptics.playFeedback('success');
    // A barcode can arrive while OCR is running. The VIN on screen must not change before it is confirmed.
    setVin((shownVin) => shownVin ?? scannedVin);
  }

  async function readPrintedVin(): Promise<void> {
    if (!cameraRef.current) return;

    const outcome = await readVinPhoto.run(cameraRef.current);
    if (outcome.isSuccess) showVin(outcome.result);
  }

  if (cameraStatus === 'failed') {
    return (
      <ScrollBody>
        <EmptyState
          icon={IconCameraOff}
          title="The camera didn’t start"
          message="Try again, or go back and type the VIN."
          size="large"
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </ScrollBody>
    );
  }

  return (
    <>
      <View style={styles.viewfinder}>
        {isFocused && (
          <CameraView
            ref={cameraRef}
            accessibilityLabel="VIN viewfinder"
            isTorchOn={isTorchOn}
            onReady={() => setCameraStatus('ready')}
            onMountError={() => setCameraStatus('failed')}
            onBarcodeScanned={vin === null ? (payload) => showVin(extractVin(payload)) : undefined}
          />
        )}
        <View style={[styles.guide, vin !== null && styles.matchedGuide]} />
      </View>
      <ActionFooter>
        {vin === null ? (
          <>
            <Text align="center" maxFontSizeMultiplier={1.3}>
              Aim at the barcode on the driver’s door jamb or at the base of the windshield.
            </Text>
            <Button
              size="large"
              icon={IconTextScan2}
              label="Read printed VIN"
              disabled={cameraStatus !== 'ready'}
              onPress={readPrintedVin}
            />
          </>
        ) : (
          <VinConfirmation vin={vin} onConfirm={() => onConfirm(vin)} onRetry={onRetry} />
        )}
      </ActionFooter>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewfinder: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  guide: {
    width: '88%',
    maxWidth: 560,
    height: 132,
    borderWidth: 3,
    borderColor: colors.onFill,
    borderRadius: RADIUS.card,
    // Keeps the white border visible against a white label.
    boxShadow: `0 0 0 2px ${colors.scrim}`,
  },
  matchedGuide: { borderColor: colors.primaryText },
}));
