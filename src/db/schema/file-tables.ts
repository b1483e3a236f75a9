import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from './columns';

/** One row for each photo, thumbnail, signature and logo. A file's content never changes. */
export const files = sqliteTable('files', {
  ...syncedColumns,
  /** Relative to the document directory. */
  path: text().notNull(),
  byteSize: integer().notNull(),
  sha256: text('sha256').notNull(),
});

/** Device-local cache, so that a backup does not compute each file's CRC-32 again. */
export const fileChecksums = sqliteTable('file_checksums', {
  fileId: text().primaryKey(),
  crc32: integer('crc32').notNull(),
});

export type StoredFile = typeof files.$inferSelect;
