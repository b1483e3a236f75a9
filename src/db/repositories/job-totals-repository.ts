import { and, inArray, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { isNotDeleted } from '@/db/records';
import { jobLines } from '@/db/schema/job-tables';
import type { Line } from '@/domain/pricing';
import { groupByKey } from '@/utils/collections';

/** Returns the input of `calculateTotals` by job ID, unordered. `jobIds` is a list or a subquery. */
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
