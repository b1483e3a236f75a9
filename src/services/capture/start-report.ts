import type { Database } from '@/db/database';
import { getJobSummary, isJobDeletable } from '@/db/repositories/job-summary-repository';
import { findLatestReport, insertReport, isJobCheckedIn } from '@/db/repositories/report-draft-repository';
import type { Report } from '@/db/schema/report-tables';
import { RecordNotFoundError, UserFacingError } from '@/domain/errors';
import { assertCheckInAllowed } from '@/services/tier/allowance';

/** Returns the job's draft, creating it if needed. Throws `PaidFeatureError` when the allowance is used up. */
export function startReport(database: Database, jobId: string): Promise<Report> {
  return database.runTransaction(async (transaction) => {
    const job = await getJobSummary(transaction, jobId);

    // A job with a payment stays usable after another device deleted it.
    if (job.deletedAt !== null && (await isJobDeletable(transaction, jobId))) {
      throw new RecordNotFoundError('jobs', jobId);
    }
    if (job.status === 'cancelled') {
      throw new UserFacingError(
        `job ${jobId} is cancelled`,
        'This job was cancelled, so it can’t be checked in.',
      );
    }
    if (await isJobCheckedIn(transaction, jobId)) {
      throw new UserFacingError(`job ${jobId} has a signed check-in`, 'This job is already checked in.');
    }
    await assertCheckInAllowed(transaction);

    return (await findLatestReport(transaction, jobId)) ?? insertReport(transaction, { jobId });
  });
}
