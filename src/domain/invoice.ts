import { deriveId } from './derive-id';

export const PAYMENT_METHODS = ['cash', 'cardElsewhere', 'venmo', 'zelle', 'cashApp', 'check'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export type InvoiceStatus = 'unpaid' | 'partial' | 'paid';

/** The ID is derived so that two devices cannot create two invoices for one job. */
export function getInvoiceId(jobId: string): string {
  return deriveId(jobId, 'invoice');
}

export function getInvoiceStatus(totalCents: number, paidCents: number): InvoiceStatus {
  if (paidCents >= totalCents) return 'paid';

  return paidCents > 0 ? 'partial' : 'unpaid';
}
