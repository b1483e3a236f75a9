import type { Database } from '@/db/database';
import { clearJobStatus, replaceJobLines } from '@/db/repositories/job-repository';
import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { listJobReports } from '@/db/repositories/report-summary-repository';
import { UserFacingError } from '@/domain/errors';
import { canReopenJob, isJobOpen } from '@/domain/job';

const CLEARED_STATUSES = ['enRoute', 'cancelled', 'completed'] as const;

/** Undoes a cancellation, or a completion that has no hand-back signature. Payments and refunds stay. */
export function reopenJob(database: Database, jobId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const job = await getJobSummary(transaction, jobId);
    if (isJobOpen(job.status)) return;

    if (!canReopenJob(job.status, await listJobReports(transaction, [jobId]))) {
      throw new UserFacingError(
        `job ${jobId} has a signed hand-back`,
        'This job’s hand-back is signed, so it can’t be reopened.',
      );
    }

    for (const status of CLEARED_STATUSES) await clearJobStatus(transaction, jobId, status);

    // The full price is due again, so a refunded deposit's credit is removed.
    if (job.status === 'cancelled') {
      const creditLines = job.lines.filter((line) => line.kind === 'credit');

      await replaceJobLines(transaction, jobId, creditLines, []);
    }
  });
}
