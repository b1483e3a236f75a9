import { deriveId } from './derive-id';
import type { JobStatus } from './job';
import { calculateTotals, type Line } from './pricing';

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

/** Returns the ID of the job line that reduces a cancelled job's invoice to the amount kept. */
export function getCancellationCreditId(jobId: string): string {
  return deriveId(jobId, 'cancellation-credit');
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
  id: string;
  status: JobStatus;
  lines: readonly (Line & { id: string })[];
  taxRateMilliPercent: number;
  paidCents: number;
  balanceCents: number;
}

/** Returns the balance that `job` would have without its cancellation credit. */
export function getUncancelledBalanceCents(job: BilledJob): number {
  const creditId = getCancellationCreditId(job.id);
  const otherLines = job.lines.filter((line) => line.id !== creditId);

  return calculateTotals(otherLines, job.taxRateMilliPercent).totalCents - job.paidCents;
}

/** Returns the cancellation credit that `job` should have for its status and payments. */
export function getExpectedCancellationCreditCents(job: BilledJob): number {
  return job.status === 'cancelled' ? Math.max(0, getUncancelledBalanceCents(job)) : 0;
}

/** Returns the part of a payment of `cents` above what is owed. `replacedCents` is the amount being corrected. */
export function getExcessCents(job: BilledJob, cents: number, replacedCents = 0): number {
  // A payment on a cancelled job, such as a no-show fee, shrinks the cancellation credit.
  const balanceCents = job.status === 'cancelled' ? getUncancelledBalanceCents(job) : job.balanceCents;
  const owedCents = Math.max(0, balanceCents + replacedCents);

  return Math.max(0, cents - owedCents);
}
