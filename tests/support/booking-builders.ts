import type { Database } from '@/db/database';
import { bookQuote } from '@/services/jobs/book-job';

import { insertTestQuote } from './quote-builders';

/** Inserts a three-hour quote, approved by default, and returns the input that books it for now. */
export async function prepareQuoteBooking(database: Database, overrides = {}) {
  const { id: quoteId } = await insertTestQuote(database, { status: 'approved', ...overrides });

  return { quoteId, startAt: database.getNow(), durationMinutes: 180, address: '', notes: '' };
}

export async function insertJobFromQuote(database: Database) {
  return bookQuote(database, await prepareQuoteBooking(database));
}
