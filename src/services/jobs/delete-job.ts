import type { Database } from '@/db/database';
import { deleteJobRecord } from '@/db/repositories/job-repository';
import { getJobSummary, isJobDeletable } from '@/db/repositories/job-summary-repository';
import { getQuoteSummary, setQuoteStatus } from '@/db/repositories/quote-repository';
import { UserFacingError } from '@/domain/errors';

/**
 * Deletes a job that has no signed report and no payment, and lets its quote be booked again.
 * Its child rows stay, because a signature or payment from another device makes the job visible again.
 */
export function deleteJob(database: Database, jobId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { quoteId } = await getJobSummary(transaction, jobId);
    if (!(await isJobDeletable(transaction, jobId))) {
      throw new UserFacingError(
        `job ${jobId} has a signed report or a payment`,
        'This job has a signed report or a payment, so it can’t be deleted.',
      );
    }

    await deleteJobRecord(transaction, jobId);

    const quote = quoteId === null ? null : await getQuoteSummary(transaction, quoteId);
    if (quote?.status === 'booked' && quote.jobId === null)
      await setQuoteStatus(transaction, quote.id, 'approved');
  });
}
