import { countDistinct, eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { reportSnapshots } from '@/db/schema/evidence-tables';

/** Returns the number of jobs with a check-in signed in `month` (`YYYY-MM`). */
export async function countCheckedInJobs(database: Database, month: string): Promise<number> {
  const [row] = await database.orm
    .select({ jobCount: countDistinct(reportSnapshots.jobId) })
    .from(reportSnapshots)
    .where(eq(reportSnapshots.countedMonth, month));

  return row?.jobCount ?? 0;
}
