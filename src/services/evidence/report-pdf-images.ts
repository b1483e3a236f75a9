import { getPhotoPath } from '@/domain/file-paths';
import type { PlatformServices } from '@/platform/platform';
import { readImageDataUri, readSignatureDataUri } from '@/services/pdf/pdf-images';

import { listAnglePhotos, listCloseups } from './report-photos';
import { listReportPhases, type SignedReport } from './signed-report';
import { findFailureReason, type VerificationFailure } from './verify-report';

// Leaves room for the fonts and a logo in a PDF of 3 MB.
const TOTAL_PHOTO_BYTES = 2_500_000;
const MAX_LONG_EDGE = 1000;
const MIN_LONG_EDGE = 480;
const JPEG_QUALITY = 0.6;
const BYTES_PER_BASE64_CHARACTER = 0.75;
// Detail gets denser as a photo shrinks, so each retry aims below the limit.
const RETRY_SCALE_MARGIN = 0.9;

/** Shrinks the photo until it fits in `maxBytes` or reaches `MIN_LONG_EDGE`. */
async function readPhotoDataUri(
  platform: PlatformServices,
  photoId: string,
  maxBytes: number,
): Promise<string> {
  let maxLongEdge = MAX_LONG_EDGE;

  while (true) {
    const dataUri = await readImageDataUri(platform, getPhotoPath(photoId), {
      maxLongEdge,
      quality: JPEG_QUALITY,
      format: 'jpeg',
    });
    const byteSize = dataUri.length * BYTES_PER_BASE64_CHARACTER;
    if (byteSize <= maxBytes || maxLongEdge === MIN_LONG_EDGE) return dataUri;

    const scale = Math.sqrt(maxBytes / byteSize) * RETRY_SCALE_MARGIN;
    maxLongEdge = Math.max(MIN_LONG_EDGE, Math.floor(maxLongEdge * scale));
  }
}

/** Returns a data URI, by file ID, for each photo and signature that passed verification. */
export async function readReportImages(
  platform: PlatformServices,
  report: SignedReport,
  failures: readonly VerificationFailure[],
): Promise<Map<string, string | null>> {
  const photos = [...listAnglePhotos(report), ...listCloseups(report.checkIn)];
  const signatures = listReportPhases(report).map((phase) => phase.signature);
  const isVerified = ({ id }: { id: string }): boolean => findFailureReason(failures, id) === null;
  const dataUrisByFileId = new Map<string, string | null>();

  for (const { id } of photos.filter(isVerified)) {
    dataUrisByFileId.set(id, await readPhotoDataUri(platform, id, TOTAL_PHOTO_BYTES / photos.length));
  }
  for (const { id } of signatures.filter(isVerified)) {
    dataUrisByFileId.set(id, await readSignatureDataUri(platform, id));
  }

  return dataUrisByFileId;
}
