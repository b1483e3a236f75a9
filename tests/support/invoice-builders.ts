import type { Database } from '@/db/database';
import { createInvoice } from '@/services/invoices/create-invoice';
import { recordPayment } from '@/services/payments/record-payment';

import { insertTestJob } from './builders';

/** Invoices `jobId`, or a new $195 job that takes `jobOverrides`, such as `totalCents`. */
export async function insertTestInvoice(database: Database, { jobId, ...jobOverrides } = {}) {
  return createInvoice(database, jobId ?? (await insertTestJob(database, jobOverrides)).id);
}

/** Records `cents` in cash today; negative `cents` is a refund. */
export function insertTestPayment(database: Database, invoiceId: string, cents: number, overrides = {}) {
  return recordPayment(database, { invoiceId, cents, method: 'cash', ...overrides });
}
