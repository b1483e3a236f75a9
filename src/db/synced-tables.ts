import type { SyncedTableName } from '@/schemas/archive-records';

import type { SyncedTable } from './records';
import { addOns, packages } from './schema/catalog-tables';
import { customers, vehicles } from './schema/customer-tables';
import { addenda, reportSnapshots } from './schema/evidence-tables';
import { files } from './schema/file-tables';
import { invoiceNumbers, invoices, payments } from './schema/invoice-tables';
import { jobEvents, jobLines, jobs } from './schema/job-tables';
import { quoteLines, quotes } from './schema/quote-tables';
import { reminderTexts } from './schema/reminder-tables';
import { damageMarks, photos, reports } from './schema/report-tables';
import { settings } from './schema/settings-tables';

/** Every table that enters backup and sync. A table comes after each table that it references. */
export const SYNCED_TABLES: Record<SyncedTableName, SyncedTable> = {
  packages,
  add_ons: addOns,
  customers,
  vehicles,
  reminder_texts: reminderTexts,
  files,
  settings,
  quotes,
  quote_lines: quoteLines,
  jobs,
  job_lines: jobLines,
  job_events: jobEvents,
  invoices,
  invoice_numbers: invoiceNumbers,
  payments,
  reports,
  photos,
  damage_marks: damageMarks,
  report_snapshots: reportSnapshots,
  addenda,
};

export const SYNCED_TABLE_NAMES = Object.keys(SYNCED_TABLES) as SyncedTableName[];
