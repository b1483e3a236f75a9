import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

/** Device-local: the latest change to each synced record, in commit order. Triggers maintain it. */
export const recordChanges = sqliteTable(
  'record_changes',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    tableName: text().notNull(),
    recordId: text().notNull(),
    /** The timestamp of the record's revision. */
    changedAt: integer().notNull(),
    /** Where a merged record came from, so that it is not sent back there. Null for a local write. */
    source: text(),
  },
  (table) => [
    uniqueIndex('record_changes_record').on(table.recordId, table.tableName),
    index('record_changes_table').on(table.tableName, table.sequence),
    index('record_changes_local')
      .on(table.sequence, table.changedAt)
      .where(sql`source is null`),
  ],
);

/** Device-local: what this device knows about each file in the sync directory. */
export const syncFiles = sqliteTable('sync_files', {
  fileId: text().primaryKey(),
  /**
   * `queued` waits for its predecessor, `partial` has records that wait for a parent record,
   * `merged` includes this device's own archives, and `foreign` is not a sync archive.
   */
  state: text({ enum: ['queued', 'partial', 'merged', 'foreign'] }).notNull(),
  streamId: text().notNull(),
  sequence: integer().notNull(),
  firstSeenAt: integer().notNull(),
});

export type SyncFile = typeof syncFiles.$inferSelect;
