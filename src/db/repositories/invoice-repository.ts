import { and, asc, desc, inArray, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { isNotDeleted } from '@/db/records';
import { invoices, type Payment, payments } from '@/db/schema/invoice-tables';
import { jobs } from '@/db/schema/job-tables';
import { RecordNotFoundError } from '@/domain/errors';
import { getDepositDueCents, getInvoiceStatus, type InvoiceStatus } from '@/domain/invoice';
import { groupByKey } from '@/utils/collections';

import { getIssuedNumbers } from './invoice-number-repository';
import { type JobSummary, listJobSummaries } from './job-summary-repository';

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

/** Loads the invoices in the order of `invoiceIds`, in a constant number of statements. */
export async function listInvoiceSummaries(
  database: Database,
  invoiceIds: string[],
): Promise<InvoiceSummary[]> {
  const invoiceRows = await database.orm.select().from(invoices).where(inArray(invoices.id, invoiceIds));
  const jobIds = invoiceRows.map((invoice) => invoice.jobId);
  const jobSummaries = await listJobSummaries(database, { condition: inArray(jobs.id, jobIds) });
  const numbersByInvoiceId = await getIssuedNumbers(database, invoiceIds);
  const paymentRows = await database.orm
    .select()
    .from(payments)
    .where(and(inArray(payments.invoiceId, invoiceIds), isNotDeleted(payments)))
    .orderBy(...PAYMENT_ORDER);

  const invoicesById = new Map(invoiceRows.map((invoice) => [invoice.id, invoice]));
  const jobsByInvoiceId = new Map(jobSummaries.map((job) => [job.invoiceId, job]));
  const paymentsByInvoiceId = groupByKey(paymentRows, (payment) => payment.invoiceId);

  return invoiceIds.map((id) => {
    const invoice = invoicesById.get(id);
    const job = jobsByInvoiceId.get(id);
    if (!invoice || !job) throw new RecordNotFoundError('invoices', id);

    // Sync can deliver an invoice one archive before its number.
    const issuedNumbers = numbersByInvoiceId.get(id) ?? [];
    const [number = '', ...otherNumbers] = new Set(issuedNumbers.map((issued) => issued.number));

    return {
      id,
      number,
      otherNumbers,
      issuedAt: issuedNumbers[0]?.issuedAt ?? invoice.createdAt,
      job,
      payments: paymentsByInvoiceId.get(id) ?? [],
      status: getInvoiceStatus(job.totals.totalCents, job.paidCents),
      totalCents: job.totals.totalCents,
      paidCents: job.paidCents,
      balanceCents: job.balanceCents,
      depositCents: invoice.depositCents,
      depositDueCents: getDepositDueCents(invoice.depositCents, job),
    };
  });
}

export async function getInvoice(database: Database, invoiceId: string): Promise<InvoiceSummary> {
  const [invoice] = await listInvoiceSummaries(database, [invoiceId]);
  if (!invoice) throw new RecordNotFoundError('invoices', invoiceId);

  return invoice;
}
