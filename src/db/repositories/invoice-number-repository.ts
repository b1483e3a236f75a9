import { countDistinct, eq, gt, inArray, max, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { invoiceNumbers } from '@/db/schema/invoice-tables';
import { formatInvoiceNumber } from '@/domain/invoice-number';
import { groupByKey } from '@/utils/collections';

// No query here filters tombstones: an issued number stays issued.

export interface IssuedNumber {
  number: string;
  issuedAt: number;
}

/** Returns the highest sequence that any device has issued, or 0. */
export async function getMaxInvoiceSequence({ orm }: Database): Promise<number> {
  const [row] = await orm.select({ sequence: max(invoiceNumbers.sequence) }).from(invoiceNumbers);

  return row?.sequence ?? 0;
}

export async function isInvoicePrefixUsed({ orm }: Database, prefix: string): Promise<boolean> {
  const rows = await orm
    .select({ prefix: invoiceNumbers.prefix })
    .from(invoiceNumbers)
    .where(eq(invoiceNumbers.prefix, prefix))
    .limit(1);

  return rows.length > 0;
}

/** Returns the numbers of each invoice by its ID, earliest first. `invoiceIds` is a list or a subquery. */
export async function getIssuedNumbers(
  { orm }: Database,
  invoiceIds: string[] | SQLWrapper,
): Promise<Map<string, IssuedNumber[]>> {
  const rows = await orm
    .select({
      invoiceId: invoiceNumbers.invoiceId,
      prefix: invoiceNumbers.prefix,
      sequence: invoiceNumbers.sequence,
      issuedAt: invoiceNumbers.issuedAt,
    })
    .from(invoiceNumbers)
    .where(inArray(invoiceNumbers.invoiceId, invoiceIds))
    .orderBy(invoiceNumbers.issuedAt, invoiceNumbers.id);

  return groupByKey(
    rows.map((row) => ({ ...row, number: formatInvoiceNumber(row) })),
    (row) => row.invoiceId,
  );
}

/** Returns each formatted number that belongs to more than one invoice, as when two devices first sync. */
export async function listDuplicateInvoiceNumbers({ orm }: Database): Promise<string[]> {
  const rows = await orm
    .select({ prefix: invoiceNumbers.prefix, sequence: invoiceNumbers.sequence })
    .from(invoiceNumbers)
    .groupBy(invoiceNumbers.sequence, invoiceNumbers.prefix)
    .having(gt(countDistinct(invoiceNumbers.invoiceId), 1));

  return rows.map(formatInvoiceNumber);
}
