import { deriveId } from './derive-id';
import type { JobStatus } from './job';
import { calculateTotals, type Line, type Totals } from './pricing';

export const PAYMENT_METHODS = ['cash', 'cardElsewhere', 'venmo', 'zelle', 'cashApp', 'check'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export type PaymentKind = 'payment' | 'deposit' | 'refund' | 'tip';

export type InvoiceStatus = 'unpaid' | 'partial' | 'paid';

/** The ID is derived so that two devices cannot create two invoices for one job. */
export function getInvoiceId(jobId: string): string {
  return deriveId(jobId, 'invoice');
}

/** Returns the ID of the job line that offsets the refund `paymentId`. */
export function getRefundCreditId(paymentId: string): string {
  return deriveId(paymentId, 'refund-credit');
}

/** Returns the positive amount of the credit line `lineId`, or 0 when `lines` has none. */
export function getCreditCents(lines: readonly { id: string; cents: number }[], lineId: string): number {
  return Math.abs(lines.find((line) => line.id === lineId)?.cents ?? 0);
}

export function getInvoiceStatus(totalCents: number, paidCents: number): InvoiceStatus {
  if (paidCents >= totalCents) return 'paid';

  return paidCents > 0 ? 'partial' : 'unpaid';
}

export function getPaymentKind({ cents, isDeposit }: { cents: number; isDeposit: boolean }): PaymentKind {
  if (cents < 0) return 'refund';
  if (cents === 0) return 'tip';

  return isDeposit ? 'deposit' : 'payment';
}

export function sumTipCents(payments: readonly { tipCents: number }[]): number {
  return payments.reduce((total, payment) => total + payment.tipCents, 0);
}

export function canRequestDeposit(jobStatus: JobStatus): boolean {
  return jobStatus === 'scheduled' || jobStatus === 'enRoute';
}

/** Returns the unreceived part of `depositCents`. Once the job starts it is 0, since the whole balance is due. */
export function getDepositDueCents(
  depositCents: number,
  job: { status: JobStatus; paidCents: number; balanceCents: number },
): number {
  if (!canRequestDeposit(job.status)) return 0;

  return Math.max(0, Math.min(depositCents - job.paidCents, job.balanceCents));
}

interface BilledJob {
  lines: readonly Omit<Line, 'catalogItemId'>[];
  taxRateMilliPercent: number;
  paidCents: number;
}

/** Returns the balance of `job` at its full price, whether or not it is cancelled. */
function getFullBalanceCents({ lines, taxRateMilliPercent, paidCents }: BilledJob): number {
  return calculateTotals(lines, taxRateMilliPercent).totalCents - paidCents;
}

/**
 * A cancelled job gets a credit that reduces its total to the amount kept. The credit is derived, not stored,
 * so that it stays right when sync brings another device's payment or completion.
 */
export function calculateJobTotals(job: BilledJob & { isCancelled: boolean }): Totals {
  const lines = [...job.lines];
  const creditCents = job.isCancelled ? getFullBalanceCents(job) : 0;
  if (creditCents > 0) lines.push({ kind: 'credit', label: 'Job cancelled', cents: -creditCents });

  return calculateTotals(lines, job.taxRateMilliPercent);
}

/** Returns the part of a payment of `cents` above what is owed. `replacedCents` is the amount being corrected. */
export function getExcessCents(job: BilledJob, cents: number, replacedCents = 0): number {
  // A payment on a cancelled job, such as a no-show fee, shrinks the cancellation credit.
  const owedCents = Math.max(0, getFullBalanceCents(job) + replacedCents);

  return Math.max(0, cents - owedCents);
}
