import { subDays } from 'date-fns/subDays';

import type { Database } from '@/db/database';
import { insertRecord, insertRecords } from '@/db/records';
import { quoteLines, quotes } from '@/db/schema/quote-tables';
import type { QuoteStatus } from '@/domain/quote';

import { getDemoId } from './demo-ids';
import { buildDemoOrder } from './demo-order';

/** Each quote's key is its status. */
const QUOTES: [status: QuoteStatus, vehicleKey: string, packageName: string][] = [
  ['draft', 'dana-second', 'Wash & wax'],
  ['sent', 'fleet', 'Full detail'],
  ['approved', 'park', 'Interior detail'],
  ['booked', 'dana', 'Full detail'],
  ['declined', 'bell', 'Interior detail'],
];

export async function insertDemoQuotes(database: Database): Promise<void> {
  for (const [ageDays, [status, vehicleKey, packageName]] of QUOTES.entries()) {
    const { customerId, vehicleId, durationMinutes, lines } = await buildDemoOrder(
      database,
      vehicleKey,
      packageName,
    );
    const createdAt = subDays(database.getNow(), ageDays).getTime();
    const quoteId = getDemoId('quote', status);

    await insertRecord(database, quotes, {
      id: quoteId,
      customerId,
      vehicleId,
      status,
      durationMinutes,
      createdAt,
      taxRateMilliPercent: 0,
      approvalSignatureFileId: null,
      approvedAt: status === 'approved' || status === 'booked' ? createdAt : null,
    });
    await insertRecords(
      database,
      quoteLines,
      lines.map((line, position) => ({ ...line, quoteId, position })),
    );
  }
}
