import { and, eq, gt, inArray, or } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { type CalendarLink, calendarLinks } from '@/db/schema/calendar-tables';
import { jobs } from '@/db/schema/job-tables';
import { MAX_JOB_DURATION_MS } from '@/domain/job-time';

import { type JobSummary, listJobSummaries } from './job-summary-repository';

/** Returns the jobs, cancelled and deleted ones included, that end after `fromTime` or whose event does. */
export function listJobsToMirror(database: Database, fromTime: number): Promise<JobSummary[]> {
  const recentJobIds = database.orm
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(gt(jobs.startAt, fromTime - MAX_JOB_DURATION_MS), gt(jobs.endAt, fromTime)));
  const linkedJobIds = database.orm
    .select({ id: calendarLinks.jobId })
    .from(calendarLinks)
    .where(gt(calendarLinks.endAt, fromTime));

  return listJobSummaries(database, { condition: inArray(jobs.id, recentJobIds.unionAll(linkedJobIds)) });
}

/** Returns the links whose event ends after `fromTime`, and those of `jobIds`. */
export async function listCalendarLinks(
  { orm }: Database,
  fromTime: number,
  jobIds: string[] = [],
): Promise<CalendarLink[]> {
  const jobCondition = jobIds.length > 0 ? inArray(calendarLinks.jobId, jobIds) : undefined;

  return orm
    .select()
    .from(calendarLinks)
    .where(or(gt(calendarLinks.endAt, fromTime), jobCondition));
}

export async function saveCalendarLink({ orm }: Database, link: CalendarLink): Promise<void> {
  await orm.insert(calendarLinks).values(link).onConflictDoUpdate({ target: calendarLinks.jobId, set: link });
}

export async function deleteCalendarLink({ orm }: Database, jobId: string): Promise<void> {
  await orm.delete(calendarLinks).where(eq(calendarLinks.jobId, jobId));
}
