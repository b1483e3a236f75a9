import { and, desc, eq, gte, inArray, like, lt, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { isNotDeleted, type Page } from '@/db/records';
import { customers } from '@/db/schema/customer-tables';
import {
  type InvoiceBalance,
  invoiceBalances,
  invoiceNumbers,
  type Payment,
  payments,
} from '@/db/schema/invoice-tables';
import { jobEvents } from '@/db/schema/job-tables';
import { getInvoiceStatus } from '@/domain/invoice';
import { type InvoiceNumber, parseInvoiceNumber } from '@/domain/invoice-number';
import { getJobStatus, type JobStatus } from '@/domain/job';
import { sumCents } from '@/domain/money';
import { getSearchTerms } from '@/domain/search-text';
import { groupByKey } from '@/utils/collections';

import { refreshInvoiceBalances } from './invoice-balance-repository';
import { getIssuedNumbers } from './invoice-number-repository';
import type { InvoiceSummary } from './invoice-repository';

type ListedField = 'id' | 'number' | 'issuedAt' | 'status' | 'totalCents' | 'paidCents' | 'balanceCents';

/** The part of an `InvoiceSummary` that a row shows. A page of whole summaries is too slow for search. */
export interface InvoiceListItem extends Pick<InvoiceSummary, ListedField> {
  job: { status: JobStatus; customer: { name: string } };
  payments: Pick<Payment, 'cents'>[];
}

interface BalanceRow extends Pick<InvoiceBalance, 'invoiceId' | 'jobId' | 'createdAt' | 'balanceCents'> {
  customerName: string | null;
}

/** While a number is typed, it also matches those with one or two more digits: 104 matches 1040 to 1049. */
const SEQUENCE_SCALES = [1, 10, 100];

function buildNumberCondition({ orm }: Database, { prefix, sequence }: InvoiceNumber): SQL {
  const sequenceRanges = SEQUENCE_SCALES.map((scale) =>
    and(gte(invoiceNumbers.sequence, sequence * scale), lt(invoiceNumbers.sequence, (sequence + 1) * scale)),
  );
  const invoiceIds = orm
    .select({ invoiceId: invoiceNumbers.invoiceId })
    .from(invoiceNumbers)
    .where(and(or(...sequenceRanges), prefix === '' ? undefined : eq(invoiceNumbers.prefix, prefix)));

  return inArray(invoiceBalances.invoiceId, invoiceIds);
}

function buildCustomerCondition({ orm }: Database, condition: SQL | undefined): SQL {
  return inArray(
    invoiceBalances.customerId,
    orm.select({ id: customers.id }).from(customers).where(condition),
  );
}

function buildSearchCondition(database: Database, query: string): SQL | undefined {
  const number = parseInvoiceNumber(query);
  if (number) {
    // `searchText` would also match the digits of addresses and phones. A number holds no LIKE wildcard.
    const hasMatchingName = like(customers.name, `%${query.trim()}%`);
    return or(buildNumberCondition(database, number), buildCustomerCondition(database, hasMatchingName));
  }

  const termConditions = getSearchTerms(query).map((term) => sql`instr(${customers.searchText}, ${term})`);
  return termConditions.length > 0 ? buildCustomerCondition(database, and(...termConditions)) : undefined;
}

async function loadListItems(database: Database, rows: BalanceRow[]): Promise<InvoiceListItem[]> {
  const invoiceIds = rows.map((row) => row.invoiceId);
  const jobIds = rows.map((row) => row.jobId);

  const numbersByInvoiceId = await getIssuedNumbers(database, invoiceIds);
  const paymentRows = await database.orm
    .select({ invoiceId: payments.invoiceId, cents: payments.cents })
    .from(payments)
    .where(and(inArray(payments.invoiceId, invoiceIds), isNotDeleted(payments)));
  const eventRows = await database.orm
    .select({ jobId: jobEvents.jobId, status: jobEvents.status })
    .from(jobEvents)
    .where(and(inArray(jobEvents.jobId, jobIds), isNotDeleted(jobEvents)));

  const paymentsByInvoiceId = groupByKey(paymentRows, (payment) => payment.invoiceId);
  const eventsByJobId = groupByKey(eventRows, (event) => event.jobId);

  return rows.map(({ invoiceId, jobId, createdAt, balanceCents, customerName }) => {
    const firstNumber = numbersByInvoiceId.get(invoiceId)?.[0];
    const invoicePayments = paymentsByInvoiceId.get(invoiceId) ?? [];
    const paidCents = sumCents(invoicePayments);
    const totalCents = balanceCents + paidCents;

    return {
      id: invoiceId,
      number: firstNumber?.number ?? '',
      issuedAt: firstNumber?.issuedAt ?? createdAt,
      job: { status: getJobStatus(eventsByJobId.get(jobId) ?? []), customer: { name: customerName ?? '' } },
      payments: invoicePayments,
      status: getInvoiceStatus(totalCents, paidCents),
      totalCents,
      paidCents,
      balanceCents,
    };
  });
}

/** Returns the invoices whose customer or any number matches `query`: unpaid ones first, then newest first. */
export async function listInvoices(
  database: Database,
  query: string,
  page: Page,
): Promise<InvoiceListItem[]> {
  await refreshInvoiceBalances(database);

  const { invoiceId, jobId, createdAt, balanceCents, state } = invoiceBalances;
  const rows = await database.orm
    .select({ invoiceId, jobId, createdAt, balanceCents, customerName: customers.name })
    .from(invoiceBalances)
    // SQLite may reorder an inner join, and would then sort every match.
    .leftJoin(customers, eq(customers.id, invoiceBalances.customerId))
    .where(and(inArray(state, ['unpaid', 'paid']), buildSearchCondition(database, query)))
    // In descending order `unpaid` precedes `paid`, so one reverse index scan yields the whole order.
    .orderBy(desc(state), desc(createdAt), desc(invoiceId))
    .limit(page.limit)
    .offset(page.offset);

  return loadListItems(database, rows);
}
