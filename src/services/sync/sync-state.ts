import { z } from 'zod';

import type { Database } from '@/db/database';
import { type LocalValue, readLocalValue, writeLocalValue } from '@/db/repositories/local-state-repository';
import { deleteSyncFiles, listSyncFiles } from '@/db/repositories/sync-file-repository';
import type { DirectoryFile } from '@/platform/directories';

/** How long a cloud app may take to deliver a file before sync continues without it. */
const DELIVERY_TIMEOUT_MS = 3_600_000;

const syncStateSchema = z.object({
  /**
   * Names this device's knowledge of the directory, and is the source of the records merged from there.
   * A new generation assumes that the directory holds nothing.
   */
  generation: z.string(),
  /** Selects the changes that are not yet in the directory. */
  cursor: z.record(z.string(), z.number()),
  /** Since when a known archive has been absent from the directory. */
  missingSince: z.number().nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

const SYNC_STATE: LocalValue<SyncState | null> = {
  key: 'syncState',
  schema: syncStateSchema.nullable(),
  defaultValue: null,
};

export function hasDeliveryTimedOut(waitingSince: number, now: number): boolean {
  // The absolute value ends the wait when the clock was set back, too.
  return Math.abs(now - waitingSince) >= DELIVERY_TIMEOUT_MS;
}

export function createShortId(database: Database): string {
  return database.createId().slice(-8);
}

/** Returns the ID of the stream of archives that this device writes during `generation`. */
export function getStreamId(database: Database, generation: string): string {
  return `${database.deviceId}-${generation}`;
}

export function saveSyncState(database: Database, state: SyncState): Promise<void> {
  return writeLocalValue(database, SYNC_STATE, state);
}

function startGeneration(database: Database): Promise<SyncState> {
  return database.runTransaction(async (transaction) => {
    const state = { generation: createShortId(transaction), cursor: {}, missingSince: null };
    await deleteSyncFiles(transaction);
    await saveSyncState(transaction, state);

    return state;
  });
}

/**
 * Returns the state to sync with. When archives have left the directory, a new generation writes whatever it
 * lacks again. A cloud app can list too few files for a while, so an automatic sync first waits for them.
 */
export async function reconcileSyncState(
  database: Database,
  directoryFiles: readonly DirectoryFile[],
  isManual: boolean,
): Promise<SyncState> {
  const state = await readLocalValue(database, SYNC_STATE);
  if (!state) return startGeneration(database);

  const now = database.getNow();
  const listedIds = new Set(directoryFiles.map((file) => file.id));
  const knownFiles = await listSyncFiles(database);
  const isArchiveMissing = knownFiles.some((file) => file.state !== 'foreign' && !listedIds.has(file.fileId));
  const missingSince = isArchiveMissing ? (state.missingSince ?? now) : null;

  if (missingSince !== null && (isManual || hasDeliveryTimedOut(missingSince, now))) {
    return startGeneration(database);
  }

  if (missingSince !== state.missingSince) await saveSyncState(database, { ...state, missingSince });
  return { ...state, missingSince };
}
