import { and, eq, ne } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { getRecord, insertRecord, insertRecords, type NewRecord, updateRecord } from '@/db/records';
import { type Customer, customers } from '@/db/schema/customer-tables';
import { getPhoneDigits } from '@/domain/phone';
import { buildSearchText } from '@/domain/search-text';

import { isReachable } from './job-owner-conditions';

export type CustomerInput = Pick<
  Customer,
  'name' | 'phone' | 'email' | 'address' | 'notes' | 'returnIntervalDays'
>;

export type CustomerContact = Pick<Customer, 'name' | 'phone' | 'email' | 'address'>;

type NewCustomer = CustomerInput & Partial<Pick<Customer, 'id' | 'importedLastVisitOn'>>;

function buildCustomerSearchText({ name, phone, email, address }: CustomerInput): string {
  return buildSearchText([name, getPhoneDigits(phone), email, address]);
}

function buildCustomerRecord(database: Database, input: NewCustomer): NewRecord<typeof customers> {
  return {
    importedLastVisitOn: null,
    archivedAt: null,
    createdAt: database.getNow(),
    ...input,
    searchText: buildCustomerSearchText(input),
  };
}

export function insertCustomer(database: Database, input: NewCustomer): Promise<Customer> {
  return insertRecord(database, customers, buildCustomerRecord(database, input));
}

export function insertCustomers(database: Database, inputs: readonly NewCustomer[]): Promise<void> {
  const records = inputs.map((input) => buildCustomerRecord(database, input));

  return insertRecords(database, customers, records);
}

export function getCustomer(database: Database, customerId: string): Promise<Customer> {
  return getRecord(database, customers, customerId);
}

export function updateCustomer(database: Database, customerId: string, input: CustomerInput): Promise<void> {
  return updateRecord(database, customers, customerId, {
    ...input,
    searchText: buildCustomerSearchText(input),
  });
}

/** Null `days` turns the customer's reminders off. */
export function setReturnInterval(
  database: Database,
  customerId: string,
  days: number | null,
): Promise<void> {
  return updateRecord(database, customers, customerId, { returnIntervalDays: days });
}

/** Returns an active or archived customer, other than `excludedCustomerId`, with the canonical `phone`. */
export async function findCustomerByPhone(
  { orm }: Database,
  phone: string,
  excludedCustomerId = '',
): Promise<Customer | null> {
  const [customer] = await orm
    .select()
    .from(customers)
    .where(and(eq(customers.phone, phone), ne(customers.id, excludedCustomerId), isReachable(customers)))
    .limit(1);

  return customer ?? null;
}

/** Returns every active and archived customer. */
export function listCustomerContacts({ orm }: Database): Promise<CustomerContact[]> {
  const { name, phone, email, address } = customers;

  return orm.select({ name, phone, email, address }).from(customers).where(isReachable(customers));
}
