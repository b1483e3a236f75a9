import type { Database } from '@/db/database';
import { getJobSummary, isJobDeletable, type JobSummary } from '@/db/repositories/job-summary-repository';
import { getQuoteSummary, type QuoteSummary } from '@/db/repositories/quote-repository';
import { listJobReports, type ReportSummary } from '@/db/repositories/report-summary-repository';

export interface JobWithReports extends JobSummary {
  reports: ReportSummary[];
}

export interface JobOverview extends JobWithReports {
  quote: QuoteSummary | null;
  isDeletable: boolean;
}

/** Loads everything that the Job screen shows, or null for a deleted job. */
export async function loadJobOverview(database: Database, jobId: string): Promise<JobOverview | null> {
  const job = await getJobSummary(database, jobId);
  const isDeletable = await isJobDeletable(database, jobId);
  if (isDeletable && job.deletedAt !== null) return null;

  return {
    ...job,
    isDeletable,
    reports: await listJobReports(database, [jobId]),
    quote: job.quoteId === null ? null : await getQuoteSummary(database, job.quoteId),
  };
}
