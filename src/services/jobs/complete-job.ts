import type { Database } from '@/db/database';
import { recordJobStatus } from '@/db/repositories/job-repository';
import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { createInvoice } from '@/services/invoices/create-invoice';

import { JobStatusError } from './job-status-error';

/** Also invoices the job, so that its balance is outstanding even if the user never opens the invoice. */
export async function recordJobCompletion(transaction: Database, jobId: string): Promise<void> {
  await recordJobStatus(transaction, jobId, 'completed');
  await createInvoice(transaction, jobId);
}

/** Completes the job without a hand-back signature. */
export function completeJob(database: Database, jobId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const job = await getJobSummary(transaction, jobId);
    if (job.status === 'cancelled') throw new JobStatusError(job, 'completed');

    await recordJobCompletion(transaction, jobId);
  });
}
