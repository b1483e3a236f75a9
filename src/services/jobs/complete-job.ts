import type { Database } from '@/db/database';
import { recordJobStatus } from '@/db/repositories/job-repository';
import { getJobSummary } from '@/db/repositories/job-summary-repository';

import { JobStatusError } from './job-status-error';

/** Completes the job without a hand-back signature. */
export function completeJob(database: Database, jobId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const job = await getJobSummary(transaction, jobId);
    if (job.status === 'cancelled') throw new JobStatusError(job, 'completed');

    await recordJobStatus(transaction, jobId, 'completed');
  });
}
