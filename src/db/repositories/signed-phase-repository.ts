import { and, eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { reportSnapshots } from '@/db/schema/evidence-tables';
import type { ReportPhase } from '@/domain/report';

export async function isPhaseSigned(
  { orm }: Database,
  reportId: string,
  phase: ReportPhase,
): Promise<boolean> {
  const rows = await orm
    .select({ phase: reportSnapshots.phase })
    .from(reportSnapshots)
    .where(and(eq(reportSnapshots.reportId, reportId), eq(reportSnapshots.phase, phase)))
    .limit(1);

  return rows.length > 0;
}
