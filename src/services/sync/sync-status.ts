import { z } from 'zod';

import type { Database } from '@/db/database';
import { type LocalValue, readLocalValue, writeLocalValue } from '@/db/repositories/local-state-repository';
import type { PickedDirectory } from '@/platform/directories';

const syncStatusSchema = z.object({
  /** Null while sync is off. */
  directory: z.object({ reference: z.string(), name: z.string().nullable() }).nullable(),
  lastSuccessAt: z.number().nullable(),
  problem: z
    .enum([
      'directoryUnavailable',
      'storageFull',
      'newerVersion',
      'unreadableFile',
      'waitingForFiles',
      'failed',
    ])
    .nullable(),
  /** How far another device's clock was ahead of this one's at the last merge; 0 within the tolerance. */
  clockAheadMs: z.number(),
});

export type SyncStatus = z.infer<typeof syncStatusSchema>;
export type SyncProblem = NonNullable<SyncStatus['problem']>;

const SYNC_STATUS: LocalValue<SyncStatus> = {
  key: 'syncStatus',
  schema: syncStatusSchema,
  defaultValue: { directory: null, lastSuccessAt: null, problem: null, clockAheadMs: 0 },
};

export function getSyncStatus(database: Database): Promise<SyncStatus> {
  return readLocalValue(database, SYNC_STATUS);
}

/** Turns sync on with `directory`, or off with null. The files in a previous directory stay there. */
export function setSyncDirectory(database: Database, directory: PickedDirectory | null): Promise<void> {
  return writeLocalValue(database, SYNC_STATUS, { ...SYNC_STATUS.defaultValue, directory });
}

/** Applies `changes`, unless the user has left the directory `reference` in the meantime. */
export function updateSyncStatus(
  database: Database,
  reference: string,
  changes: Partial<SyncStatus>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const status = await getSyncStatus(transaction);
    if (status.directory?.reference !== reference) return;

    await writeLocalValue(transaction, SYNC_STATUS, { ...status, ...changes });
  });
}
