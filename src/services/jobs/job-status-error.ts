import { JOB_STATUS_LABELS } from '@/constants/labels';
import { UserFacingError } from '@/domain/errors';
import type { JobStatus } from '@/domain/job';

/** The job's status rules out the requested change. */
export class JobStatusError extends UserFacingError {
  constructor(job: { id: string; status: JobStatus }, change: 'moved' | 'completed' | 'cancelled') {
    super(
      `job ${job.id} with status ${job.status} cannot be ${change}`,
      `This job is already ${JOB_STATUS_LABELS[job.status].toLowerCase()}, so it can’t be ${change}.`,
    );
  }
}
