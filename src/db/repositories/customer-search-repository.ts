import { and, eq, exists, getTableColumns, inArray, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import type { Page } from '@/db/records';
import {
  type Customer,
  customers,
  customerSearchTexts,
  type Vehicle,
  vehicles,
} from '@/db/schema/customer-tables';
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

function containsTerm(table: ArchivableTable | typeof customerSearchTexts, term: string): SQL {
  // Unlike LIKE, `instr` gives `%` and `_` no special meaning.
  return sql`instr(${table.searchText}, ${term})`;
}

/** `customerSearchTexts` yields the candidates in one scan. It includes deleted vehicles, so each is checked. */
function buildTermCondition({ orm }: Database, term: string): SQL | undefined {
  const matchingVehicles = orm
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(and(eq(vehicles.customerId, customers.id), containsTerm(vehicles, term), isReachable(vehicles)));

  return and(
    containsTerm(customerSearchTexts, term),
    or(containsTerm(customers, term), exists(matchingVehicles)),
  );
}

function buildScopeCondition({ orm }: Database, scope: CustomerSearch['scope']): SQL | undefined {
  if (scope === 'active') return isActive(customers);
  if (scope === 'all') return isReachable(customers);

  // Few customers are archived, so listing them first is faster than checking each candidate.
  const archivedIds = orm.select({ id: customers.id }).from(customers).where(isArchived(customers));
  return inArray(customerSearchTexts.customerId, archivedIds);
}

/** Returns, in name order, the customers whose own or vehicles' text contains every word of `query`. */
export async function searchCustomers(
  database: Database,
  { query, scope }: CustomerSearch,
  page: Page,
): Promise<CustomerSummary[]> {
  const scopeCondition = buildScopeCondition(database, scope);
  const termConditions = getSearchTerms(query).map((term) => buildTermCondition(database, term));

  const customerRows = await database.orm
    .select(getTableColumns(customers))
    .from(customerSearchTexts)
    .innerJoin(customers, eq(customers.id, customerSearchTexts.customerId))
    .where(and(...termConditions, scopeCondition))
    .orderBy(customerSearchTexts.searchText, customerSearchTexts.customerId)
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
