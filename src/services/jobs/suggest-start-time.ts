import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { startOfDay } from 'date-fns/startOfDay';

import type { Database } from '@/db/database';
import { type JobSummary, listJobsOverlapping } from '@/db/repositories/job-summary-repository';
import { findFreeStartTime, FREE_TIME_SEARCH_DAYS, type FreeTimeRequest } from '@/domain/free-time';
import { getDurationMinutes } from '@/domain/job-time';

async function searchSchedule(database: Database, request: FreeTimeRequest): Promise<number> {
  const firstDay = startOfDay(request.earliestAt);
  const bookedJobs = await listJobsOverlapping(database, {
    startAt: firstDay.getTime(),
    endAt: addDays(firstDay, FREE_TIME_SEARCH_DAYS).getTime(),
  });

  return findFreeStartTime(request, bookedJobs);
}

/** Returns the first free time that is at least an hour away. */
export function suggestStartTime(database: Database, durationMinutes: number): Promise<number> {
  return searchSchedule(database, { earliestAt: addHours(database.getNow(), 1).getTime(), durationMinutes });
}

/** Returns a free time from the day the customer is due after `job`, tomorrow at the earliest. */
export function suggestRepeatStartTime(database: Database, job: JobSummary): Promise<number> {
  const previousStart = roundToNearestMinutes(job.startAt, { nearestTo: 15 });
  const intervalDays = job.status === 'cancelled' ? 1 : (job.customer.returnIntervalDays ?? 1);
  const dueAt = addDays(previousStart, intervalDays).getTime();
  const tomorrowAt = addDays(database.getNow(), 1).getTime();

  return searchSchedule(database, {
    earliestAt: startOfDay(Math.max(dueAt, tomorrowAt)).getTime(),
    durationMinutes: getDurationMinutes(job),
    preferredMinute: previousStart.getHours() * 60 + previousStart.getMinutes(),
  });
}
