import IconCamera from '@tabler/icons-react-native/IconCamera';
import { type ReactElement, type ReactNode, useState } from 'react';

import { ScrollBody } from '@/components/layouts/scroll-body';
import { Text } from '@/components/ui/text';
import { type Angle, ANGLES, listMissingAngles } from '@/domain/report';
import { formatCount } from '@/utils/format-text';

import { AngleCamera, type AngleSeries } from './angle-camera';
import { AngleGrid } from './angle-grid';
import { StepButtons } from './step-buttons';
import { StepLayout } from './step-layout';

interface AnglesStepProps {
  series: AngleSeries;
  /** The footer once all eight photos are there and none is selected. */
  completeFooter: ReactNode;
  onBack(): unknown;
}

/** Shows the camera until every angle has a photo, then the grid from which photos are retaken. */
export function AnglesStep({ series, completeFooter, onBack }: AnglesStepProps): ReactElement {
  const { phase, photos } = series;
  const [isGridOpen, setIsGridOpen] = useState(false);
  // In angle order, so that the retakes are one walk around the vehicle.
  const [retakeAngles, setRetakeAngles] = useState<Angle[]>([]);
  const nextAngle = retakeAngles[0] ?? listMissingAngles(photos)[0];
  const handleBack = retakeAngles.length > 0 ? cancelRetakes : onBack;

  function selectRetakes(angles: Angle[]): void {
    setRetakeAngles(angles);
    setIsGridOpen(true);
  }

  function toggleRetake(toggledAngle: Angle): void {
    selectRetakes(
      retakeAngles.includes(toggledAngle)
        ? retakeAngles.filter((angle) => angle !== toggledAngle)
        : [...retakeAngles, toggledAngle].sort((first, second) => first - second),
    );
  }

  function cancelRetakes(): void {
    selectRetakes([]);
  }

  if (nextAngle !== undefined && !isGridOpen) {
    return (
      <AngleCamera
        series={series}
        angle={nextAngle}
        onSaved={() => setRetakeAngles((angles) => angles.filter((angle) => angle !== nextAngle))}
        onRetake={() => selectRetakes(photos.slice(-1).map((photo) => photo.angle))}
        onBack={handleBack}
      />
    );
  }

  const cameraFooter = (
    <StepButtons
      label={retakeAngles.length > 0 ? `Retake ${formatCount(retakeAngles.length, 'photo')}` : 'Continue'}
      icon={IconCamera}
      onPress={() => setIsGridOpen(false)}
      onBack={handleBack}
    />
  );

  return (
    <StepLayout
      title={phase === 'in' ? 'Photos' : 'Hand-back photos'}
      subtitle={`${photos.length} of ${ANGLES.length} saved`}
      step={phase === 'in' ? 'angles' : undefined}
      onBack={handleBack}
    >
      <ScrollBody footer={nextAngle === undefined ? completeFooter : cameraFooter}>
        <Text color="secondaryText">Tap any photos you want to retake.</Text>
        <AngleGrid photos={photos} selectedAngles={retakeAngles} onToggle={toggleRetake} />
      </ScrollBody>
    </StepLayout>
  );
}
