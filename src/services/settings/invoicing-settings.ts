import type { Database } from '@/db/database';
import { getMaxInvoiceSequence } from '@/db/repositories/invoice-number-repository';
import { getSettings } from '@/db/repositories/settings-repository';
import type { Settings } from '@/schemas/settings';
import { getNextInvoiceNumber } from '@/services/invoices/create-invoice';

export interface InvoicingSettings extends Pick<
  Settings,
  'taxRateMilliPercent' | 'defaultTravelFeeCents' | 'nextInvoiceNumber'
> {
  /** 0 before the first invoice. */
  lastInvoiceNumber: number;
}

export async function getInvoicingSettings(database: Database): Promise<InvoicingSettings> {
  const { taxRateMilliPercent, defaultTravelFeeCents } = await getSettings(database);

  return {
    taxRateMilliPercent,
    defaultTravelFeeCents,
    nextInvoiceNumber: await getNextInvoiceNumber(database),
    lastInvoiceNumber: await getMaxInvoiceSequence(database),
  };
}
