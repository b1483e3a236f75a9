import type { Database } from '@/db/database';
import { listTaxedPayments } from '@/db/repositories/revenue-repository';
import { type Revenue, summarizeRevenue } from '@/domain/revenue';
import type { RevenuePeriod } from '@/domain/revenue-period';

export async function getRevenue(database: Database, period: RevenuePeriod): Promise<Revenue> {
  return summarizeRevenue(period, await listTaxedPayments(database, period));
}
