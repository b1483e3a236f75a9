import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StoredImage } from '@/components/ui/stored-image';
import { ANGLE_LABELS } from '@/constants/labels';
import { getPhotoPath } from '@/domain/file-paths';
import type { AnglePhoto } from '@/domain/report';

import type { FrameSize } from './fitted-frame';

/** In degrees, clockwise. */
export type OverlayRotation = 0 | 90 | -90;

interface CheckInOverlayProps {
  photo: AnglePhoto;
  frameSize: FrameSize;
  rotation: OverlayRotation;
}

/** The check-in photo, sized so that after `rotation` it covers exactly the viewfinder. */
export function CheckInOverlay({ photo, frameSize, rotation }: CheckInOverlayProps): ReactElement {
  const size = rotation === 0 ? frameSize : { width: frameSize.height, height: frameSize.width };
  const offset = { left: (frameSize.width - size.width) / 2, top: (frameSize.height - size.height) / 2 };

  return (
    <StoredImage
      accessibilityLabel={`${ANGLE_LABELS[photo.angle]} at check-in`}
      path={getPhotoPath(photo.id)}
      contentFit="cover"
      style={[styles.overlay, size, offset, { transform: [{ rotate: `${rotation}deg` }] }]}
    />
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', opacity: 0.3 } });
