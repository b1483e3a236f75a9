import { and, desc, eq, gt, inArray, lt, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { isNotDeleted, type Page } from '@/db/records';
import { type Customer, customers, type Vehicle, vehicles } from '@/db/schema/customer-tables';
import { invoices, payments } from '@/db/schema/invoice-tables';
import {
  type Job,
  type JobEvent,
  jobEvents,
  type JobLine,
  jobLines,
  jobs,
  jobsInProgress,
} from '@/db/schema/job-tables';
import { RecordNotFoundError } from '@/domain/errors';
import { calculateJobTotals } from '@/domain/invoice';
import { getJobStatus, type JobStatus } from '@/domain/job';
import type { JobOwner } from '@/domain/job-owner';
import { MAX_JOB_DURATION_MS, type TimeRange } from '@/domain/job-time';
import { sumCents } from '@/domain/money';
import type { Totals } from '@/domain/pricing';
import { groupByKey } from '@/utils/collections';

import { belongsToOwner, HAS_SIGNATURE_OR_PAYMENT } from './job-owner-conditions';

export interface JobSummary extends Job {
  customer: Customer;
  vehicle: Vehicle;
  status: JobStatus;
  events: JobEvent[];
  lines: JobLine[];
  totals: Totals;
  /** Null until the job is invoiced. */
  invoiceId: string | null;
  paidCents: number;
  balanceCents: number;
}

interface JobSelection {
  condition: SQL | undefined;
  order?: SQL;
  page?: Page;
}

/** Matches jobs that are not deleted, and deleted ones that received a signature or payment on another device. */
export const IS_JOB_VISIBLE: SQL = sql`(${isNotDeleted(jobs)} or ${HAS_SIGNATURE_OR_PAYMENT})`;

/** Loads the selected jobs in four statements, whatever their number. */
export async function listJobSummaries(
  { orm }: Database,
  { condition, order, page }: JobSelection,
): Promise<JobSummary[]> {
  const jobQuery = orm
    .select({ job: jobs, customer: customers, vehicle: vehicles, invoiceId: invoices.id })
    .from(jobs)
    .innerJoin(customers, eq(customers.id, jobs.customerId))
    .innerJoin(vehicles, eq(vehicles.id, jobs.vehicleId))
    .leftJoin(invoices, eq(invoices.jobId, jobs.id))
    .where(condition)
    .orderBy(order ?? jobs.startAt, jobs.id);
  const rows = await (page ? jobQuery.limit(page.limit).offset(page.offset) : jobQuery);
  const jobIds = rows.map((row) => row.job.id);
  const invoiceIds = rows.flatMap((row) => row.invoiceId ?? []);

  const eventRows = await orm
    .select()
    .from(jobEvents)
    .where(and(inArray(jobEvents.jobId, jobIds), isNotDeleted(jobEvents)));
  const lineRows = await orm
    .select()
    .from(jobLines)
    .where(and(inArray(jobLines.jobId, jobIds), isNotDeleted(jobLines)))
    .orderBy(jobLines.position, jobLines.id);
  const paymentRows = await orm
    .select({ invoiceId: payments.invoiceId, cents: payments.cents })
    .from(payments)
    .where(and(inArray(payments.invoiceId, invoiceIds), isNotDeleted(payments)));

  const eventsByJobId = groupByKey(eventRows, (event) => event.jobId);
  const linesByJobId = groupByKey(lineRows, (line) => line.jobId);
  const paymentsByInvoiceId = groupByKey(paymentRows, (payment): string | null => payment.invoiceId);

  return rows.map(({ job, customer, vehicle, invoiceId }) => {
    const events = eventsByJobId.get(job.id) ?? [];
    const lines = linesByJobId.get(job.id) ?? [];
    const status = getJobStatus(events);
    const paidCents = sumCents(paymentsByInvoiceId.get(invoiceId) ?? []);
    // Without an invoice there is nothing to credit, and a cancelled job shows the price that was booked.
    const isCancelled = status === 'cancelled' && invoiceId !== null;
    const totals = calculateJobTotals({ ...job, lines, paidCents, isCancelled });
    const balanceCents = totals.totalCents - paidCents;

    return {
      ...job,
      customer,
      vehicle,
      status,
      events,
      lines,
      totals,
      invoiceId,
      paidCents,
      balanceCents,
    };
  });
}

export async function getJobSummary(database: Database, jobId: string): Promise<JobSummary> {
  const [job] = await listJobSummaries(database, { condition: eq(jobs.id, jobId) });
  if (!job) throw new RecordNotFoundError('jobs', jobId);

  return job;
}

function overlapsRange({ startAt, endAt }: TimeRange): SQL | undefined {
  // The lower bound on `jobs.startAt` keeps the index scan independent of the history's length.
  return and(
    gt(jobs.startAt, startAt - MAX_JOB_DURATION_MS),
    lt(jobs.startAt, endAt),
    gt(jobs.endAt, startAt),
  );
}

/** Returns the jobs that are not cancelled and occupy any part of `range`. */
export async function listJobsOverlapping(database: Database, range: TimeRange): Promise<JobSummary[]> {
  const overlappingJobs = await listJobSummaries(database, {
    condition: and(overlapsRange(range), IS_JOB_VISIBLE),
  });

  return overlappingJobs.filter((job) => job.status !== 'cancelled');
}

/** Returns the jobs that occupy any part of `range`, whatever their status, and all jobs in progress. */
export function listAgendaJobs(database: Database, range: TimeRange): Promise<JobSummary[]> {
  const { orm } = database;
  const jobIds = orm
    .select({ jobId: jobs.id })
    .from(jobs)
    .where(overlapsRange(range))
    .unionAll(orm.select().from(jobsInProgress));

  return listJobSummaries(database, { condition: and(inArray(jobs.id, jobIds), IS_JOB_VISIBLE) });
}

export async function isJobDeletable({ orm }: Database, jobId: string): Promise<boolean> {
  const retainedJobs = await orm
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.id, jobId), HAS_SIGNATURE_OR_PAYMENT));

  return retainedJobs.length === 0;
}

/** Returns the jobs of a customer or a vehicle, newest first. */
export function listJobHistory(database: Database, owner: JobOwner, page: Page): Promise<JobSummary[]> {
  return listJobSummaries(database, {
    condition: and(belongsToOwner(jobs, owner), IS_JOB_VISIBLE),
    order: desc(jobs.startAt),
    page,
  });
}
