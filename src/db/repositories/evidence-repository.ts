import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { addenda, type Addendum, type ReportSnapshot, reportSnapshots } from '@/db/schema/evidence-tables';

export function listSnapshots({ orm }: Database, reportId: string): Promise<ReportSnapshot[]> {
  return orm.select().from(reportSnapshots).where(eq(reportSnapshots.reportId, reportId));
}

export async function findSnapshotByCode({ orm }: Database, code: string): Promise<ReportSnapshot | null> {
  const [snapshot] = await orm.select().from(reportSnapshots).where(eq(reportSnapshots.code, code));

  return snapshot ?? null;
}

/** Returns the addenda of a report, oldest first. */
export function listAddenda({ orm }: Database, reportId: string): Promise<Addendum[]> {
  return orm
    .select()
    .from(addenda)
    .where(eq(addenda.reportId, reportId))
    .orderBy(addenda.createdAt, addenda.revision);
}
