import type { Database } from '@/db/database';
import { recordJobStatus } from '@/db/repositories/job-repository';
import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { refundInvoice } from '@/services/payments/refund-invoice';

import { JobStatusError } from './job-status-error';

export type DepositDecision = 'keep' | 'refund';

/** Cancels the job and reduces its invoice to the amount kept. A repeated call changes nothing. */
export function cancelJob(database: Database, jobId: string, decision: DepositDecision): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const job = await getJobSummary(transaction, jobId);
    if (job.status === 'cancelled') return;
    if (job.status === 'completed') throw new JobStatusError(job, 'cancelled');

    if (decision === 'refund' && job.invoiceId !== null) await refundInvoice(transaction, job.invoiceId);
    await recordJobStatus(transaction, jobId, 'cancelled');
  });
}
