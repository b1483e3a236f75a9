import type { Database } from '@/db/database';
import { deleteRecord } from '@/db/records';
import { isPhotoSigned } from '@/db/repositories/report-draft-repository';
import { files } from '@/db/schema/file-tables';
import { type Photo, photos } from '@/db/schema/report-tables';
import { getPhotoPath, getThumbnailPath } from '@/domain/file-paths';
import { getThumbnailFileId } from '@/domain/report';
import type { Files } from '@/platform/files';

/**
 * Deletes the rows of each of `discardedPhotos` that no snapshot uses.
 * Returns their IDs, to pass to `deletePhotoFiles` after the transaction commits.
 */
export async function deletePhotoRecords(
  transaction: Database,
  discardedPhotos: readonly Photo[],
): Promise<string[]> {
  const deletedIds: string[] = [];

  for (const photo of discardedPhotos) {
    if (await isPhotoSigned(transaction, photo)) continue;

    await deleteRecord(transaction, photos, photo.id);
    await deleteRecord(transaction, files, photo.id);
    await deleteRecord(transaction, files, getThumbnailFileId(photo.id));
    deletedIds.push(photo.id);
  }

  return deletedIds;
}

/** Never rejects: the edit has committed, and a file that remains is only unused storage. */
export async function deletePhotoFiles(fileSystem: Files, photoIds: readonly string[]): Promise<void> {
  const paths = photoIds.flatMap((photoId) => [getPhotoPath(photoId), getThumbnailPath(photoId)]);

  await Promise.allSettled(paths.map((path) => fileSystem.deleteFile(fileSystem.getDocumentUri(path))));
}
