import { eq, max } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { type SyncFile, syncFiles } from '@/db/schema/sync-tables';

export function listSyncFiles(database: Database): Promise<SyncFile[]> {
  return database.orm.select().from(syncFiles);
}

/** Returns 0 when the stream has no archive. */
export async function getLastArchiveSequence(database: Database, streamId: string): Promise<number> {
  const [row] = await database.orm
    .select({ sequence: max(syncFiles.sequence) })
    .from(syncFiles)
    .where(eq(syncFiles.streamId, streamId));

  return row?.sequence ?? 0;
}

export async function saveSyncFile(database: Database, file: SyncFile): Promise<void> {
  await database.orm
    .insert(syncFiles)
    .values(file)
    .onConflictDoUpdate({ target: syncFiles.fileId, set: file });
}

export async function deleteSyncFiles(database: Database): Promise<void> {
  await database.orm.delete(syncFiles);
}
