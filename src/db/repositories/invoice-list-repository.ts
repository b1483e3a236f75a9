import { and, desc, eq, gte, inArray, like, lt, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import type { Page } from '@/db/records';
import { customers } from '@/db/schema/customer-tables';
import { invoiceBalances, invoiceNumbers } from '@/db/schema/invoice-tables';
import { type InvoiceNumber, parseInvoiceNumber } from '@/domain/invoice-number';
import { getSearchTerms } from '@/domain/search-text';

import { refreshInvoiceBalances } from './invoice-balance-repository';
import { type InvoiceSummary, listInvoiceSummaries } from './invoice-repository';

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

/** Returns the invoices whose customer or any number matches `query`: unpaid ones first, then newest first. */
export async function listInvoices(database: Database, query: string, page: Page): Promise<InvoiceSummary[]> {
  await refreshInvoiceBalances(database);

  const rows = await database.orm
    .select({ invoiceId: invoiceBalances.invoiceId })
    .from(invoiceBalances)
    .where(and(inArray(invoiceBalances.state, ['unpaid', 'paid']), buildSearchCondition(database, query)))
    // In descending order `unpaid` precedes `paid`, so one reverse index scan yields the whole order.
    .orderBy(desc(invoiceBalances.state), desc(invoiceBalances.createdAt), desc(invoiceBalances.invoiceId))
    .limit(page.limit)
    .offset(page.offset);

  return listInvoiceSummaries(
    database,
    rows.map((row) => row.invoiceId),
  );
}
