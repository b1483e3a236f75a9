import type { UseQueryResult } from '@tanstack/react-query';

import { type JobSummary, listJobsOverlapping } from '@/db/repositories/job-summary-repository';
import type { TimeRange } from '@/domain/job-time';

import { useServiceQuery } from './use-service-query';

/** Keeps no previous week's data, because the grid takes its scroll position from the first jobs it renders. */
export function useWeekJobsQuery(week: TimeRange): UseQueryResult<JobSummary[]> {
  return useServiceQuery(['weekJobs', week], ({ database }) => listJobsOverlapping(database, week));
}
