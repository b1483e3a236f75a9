import IconRulerMeasure from '@tabler/icons-react-native/IconRulerMeasure';
import IconZoomIn from '@tabler/icons-react-native/IconZoomIn';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CameraButton } from '@/components/camera/camera-button';
import { PhotoCamera } from '@/components/camera/photo-camera';
import { Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { DamageMark } from '@/db/schema/report-tables';
import { SPACING } from '@/theme/tokens';
import { ColorSchemeContext } from '@/theme/use-theme';

import { StepLayout } from './step-layout';

interface CloseupCameraProps {
  mark: DamageMark;
  description: string;
  /** Called after the photo is saved, or when the user leaves without one. */
  onClose(): void;
}

export function CloseupCamera({ mark, description, onClose }: CloseupCameraProps): ReactElement {
  const [isZoomed, setIsZoomed] = useState(false);

  const distanceHint = (
    <Row gap="md" justify="center" style={styles.hint}>
      <Icon icon={IconRulerMeasure} size={28} color="primaryText" />
      <Text weight="semibold" maxFontSizeMultiplier={1.3} style={styles.hintText}>
        Stay about a foot away so it’s sharp. Zoom to get closer.
      </Text>
    </Row>
  );

  return (
    <ColorSchemeContext value="dark">
      <StepLayout title="Close-up" subtitle={description} onBack={onClose} onClose={onClose}>
        <PhotoCamera
          target={{ reportId: mark.reportId, phase: 'closeup', markId: mark.id }}
          subjectLabel={description}
          zoom={isZoomed ? 1 : 0}
          guide={distanceHint}
          leadingButton={
            <CameraButton
              label="Zoom"
              icon={IconZoomIn}
              isOn={isZoomed}
              onPress={() => setIsZoomed(!isZoomed)}
            />
          }
          onSaved={onClose}
        />
      </StepLayout>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  hintText: { flexShrink: 1 },
});
