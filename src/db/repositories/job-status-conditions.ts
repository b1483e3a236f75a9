import { type SQL, sql } from 'drizzle-orm';

import type { JobStatus } from '@/domain/job';

/** Names columns directly: in a query over one table, drizzle omits the qualifiers that the subquery needs. */
export function hasJobEvent(status: JobStatus): SQL {
  return sql`exists (
    select 1 from job_events
    where job_events.job_id = jobs.id and job_events.status = ${status} and job_events.deleted_at is null
  )`;
}
