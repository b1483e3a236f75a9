import { count, eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import {
  deleteRecord,
  findRecord,
  insertRecord,
  insertRecords,
  type NewRecord,
  updateRecord,
  upsertRecord,
} from '@/db/records';
import { type Job, jobEvents, type JobLine, jobLines, jobs } from '@/db/schema/job-tables';
import { deriveId } from '@/domain/derive-id';
import type { JobStatus } from '@/domain/job';
import type { Line } from '@/domain/pricing';
import type { EditedLine } from '@/domain/service-selection';

export type JobInput = Omit<NewRecord<typeof jobs>, 'createdAt'> & { lines: readonly Line[] };

function toLineFields(
  { kind, label, cents, catalogItemId }: Line,
  position: number,
): Line & { position: number } {
  return { kind, label, cents, catalogItemId, position };
}

export function insertJob(database: Database, { lines, ...fields }: JobInput): Promise<Job> {
  return database.runTransaction(async (transaction) => {
    const job = await insertRecord(transaction, jobs, { ...fields, createdAt: transaction.getNow() });
    const lineRecords = lines.map((line, position) => ({
      // Derived, so that the lines are not doubled when two devices book one quote.
      id: deriveId(job.id, `line-${position}`),
      jobId: job.id,
      ...toLineFields(line, position),
    }));

    await insertRecords(transaction, jobLines, lineRecords);
    return job;
  });
}

export function updateJob(
  database: Database,
  jobId: string,
  changes: Partial<Pick<Job, 'customerId' | 'vehicleId' | 'startAt' | 'endAt' | 'address' | 'notes'>>,
): Promise<void> {
  return updateRecord(database, jobs, jobId, changes);
}

export function deleteJobRecord(database: Database, jobId: string): Promise<void> {
  return deleteRecord(database, jobs, jobId);
}

/** Replaces `storedLines` with `lines`, updating in place each row whose ID is in both. */
export function replaceJobLines(
  database: Database,
  jobId: string,
  storedLines: readonly JobLine[],
  lines: readonly EditedLine[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const removedLines = storedLines.filter((storedLine) => !lines.some(({ id }) => id === storedLine.id));
    for (const { id } of removedLines) await deleteRecord(transaction, jobLines, id);

    for (const [position, line] of lines.entries()) {
      const storedLine = storedLines.find(({ id }) => id === line.id);
      const fields = toLineFields(line, position);

      if (storedLine) await updateRecord(transaction, jobLines, storedLine.id, fields);
      else await insertRecord(transaction, jobLines, { jobId, ...fields });
    }
  });
}

/** Counts the jobs ever booked from the quote, including deleted ones. */
export async function countQuoteBookings({ orm }: Database, quoteId: string): Promise<number> {
  const [row] = await orm.select({ jobCount: count() }).from(jobs).where(eq(jobs.quoteId, quoteId));

  return row?.jobCount ?? 0;
}

/** Records that the job reached `status`. A repeated call keeps the first time. */
export function recordJobStatus(
  database: Database,
  jobId: string,
  status: Exclude<JobStatus, 'scheduled'>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const id = deriveId(jobId, status);
    const existingEvent = await findRecord(transaction, jobEvents, id);
    if (existingEvent?.deletedAt === null) return;

    await upsertRecord(transaction, jobEvents, { id, jobId, status, occurredAt: transaction.getNow() });
  });
}

export function clearJobStatus(database: Database, jobId: string, status: JobStatus): Promise<void> {
  return deleteRecord(database, jobEvents, deriveId(jobId, status));
}
