import type { Database } from '@/db/database';
import { insertCustomer } from '@/db/repositories/customer-repository';
import { insertJob, recordJobStatus } from '@/db/repositories/job-repository';
import { getVehicle, insertVehicle } from '@/db/repositories/vehicle-repository';

const HOUR_MS = 3_600_000;

export function insertTestCustomer(database: Database, overrides = {}) {
  return insertCustomer(database, {
    name: 'Dana Reyes',
    phone: '(512) 555-0110',
    email: 'dana@example.com',
    address: '418 Alder Street, Austin',
    notes: '',
    returnIntervalDays: null,
    ...overrides,
  });
}

/** Inserts a customer too, unless `overrides.customerId` is given. */
export async function insertTestVehicle(database: Database, overrides = {}) {
  return insertVehicle(database, {
    year: 2021,
    make: 'Ford',
    model: 'F-150',
    color: 'Blue',
    plate: 'RKT 4821',
    vin: '',
    size: 'truck',
    ...overrides,
    customerId: overrides.customerId ?? (await insertTestCustomer(database)).id,
  });
}

/** Inserts a two-hour, $195 job that starts in two hours, with a vehicle unless `vehicleId` is given. */
export async function insertTestJob(
  database: Database,
  { status = 'scheduled', totalCents = 19_500, ...overrides } = {},
) {
  const vehicle = overrides.vehicleId
    ? await getVehicle(database, overrides.vehicleId)
    : await insertTestVehicle(database, { customerId: overrides.customerId });
  const startAt = overrides.startAt ?? database.getNow() + 2 * HOUR_MS;

  const job = await insertJob(database, {
    quoteId: null,
    startAt,
    endAt: startAt + 2 * HOUR_MS,
    address: '418 Alder Street, Austin',
    notes: '',
    taxRateMilliPercent: 0,
    lines: [{ kind: 'package', label: 'Full detail', cents: totalCents, catalogItemId: null }],
    ...overrides,
    customerId: vehicle.customerId,
    vehicleId: vehicle.id,
  });

  if (status !== 'scheduled') await recordJobStatus(database, job.id, status);
  return job;
}
