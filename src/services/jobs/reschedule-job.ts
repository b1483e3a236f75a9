import { isSameDay } from 'date-fns/isSameDay';

import type { Database } from '@/db/database';
import { clearJobStatus, updateJob } from '@/db/repositories/job-repository';
import {
  getJobSummary,
  type JobSummary,
  listJobsOverlapping,
} from '@/db/repositories/job-summary-repository';
import { canRescheduleJob, isJobOpen } from '@/domain/job';
import { createTimeRange, getDurationMinutes } from '@/domain/job-time';

import { JobStatusError } from './job-status-error';

export interface RescheduleResult {
  previousStartAt: number;
  /** The other open jobs that share time with the moved job. They do not block the move. */
  overlappingJobs: JobSummary[];
}

/** Moves the job to `startAt` and keeps its duration. Throws `JobStatusError` unless the job is open. */
export function rescheduleJob(database: Database, jobId: string, startAt: number): Promise<RescheduleResult> {
  return database.runTransaction(async (transaction) => {
    const job = await getJobSummary(transaction, jobId);
    if (!canRescheduleJob(job.status)) throw new JobStatusError(job, 'moved');

    const range = createTimeRange(startAt, getDurationMinutes(job));
    await updateJob(transaction, jobId, range);
    if (!isSameDay(startAt, job.startAt)) await clearJobStatus(transaction, jobId, 'enRoute');

    const jobsInRange = await listJobsOverlapping(transaction, range);
    const overlappingJobs = jobsInRange.filter(({ id, status }) => id !== jobId && isJobOpen(status));

    return { previousStartAt: job.startAt, overlappingJobs };
  });
}
