import type { Database } from '@/db/database';
import { upsertRecord } from '@/db/records';
import { replaceQuoteLines } from '@/db/repositories/quote-repository';
import { getVehicle } from '@/db/repositories/vehicle-repository';
import { quotes } from '@/db/schema/quote-tables';
import { isQuoteEditable } from '@/domain/quote';
import type { EditedLine } from '@/domain/service-selection';

import { getQuoteForChange } from './quote-status';

export interface QuoteInput {
  /** Absent for a new quote. */
  quoteId?: string;
  vehicleId: string;
  lines: readonly EditedLine[];
  durationMinutes: number;
  taxRateMilliPercent: number;
}

/** Saves the quote as a draft, since any copy that the customer has is then outdated. Returns its ID. */
export function saveQuote(database: Database, input: QuoteInput): Promise<string> {
  const { quoteId, vehicleId, lines, durationMinutes, taxRateMilliPercent } = input;

  return database.runTransaction(async (transaction) => {
    const storedQuote = quoteId ? await getQuoteForChange(transaction, quoteId, isQuoteEditable) : null;
    const { customerId } = await getVehicle(transaction, vehicleId);
    const id = quoteId ?? transaction.createId();

    // Unlike an update, this takes a revision even if only lines changed, and so outranks an older approval.
    await upsertRecord(transaction, quotes, {
      id,
      customerId,
      vehicleId,
      durationMinutes,
      taxRateMilliPercent,
      status: 'draft',
      approvedAt: null,
      approvalSignatureFileId: null,
      createdAt: storedQuote?.createdAt ?? transaction.getNow(),
    });
    await replaceQuoteLines(transaction, id, lines);

    return id;
  });
}
