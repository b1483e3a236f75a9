import { integer, text } from 'drizzle-orm/sqlite-core';

/** The columns of every record that enters backup and sync. All `*At` columns are UTC milliseconds. */
export const syncedColumns = {
  id: text().primaryKey(),
  revision: text().notNull(),
  deletedAt: integer(),
};
