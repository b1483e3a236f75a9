import { Mutex } from 'async-mutex';

import type { DirectoryFile, OpenDirectory } from '@/platform/directories';
import type { ArchiveHeader } from '@/schemas/archive-manifest';
import { hasArchiveErrorCode } from '@/services/archive/archive-error';
import { type ArchiveTaskOptions, createArchiveTask } from '@/services/archive/archive-task';
import type { MergeResult } from '@/services/archive/merge-archive';
import type { ServiceContext } from '@/services/service-context';

import { pullArchives } from './pull-archives';
import { pushChanges } from './push-changes';
import { reconcileSyncState } from './sync-state';
import { getSyncStatus, type SyncProblem, type SyncStatus, updateSyncStatus } from './sync-status';

export interface SyncOptions extends Pick<ArchiveTaskOptions, 'isCancelled'> {
  /** True when the user asked for this sync. */
  isManual?: boolean;
  /** Called after each merge that changed a record. */
  onRecordsMerged?(): void;
}

const CLOCK_TOLERANCE_MS = 10 * 60_000;

const syncMutex = new Mutex();

async function listDirectory(
  { platform }: ServiceContext,
  reference: string,
): Promise<{ directory: OpenDirectory; directoryFiles: DirectoryFile[] } | null> {
  try {
    const directory = await platform.directories.openDirectory(reference);
    return { directory, directoryFiles: await directory.listFiles() };
  } catch {
    return null;
  }
}

function getFailureProblem(error: unknown): SyncProblem {
  return hasArchiveErrorCode(error, 'storageFull') ? 'storageFull' : 'failed';
}

async function syncDirectory(context: ServiceContext, options: SyncOptions): Promise<void> {
  const { database, platform } = context;

  const pickedDirectory = (await getSyncStatus(database)).directory;
  if (!pickedDirectory) return;

  const listing = await listDirectory(context, pickedDirectory.reference);
  if (!listing)
    return updateSyncStatus(database, pickedDirectory.reference, { problem: 'directoryUnavailable' });

  const task = createArchiveTask(platform.clock, options);
  const status: Partial<SyncStatus> = {
    directory: { ...pickedDirectory, reference: listing.directory.reference },
  };

  function onMerged(header: ArchiveHeader, { writtenCount }: MergeResult): void {
    if (writtenCount === 0) return;

    const aheadMs = header.createdAt - database.getNow();
    status.clockAheadMs = Math.max(status.clockAheadMs ?? 0, aheadMs > CLOCK_TOLERANCE_MS ? aheadMs : 0);
    options.onRecordsMerged?.();
  }

  try {
    const state = await reconcileSyncState(database, listing.directoryFiles, options.isManual ?? false);
    // Pulling first identifies the records that the directory already holds.
    const pullProblem = await pullArchives(context, {
      ...listing,
      generation: state.generation,
      task,
      onMerged,
    });
    await pushChanges(context, listing.directory, state, task);

    status.problem = pullProblem ?? (state.missingSince === null ? null : 'waitingForFiles');
    if (status.problem === null) status.lastSuccessAt = database.getNow();
  } catch (error) {
    if (!hasArchiveErrorCode(error, 'cancelled')) status.problem = getFailureProblem(error);
  }

  await updateSyncStatus(database, pickedDirectory.reference, status);
}

/**
 * Exchanges changes with the sync directory, if there is one, and stores the outcome in the sync status.
 * Rejects only when the status cannot be read or stored.
 */
export function runSync(context: ServiceContext, options: SyncOptions = {}): Promise<void> {
  return syncMutex.runExclusive(() => syncDirectory(context, options));
}
