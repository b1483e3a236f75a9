import type { UseQueryResult } from '@tanstack/react-query';

import {
  getJobSummary,
  type JobSummary,
  listJobsOverlapping,
} from '@/db/repositories/job-summary-repository';
import { type Catalog, getCatalog } from '@/db/repositories/catalog-repository';
import { isJobCheckedIn } from '@/db/repositories/report-draft-repository';
import type { TimeRange } from '@/domain/job-time';
import type { JobDetails } from '@/schemas/job-details';
import { cancelJob, type DepositDecision } from '@/services/jobs/cancel-job';
import { completeJob } from '@/services/jobs/complete-job';
import { type DayAgenda, loadDayAgenda } from '@/services/jobs/day-agenda';
import { deleteJob } from '@/services/jobs/delete-job';
import { type JobOverview, loadJobOverview } from '@/services/jobs/job-overview';
import { reopenJob } from '@/services/jobs/reopen-job';
import { rescheduleJob, type RescheduleResult } from '@/services/jobs/reschedule-job';
import { updateJobDetails } from '@/services/jobs/update-job-details';
import { type JobOrder, updateJobOrder } from '@/services/jobs/update-job-order';

import { type ServiceMutation, useServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

export interface JobWithCatalog {
  job: JobSummary;
  catalog: Catalog;
  isCheckedIn: boolean;
}

export function useDayAgendaQuery(localDate: string): UseQueryResult<DayAgenda> {
  return useServiceQuery(['dayAgenda', localDate], ({ database }) => loadDayAgenda(database, localDate));
}

export function useJobOverviewQuery(jobId: string): UseQueryResult<JobOverview | null> {
  return useServiceQuery(['jobOverview', jobId], ({ database }) => loadJobOverview(database, jobId));
}

export function useJobSummaryQuery(jobId: string): UseQueryResult<JobSummary> {
  return useServiceQuery(['jobSummary', jobId], ({ database }) => getJobSummary(database, jobId));
}

export function useJobWithCatalogQuery(jobId: string): UseQueryResult<JobWithCatalog> {
  return useServiceQuery(['jobWithCatalog', jobId], async ({ database }) => ({
    job: await getJobSummary(database, jobId),
    catalog: await getCatalog(database),
    isCheckedIn: await isJobCheckedIn(database, jobId),
  }));
}

export function useOverlappingJobsQuery(range: TimeRange): UseQueryResult<JobSummary[]> {
  return useServiceQuery(['overlappingJobs', range], ({ database }) => listJobsOverlapping(database, range), {
    keepsPreviousData: true,
  });
}

export function useRescheduleJob(jobId: string): ServiceMutation<number, RescheduleResult> {
  return useServiceMutation(({ database }, startAt: number) => rescheduleJob(database, jobId, startAt));
}

export function useUpdateJobDetails(jobId: string): ServiceMutation<JobDetails> {
  return useServiceMutation(({ database }, details: JobDetails) =>
    updateJobDetails(database, jobId, details),
  );
}

export function useUpdateJobOrder(jobId: string): ServiceMutation<JobOrder> {
  return useServiceMutation(({ database }, order: JobOrder) => updateJobOrder(database, jobId, order));
}

export function useCompleteJob(jobId: string): ServiceMutation {
  return useServiceMutation(({ database }) => completeJob(database, jobId));
}

export function useCancelJob(jobId: string): ServiceMutation<DepositDecision> {
  return useServiceMutation(({ database }, decision: DepositDecision) =>
    cancelJob(database, jobId, decision),
  );
}

export function useReopenJob(jobId: string): ServiceMutation {
  return useServiceMutation(({ database }) => reopenJob(database, jobId));
}

export function useDeleteJob(jobId: string): ServiceMutation {
  return useServiceMutation(({ database }) => deleteJob(database, jobId));
}
