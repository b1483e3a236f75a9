import { QUOTE_STATUS_LABELS } from '@/constants/labels';
import type { Database } from '@/db/database';
import { deleteRecord } from '@/db/records';
import { getQuoteSummary, type QuoteSummary, setQuoteStatus } from '@/db/repositories/quote-repository';
import { quotes } from '@/db/schema/quote-tables';
import { RecordNotFoundError, UserFacingError } from '@/domain/errors';
import type { QuoteStatus } from '@/domain/quote';

/** The statuses that the detailer sets directly. Sending and booking set the others. */
export type QuoteDecision = Extract<QuoteStatus, 'draft' | 'approved' | 'declined'>;

/** Loads a quote to change. Throws when it is deleted or `isAllowed` refuses its status. */
export async function getQuoteForChange(
  database: Database,
  quoteId: string,
  isAllowed: (status: QuoteStatus) => boolean,
): Promise<QuoteSummary> {
  const quote = await getQuoteSummary(database, quoteId);
  if (quote.deletedAt !== null) throw new RecordNotFoundError('quotes', quoteId);

  if (!isAllowed(quote.status)) {
    throw new UserFacingError(
      `quote ${quoteId} cannot be changed in status ${quote.status}`,
      `This quote is already ${QUOTE_STATUS_LABELS[quote.status].toLowerCase()}.`,
    );
  }

  return quote;
}

function isUnbooked(status: QuoteStatus): boolean {
  return status !== 'booked';
}

export function changeQuoteStatus(database: Database, quoteId: string, status: QuoteDecision): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await getQuoteForChange(transaction, quoteId, isUnbooked);
    await setQuoteStatus(transaction, quoteId, status);
  });
}

/** Changes only a draft: sending a copy of an answered quote keeps the answer. */
export function markQuoteSent(database: Database, quoteId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const quote = await getQuoteSummary(transaction, quoteId);

    if (quote.status === 'draft') await setQuoteStatus(transaction, quoteId, 'sent');
  });
}

/** The lines stay, so that the quote is whole if a later edit on another device restores it. */
export function deleteQuote(database: Database, quoteId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await getQuoteForChange(transaction, quoteId, isUnbooked);
    await deleteRecord(transaction, quotes, quoteId);
  });
}
