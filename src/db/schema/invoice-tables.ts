import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PAYMENT_METHODS } from '@/domain/invoice';

import { syncedColumns } from './columns';
import { jobs } from './job-tables';

/** An invoice shows its job's lines; its status and balance are derived from its payments. */
export const invoices = sqliteTable(
  'invoices',
  {
    ...syncedColumns,
    jobId: text()
      .notNull()
      .references(() => jobs.id),
    /** The amount requested. Money received is a payment. */
    depositCents: integer().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('invoices_job').on(table.jobId), index('invoices_created').on(table.createdAt)],
);

/** Two devices can number the same invoice while offline, so it can have several numbers. */
export const invoiceNumbers = sqliteTable(
  'invoice_numbers',
  {
    ...syncedColumns,
    invoiceId: text()
      .notNull()
      .references(() => invoices.id),
    /** Empty, or the two letters of the installation that issued the number. */
    prefix: text().notNull(),
    sequence: integer().notNull(),
    issuedAt: integer().notNull(),
  },
  (table) => [
    index('invoice_numbers_invoice').on(table.invoiceId),
    index('invoice_numbers_sequence').on(table.sequence, table.prefix),
    index('invoice_numbers_prefix').on(table.prefix),
  ],
);

export const payments = sqliteTable(
  'payments',
  {
    ...syncedColumns,
    invoiceId: text()
      .notNull()
      .references(() => invoices.id),
    /** Negative for a refund. */
    cents: integer().notNull(),
    tipCents: integer().notNull(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    isDeposit: integer({ mode: 'boolean' }).notNull(),
    /** The local day as `YYYY-MM-DD`, which no change of time zone can shift. */
    paidOn: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('payments_invoice').on(table.invoiceId), index('payments_paid_on').on(table.paidOn)],
);

/**
 * A device-local cache with one row for each invoice. Triggers mark a row `stale` on any write to the invoice,
 * its job, lines or payments, whether by a screen, sync or restore; `refreshInvoiceBalances` recomputes it.
 */
export const invoiceBalances = sqliteTable(
  'invoice_balances',
  {
    invoiceId: text().primaryKey(),
    jobId: text().notNull(),
    createdAt: integer().notNull(),
    state: text({ enum: ['stale', 'unpaid', 'paid', 'deleted'] })
      .notNull()
      .default('stale'),
    customerId: text().notNull().default(''),
    balanceCents: integer().notNull().default(0),
  },
  (table) => [
    index('invoice_balances_job').on(table.jobId),
    // Covers the list's order and its search, so neither reads the table.
    index('invoice_balances_state').on(table.state, table.createdAt, table.invoiceId, table.customerId),
  ],
);

export type InvoiceBalance = typeof invoiceBalances.$inferSelect;
export type Invoice = typeof invoices.$inferSelect;
export type Payment = typeof payments.$inferSelect;
