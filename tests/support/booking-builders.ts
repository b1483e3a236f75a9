import type { Database } from '@/db/database';
import { setQuoteStatus } from '@/db/repositories/quote-repository';
import { bookQuote } from '@/services/jobs/book-job';
import { saveQuote } from '@/services/quotes/save-quote';

import { insertTestVehicle } from './builders';

/** Inserts a three-hour quote, approved by default, and returns the input that books it for now. */
export async function prepareQuoteBooking(database: Database, { status = 'approved', ...overrides } = {}) {
  const quoteId = await saveQuote(database, {
    vehicleId: (await insertTestVehicle(database)).id,
    durationMinutes: 180,
    taxRateMilliPercent: 0,
    lines: [{ kind: 'package', label: 'Full detail', cents: 19_500, catalogItemId: null }],
    ...overrides,
  });
  await setQuoteStatus(database, quoteId, status);

  return { quoteId, startAt: database.getNow(), durationMinutes: 180, address: '', notes: '' };
}

export async function insertJobFromQuote(database: Database) {
  return bookQuote(database, await prepareQuoteBooking(database));
}
