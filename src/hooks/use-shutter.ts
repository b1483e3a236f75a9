import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';

import type { CameraHandle } from '@/platform/camera';
import { PhotoNotSavedError, type PhotoTarget, savePhoto } from '@/services/capture/save-photo';

import { useServiceMutation } from './use-service-mutation';
import { useServices } from './use-services';

interface ShutterOptions {
  cameraRef: RefObject<CameraHandle | null>;
  isCameraReady: boolean;
  target: PhotoTarget;
  onSaved(): void;
}

interface Shutter {
  /** Never rejects. Does nothing while another capture is in progress. */
  capturePhoto(): Promise<void>;
  isCapturing: boolean;
}

/** Takes and saves the photo of `target`. A volume button triggers it too while the camera is ready. */
export function useShutter({ cameraRef, isCameraReady, target, onSaved }: ShutterOptions): Shutter {
  const { haptics, volumeButton } = useServices().platform;
  // The ref blocks a second press that arrives before `isPending` has rendered.
  const isCapturingRef = useRef(false);

  const captureMutation = useServiceMutation(
    async (context, input: { camera: CameraHandle; target: PhotoTarget }) => {
      const sourceUri = await input.camera.takePhoto();
      if (sourceUri === null) throw new PhotoNotSavedError(input.target.reportId);

      await savePhoto(context, { ...input.target, sourceUri });
    },
    { errorMessage: 'The camera didn’t take the photo. Try again.' },
  );

  async function capturePhoto(): Promise<void> {
    const camera = cameraRef.current;
    if (!camera || isCapturingRef.current || captureMutation.isPending) return;

    isCapturingRef.current = true;
    const { isSuccess } = await captureMutation.run({ camera, target });
    isCapturingRef.current = false;

    haptics.playFeedback(isSuccess ? 'success' : 'error');
    if (isSuccess) onSaved();
  }

  const handleVolumePress = useEffectEvent(capturePhoto);

  useEffect(
    () => (isCameraReady ? volumeButton.subscribeToPresses(() => handleVolumePress()) : undefined),
    [isCameraReady, volumeButton],
  );

  return { capturePhoto, isCapturing: captureMutation.isPending };
}
