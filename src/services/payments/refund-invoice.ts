import type { Database } from '@/db/database';
import { getInvoice } from '@/db/repositories/invoice-repository';

import { recordPayment } from './record-payment';

/** Refunds all that was paid, by the method of the latest payment. */
export async function refundInvoice(transaction: Database, invoiceId: string): Promise<void> {
  const { payments, paidCents } = await getInvoice(transaction, invoiceId);
  const latestPayment = payments.findLast((payment) => payment.cents > 0);
  if (!latestPayment || paidCents <= 0) return;

  await recordPayment(transaction, { invoiceId, cents: -paidCents, method: latestPayment.method });
}
