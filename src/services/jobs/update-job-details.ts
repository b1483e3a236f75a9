import type { Database } from '@/db/database';
import { updateJob } from '@/db/repositories/job-repository';
import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { assertJobDuration, createTimeRange } from '@/domain/job-time';
import type { JobDetails } from '@/schemas/job-details';

export function updateJobDetails(
  database: Database,
  jobId: string,
  { address, durationMinutes, notes }: JobDetails,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    assertJobDuration(durationMinutes);

    const { startAt } = await getJobSummary(transaction, jobId);

    await updateJob(transaction, jobId, { ...createTimeRange(startAt, durationMinutes), address, notes });
  });
}
