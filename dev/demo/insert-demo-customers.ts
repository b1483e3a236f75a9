import type { Database } from '@/db/database';
import { insertCustomer } from '@/db/repositories/customer-repository';
import { insertVehicle } from '@/db/repositories/vehicle-repository';
import type { VehicleSize } from '@/domain/vehicle';

import { getDemoId } from './demo-ids';

const CUSTOMERS: [key: string, name: string, address: string, returnIntervalDays: number | null][] = [
  ['dana', 'Dana Reyes', '418 Alder Street, Austin', 30],
  ['sam', 'Sam Ortiz', '2207 Bluff Drive, Austin', 60],
  ['lee', 'Lee Novak', '90 Mill Road, lot B', null],
  ['kim', 'Joon Kim', '15 Larkspur Lane, Round Rock', 30],
  ['bell', 'Marcus Bell', '731 Quarry Road, Austin', 90],
  ['park', 'Grace Park', '64 Cedar Bend, Austin', null],
  ['shah', 'Priya Shah', '5200 Ridgeline Boulevard, Cedar Park', 45],
  ['diaz', 'José Díaz', '12 Canal Street, Austin', 30],
  ['tess', 'Tess Whitaker', '803 Juniper Court, Austin', 30],
  ['omar', 'Omar Haddad', '27 Foxglove Trail, Pflugerville', 30],
  ['linh', 'Linh Nguyễn', '1400 Barton Hills Drive, Austin', 14],
  [
    'fleet',
    'Montgomery-Featherstonehaugh Executive Limousine & Coach Service',
    '18800 North Interstate 35 Frontage Road, Building C, Suite 2400, Round Rock',
    30,
  ],
];

const VEHICLES: [
  key: string,
  customerKey: string,
  year: number,
  make: string,
  model: string,
  color: string,
  size: VehicleSize,
][] = [
  ['dana', 'dana', 2021, 'Ford', 'F-150', 'Blue', 'truck'],
  ['dana-second', 'dana', 2018, 'Mazda', 'MX-5', 'Red', 'coupe'],
  ['sam', 'sam', 2019, 'Toyota', 'Tacoma', 'Blue', 'truck'],
  ['lee', 'lee', 2023, 'Kia', 'Telluride', 'White', 'largeSUV'],
  ['kim', 'kim', 2022, 'Tesla', 'Model 3', 'Black', 'sedan'],
  ['bell', 'bell', 2020, 'Chevrolet', 'Tahoe', 'Gray', 'largeSUV'],
  ['park', 'park', 2024, 'Subaru', 'Forester', 'Green', 'smallSUV'],
  ['shah', 'shah', 2022, 'Ram', '1500', 'Blue', 'truck'],
  ['diaz', 'diaz', 2017, 'Ford', 'Mustang', 'Yellow', 'coupe'],
  ['tess', 'tess', 2019, 'Honda', 'Civic', 'Silver', 'sedan'],
  ['omar', 'omar', 2021, 'Toyota', 'RAV4', 'White', 'smallSUV'],
  ['linh', 'linh', 2025, 'Lexus', 'ES 350', 'Pearl', 'sedan'],
  [
    'fleet',
    'fleet',
    2024,
    'Mercedes-Benz',
    'Sprinter 3500XD High Roof Extended',
    'Obsidian Black Metallic',
    'oversize',
  ],
];

export async function insertDemoCustomers(database: Database): Promise<void> {
  for (const [index, [key, name, address, returnIntervalDays]] of CUSTOMERS.entries()) {
    await insertCustomer(database, {
      id: getDemoId('customer', key),
      name,
      phone: `(512) 555-01${10 + index}`,
      email: `${key}@example.com`,
      address,
      notes: key === 'dana' ? 'Gate code 4417. Spigot and outlet are left of the garage.' : '',
      returnIntervalDays,
    });
  }

  for (const [index, [key, customerKey, year, make, model, color, size]] of VEHICLES.entries()) {
    const ids = { id: getDemoId('vehicle', key), customerId: getDemoId('customer', customerKey) };
    await insertVehicle(database, {
      ...ids,
      year,
      make,
      model,
      color,
      size,
      plate: `RKT ${4821 + index * 137}`,
      vin: key === 'dana' ? '1FTFW1E59MFA10001' : '',
    });
  }
}
