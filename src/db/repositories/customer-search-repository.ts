import { and, eq, exists, inArray, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import type { Page } from '@/db/records';
import { type Customer, customers, type Vehicle, vehicles } from '@/db/schema/customer-tables';
import { getSearchTerms } from '@/domain/search-text';
import { groupByKey } from '@/utils/collections';

import { getCustomer } from './customer-repository';
import { type ArchivableTable, isActive, isArchived, isReachable } from './job-owner-conditions';
import { listActiveVehicles, listCustomerVehicles } from './vehicle-repository';

export interface CustomerSummary extends Customer {
  /** Active vehicles only. */
  vehicles: Vehicle[];
}

export interface CustomerSearch {
  query: string;
  scope: 'active' | 'archived' | 'all';
}

const SCANNING_TERM_COUNT = 2;

const SCOPE_CONDITIONS: Record<CustomerSearch['scope'], SQL | undefined> = {
  active: isActive(customers),
  archived: isArchived(customers),
  all: isReachable(customers),
};

function containsTerm(table: ArchivableTable, term: string): SQL {
  // Unlike LIKE, `instr` gives `%` and `_` no special meaning.
  return sql`instr(${table.searchText}, ${term})`;
}

/** The longest terms, usually the most selective, scan the vehicles once; the others check only their matches. */
function buildTermConditions({ orm }: Database, query: string): (SQL | undefined)[] {
  const terms = getSearchTerms(query).sort((first, second) => second.length - first.length);

  return terms.map((term, index) => {
    const isMatchingVehicle = and(containsTerm(vehicles, term), isReachable(vehicles));
    const ownerIds = orm.select({ customerId: vehicles.customerId }).from(vehicles);
    const ownsMatchingVehicle =
      index < SCANNING_TERM_COUNT
        ? inArray(customers.id, ownerIds.where(isMatchingVehicle))
        : exists(ownerIds.where(and(eq(vehicles.customerId, customers.id), isMatchingVehicle)));

    return or(containsTerm(customers, term), ownsMatchingVehicle);
  });
}

/** Returns, in name order, the customers whose own or vehicles' text contains every word of `query`. */
export async function searchCustomers(
  database: Database,
  { query, scope }: CustomerSearch,
  page: Page,
): Promise<CustomerSummary[]> {
  const termConditions = buildTermConditions(database, query);

  const customerRows = await database.orm
    .select()
    .from(customers)
    .where(and(...termConditions, SCOPE_CONDITIONS[scope]))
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
