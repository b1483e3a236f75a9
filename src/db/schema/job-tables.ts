import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { JOB_STATUSES } from '@/domain/job';

import { syncedColumns } from './columns';
import { customers, vehicles } from './customer-tables';
import { lineColumns } from './line-columns';
import { quotes } from './quote-tables';

export const jobs = sqliteTable(
  'jobs',
  {
    ...syncedColumns,
    quoteId: text().references(() => quotes.id),
    customerId: text()
      .notNull()
      .references(() => customers.id),
    vehicleId: text()
      .notNull()
      .references(() => vehicles.id),
    startAt: integer().notNull(),
    endAt: integer().notNull(),
    address: text().notNull(),
    notes: text().notNull(),
    taxRateMilliPercent: integer().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('jobs_start').on(table.startAt),
    index('jobs_customer').on(table.customerId, table.startAt),
    index('jobs_vehicle').on(table.vehicleId, table.startAt),
    index('jobs_quote').on(table.quoteId),
  ],
);

/** One row for each status that a job has reached, so that a stale edit cannot undo a completion. */
export const jobEvents = sqliteTable(
  'job_events',
  {
    ...syncedColumns,
    jobId: text()
      .notNull()
      .references(() => jobs.id),
    status: text({ enum: JOB_STATUSES }).notNull(),
    occurredAt: integer().notNull(),
  },
  (table) => [index('job_events_job').on(table.jobId, table.status, table.deletedAt)],
);

/** Device-local index of the jobs whose status is `inProgress`. Triggers on `job_events` maintain it. */
export const jobsInProgress = sqliteTable('jobs_in_progress', {
  jobId: text().primaryKey(),
});

export const jobLines = sqliteTable(
  'job_lines',
  {
    ...syncedColumns,
    jobId: text()
      .notNull()
      .references(() => jobs.id),
    ...lineColumns,
  },
  (table) => [index('job_lines_job').on(table.jobId)],
);

export type Job = typeof jobs.$inferSelect;
export type JobEvent = typeof jobEvents.$inferSelect;
export type JobLine = typeof jobLines.$inferSelect;
