import { listSyncFiles, saveSyncFile } from '@/db/repositories/sync-file-repository';
import type { SyncFile } from '@/db/schema/sync-tables';
import type { DirectoryFile, OpenDirectory } from '@/platform/directories';
import type { ArchiveHeader } from '@/schemas/archive-manifest';
import { hasArchiveErrorCode } from '@/services/archive/archive-error';
import { MAX_ENTRY_BYTES } from '@/services/archive/archive-layout';
import { assertFreeSpace, runInTemporaryDirectory } from '@/services/archive/archive-storage';
import type { ArchiveTask } from '@/services/archive/archive-task';
import { mergeArchive, type MergeResult } from '@/services/archive/merge-archive';
import { type OpenArchive, openArchive } from '@/services/archive/open-archive';
import type { ServiceContext } from '@/services/service-context';
import { awaitWithTimeout } from '@/utils/timeout';

import { SYNC_ARCHIVE_LIMITS, SYNC_FILE_PREFIX } from './push-changes';
import { getStreamId, hasDeliveryTimedOut } from './sync-state';
import type { SyncProblem } from './sync-status';

interface PullRequest {
  directory: OpenDirectory;
  directoryFiles: readonly DirectoryFile[];
  generation: string;
  task: ArchiveTask;
  onMerged(header: ArchiveHeader, result: MergeResult): void;
}

interface Pull extends PullRequest, ServiceContext {
  knownFiles: Map<string, SyncFile>;
  /** The `getArchiveKey` of each archive that is merged, in full or in part. */
  mergedKeys: Set<string>;
}

const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;
// An archive can exceed its limit by one chunk and that chunk's last file.
const MAX_SYNC_FILE_BYTES = SYNC_ARCHIVE_LIMITS.maxBytes + 2 * MAX_ENTRY_BYTES;
const PROBLEMS_BY_PRIORITY: readonly SyncProblem[] = ['newerVersion', 'unreadableFile', 'waitingForFiles'];

function getArchiveKey(streamId: string, sequence: number): string {
  return `${streamId}/${sequence}`;
}

/** An archive follows its predecessor, unless that one is so late that it counts as lost. */
function isNextInStream({ database, mergedKeys }: Pull, file: SyncFile): boolean {
  return (
    file.sequence === 1 ||
    mergedKeys.has(getArchiveKey(file.streamId, file.sequence - 1)) ||
    hasDeliveryTimedOut(file.firstSeenAt, database.getNow())
  );
}

function needsReading(pull: Pull, fileId: string): boolean {
  const file = pull.knownFiles.get(fileId);

  return !file || file.state === 'partial' || (file.state === 'queued' && isNextInStream(pull, file));
}

function indexFile({ knownFiles, mergedKeys }: Pull, file: SyncFile): void {
  knownFiles.set(file.fileId, file);
  if (file.state !== 'queued') mergedKeys.add(getArchiveKey(file.streamId, file.sequence));
}

async function storeFileState(pull: Pull, file: SyncFile): Promise<void> {
  await saveSyncFile(pull.database, file);
  indexFile(pull, file);
}

function markFileForeign(pull: Pull, fileId: string): Promise<void> {
  return storeFileState(pull, {
    fileId,
    state: 'foreign',
    streamId: '',
    sequence: 0,
    firstSeenAt: pull.database.getNow(),
  });
}

async function mergeOrQueue(pull: Pull, fileId: string, archive: OpenArchive): Promise<void> {
  const { kind, streamId, sequence } = archive.header;
  if (kind !== 'sync') return markFileForeign(pull, fileId);

  const firstSeenAt = pull.knownFiles.get(fileId)?.firstSeenAt ?? pull.database.getNow();
  const file: SyncFile = { fileId, state: 'queued', streamId, sequence, firstSeenAt };
  if (!isNextInStream(pull, file)) return storeFileState(pull, file);

  const result = await mergeArchive(
    pull,
    archive,
    { source: pull.generation, marksEqualRecords: true },
    pull.task,
  );
  pull.onMerged(archive.header, result);

  // After a crash here the archive is merged again, which changes nothing.
  await storeFileState(pull, { ...file, state: result.waitingCount > 0 ? 'partial' : 'merged' });
}

