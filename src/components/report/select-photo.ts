import type { PhotoSelection } from '@/components/photos/photo-viewer';
import type { CaptionedPhoto } from '@/services/evidence/report-photos';
import { findFailureReason, type VerificationFailure } from '@/services/evidence/verify-report';

/** Selects `photoId` among the `photos` that passed verification, so that paging cannot reach an altered one. */
export function selectPhoto(
  photos: readonly CaptionedPhoto[],
  photoId: string,
  failures: readonly VerificationFailure[],
): PhotoSelection {
  const verifiedPhotos = photos.filter(({ id }) => findFailureReason(failures, id) === null);

  return { photos: verifiedPhotos, initialIndex: verifiedPhotos.findIndex(({ id }) => id === photoId) };
}
