import type { Database } from '@/db/database';
import { getInvoice } from '@/db/repositories/invoice-repository';
import { UserFacingError } from '@/domain/errors';
import { getRefundCreditId } from '@/domain/invoice';
import { formatMoney } from '@/domain/money';
import { calculateRefundCreditCents } from '@/domain/refund';
import { saveCreditLine } from '@/services/invoices/credit-lines';

interface PaymentChange {
  invoiceId: string;
  paymentId: string;
  /** The payment's amount after the change; 0 for a removal. */
  cents: number;
}

function createExcessRefundError(cents: number, otherPaidCents: number): UserFacingError {
  const userMessage =
    cents < 0
      ? `You can refund up to ${formatMoney(Math.max(0, otherPaidCents))}.`
      : 'That would leave more refunded than paid. Correct or remove the refund first.';

  return new UserFacingError(`cents ${cents} plus otherPaidCents ${otherPaidCents} is negative`, userMessage);
}

/** Validates a change, runs `writePayment` and updates the dependent credit lines, in one transaction. */
export function applyPaymentChange<Result>(
  database: Database,
  { invoiceId, paymentId, cents }: PaymentChange,
  writePayment: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    const { job, payments, paidCents } = await getInvoice(transaction, invoiceId);
    const previousPayment = payments.find((payment) => payment.id === paymentId);
    const otherPaidCents = paidCents - (previousPayment?.cents ?? 0);

    // Sync can make paidCents negative; a change that does not lower it further is accepted.
    if (otherPaidCents + cents < Math.min(0, paidCents)) throw createExcessRefundError(cents, otherPaidCents);

    const result = await writePayment(transaction);
    await saveCreditLine(transaction, job, {
      id: getRefundCreditId(paymentId),
      label: 'Refund credit',
      creditCents: calculateRefundCreditCents(job, Math.max(0, -cents), previousPayment),
    });

    return result;
  });
}
