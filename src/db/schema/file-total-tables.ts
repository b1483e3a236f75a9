import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** Device-local, with one row: the size of all files that are not deleted. Triggers on `files` maintain it. */
export const fileTotals = sqliteTable('file_totals', {
  byteSize: integer().notNull(),
});
