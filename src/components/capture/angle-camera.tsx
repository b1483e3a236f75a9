import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconEye from '@tabler/icons-react-native/IconEye';
import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import IconLayoutGrid from '@tabler/icons-react-native/IconLayoutGrid';
import IconRotateClockwise from '@tabler/icons-react-native/IconRotateClockwise';
import { type ReactElement, useState } from 'react';

import { CameraButton } from '@/components/camera/camera-button';
import { PhotoCamera } from '@/components/camera/photo-camera';
import { IconButton } from '@/components/ui/icon-button';
import { ANGLE_LABELS } from '@/constants/labels';
import type { DiagramBody } from '@/domain/diagram/diagram-body';
import { type Angle, type AnglePhase, type AnglePhoto, ANGLES, findAnglePhoto } from '@/domain/report';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { ColorSchemeContext } from '@/theme/use-theme';

import { AngleGuide } from './angle-guide';
import { CheckInOverlay, type OverlayRotation } from './check-in-overlay';
import { StepLayout } from './step-layout';

/** The photos of one walk around the vehicle. */
export interface AngleSeries {
  reportId: string;
  phase: AnglePhase;
  body: DiagramBody;
  photos: readonly AnglePhoto[];
  /** The photos to line up with at hand-back; empty at check-in. */
  checkInPhotos: readonly AnglePhoto[];
}

interface AngleCameraProps {
  series: AngleSeries;
  angle: Angle;
  onSaved(): void;
  onRetake(): void;
  onBack(): unknown;
}

const PHASE_LABELS: Record<AnglePhase, string> = { in: 'Check-in', out: 'Hand-back' };

const ANGLE_INSTRUCTIONS: Record<Angle, string> = {
  1: 'Stand in front of the hood',
  2: 'Move to the front corner on the driver’s side',
  3: 'Face the driver’s side and fit both bumpers in',
  4: 'Move to the rear corner on the driver’s side',
  5: 'Stand straight behind it',
  6: 'Move to the rear corner on the passenger side',
  7: 'Face the passenger side and fit both bumpers in',
  8: 'Finish at the front corner on the passenger side',
};

export function AngleCamera({ series, angle, onSaved, onRetake, onBack }: AngleCameraProps): ReactElement {
  const { reportId, phase, body, photos } = series;
  const isLandscape = useIsLandscape();
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);
  // A photo does not record which way the phone was turned, so the user can choose the other direction.
  const [sidewaysRotation, setSidewaysRotation] = useState<OverlayRotation>(90);

  const checkInPhoto = findAnglePhoto(series.checkInPhotos, angle);
  const isPhotoLandscape = checkInPhoto ? checkInPhoto.width > checkInPhoto.height : isLandscape;
  const isOverlaySideways = isPhotoLandscape !== isLandscape;
  const overlayInstruction = isOverlaySideways
    ? 'Turn your device and line up with the faint photo'
    : 'Line the vehicle up with the faint photo';

  const overlayButtons = checkInPhoto && (
    <>
      {isOverlaySideways && (
        <IconButton
          icon={IconRotateClockwise}
          label="Flip check-in photo"
          size="large"
          onPress={() => setSidewaysRotation(sidewaysRotation === 90 ? -90 : 90)}
        />
      )}
      <IconButton
        icon={isOverlayVisible ? IconEye : IconEyeOff}
        label={isOverlayVisible ? 'Hide check-in photo' : 'Show check-in photo'}
        size="large"
        onPress={() => setIsOverlayVisible(!isOverlayVisible)}
      />
    </>
  );

  return (
    <ColorSchemeContext value="dark">
      <StepLayout
        title={ANGLE_LABELS[angle]}
        subtitle={`${PHASE_LABELS[phase]} · ${angle} of ${ANGLES.length}`}
        headerActions={overlayButtons}
        onBack={onBack}
      >
        <PhotoCamera
          target={{ reportId, phase, angle }}
          subjectLabel={ANGLE_LABELS[angle]}
          guide={
            <AngleGuide
              body={body}
              angle={angle}
              photos={photos}
              instruction={checkInPhoto ? overlayInstruction : ANGLE_INSTRUCTIONS[angle]}
            />
          }
          leadingButton={
            photos.length === 0 || findAnglePhoto(photos, angle) ? (
              <CameraButton label="Back" icon={IconChevronLeft} onPress={onBack} />
            ) : (
              <CameraButton label="Retake" icon={IconLayoutGrid} onPress={onRetake} />
            )
          }
          renderOverlay={(frameSize) =>
            checkInPhoto &&
            isOverlayVisible && (
              <CheckInOverlay
                photo={checkInPhoto}
                frameSize={frameSize}
                rotation={isOverlaySideways ? sidewaysRotation : 0}
              />
            )
          }
          onSaved={onSaved}
        />
      </StepLayout>
    </ColorSchemeContext>
  );
}
