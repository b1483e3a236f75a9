import { startOfDay } from 'date-fns/startOfDay';

import type { Database } from '@/db/database';
import { listCalendarLinks, listJobsToMirror } from '@/db/repositories/calendar-link-repository';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import type { CalendarLink } from '@/db/schema/calendar-tables';
import type { CalendarEvent } from '@/platform/calendar';
import { formatVehicleName, joinDetails } from '@/utils/format-text';

/** What the calendar should hold for one job, and what was last written for it. */
export interface MirrorEntry {
  jobId: string;
  /** Null when the job must have no event. */
  expectedEvent: CalendarEvent | null;
  link: CalendarLink | null;
}

function buildCalendarEvent(job: JobSummary): CalendarEvent {
  const serviceLines = job.lines.filter((line) => line.kind === 'package' || line.kind === 'addOn');

  // Prices and notes, which can hold a gate code, stay out: a calendar can be shared.
  return {
    jobId: job.id,
    title: joinDetails([job.customer.name, formatVehicleName(job.vehicle)]),
    startAt: job.startAt,
    endAt: job.endAt,
    location: job.address,
    notes: joinDetails([...serviceLines.map((line) => line.label), job.customer.phone]),
  };
}

/** Returns an entry for each job that ends after `fromTime`. A job from before today gets no new event. */
export async function listMirrorEntries(database: Database, fromTime: number): Promise<MirrorEntry[]> {
  const todayStart = startOfDay(database.getNow()).getTime();
  const jobs = await listJobsToMirror(database, fromTime);
  const jobIds = jobs.map((job) => job.id);
  const links = await listCalendarLinks(database, fromTime, jobIds);
  const linksByJobId = new Map(links.map((link) => [link.jobId, link]));

  return jobs
    .filter((job) => job.endAt > todayStart || linksByJobId.has(job.id))
    .map((job) => ({
      jobId: job.id,
      expectedEvent: job.status === 'cancelled' || job.deletedAt !== null ? null : buildCalendarEvent(job),
      link: linksByJobId.get(job.id) ?? null,
    }));
}

export function isEntryChanged({ expectedEvent, link }: MirrorEntry): boolean {
  return expectedEvent ? JSON.stringify(expectedEvent) !== link?.content : link !== null;
}
