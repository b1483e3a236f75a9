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

function serializeContent({ vehicleId, lines, durationMinutes, taxRateMilliPercent }: QuoteInput): string {
  const lineValues = lines.map(({ kind, label, cents, catalogItemId }) => [
    kind,
    label,
    cents,
    catalogItemId,
  ]);

  return JSON.stringify([vehicleId, lineValues, durationMinutes, taxRateMilliPercent]);
}

/** Returns the quote's ID. A change makes it a draft, since any copy that the customer has is then outdated. */
export function saveQuote(database: Database, input: QuoteInput): Promise<string> {
  const { quoteId, vehicleId, lines, durationMinutes, taxRateMilliPercent } = input;

  return database.runTransaction(async (transaction) => {
    const storedQuote = quoteId ? await getQuoteForChange(transaction, quoteId, isQuoteEditable) : null;
    if (storedQuote && serializeContent(storedQuote) === serializeContent(input)) return storedQuote.id;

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
