import type { Database } from '@/db/database';
import { type SyncFile, syncFiles } from '@/db/schema/sync-tables';

export function listSyncFiles(database: Database): Promise<SyncFile[]> {
  return database.orm.select().from(syncFiles);
}

export async function saveSyncFile(database: Database, file: SyncFile): Promise<void> {
  await database.orm.insert(syncFiles).values(file).onConflictDoUpdate({ target: syncFiles.fileId, set: file });
}

export async function deleteSyncFiles(database: Database): Promise<void> {
  await database.orm.delete(syncFiles);
}
