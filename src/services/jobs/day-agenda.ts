import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { Database } from '@/db/database';
import {
  type JobSummary,
  listAgendaJobs,
  listJobsOverlapping,
} from '@/db/repositories/job-summary-repository';
import { listJobReports } from '@/db/repositories/report-summary-repository';
import { getCollectedCents } from '@/db/repositories/revenue-repository';
import { isJobOpen, isJobUpcoming } from '@/domain/job';
import { parseLocalDate } from '@/domain/local-date';
import { groupByKey } from '@/utils/collections';

import type { JobWithReports } from './job-overview';

const MISSED_JOB_DAY_COUNT = 7;

export interface DayAgenda {
  /** In time order. */
  jobs: JobWithReports[];
  /** The sum of the totals of `jobs`. */
  expectedCents: number;
  collectedCents: number;
  /** The first job that has not started. */
  nextJobId: string | null;
  /** The job with the screen's primary action: the latest one in progress, otherwise the next one. */
  primaryJobId: string | null;
  /** Jobs of the preceding days that were neither started nor cancelled. */
  missedJobs: JobSummary[];
}

async function listMissedJobs(database: Database, dayStartAt: number): Promise<JobSummary[]> {
  const recentJobs = await listJobsOverlapping(database, {
    startAt: addDays(dayStartAt, -MISSED_JOB_DAY_COUNT).getTime(),
    endAt: dayStartAt,
  });

  return recentJobs.filter((job) => isJobUpcoming(job.status) && job.endAt <= dayStartAt);
}

/** Loads the jobs of `localDate`, with open jobs that run into it and jobs of earlier days that are in progress. */
export async function loadDayAgenda(database: Database, localDate: string): Promise<DayAgenda> {
  const startAt = parseLocalDate(localDate);
  const endAt = startOfDay(addDays(startAt, 1)).getTime();

  const agendaJobs = await listAgendaJobs(database, { startAt, endAt });
  const jobs = agendaJobs.filter(
    (job) =>
      (isJobOpen(job.status) && job.startAt < endAt) ||
      (job.status === 'completed' && job.startAt >= startAt),
  );
  const reports = await listJobReports(
    database,
    jobs.map((job) => job.id),
  );
  const reportsByJobId = groupByKey(reports, (report) => report.jobId);
  const nextJobId = jobs.find((job) => isJobUpcoming(job.status))?.id ?? null;

  return {
    jobs: jobs.map((job) => ({ ...job, reports: reportsByJobId.get(job.id) ?? [] })),
    expectedCents: jobs.reduce((totalCents, job) => totalCents + job.totals.totalCents, 0),
    collectedCents: await getCollectedCents(database, localDate),
    nextJobId,
    primaryJobId: jobs.findLast((job) => job.status === 'inProgress')?.id ?? nextJobId,
    missedJobs: await listMissedJobs(database, startAt),
  };
}
