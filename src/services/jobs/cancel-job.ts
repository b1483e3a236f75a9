import type { Database } from '@/db/database';
import { recordJobStatus } from '@/db/repositories/job-repository';
import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { type DepositDecision, settleCancelledJob } from '@/services/invoices/settle-cancelled-job';

import { JobStatusError } from './job-status-error';

/** Cancels the job and reduces its invoice to the amount kept. A repeated call changes nothing. */
export function cancelJob(database: Database, jobId: string, decision: DepositDecision): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const job = await getJobSummary(transaction, jobId);
    if (job.status === 'cancelled') return;
    if (job.status === 'completed') throw new JobStatusError(job, 'cancelled');

    await settleCancelledJob(transaction, jobId, decision);
    await recordJobStatus(transaction, jobId, 'cancelled');
  });
}
