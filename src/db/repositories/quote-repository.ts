import { and, desc, eq, inArray, notInArray, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import {
  deleteRecordsWhere,
  getRecord,
  insertRecord,
  isNotDeleted,
  type Page,
  updateRecord,
} from '@/db/records';
import { type Customer, customers, type Vehicle, vehicles } from '@/db/schema/customer-tables';
import { jobs } from '@/db/schema/job-tables';
import { IS_QUOTE_OPEN, type Quote, type QuoteLine, quoteLines, quotes } from '@/db/schema/quote-tables';
import { RecordNotFoundError } from '@/domain/errors';
import { calculateTotals, type Totals } from '@/domain/pricing';
import { getEffectiveQuoteStatus, isQuoteApproved, type QuoteStatus } from '@/domain/quote';
import type { EditedLine } from '@/domain/service-selection';
import { groupByKey } from '@/utils/collections';

import { IS_JOB_VISIBLE } from './job-summary-repository';

export interface QuoteSummary extends Quote {
  customer: Customer;
  vehicle: Vehicle;
  lines: QuoteLine[];
  totals: Totals;
  /** The latest job booked from the quote, or null. */
  jobId: string | null;
}

/** Loads the matching quotes, open ones first and then newest first, in three statements. */
async function listQuoteSummaries(
  { orm }: Database,
  condition: SQL | undefined,
  page?: Page,
): Promise<QuoteSummary[]> {
  const quoteQuery = orm
    .select({ quote: quotes, customer: customers, vehicle: vehicles })
    .from(quotes)
    .innerJoin(customers, eq(customers.id, quotes.customerId))
    .innerJoin(vehicles, eq(vehicles.id, quotes.vehicleId))
    .where(condition)
    .orderBy(desc(IS_QUOTE_OPEN), desc(quotes.createdAt), desc(quotes.id));
  const rows = await (page ? quoteQuery.limit(page.limit).offset(page.offset) : quoteQuery);
  const quoteIds = rows.map((row) => row.quote.id);

  const lineRows = await orm
    .select()
    .from(quoteLines)
    .where(and(inArray(quoteLines.quoteId, quoteIds), isNotDeleted(quoteLines)))
    .orderBy(quoteLines.position, quoteLines.id);
  const jobRows = await orm
    .select({ id: jobs.id, quoteId: jobs.quoteId })
    .from(jobs)
    .where(and(inArray(jobs.quoteId, quoteIds), IS_JOB_VISIBLE))
    .orderBy(jobs.createdAt);

  const linesByQuoteId = groupByKey(lineRows, (line) => line.quoteId);
  const jobIdsByQuoteId = new Map(jobRows.map((job) => [job.quoteId, job.id]));

  return rows.map(({ quote, customer, vehicle }) => {
    const lines = linesByQuoteId.get(quote.id) ?? [];
    const totals = calculateTotals(lines, quote.taxRateMilliPercent);
    const jobId = jobIdsByQuoteId.get(quote.id) ?? null;
    const status = getEffectiveQuoteStatus(quote.status, jobId !== null);

    return { ...quote, status, customer, vehicle, lines, totals, jobId };
  });
}

export async function getQuoteSummary(database: Database, quoteId: string): Promise<QuoteSummary> {
  const [quote] = await listQuoteSummaries(database, eq(quotes.id, quoteId));
  if (!quote) throw new RecordNotFoundError('quotes', quoteId);

  return quote;
}

export function listQuotes(database: Database, page: Page): Promise<QuoteSummary[]> {
  return listQuoteSummaries(database, isNotDeleted(quotes), page);
}

/** Returns a customer's draft, sent and approved quotes, newest first. */
export function listOpenQuotes(database: Database, customerId: string): Promise<QuoteSummary[]> {
  return listQuoteSummaries(
    database,
    and(eq(quotes.customerId, customerId), IS_QUOTE_OPEN, isNotDeleted(quotes)),
  );
}

/** `approved` and `booked` keep or stamp the approval; any other status clears it, with its signature. */
export function setQuoteStatus(database: Database, quoteId: string, status: QuoteStatus): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const quote = await getRecord(transaction, quotes, quoteId);
    const approval = isQuoteApproved(status)
      ? { approvedAt: quote.approvedAt ?? transaction.getNow() }
      : { approvedAt: null, approvalSignatureFileId: null };

    await updateRecord(transaction, quotes, quoteId, { status, ...approval });
  });
}

/** Makes `lines` the quote's lines. A line with an `id` keeps its row. */
export function replaceQuoteLines(
  database: Database,
  quoteId: string,
  lines: readonly EditedLine[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const keptIds = lines.flatMap((line) => line.id ?? []);
    const isRemoved = sql`${eq(quoteLines.quoteId, quoteId)} and ${notInArray(quoteLines.id, keptIds)}`;
    await deleteRecordsWhere(transaction, quoteLines, isRemoved);

    for (const [position, { id, kind, label, cents, catalogItemId }] of lines.entries()) {
      const fields = { quoteId, kind, label, cents, catalogItemId, position };

      if (id) await updateRecord(transaction, quoteLines, id, { ...fields, deletedAt: null });
      else await insertRecord(transaction, quoteLines, fields);
    }
  });
}
