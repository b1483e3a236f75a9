import { z } from 'zod';

import type { Database } from '@/db/database';
import { type LocalValue, readLocalValue, writeLocalValue } from '@/db/repositories/local-state-repository';
import { UserFacingError } from '@/domain/errors';
import type { PickedFile } from '@/platform/pickers';
import type { PlatformServices } from '@/platform/platform';
import type { ArchiveHeader } from '@/schemas/archive-manifest';
import { ArchiveError } from '@/services/archive/archive-error';
import { assertFreeSpace } from '@/services/archive/archive-storage';
import type { ArchiveTask } from '@/services/archive/archive-task';
import { mergeArchive, type MergeResult } from '@/services/archive/merge-archive';
import type { OpenArchive } from '@/services/archive/open-archive';
import type { ServiceContext } from '@/services/service-context';

/** The source of records that came from a file that the user picked. */
export const IMPORT_SOURCE = 'import';

/** By stream ID, the greatest `sequence` imported. */
const IMPORTED_SEQUENCES: LocalValue<Record<string, number>> = {
  key: 'importedSequences',
  schema: z.record(z.string(), z.number()),
  defaultValue: {},
};

/** Returns the URI of a readable copy of `file`. The caller deletes it. */
export async function copyPickedFile(platform: PlatformServices, file: PickedFile): Promise<string> {
  await assertFreeSpace(platform, file.byteSize ?? 0);

  try {
    return await file.copyToCache();
  } catch (cause) {
    throw new UserFacingError(
      `failed to copy picked file ${file.name}`,
      'Couldn’t copy that file. Check your free storage, and download the file first if it’s in the cloud.',
      { cause },
    );
  }
}

/** Returns whether the archive before `header` in its stream has not been imported. */
export async function isPredecessorMissing(database: Database, header: ArchiveHeader): Promise<boolean> {
  const importedSequences = await readLocalValue(database, IMPORTED_SEQUENCES);

  return header.sequence > (importedSequences[header.streamId] ?? 0) + 1;
}

/** Merges all of `archive` or nothing. On an empty install that is a full restore. */
export function importArchive(
  context: ServiceContext,
  archive: OpenArchive,
  task: ArchiveTask,
): Promise<MergeResult> {
  const { streamId, sequence } = archive.header;

  async function beforeCommit(transaction: Database, { waitingCount }: MergeResult): Promise<void> {
    if (waitingCount > 0) throw new ArchiveError('missingParent', `${waitingCount} records lack a parent record`);

    const importedSequences = await readLocalValue(transaction, IMPORTED_SEQUENCES);
    await writeLocalValue(transaction, IMPORTED_SEQUENCES, {
      ...importedSequences,
      [streamId]: Math.max(sequence, importedSequences[streamId] ?? 0),
    });
  }

  return mergeArchive(context, archive, { source: IMPORT_SOURCE, marksEqualRecords: false, beforeCommit }, task);
}
