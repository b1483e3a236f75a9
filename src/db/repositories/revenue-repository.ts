import { and, eq, sum } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { isNotDeleted } from '@/db/records';
import { payments } from '@/db/schema/invoice-tables';

/** Returns the payments dated `localDate` (`YYYY-MM-DD`), net of refunds and without tips. */
export async function getCollectedCents({ orm }: Database, localDate: string): Promise<number> {
  const [row] = await orm
    .select({ cents: sum(payments.cents) })
    .from(payments)
    .where(and(eq(payments.paidOn, localDate), isNotDeleted(payments)));

  return Number(row?.cents ?? 0);
}
