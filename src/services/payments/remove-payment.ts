import type { Database } from '@/db/database';
import { deleteRecord, getRecord } from '@/db/records';
import { payments } from '@/db/schema/invoice-tables';

import { applyPaymentChange } from './apply-payment-change';

/** Removes a payment, or a refund together with its credit line. */
export function removePayment(database: Database, paymentId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { invoiceId } = await getRecord(transaction, payments, paymentId);

    await applyPaymentChange(transaction, { invoiceId, paymentId, cents: 0 }, () =>
      deleteRecord(transaction, payments, paymentId),
    );
  });
}
