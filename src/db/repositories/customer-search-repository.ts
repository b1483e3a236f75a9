import { and, inArray, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import type { Page } from '@/db/records';
import { type Customer, customers, type Vehicle, vehicles } from '@/db/schema/customer-tables';
import { getSearchTerms } from '@/domain/search-text';
import { groupByKey } from '@/utils/collections';

import { getCustomer } from './customer-repository';
import { isActive, isArchived, isReachable } from './job-owner-conditions';
import { listActiveVehicles, listCustomerVehicles } from './vehicle-repository';

export interface CustomerSummary extends Customer {
  /** Active vehicles only. */
  vehicles: Vehicle[];
}

export interface CustomerSearch {
  query: string;
  scope: 'active' | 'archived';
}

// Unlike LIKE, `instr` gives `%` and `_` no special meaning.
function containsTerm({ orm }: Database, term: string): SQL | undefined {
  const vehicleOwnerIds = orm
    .select({ customerId: vehicles.customerId })
    .from(vehicles)
    .where(and(sql`instr(${vehicles.searchText}, ${term})`, isReachable(vehicles)));

  return or(sql`instr(${customers.searchText}, ${term})`, inArray(customers.id, vehicleOwnerIds));
}

/** Returns, in name order, the customers whose own or vehicles' text contains every word of `query`. */
export async function searchCustomers(
  database: Database,
  { query, scope }: CustomerSearch,
  page: Page,
): Promise<CustomerSummary[]> {
  const scopeCondition = scope === 'active' ? isActive(customers) : isArchived(customers);
  const termConditions = getSearchTerms(query).map((term) => containsTerm(database, term));

  const customerRows = await database.orm
    .select()
    .from(customers)
    .where(and(...termConditions, scopeCondition))
    .orderBy(customers.searchText, customers.id)
    .limit(page.limit)
    .offset(page.offset);
  const customerIds = customerRows.map((customer) => customer.id);
  const vehicleRows = await listActiveVehicles(database, customerIds);
  const vehiclesByCustomerId = groupByKey(vehicleRows, (vehicle) => vehicle.customerId);

  return customerRows.map((customer) => ({
    ...customer,
    vehicles: vehiclesByCustomerId.get(customer.id) ?? [],
  }));
}

export async function getCustomerSummary(database: Database, customerId: string): Promise<CustomerSummary> {
  const customer = await getCustomer(database, customerId);

  return { ...customer, vehicles: await listCustomerVehicles(database, customerId) };
}
