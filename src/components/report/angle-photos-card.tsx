import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { PhotoSelection } from '@/components/photos/photo-viewer';
import { Column, Row } from '@/components/ui/flex';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import {
  isMostlyPortrait,
  type LabelledAnglePhoto,
  listAnglePhotos,
} from '@/services/evidence/report-photos';
import type { ReportContent } from '@/services/evidence/unsigned-report';
import {
  type FailureReason,
  findFailureReason,
  type VerificationFailure,
} from '@/services/evidence/verify-report';
import { SPACING } from '@/theme/tokens';
import { splitIntoChunks } from '@/utils/collections';

import { EvidencePhoto } from './evidence-photo';
import { selectPhoto } from './select-photo';

interface AnglePhotosCardProps {
  report: ReportContent;
  failures?: readonly VerificationFailure[];
  /** Starts with the first row alone. */
  isCollapsible?: boolean;
  onOpenPhoto(selection: PhotoSelection): void;
}

interface PhotoTileProps {
  photo: LabelledAnglePhoto;
  isPortrait: boolean;
  failureReason: FailureReason | null;
  onPress(): void;
}

// With a hand-back, each row is one angle's before and after.
const COLUMN_COUNT = 2;

function PhotoTile({ photo, isPortrait, failureReason, onPress }: PhotoTileProps): ReactElement {
  const content = (
    <>
      <EvidencePhoto
        photoId={photo.id}
        failureReason={failureReason}
        style={[styles.photo, isPortrait && styles.portraitPhoto]}
      />
      <Text size="sm" weight="semibold">
        {photo.label}
      </Text>
      <Text size="sm" color="secondaryText">
        {photo.timeText}
      </Text>
    </>
  );

  if (failureReason) return <Column fill>{content}</Column>;

  return (
    <Touchable
      accessibilityLabel={photo.label}
      accessibilityHint={`Taken at ${photo.timeText}. Opens the photo.`}
      size="large"
      onPress={onPress}
      style={styles.tile}
    >
      {content}
    </Touchable>
  );
}

export function AnglePhotosCard({
  report,
  failures = [],
  isCollapsible = false,
  onOpenPhoto,
}: AnglePhotosCardProps): ReactElement {
  const [isCollapsed, setIsCollapsed] = useState(isCollapsible);
  const photos = listAnglePhotos(report);
  const captionedPhotos = photos.map(({ id, label, dateTimeText }) => ({
    id,
    caption: `${label}\n${dateTimeText}`,
  }));
  const rows = splitIntoChunks(isCollapsed ? photos.slice(0, COLUMN_COUNT) : photos, COLUMN_COUNT);
  const toggleAction = {
    label: isCollapsed ? `Show all ${photos.length}` : 'Show fewer',
    onPress: () => setIsCollapsed(!isCollapsed),
  };

  return (
    <SectionCard
      icon={IconPhoto}
      title={report.handBack ? 'Before and after' : 'Check-in photos'}
      action={isCollapsible ? toggleAction : undefined}
    >
      {rows.map((rowPhotos, rowIndex) => (
        <Row key={rowIndex} align="flex-start">
          {rowPhotos.map((photo) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              isPortrait={isMostlyPortrait(rowPhotos)}
              failureReason={findFailureReason(failures, photo.id)}
              onPress={() => onOpenPhoto(selectPhoto(captionedPhotos, photo.id, failures))}
            />
          ))}
        </Row>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  photo: { aspectRatio: 4 / 3, marginBottom: SPACING.xs },
  portraitPhoto: { aspectRatio: 3 / 4 },
});
