import { z } from 'zod';

import type { Database } from '@/db/database';
import { type LocalValue, readLocalValue, writeLocalValue } from '@/db/repositories/local-state-repository';
import type { ArchiveHeader } from '@/schemas/archive-manifest';
import { ArchiveError } from '@/services/archive/archive-error';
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
    if (waitingCount > 0)
      throw new ArchiveError('missingParent', `${waitingCount} records lack a parent record`);

    const importedSequences = await readLocalValue(transaction, IMPORTED_SEQUENCES);
    await writeLocalValue(transaction, IMPORTED_SEQUENCES, {
      ...importedSequences,
      [streamId]: Math.max(sequence, importedSequences[streamId] ?? 0),
    });
  }

  return mergeArchive(
    context,
    archive,
    { source: IMPORT_SOURCE, marksEqualRecords: false, beforeCommit },
    task,
  );
}
