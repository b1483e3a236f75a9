import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { fileChecksums, files, type StoredFile } from '@/db/schema/file-tables';

export type FileChecksum = typeof fileChecksums.$inferSelect;

export function listFilesWithoutChecksum(
  database: Database,
  fileIds: readonly string[],
): Promise<Pick<StoredFile, 'id' | 'path'>[]> {
  return database.orm
    .select({ id: files.id, path: files.path })
    .from(files)
    .leftJoin(fileChecksums, eq(fileChecksums.fileId, files.id))
    .where(and(inArray(files.id, fileIds), isNull(fileChecksums.fileId)));
}

/** Returns the cached CRC-32 values by file ID. */
export async function getFileChecksums(
  database: Database,
  fileIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await database.orm.select().from(fileChecksums).where(inArray(fileChecksums.fileId, fileIds));

  return new Map(rows.map((row) => [row.fileId, row.crc32]));
}

export async function insertFileChecksums(database: Database, checksums: FileChecksum[]): Promise<void> {
  if (checksums.length > 0) await database.orm.insert(fileChecksums).values(checksums).onConflictDoNothing();
}
