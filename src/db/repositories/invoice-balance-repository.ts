import { and, count, eq, inArray, sql, sum } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { isNotDeleted } from '@/db/records';
import { type InvoiceBalance, invoiceBalances, payments } from '@/db/schema/invoice-tables';
import { jobs } from '@/db/schema/job-tables';
import { calculateJobTotals } from '@/domain/invoice';

import { IS_JOB_VISIBLE } from './job-summary-repository';
import { getLinesByJobId, IS_JOB_CANCELLED } from './job-totals-repository';

export interface Outstanding {
  invoiceCount: number;
  cents: number;
}

type ComputedBalance = Omit<InvoiceBalance, 'jobId' | 'createdAt'>;

const REFRESH_BATCH_SIZE = 500;

async function getPaidCentsByInvoiceId(
  { orm }: Database,
  invoiceIds: string[],
): Promise<Map<string, number>> {
  const rows = await orm
    .select({ invoiceId: payments.invoiceId, cents: sum(payments.cents).mapWith(Number) })
    .from(payments)
    .where(and(inArray(payments.invoiceId, invoiceIds), isNotDeleted(payments)))
    .groupBy(payments.invoiceId);

  return new Map(rows.map((row) => [row.invoiceId, row.cents]));
}

async function computeStaleBalances(transaction: Database): Promise<ComputedBalance[]> {
  const staleRows = await transaction.orm
    .select({
      invoiceId: invoiceBalances.invoiceId,
      jobId: jobs.id,
      customerId: jobs.customerId,
      taxRateMilliPercent: jobs.taxRateMilliPercent,
      isCancelled: IS_JOB_CANCELLED,
      isVisible: sql`${IS_JOB_VISIBLE}`.mapWith(Boolean),
    })
    .from(invoiceBalances)
    .innerJoin(jobs, eq(jobs.id, invoiceBalances.jobId))
    .where(eq(invoiceBalances.state, 'stale'))
    .limit(REFRESH_BATCH_SIZE);
  const jobIds = staleRows.map((row) => row.jobId);
  const invoiceIds = staleRows.map((row) => row.invoiceId);
  const linesByJobId = await getLinesByJobId(transaction, jobIds);
  const paidCentsByInvoiceId = await getPaidCentsByInvoiceId(transaction, invoiceIds);

  return staleRows.map(({ invoiceId, jobId, customerId, isVisible, ...job }) => {
    const paidCents = paidCentsByInvoiceId.get(invoiceId) ?? 0;
    const { totalCents } = calculateJobTotals({ ...job, lines: linesByJobId.get(jobId) ?? [], paidCents });
    const balanceCents = totalCents - paidCents;
    const state = balanceCents > 0 ? 'unpaid' : 'paid';

    return { invoiceId, customerId, balanceCents, state: isVisible ? state : 'deleted' };
  });
}

async function refreshBalanceBatch(transaction: Database): Promise<void> {
  const balances = await computeStaleBalances(transaction);

  // One JSON parameter updates the whole batch in a single statement.
  await transaction.orm
    .update(invoiceBalances)
    .set({
      state: sql`balance.value ->> 'state'`,
      customerId: sql`balance.value ->> 'customerId'`,
      balanceCents: sql`balance.value ->> 'balanceCents'`,
    })
    .from(sql`json_each(${JSON.stringify(balances)}) as balance`)
    .where(eq(invoiceBalances.invoiceId, sql`balance.value ->> 'invoiceId'`));
}

async function hasStaleBalance({ orm }: Database): Promise<boolean> {
  const rows = await orm
    .select({ invoiceId: invoiceBalances.invoiceId })
    .from(invoiceBalances)
    .innerJoin(jobs, eq(jobs.id, invoiceBalances.jobId))
    .where(eq(invoiceBalances.state, 'stale'))
    .limit(1);

  return rows.length > 0;
}

/** Recomputes the cached balances that writes have invalidated. Call it before reading `invoiceBalances`. */
export async function refreshInvoiceBalances(database: Database): Promise<void> {
  while (await hasStaleBalance(database)) await database.runTransaction(refreshBalanceBatch);
}

/** An overpaid invoice does not offset another's balance. */
export async function getOutstanding(database: Database): Promise<Outstanding> {
  await refreshInvoiceBalances(database);

  const [row] = await database.orm
    .select({ invoiceCount: count(), cents: sum(invoiceBalances.balanceCents) })
    .from(invoiceBalances)
    .where(eq(invoiceBalances.state, 'unpaid'));

  return { invoiceCount: row?.invoiceCount ?? 0, cents: Number(row?.cents ?? 0) };
}
