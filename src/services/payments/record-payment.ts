import type { Database } from '@/db/database';
import { insertRecord } from '@/db/records';
import { type Payment, payments } from '@/db/schema/invoice-tables';
import { toLocalDate } from '@/domain/local-date';
import { type PaymentFields, paymentFieldsSchema } from '@/schemas/payment';

import { applyPaymentChange } from './apply-payment-change';

export type PaymentInput = Pick<Payment, 'invoiceId' | 'cents' | 'method'> & Partial<PaymentFields>;

/** Records a payment, or a refund when `cents` is negative. `paidOn` defaults to today. */
export async function recordPayment(
  database: Database,
  { invoiceId, ...input }: PaymentInput,
): Promise<Payment> {
  const id = database.createId();
  const createdAt = database.getNow();
  const fields = paymentFieldsSchema.parse({
    tipCents: 0,
    isDeposit: false,
    paidOn: toLocalDate(createdAt),
    ...input,
  });

  return applyPaymentChange(database, { invoiceId, paymentId: id, cents: fields.cents }, (transaction) =>
    insertRecord(transaction, payments, { ...fields, id, invoiceId, createdAt }),
  );
}
