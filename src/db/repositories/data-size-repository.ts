import { max } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { fileTotals } from '@/db/schema/file-total-tables';
import { recordChanges } from '@/db/schema/sync-tables';

/** Measures all data in constant time. `recordCount` is an upper bound, which also counts each edit. */
export async function measureAllRecords({
  orm,
}: Database): Promise<{ recordCount: number; fileBytes: number }> {
  const [lastChange] = await orm.select({ sequence: max(recordChanges.sequence) }).from(recordChanges);
  const [totals] = await orm.select().from(fileTotals);

  return { recordCount: lastChange?.sequence ?? 0, fileBytes: totals?.byteSize ?? 0 };
}
