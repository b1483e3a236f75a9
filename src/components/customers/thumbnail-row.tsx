import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/flex';
import { StoredImage } from '@/components/ui/stored-image';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ANGLE_LABELS } from '@/constants/labels';
import type { GalleryJob, GalleryPhoto } from '@/db/repositories/gallery-repository';
import { getThumbnailPath } from '@/domain/file-paths';
import type { PhotoPhase } from '@/domain/report';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { RADIUS, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';
import { formatDateTime } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';

interface ThumbnailRowProps {
  job: GalleryJob;
  /** The index in `job.photos` of the row's first photo. */
  startIndex: number;
  columnCount: number;
}

const PHASE_LABELS: Record<PhotoPhase, string> = { in: 'Before', closeup: 'Close-up', out: 'After' };

function getCaption({ phase, angle, takenAt }: GalleryPhoto): string {
  return joinDetails([PHASE_LABELS[phase], angle && ANGLE_LABELS[angle], formatDateTime(takenAt)]);
}

/** One row of a job's photos. Each opens the viewer on all of that job's photos. */
export function ThumbnailRow({ job, startIndex, columnCount }: ThumbnailRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const photoIndexes = Array.from({ length: columnCount }, (_, columnIndex) => startIndex + columnIndex);

  function openViewer(initialIndex: number): void {
    const photos = job.photos.map((photo) => ({ id: photo.id, caption: getCaption(photo) }));
    navigation.navigate('PhotoViewer', { photos, initialIndex });
  }

  return (
    <Row>
      {photoIndexes.map((photoIndex, columnIndex) => {
        const photo = job.photos[photoIndex];
        if (!photo) return <Column key={columnIndex} fill />;

        return (
          <Touchable
            key={columnIndex}
            accessibilityLabel={getCaption(photo)}
            onPress={() => openViewer(photoIndex)}
            style={styles.thumbnail}
          >
            <StoredImage
              path={getThumbnailPath(photo.id)}
              contentFit="cover"
              style={StyleSheet.absoluteFill}
            />
            <Text size="xs" weight="semibold" maxFontSizeMultiplier={1.2} style={styles.phase}>
              {PHASE_LABELS[photo.phase]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.border,
  },
  phase: {
    margin: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    overflow: 'hidden',
    borderRadius: SPACING.xs,
    backgroundColor: colors.card,
  },
}));
