import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { QUOTE_STATUSES } from '@/domain/quote';

import { syncedColumns } from './columns';
import { customers, vehicles } from './customer-tables';
import { files } from './file-tables';
import { lineColumns } from './line-columns';

/** SQLite uses the `quotes_open_first` index only for this exact expression. */
export const IS_QUOTE_OPEN = sql`(status <> 'booked' and status <> 'declined')`;

export const quotes = sqliteTable(
  'quotes',
  {
    ...syncedColumns,
    customerId: text()
      .notNull()
      .references(() => customers.id),
    vehicleId: text()
      .notNull()
      .references(() => vehicles.id),
    status: text({ enum: QUOTE_STATUSES }).notNull(),
    taxRateMilliPercent: integer().notNull(),
    durationMinutes: integer().notNull(),
    approvalSignatureFileId: text().references(() => files.id),
    approvedAt: integer(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('quotes_customer').on(table.customerId),
    index('quotes_vehicle').on(table.vehicleId),
    index('quotes_open_first').on(IS_QUOTE_OPEN, table.createdAt, table.id),
  ],
);

export const quoteLines = sqliteTable(
  'quote_lines',
  {
    ...syncedColumns,
    quoteId: text()
      .notNull()
      .references(() => quotes.id),
    ...lineColumns,
  },
  (table) => [index('quote_lines_quote').on(table.quoteId)],
);

export type Quote = typeof quotes.$inferSelect;
export type QuoteLine = typeof quoteLines.$inferSelect;
