import { and, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { isNotDeleted } from '@/db/records';
import { jobLines } from '@/db/schema/job-tables';
import type { Line } from '@/domain/pricing';
import { groupByKey } from '@/utils/collections';

import { hasJobEvent } from './job-status-conditions';

/** A completion outranks a cancellation; see `JOB_STATUSES`. */
export const IS_JOB_CANCELLED: SQL<boolean> =
  sql`(${hasJobEvent('cancelled')} and not ${hasJobEvent('completed')})`.mapWith(Boolean);

/** Returns the input of `calculateJobTotals` by job ID, unordered. `jobIds` is a list or a subquery. */
export async function getLinesByJobId(
  { orm }: Database,
  jobIds: string[] | SQLWrapper,
): Promise<Map<string, Omit<Line, 'catalogItemId'>[]>> {
  const rows = await orm
    .select({ jobId: jobLines.jobId, kind: jobLines.kind, label: jobLines.label, cents: jobLines.cents })
    .from(jobLines)
    .where(and(inArray(jobLines.jobId, jobIds), isNotDeleted(jobLines)));

  return groupByKey(rows, (row) => row.jobId);
}
