export const QUOTE_STATUSES = ['draft', 'sent', 'approved', 'booked', 'declined'] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

export function isQuoteEditable(status: QuoteStatus): boolean {
  return status === 'draft' || status === 'sent';
}

export function isQuoteApproved(status: QuoteStatus): boolean {
  return status === 'approved' || status === 'booked';
}

/** A quote is booked exactly while it has a job, even if a sync left its stored status behind. */
export function getEffectiveQuoteStatus(storedStatus: QuoteStatus, hasJob: boolean): QuoteStatus {
  if (hasJob) return 'booked';

  return storedStatus === 'booked' ? 'approved' : storedStatus;
}
