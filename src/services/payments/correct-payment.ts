import type { Database } from '@/db/database';
import { getRecord, updateRecord } from '@/db/records';
import { payments } from '@/db/schema/invoice-tables';
import { RecordNotFoundError } from '@/domain/errors';
import { type PaymentFields, paymentFieldsSchema } from '@/schemas/payment';

import { applyPaymentChange } from './apply-payment-change';

/** Corrects a payment or a refund. A refund's credit line follows its amount. */
export function correctPayment(
  database: Database,
  paymentId: string,
  changes: Partial<PaymentFields>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { invoiceId, deletedAt, ...payment } = await getRecord(transaction, payments, paymentId);
    if (deletedAt !== null) throw new RecordNotFoundError('payments', paymentId);

    const fields = paymentFieldsSchema.parse({ ...payment, ...changes });
    await applyPaymentChange(transaction, { invoiceId, paymentId, cents: fields.cents }, () =>
      updateRecord(transaction, payments, paymentId, fields),
    );
  });
}
