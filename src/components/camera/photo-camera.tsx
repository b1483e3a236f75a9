import IconBolt from '@tabler/icons-react-native/IconBolt';
import IconBoltOff from '@tabler/icons-react-native/IconBoltOff';
import IconCameraOff from '@tabler/icons-react-native/IconCameraOff';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { FittedFrame, type FrameSize } from '@/components/capture/fitted-frame';
import { useBottomInset } from '@/components/layouts/use-bottom-inset';
import { ScrollBody } from '@/components/layouts/scroll-body';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';
import { useServices } from '@/hooks/use-services';
import { useShutter } from '@/hooks/use-shutter';
import type { PhotoTarget } from '@/services/capture/save-photo';
import { SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { CameraButton } from './camera-button';
import { CameraPermissionGate } from './camera-permission-gate';
import { ShutterButton } from './shutter-button';

interface PhotoCameraProps {
  target: PhotoTarget;
  /** The viewfinder's accessible name. */
  subjectLabel: string;
  zoom?: number;
  /** Shown above the viewfinder. */
  guide: ReactNode;
  /** A `CameraButton` before the shutter. */
  leadingButton: ReactNode;
  renderOverlay?(frameSize: FrameSize): ReactNode;
  onSaved(): void;
}

// iOS crops the photo to the preview and Android does not, so the frame must have the sensor's exact ratio.
const SENSOR_ASPECT_RATIO = 4 / 3;

function ActiveCamera({
  target,
  subjectLabel,
  zoom,
  guide,
  leadingButton,
  renderOverlay,
  onSaved,
}: PhotoCameraProps): ReactElement {
  const styles = useStyles();
  const { CameraView } = useServices().platform;
  const isLandscape = useIsLandscape();
  const bottomInset = useBottomInset();
  const cameraRef = useRef(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { capturePhoto, isCapturing } = useShutter({
    cameraRef,
    isCameraReady: status === 'ready',
    target,
    onSaved,
  });

  return (
    <View style={[styles.container, isLandscape && styles.landscapeContainer]}>
      {status === 'failed' ? (
        <ScrollBody>
          <EmptyState
            icon={IconCameraOff}
            title="The camera didn’t start"
            message="Close any other app that’s using it."
            size="large"
            action={{ label: 'Try again', onPress: () => setStatus('starting') }}
          />
        </ScrollBody>
      ) : (
        <Column fill>
          {guide}
          <FittedFrame aspectRatio={isLandscape ? SENSOR_ASPECT_RATIO : 1 / SENSOR_ASPECT_RATIO}>
            {(frameSize) => (
              <View style={styles.viewfinder}>
                <CameraView
                  ref={cameraRef}
                  accessibilityLabel={subjectLabel}
                  isTorchOn={isTorchOn}
                  zoom={zoom}
                  onReady={() => setStatus('ready')}
                  onMountError={() => setStatus('failed')}
                />
                {renderOverlay?.(frameSize)}
                <View style={[styles.outline, isCapturing && styles.capturingOutline]} />
              </View>
            )}
          </FittedFrame>
        </Column>
      )}
      <View
        style={[
          styles.controls,
          isLandscape && styles.landscapeControls,
          { paddingBottom: SPACING.sm + bottomInset },
        ]}
      >
        <View style={isLandscape ? styles.buttonColumn : styles.buttonRow}>
          {leadingButton}
          <ShutterButton isCapturing={isCapturing} disabled={status !== 'ready'} onPress={capturePhoto} />
          <CameraButton
            label="Light"
            icon={isTorchOn ? IconBolt : IconBoltOff}
            isOn={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
        <Text size="sm" color="secondaryText" align="center" maxFontSizeMultiplier={1.2}>
          A volume button takes the photo too
        </Text>
      </View>
    </View>
  );
}

/** The viewfinder and its controls. Render it in the dark color scheme. */
export function PhotoCamera(props: PhotoCameraProps): ReactElement {
  const isFocused = useIsScreenFocused();

  return (
    <CameraPermissionGate reason="Curbshine needs the camera to photograph the vehicle for its condition report. The photos stay on your device.">
      {isFocused && <ActiveCamera {...props} />}
    </CameraPermissionGate>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1 },
  landscapeContainer: { flexDirection: 'row' },
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
  outline: { position: 'absolute', inset: 0, borderWidth: 1, borderColor: colors.border },
  capturingOutline: { borderWidth: 6, borderColor: colors.onFill },
  controls: {
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.card,
  },
  landscapeControls: { width: 168, gap: SPACING.xl },
  buttonRow: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  buttonColumn: { alignItems: 'center', gap: SPACING.xxl },
}));
