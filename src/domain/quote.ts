export const QUOTE_STATUSES = ['draft', 'sent', 'approved', 'booked', 'declined'] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

export function isQuoteEditable(status: QuoteStatus): boolean {
  return status === 'draft' || status === 'sent';
}

export function isQuoteApproved(status: QuoteStatus): boolean {
  return status === 'approved' || status === 'booked';
}
