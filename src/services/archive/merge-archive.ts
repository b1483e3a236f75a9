import { Mutex } from 'async-mutex';

import type { Database } from '@/db/database';
import { insertFileChecksums } from '@/db/repositories/file-checksum-repository';
import { refreshInvoiceBalances } from '@/db/repositories/invoice-balance-repository';
import { setChangeSource } from '@/db/repositories/record-change-repository';
import type { ArchiveRecord } from '@/schemas/archive-records';
import type { ServiceContext } from '@/services/service-context';
import { splitIntoChunks } from '@/utils/collections';

import { assertFreeSpace, runInTemporaryDirectory, throwStorageFull } from './archive-storage';
import type { ArchiveTask } from './archive-task';
import { updateRoleAfterMerging } from './device-role';
import { mergeRecords } from './merge-records';
import type { OpenArchive } from './open-archive';
import { StagingArea } from './staging-area';
import { splitJsonLines, type VerifiedArchive, verifyArchive } from './verify-archive';
import { readZipEntry } from './zip-reader';

export interface MergeResult {
  writtenCount: number;
  /** Records that were skipped because a record that they depend on has not arrived. */
  waitingCount: number;
}

interface MergeOptions {
  /** Stored with each merged record, so that it is not sent back to where it came from. */
  source: string;
  /** Also stores `source` with the records that this device already had. */
  marksEqualRecords: boolean;
  /** Runs last in the merge's transaction. Throwing rolls the merge back. */
  beforeCommit?(transaction: Database, result: MergeResult): Promise<void>;
}

const RECORDS_PER_STATEMENT = 250;

// A failed merge deletes the files that it installed, which a concurrent merge could have committed.
const mergeMutex = new Mutex();

async function mergeChunks(
  transaction: Database,
  archive: OpenArchive,
  { chunks, returnableFileIds }: VerifiedArchive,
  { source, marksEqualRecords }: MergeOptions,
  task: ArchiveTask,
): Promise<MergeResult> {
  const result: MergeResult = { writtenCount: 0, waitingCount: 0 };

  for (const [index, { tableName, entry }] of chunks.entries()) {
    task.reportProgress('merging', index / chunks.length);
    const lines = splitJsonLines(await readZipEntry(archive.source, entry));

    for (const batch of splitIntoChunks(lines, RECORDS_PER_STATEMENT)) {
      const records = batch.map((line) => JSON.parse(line) as ArchiveRecord);
      const { writtenIds, equalIds, waitingCount } = await mergeRecords(transaction, tableName, records);

      const receivedIds = marksEqualRecords ? [...writtenIds, ...equalIds] : writtenIds;
      const markedIds = receivedIds.filter((id) => tableName !== 'files' || !returnableFileIds.has(id));
      await setChangeSource(transaction, tableName, markedIds, source);

      result.writtenCount += writtenIds.length;
      result.waitingCount += waitingCount;
      await task.yieldIfDue();
    }
  }

  return result;
}

function isDatabaseFull(error: unknown): boolean {
  return error instanceof Error && (error.message.includes('disk is full') || isDatabaseFull(error.cause));
}

/**
 * Verifies `archive`, then merges it in one transaction. A failure changes nothing.
 * Files are installed before the commit, so a crash can leave an unreferenced file but never a record without one.
 */
export function mergeArchive(
  context: ServiceContext,
  archive: OpenArchive,
  options: MergeOptions,
  task: ArchiveTask,
): Promise<MergeResult> {
  const { database, platform } = context;

  async function verifyAndMerge(stagingUri: string): Promise<MergeResult> {
    await assertFreeSpace(platform, archive.source.byteSize);
    const stagingArea = new StagingArea(platform.files, stagingUri);
    const verified = await verifyArchive(context, archive, stagingArea, task);

    try {
      await stagingArea.installFiles(task);

      return await database.runTransaction(async (transaction) => {
        const result = await mergeChunks(transaction, archive, verified, options, task);
        await stagingArea.visitBatches((batch) => insertFileChecksums(transaction, batch));
        await refreshInvoiceBalances(transaction);
        await updateRoleAfterMerging(transaction, archive.header);
        await options.beforeCommit?.(transaction, result);

        return result;
      });
    } catch (error) {
      await stagingArea.uninstallFiles().catch(() => undefined);

      if (isDatabaseFull(error)) throwStorageFull(error);
      throw error;
    }
  }

  return mergeMutex.runExclusive(() => runInTemporaryDirectory(platform, verifyAndMerge));
}
