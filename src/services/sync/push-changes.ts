import { type ChangeCursor, getLastSequence } from '@/db/repositories/record-change-repository';
import { getLastArchiveSequence, saveSyncFile } from '@/db/repositories/sync-file-repository';
import type { OpenDirectory } from '@/platform/directories';
import { assertFreeSpace, runInTemporaryDirectory } from '@/services/archive/archive-storage';
import type { ArchiveTask } from '@/services/archive/archive-task';
import { updateRoleAfterSending } from '@/services/archive/device-role';
import { readNextChunk } from '@/services/archive/read-next-chunk';
import { writeArchive } from '@/services/archive/write-archive';
import { recordChangesCopied } from '@/services/backup/backup-status';
import type { ServiceContext } from '@/services/service-context';

import { createShortId, getStreamId, saveSyncState, type SyncState } from './sync-state';

export const SYNC_FILE_PREFIX = 'curbshine-sync-';

/** The record limit keeps the receiver's transaction short. */
export const SYNC_ARCHIVE_LIMITS = { maxBytes: 32e6, maxRecordCount: 2000 };

/** Writes the changes that `directory` lacks, as new archives. An interrupted push resumes after the last one. */
export async function pushChanges(
  context: ServiceContext,
  directory: OpenDirectory,
  state: SyncState,
  task: ArchiveTask,
): Promise<void> {
  const { database, platform } = context;
  const { maxBytes } = SYNC_ARCHIVE_LIMITS;
  const streamId = getStreamId(database, state.generation);
  const excludedSource = state.generation;

  async function pushArchive(startCursor: ChangeCursor, temporaryUri: string): Promise<ChangeCursor> {
    await assertFreeSpace(platform, maxBytes);

    const sequence = (await getLastArchiveSequence(database, streamId)) + 1;
    // The random suffix keeps a retry from colliding with the file of an interrupted attempt.
    const fileName = `${SYNC_FILE_PREFIX}${streamId}-${String(sequence).padStart(6, '0')}-${createShortId(database)}.zip`;
    const uri = `${temporaryUri}/${fileName}`;

    const { cursor } = await writeArchive(
      context,
      {
        uri,
        identity: { kind: 'sync', streamId, sequence },
        cursor: startCursor,
        excludedSource,
        expectedBytes: maxBytes,
        limits: SYNC_ARCHIVE_LIMITS,
      },
      task,
    );
    const fileId = await directory.moveFileIn(uri);

    await database.runTransaction(async (transaction) => {
      const firstSeenAt = transaction.getNow();

      await saveSyncFile(transaction, { fileId, state: 'merged', streamId, sequence, firstSeenAt });
      await saveSyncState(transaction, { ...state, cursor });
      await updateRoleAfterSending(transaction);
    });

    return cursor;
  }

  let pushedCursor = state.cursor;
  let next = await readNextChunk(database, { cursor: pushedCursor, excludedSource }, maxBytes, task);
  while (next.chunk) {
    pushedCursor = await runInTemporaryDirectory(platform, (uri) => pushArchive(pushedCursor, uri));
    next = await readNextChunk(database, { cursor: pushedCursor, excludedSource }, maxBytes, task);
  }

  // The cursor has now also passed the records that were merged from the directory.
  await saveSyncState(database, { ...state, cursor: next.cursor });
  await recordChangesCopied(database, getLastSequence(next.cursor));
}
