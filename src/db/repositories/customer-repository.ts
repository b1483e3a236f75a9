import type { Database } from '@/db/database';
import { getRecord, insertRecord } from '@/db/records';
import { type Customer, customers } from '@/db/schema/customer-tables';
import { buildSearchText } from '@/domain/search-text';

export type CustomerInput = Pick<
  Customer,
  'name' | 'phone' | 'email' | 'address' | 'notes' | 'returnIntervalDays'
>;

export function insertCustomer(
  database: Database,
  input: CustomerInput & { id?: string },
): Promise<Customer> {
  return insertRecord(database, customers, {
    importedLastVisitOn: null,
    archivedAt: null,
    createdAt: database.getNow(),
    ...input,
    searchText: buildSearchText([input.name, input.phone, input.email, input.address]),
  });
}

export function getCustomer(database: Database, customerId: string): Promise<Customer> {
  return getRecord(database, customers, customerId);
}
