import { getCreditCents, getRefundCreditId } from './invoice';

interface RefundedJob {
  lines: readonly { id: string; cents: number }[];
  balanceCents: number;
}

/**
 * Returns the part of the positive `refundCents` beyond any overpayment, which becomes a credit line.
 * `job` is the state before the refund is recorded, or before `previousRefund` is corrected.
 */
export function calculateRefundCreditCents(
  job: RefundedJob,
  refundCents: number,
  previousRefund?: { id: string; cents: number },
): number {
  const previousRefundCents = Math.max(0, -(previousRefund?.cents ?? 0));
  const previousCreditCents = previousRefund
    ? getCreditCents(job.lines, getRefundCreditId(previousRefund.id))
    : 0;
  if (refundCents === previousRefundCents) return previousCreditCents;

  // Taken from the previous split, not from the balance, so that a later line edit does not change it.
  const returnedOverpaymentCents = Math.max(0, previousRefundCents - previousCreditCents);
  const remainingOverpaymentCents = Math.max(0, -job.balanceCents);

  return Math.max(0, refundCents - returnedOverpaymentCents - remainingOverpaymentCents);
}
