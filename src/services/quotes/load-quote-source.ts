import type { Database } from '@/db/database';
import { type Catalog, getCatalog } from '@/db/repositories/catalog-repository';
import { getQuoteSummary, type QuoteSummary } from '@/db/repositories/quote-repository';
import { getSettings } from '@/db/repositories/settings-repository';
import { getVehicle, listCustomerVehicles } from '@/db/repositories/vehicle-repository';
import type { Vehicle } from '@/db/schema/customer-tables';
import type { Settings } from '@/schemas/settings';

/** An existing quote, or who a new one is for. */
export interface QuoteTarget {
  quoteId?: string;
  customerId?: string;
  vehicleId?: string;
}

/** The records that a quote's form starts from. */
export interface QuoteSource {
  /** Null for a new quote. */
  quote: QuoteSummary | null;
  vehicle: Vehicle | null;
  catalog: Catalog;
  settings: Settings;
}

async function findDefaultVehicle(
  database: Database,
  { customerId, vehicleId }: QuoteTarget,
): Promise<Vehicle | null> {
  if (vehicleId) return getVehicle(database, vehicleId);
  if (!customerId) return null;

  const [firstVehicle = null, ...otherVehicles] = await listCustomerVehicles(database, customerId);
  return otherVehicles.length === 0 ? firstVehicle : null;
}

export async function loadQuoteSource(database: Database, target: QuoteTarget): Promise<QuoteSource> {
  const quote = target.quoteId ? await getQuoteSummary(database, target.quoteId) : null;

  return {
    quote,
    vehicle: quote?.vehicle ?? (await findDefaultVehicle(database, target)),
    catalog: await getCatalog(database),
    settings: await getSettings(database),
  };
}
