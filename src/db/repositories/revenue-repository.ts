import { and, eq, gt, gte, inArray, lt, type SQLWrapper, sum } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { isNotDeleted } from '@/db/records';
import { customers, type Vehicle, vehicles } from '@/db/schema/customer-tables';
import { invoices, payments } from '@/db/schema/invoice-tables';
import { jobs } from '@/db/schema/job-tables';
import { calculateJobTotals } from '@/domain/invoice';
import type { TimeRange } from '@/domain/job-time';
import { toLocalDate } from '@/domain/local-date';
import { sumCents } from '@/domain/money';
import type { Totals } from '@/domain/pricing';
import { allocateTaxCents, type TaxedPayment } from '@/domain/revenue';
import { groupByKey } from '@/utils/collections';

import { getIssuedNumbers } from './invoice-number-repository';
import { PAYMENT_ORDER } from './invoice-repository';
import { getLinesByJobId, IS_JOB_CANCELLED } from './job-totals-repository';

export interface InvoiceHeading {
  number: string;
  customerName: string;
  vehicle: Pick<Vehicle, 'year' | 'make' | 'model' | 'size'>;
}

/** Returns the payments dated `localDate` (`YYYY-MM-DD`), net of refunds and without tips. */
export async function getCollectedCents({ orm }: Database, localDate: string): Promise<number> {
  const [row] = await orm
    .select({ cents: sum(payments.cents) })
    .from(payments)
    .where(and(eq(payments.paidOn, localDate), isNotDeleted(payments)));

  return Number(row?.cents ?? 0);
}

/** Returns a subquery for the IDs of the invoices that have a payment dated in `range`. */
function selectInvoiceIds({ orm }: Database, { startAt, endAt }: TimeRange): SQLWrapper {
  return orm
    .select({ invoiceId: payments.invoiceId })
    .from(payments)
    .where(and(gte(payments.paidOn, toLocalDate(startAt)), lt(payments.paidOn, toLocalDate(endAt))));
}

/** Returns the totals, by invoice ID, of those of `invoiceIds` that have a tax rate. */
async function getTaxedTotals(
  database: Database,
  invoiceIds: SQLWrapper,
  paymentsByInvoiceId: Map<string, { cents: number }[]>,
): Promise<Map<string, Totals>> {
  const isTaxed = and(inArray(invoices.id, invoiceIds), gt(jobs.taxRateMilliPercent, 0));
  const taxedJobs = await database.orm
    .select({
      id: jobs.id,
      invoiceId: invoices.id,
      taxRateMilliPercent: jobs.taxRateMilliPercent,
      isCancelled: IS_JOB_CANCELLED,
    })
    .from(invoices)
    .innerJoin(jobs, eq(jobs.id, invoices.jobId))
    .where(isTaxed);
  const linesByJobId = await getLinesByJobId(
    database,
    database.orm
      .select({ id: jobs.id })
      .from(invoices)
      .innerJoin(jobs, eq(jobs.id, invoices.jobId))
      .where(isTaxed),
  );

  return new Map(
    taxedJobs.map((job) => [
      job.invoiceId,
      calculateJobTotals({
        ...job,
        lines: linesByJobId.get(job.id) ?? [],
        paidCents: sumCents(paymentsByInvoiceId.get(job.invoiceId) ?? []),
      }),
    ]),
  );
}

/** Returns the payments and refunds dated in `range`, chronologically, in three statements. */
export async function listTaxedPayments(database: Database, range: TimeRange): Promise<TaxedPayment[]> {
  const invoiceIds = selectInvoiceIds(database, range);
  const { invoiceId, cents, tipCents, method, isDeposit, paidOn } = payments;
  // A payment's tax depends on its invoice's earlier payments, so those outside `range` are loaded too.
  const rows = await database.orm
    .select({ invoiceId, cents, tipCents, method, isDeposit, paidOn })
    .from(payments)
    .where(and(inArray(payments.invoiceId, invoiceIds), isNotDeleted(payments)))
    .orderBy(...PAYMENT_ORDER);

  const rowsByInvoiceId = groupByKey(rows, (row) => row.invoiceId);
  const taxCentsByRow = new Map<object, number | undefined>();
  for (const [taxedInvoiceId, totals] of await getTaxedTotals(database, invoiceIds, rowsByInvoiceId)) {
    const invoiceRows = rowsByInvoiceId.get(taxedInvoiceId) ?? [];
    const taxShares = allocateTaxCents(invoiceRows, totals);
    invoiceRows.forEach((row, index) => taxCentsByRow.set(row, taxShares[index]));
  }

  const startDate = toLocalDate(range.startAt);
  const endDate = toLocalDate(range.endAt);
  return rows
    .filter((row) => row.paidOn >= startDate && row.paidOn < endDate)
    .map((row) => ({ ...row, taxCents: taxCentsByRow.get(row) ?? 0 }));
}

/** Describes, by invoice ID, each invoice that has a payment dated in `range`. */
export async function getInvoiceHeadings(
  database: Database,
  range: TimeRange,
): Promise<Map<string, InvoiceHeading>> {
  const invoiceIds = selectInvoiceIds(database, range);
  const numbersByInvoiceId = await getIssuedNumbers(database, invoiceIds);
  const { year, make, model, size } = vehicles;
  const rows = await database.orm
    .select({ id: invoices.id, customerName: customers.name, year, make, model, size })
    .from(invoices)
    .innerJoin(jobs, eq(jobs.id, invoices.jobId))
    .innerJoin(customers, eq(customers.id, jobs.customerId))
    .innerJoin(vehicles, eq(vehicles.id, jobs.vehicleId))
    .where(inArray(invoices.id, invoiceIds));

  return new Map(
    rows.map(({ id, customerName, ...vehicle }) => [
      id,
      { customerName, vehicle, number: numbersByInvoiceId.get(id)?.[0]?.number ?? '' },
    ]),
  );
}