async function readFile(pull: Pull, fileId: string): Promise<void> {
  const { platform, directory, task } = pull;

  const byteSize = (await directory.getByteSize(fileId)) ?? 0;
  if (byteSize > MAX_SYNC_FILE_BYTES) return markFileForeign(pull, fileId);
  await assertFreeSpace(platform, byteSize);

  await runInTemporaryDirectory(platform, async (temporaryUri) => {
    const uri = `${temporaryUri}/archive.zip`;
    await awaitWithTimeout(directory.copyFileOut(fileId, uri), DOWNLOAD_TIMEOUT_MS, 'copyFileOut');

    const archive = await openArchive(platform, uri, null, task);
    await mergeOrQueue(pull, fileId, archive).finally(archive.close);
  });
}

/** Returns what the failure to read `file` means to the user, or rethrows an error that ends the sync. */
async function handleReadError(pull: Pull, file: DirectoryFile, error: unknown): Promise<SyncProblem | null> {
  if (hasArchiveErrorCode(error, 'cancelled', 'storageFull')) throw error;
  if (hasArchiveErrorCode(error, 'newerVersion')) return 'newerVersion';

  if (file.name === null && hasArchiveErrorCode(error, 'foreign', 'passwordRequired')) {
    await markFileForeign(pull, file.id);
    return null;
  }

  // This stream's finished files are all known, so this one is from an interrupted push, which is repeated.
  const ownPrefix = SYNC_FILE_PREFIX + getStreamId(pull.database, pull.generation);
  if (file.name?.startsWith(ownPrefix) && hasArchiveErrorCode(error, 'truncated')) {
    await pull.directory.deleteFile(file.id);
    return null;
  }

  return 'unreadableFile';
}

/** Merges the archives in the directory that are new to this device. Returns what kept one from merging, or null. */
export async function pullArchives(
  context: ServiceContext,
  request: PullRequest,
): Promise<SyncProblem | null> {
  let hasProgress = true;
  const knownFiles = new Map<string, SyncFile>();
  const pull: Pull = {
    ...context,
    ...request,
    knownFiles,
    mergedKeys: new Set(),
    onMerged(header, result) {
      if (result.writtenCount > 0) hasProgress = true;
      request.onMerged(header, result);
    },
  };
  for (const file of await listSyncFiles(context.database)) indexFile(pull, file);

  // Name order is stream order, where the provider reports names.
  const files = request.directoryFiles
    .filter(({ name }) => name === null || (name.startsWith(SYNC_FILE_PREFIX) && name.includes('.zip')))
    .sort((left, right) => ((left.name ?? '') < (right.name ?? '') ? -1 : 1));
  const problemsByFileId = new Map<string, SyncProblem | null>();

  // Each merge can release an archive or a record that was waiting for it.
  while (hasProgress) {
    hasProgress = false;

    for (const file of files) {
      if (problemsByFileId.has(file.id) || !needsReading(pull, file.id)) continue;
      await request.task.yieldIfDue();

      const previousState = knownFiles.get(file.id)?.state;
      try {
        await readFile(pull, file.id);
      } catch (error) {
        problemsByFileId.set(file.id, await handleReadError(pull, file, error));
      }
      if (knownFiles.get(file.id)?.state !== previousState) hasProgress = true;
    }
  }

  const problems = new Set(problemsByFileId.values());
  if ([...knownFiles.values()].some(({ state }) => state === 'queued' || state === 'partial')) {
    problems.add('waitingForFiles');
  }

  return PROBLEMS_BY_PRIORITY.find((problem) => problems.has(problem)) ?? null;
}
