import { and, asc, desc, eq, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { getRecord, isNotDeleted } from '@/db/records';
import { invoices, type Payment, payments } from '@/db/schema/invoice-tables';
import { getDepositDueCents, getInvoiceStatus, type InvoiceStatus } from '@/domain/invoice';

import { getIssuedNumbers } from './invoice-number-repository';
import { getJobSummary, type JobSummary } from './job-summary-repository';

export interface InvoiceSummary {
  id: string;
  /** The earliest number issued. */
  number: string;
  /** The different numbers that other devices issued for this invoice. */
  otherNumbers: string[];
  issuedAt: number;
  job: JobSummary;
  payments: Payment[];
  status: InvoiceStatus;
  totalCents: number;
  paidCents: number;
  /** Negative after an overpayment. */
  balanceCents: number;
  depositCents: number;
  depositDueCents: number;
}

/** Chronological, with a refund after a simultaneous payment. */
export const PAYMENT_ORDER: readonly SQL[] = [
  asc(payments.paidOn),
  asc(payments.createdAt),
  desc(payments.cents),
  asc(payments.id),
];

export async function getInvoice(database: Database, invoiceId: string): Promise<InvoiceSummary> {
  const invoice = await getRecord(database, invoices, invoiceId);
  const job = await getJobSummary(database, invoice.jobId);
  const numbersByInvoiceId = await getIssuedNumbers(database, [invoiceId]);
  const paymentRows = await database.orm
    .select()
    .from(payments)
    .where(and(eq(payments.invoiceId, invoiceId), isNotDeleted(payments)))
    .orderBy(...PAYMENT_ORDER);

  // Sync can deliver an invoice one archive before its number.
  const issuedNumbers = numbersByInvoiceId.get(invoiceId) ?? [];
  const [number = '', ...otherNumbers] = new Set(issuedNumbers.map((issued) => issued.number));

  return {
    id: invoiceId,
    number,
    otherNumbers,
    issuedAt: issuedNumbers[0]?.issuedAt ?? invoice.createdAt,
    job,
    payments: paymentRows,
    status: getInvoiceStatus(job.totals.totalCents, job.paidCents),
    totalCents: job.totals.totalCents,
    paidCents: job.paidCents,
    balanceCents: job.balanceCents,
    depositCents: invoice.depositCents,
    depositDueCents: getDepositDueCents(invoice.depositCents, job),
  };
}
