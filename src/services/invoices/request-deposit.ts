import type { Database } from '@/db/database';
import { updateRecord } from '@/db/records';
import { getInvoice } from '@/db/repositories/invoice-repository';
import { invoices } from '@/db/schema/invoice-tables';

/** Sets the deposit requested, which does not change the balance. 0 withdraws the request. */
export function requestDeposit(database: Database, invoiceId: string, depositCents: number): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { totalCents } = await getInvoice(transaction, invoiceId);
    if (!Number.isInteger(depositCents) || depositCents < 0 || depositCents > totalCents) {
      throw new RangeError(
        `depositCents must be an integer from 0 to ${totalCents}, received ${depositCents}`,
      );
    }

    await updateRecord(transaction, invoices, invoiceId, { depositCents });
  });
}
