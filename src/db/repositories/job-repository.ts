import type { Database } from '@/db/database';
import { findRecord, insertRecord, insertRecords, type NewRecord, upsertRecord } from '@/db/records';
import { type Job, jobEvents, jobLines, jobs } from '@/db/schema/job-tables';
import { deriveId } from '@/domain/derive-id';
import type { JobStatus } from '@/domain/job';
import type { Line } from '@/domain/pricing';

export type JobInput = Omit<NewRecord<typeof jobs>, 'createdAt'> & { lines: readonly Line[] };

export function insertJob(database: Database, { lines, ...fields }: JobInput): Promise<Job> {
  return database.runTransaction(async (transaction) => {
    const job = await insertRecord(transaction, jobs, { ...fields, createdAt: transaction.getNow() });
    const lineRecords = lines.map(({ kind, label, cents, catalogItemId }, position) => ({
      jobId: job.id,
      kind,
      label,
      cents,
      catalogItemId,
      position,
    }));

    await insertRecords(transaction, jobLines, lineRecords);
    return job;
  });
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
