import type { Database } from '@/db/database';
import { insertRecord, updateRecord } from '@/db/records';
import { listDraftPhotos } from '@/db/repositories/report-draft-repository';
import { damageMarks, type Photo, photos } from '@/db/schema/report-tables';
import { UserFacingError } from '@/domain/errors';
import { getPhotoPath, getThumbnailPath } from '@/domain/file-paths';
import { type Angle, type AnglePhase, getReportPhase, getThumbnailFileId } from '@/domain/report';
import type { ResizeOptions } from '@/platform/images';
import { cacheFileChecksums } from '@/services/files/file-checksums';
import { storeFiles } from '@/services/files/file-store';
import type { ServiceContext } from '@/services/service-context';

import { deletePhotoFiles, deletePhotoRecords } from './discard-photos';
import { editDraft } from './edit-draft';
import { getMark } from './marks';

export type PhotoTarget = { reportId: string } & (
  { phase: AnglePhase; angle: Angle } | { phase: 'closeup'; markId: string }
);

type PhotoFields = Pick<Photo, 'id' | 'width' | 'height' | 'takenAt'>;

const PHOTO_OPTIONS: ResizeOptions = { maxLongEdge: 2048, quality: 0.8, format: 'jpeg' };
const THUMBNAIL_OPTIONS: ResizeOptions = { maxLongEdge: 480, quality: 0.7, format: 'jpeg' };

/** The native libraries report no disk-full code, so every failed write of a photo is reported as this. */
export class PhotoNotSavedError extends UserFacingError {
  constructor(reportId: string, options?: ErrorOptions) {
    super(`failed to write a photo of report ${reportId}`, 'Storage full — photo not saved', options);
  }
}

function recordPhoto(
  database: Database,
  target: PhotoTarget,
  fields: PhotoFields,
): Promise<{ photo: Photo; deletedPhotoIds: string[] }> {
  const { reportId, phase } = target;

  return editDraft(database, { reportId, phase: getReportPhase(phase) }, async (transaction) => {
    const earlierPhotos = await listDraftPhotos(transaction, reportId);
    const angle = target.phase === 'closeup' ? null : target.angle;
    const photo = await insertRecord(transaction, photos, { ...fields, reportId, phase, angle });
    let replacedPhotos: Photo[];

    if (target.phase === 'closeup') {
      const mark = await getMark(transaction, target.markId);
      await updateRecord(transaction, damageMarks, mark.id, { closeupPhotoId: photo.id });
      replacedPhotos = earlierPhotos.filter((earlier) => earlier.id === mark.closeupPhotoId);
    } else {
      replacedPhotos = earlierPhotos.filter((earlier) => earlier.phase === phase && earlier.angle === angle);
    }

    return { photo, deletedPhotoIds: await deletePhotoRecords(transaction, replacedPhotos) };
  });
}

/**
 * Stores the image at `sourceUri` with a thumbnail, replacing the target's earlier photo.
 * `sourceUri` is always deleted. After a failure the earlier photo is intact and no new file or row remains.
 */
export async function savePhoto(
  context: ServiceContext,
  { sourceUri, ...target }: PhotoTarget & { sourceUri: string },
): Promise<Photo> {
  const { database, platform } = context;
  const id = database.createId();
  const takenAt = database.getNow();
  const cacheUris = [sourceUri];

  try {
    const { uri, width, height } = await platform.images.resizeImage(sourceUri, PHOTO_OPTIONS);
    cacheUris.push(uri);
    const thumbnail = await platform.images.resizeImage(uri, THUMBNAIL_OPTIONS);
    cacheUris.push(thumbnail.uri);

    const newFiles = [
      { id, path: getPhotoPath(id), sourceUri: uri },
      { id: getThumbnailFileId(id), path: getThumbnailPath(id), sourceUri: thumbnail.uri },
    ];
    const { photo, deletedPhotoIds } = await storeFiles(context, newFiles, (transaction) =>
      recordPhoto(transaction, target, { id, width, height, takenAt }),
    );

    await deletePhotoFiles(platform.files, deletedPhotoIds);
    void cacheFileChecksums(
      context,
      newFiles.map((file) => file.id),
    );
    return photo;
  } catch (error) {
    throw error instanceof UserFacingError
      ? error
      : new PhotoNotSavedError(target.reportId, { cause: error });
  } finally {
    await Promise.allSettled(cacheUris.map((cacheUri) => platform.files.deleteFile(cacheUri)));
  }
}
