export const QUOTE_STATUSES = ['draft', 'sent', 'approved', 'booked', 'declined'] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];
