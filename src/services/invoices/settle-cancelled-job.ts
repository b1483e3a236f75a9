import type { Database } from '@/db/database';
import { getInvoice } from '@/db/repositories/invoice-repository';
import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { recordPayment } from '@/services/payments/record-payment';

import { saveCancellationCredit } from './credit-lines';

export type DepositDecision = 'keep' | 'refund';

/** Refunds all that was paid, by the method of the latest payment. */
async function refundInvoice(transaction: Database, invoiceId: string): Promise<void> {
  const { payments, paidCents } = await getInvoice(transaction, invoiceId);
  const latestPayment = payments.findLast((payment) => payment.cents > 0);
  if (!latestPayment || paidCents <= 0) return;

  await recordPayment(transaction, { invoiceId, cents: -paidCents, method: latestPayment.method });
}

/** Reduces the job's invoice, if it has one, to the amount kept. Call it in the transaction that cancels the job. */
export function settleCancelledJob(
  database: Database,
  jobId: string,
  decision: DepositDecision,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { invoiceId } = await getJobSummary(transaction, jobId);
    if (invoiceId === null) return;

    if (decision === 'refund') await refundInvoice(transaction, invoiceId);

    // The caller may record the status after this call.
    const job = await getJobSummary(transaction, jobId);
    await saveCancellationCredit(transaction, { ...job, status: 'cancelled' });
  });
}
