import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { REPORT_PHASES } from '@/domain/report';

import { syncedColumns } from './columns';
import { jobs } from './job-tables';
import { reports } from './report-tables';

/** One signed phase. `id` is the SHA-256 of `content`, in hex. Triggers refuse updates and deletes. */
export const reportSnapshots = sqliteTable(
  'report_snapshots',
  {
    ...syncedColumns,
    reportId: text()
      .notNull()
      .references(() => reports.id),
    jobId: text()
      .notNull()
      .references(() => jobs.id),
    phase: text({ enum: REPORT_PHASES }).notNull(),
    /** The canonical JSON that was hashed. */
    content: text().notNull(),
    code: text().notNull(),
    /** Set on a hand-back: the `id` of the check-in that it continues. */
    checkInDigest: text(),
    /** Set on a check-in: the `YYYY-MM` in which it counts toward the free allowance. */
    countedMonth: text(),
    signedAt: integer().notNull(),
  },
  (table) => [
    index('report_snapshots_report').on(table.reportId),
    index('report_snapshots_job').on(table.jobId),
    index('report_snapshots_code').on(table.code),
    index('report_snapshots_counted_month').on(table.countedMonth, table.jobId),
  ],
);

/** Triggers refuse updates and deletes. */
export const addenda = sqliteTable(
  'addenda',
  {
    ...syncedColumns,
    reportId: text()
      .notNull()
      .references(() => reports.id),
    text: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('addenda_report').on(table.reportId)],
);

export type ReportSnapshot = typeof reportSnapshots.$inferSelect;
export type Addendum = typeof addenda.$inferSelect;
