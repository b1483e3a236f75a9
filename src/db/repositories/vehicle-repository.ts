import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { getRecord, insertRecord, insertRecords, type NewRecord, updateRecord } from '@/db/records';
import { type Customer, type Vehicle, vehicles } from '@/db/schema/customer-tables';
import { buildSearchText } from '@/domain/search-text';

import { getCustomer } from './customer-repository';
import { isActive, isArchived } from './job-owner-conditions';

export type VehicleDetails = Pick<Vehicle, 'year' | 'make' | 'model' | 'color' | 'plate' | 'vin' | 'size'>;
export type VehicleInput = VehicleDetails & { customerId: string; id?: string };

export interface CustomerVehicle {
  customer: Customer;
  vehicle: Vehicle;
}

function buildVehicleSearchText({ year, make, model, color, plate, vin }: VehicleDetails): string {
  // With these, `rkt4821` finds the plate `RKT 4821`.
  const unspacedValues = [model, plate].map((value) => value.replaceAll(' ', ''));

  return buildSearchText([year, make, model, color, plate, vin, ...unspacedValues]);
}

function buildVehicleRecord(database: Database, input: VehicleInput): NewRecord<typeof vehicles> {
  return {
    archivedAt: null,
    createdAt: database.getNow(),
    ...input,
    searchText: buildVehicleSearchText(input),
  };
}

export function insertVehicle(database: Database, input: VehicleInput): Promise<Vehicle> {
  return insertRecord(database, vehicles, buildVehicleRecord(database, input));
}

export function insertVehicles(database: Database, inputs: readonly VehicleInput[]): Promise<void> {
  const records = inputs.map((input) => buildVehicleRecord(database, input));

  return insertRecords(database, vehicles, records);
}

export function getVehicle(database: Database, vehicleId: string): Promise<Vehicle> {
  return getRecord(database, vehicles, vehicleId);
}

export async function getCustomerVehicle(database: Database, vehicleId: string): Promise<CustomerVehicle> {
  const vehicle = await getVehicle(database, vehicleId);

  return { customer: await getCustomer(database, vehicle.customerId), vehicle };
}

export function updateVehicle(database: Database, vehicleId: string, details: VehicleDetails): Promise<void> {
  return updateRecord(database, vehicles, vehicleId, {
    ...details,
    searchText: buildVehicleSearchText(details),
  });
}

function listVehicles({ orm }: Database, condition: SQL | undefined): Promise<Vehicle[]> {
  return orm.select().from(vehicles).where(condition).orderBy(vehicles.createdAt, vehicles.make, vehicles.id);
}

/** Returns the active vehicles of all `customerIds`, oldest record first. */
export function listActiveVehicles(database: Database, customerIds: readonly string[]): Promise<Vehicle[]> {
  return listVehicles(database, and(inArray(vehicles.customerId, customerIds), isActive(vehicles)));
}

/** Returns the customer's active vehicles, oldest record first. */
export function listCustomerVehicles(database: Database, customerId: string): Promise<Vehicle[]> {
  return listActiveVehicles(database, [customerId]);
}

export function listArchivedVehicles(database: Database, customerId: string): Promise<Vehicle[]> {
  return listVehicles(database, and(eq(vehicles.customerId, customerId), isArchived(vehicles)));
}
