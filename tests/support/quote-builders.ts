import type { Database } from '@/db/database';
import { getQuoteSummary, setQuoteStatus } from '@/db/repositories/quote-repository';
import { saveQuote } from '@/services/quotes/save-quote';

import { insertTestJob, insertTestVehicle } from './builders';

/** Inserts a three-hour, $195 quote, with a vehicle unless `vehicleId` is given. A booked quote gets a job. */
export async function insertTestQuote(
  database: Database,
  { status = 'draft', totalCents = 19_500, customerId = undefined, ...overrides } = {},
) {
  const vehicleId = overrides.vehicleId ?? (await insertTestVehicle(database, { customerId })).id;
  const lines = overrides.lines ?? [
    { kind: 'package', label: 'Full detail', cents: totalCents, catalogItemId: null },
  ];
  const quoteId = await saveQuote(database, {
    durationMinutes: 180,
    taxRateMilliPercent: 0,
    ...overrides,
    vehicleId,
    lines,
  });

  await setQuoteStatus(database, quoteId, status);
  if (status === 'booked') await insertTestJob(database, { quoteId, vehicleId, lines });

  return getQuoteSummary(database, quoteId);
}
