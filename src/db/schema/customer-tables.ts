import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { VEHICLE_SIZES } from '@/domain/vehicle';

import { syncedColumns } from './columns';

export const customers = sqliteTable(
  'customers',
  {
    ...syncedColumns,
    name: text().notNull(),
    /** Empty, or the canonical form from `parsePhone`. */
    phone: text().notNull(),
    email: text().notNull(),
    address: text().notNull(),
    notes: text().notNull(),
    returnIntervalDays: integer(),
    /** `YYYY-MM-DD`, from a customer import. */
    importedLastVisitOn: text(),
    /** Starts with the normalized name, so it is also the sort key. */
    searchText: text().notNull(),
    archivedAt: integer(),
    createdAt: integer().notNull(),
  },
  (table) => [
    // The invoice search scans this index, which is smaller than the table.
    index('customers_search_text').on(table.searchText, table.id),
    index('customers_phone').on(table.phone),
  ],
);

export const vehicles = sqliteTable(
  'vehicles',
  {
    ...syncedColumns,
    customerId: text()
      .notNull()
      .references(() => customers.id),
    year: integer(),
    make: text().notNull(),
    model: text().notNull(),
    color: text().notNull(),
    plate: text().notNull(),
    vin: text().notNull(),
    size: text({ enum: VEHICLE_SIZES }).notNull(),
    searchText: text().notNull(),
    archivedAt: integer(),
    createdAt: integer().notNull(),
  },
  (table) => [index('vehicles_customer').on(table.customerId)],
);

/** Device-local: each customer's `searchText`, then that of all their vehicles. Triggers maintain it. */
export const customerSearchTexts = sqliteTable(
  'customer_search_texts',
  { customerId: text().primaryKey(), searchText: text().notNull() },
  (table) => [index('customer_search_texts_order').on(table.searchText, table.customerId)],
);

export type Customer = typeof customers.$inferSelect;
export type Vehicle = typeof vehicles.$inferSelect;
