import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from './columns';

/** One row for each setting that the user has changed. `id` is the setting's name; `value` is JSON. */
export const settings = sqliteTable('settings', {
  ...syncedColumns,
  value: text().notNull(),
});

/** Device-local values, which enter neither backup nor sync. `value` is JSON. */
export const localState = sqliteTable('local_state', {
  key: text().primaryKey(),
  value: text().notNull(),
});
