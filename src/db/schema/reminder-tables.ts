import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from './columns';
import { customers } from './customer-tables';

/** Kept apart from the customer, so that texting on one device cannot overwrite an edit on another. */
export const reminderTexts = sqliteTable(
  'reminder_texts',
  {
    ...syncedColumns,
    customerId: text()
      .notNull()
      .references(() => customers.id),
    textedAt: integer().notNull(),
  },
  (table) => [index('reminder_texts_customer').on(table.customerId)],
);
