import type { Database } from '@/db/database';
import { getRecord, insertRecord } from '@/db/records';
import { type Vehicle, vehicles } from '@/db/schema/customer-tables';
import { buildSearchText } from '@/domain/search-text';

export type VehicleInput = Pick<
  Vehicle,
  'customerId' | 'year' | 'make' | 'model' | 'color' | 'plate' | 'vin' | 'size'
>;

export function insertVehicle(database: Database, input: VehicleInput & { id?: string }): Promise<Vehicle> {
  return insertRecord(database, vehicles, {
    archivedAt: null,
    createdAt: database.getNow(),
    ...input,
    searchText: buildSearchText([input.make, input.model, input.plate, input.vin]),
  });
}

export function getVehicle(database: Database, vehicleId: string): Promise<Vehicle> {
  return getRecord(database, vehicles, vehicleId);
}
