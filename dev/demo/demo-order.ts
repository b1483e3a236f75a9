import type { Database } from '@/db/database';
import { getCatalog } from '@/db/repositories/catalog-repository';
import { getCustomer } from '@/db/repositories/customer-repository';
import { getVehicle } from '@/db/repositories/vehicle-repository';
import type { Line } from '@/domain/pricing';

import { getDemoId } from './demo-ids';

interface DemoOrder {
  customerId: string;
  vehicleId: string;
  address: string;
  durationMinutes: number;
  lines: Line[];
}

/** Returns `database` with its clock stopped at `timestamp`, to backdate records. */
export function backdateDatabase(database: Database, timestamp: number): Database {
  return {
    ...database,
    getNow: () => timestamp,
    runTransaction: (work) =>
      database.runTransaction((transaction) => work(backdateDatabase(transaction, timestamp))),
  };
}

/** Prices a starter package for a demo vehicle. */
export async function buildDemoOrder(
  database: Database,
  vehicleKey: string,
  packageName: string,
): Promise<DemoOrder> {
  const { packages, addOns } = await getCatalog(database);
  const { id: vehicleId, customerId, size } = await getVehicle(database, getDemoId('vehicle', vehicleKey));
  const { address } = await getCustomer(database, customerId);
  const servicePackage = packages.find(({ name }) => name === packageName);
  const [addOn] = addOns;
  if (!servicePackage || !addOn) throw new Error(`the catalog lacks package ${packageName} or an add-on`);

  const lines: Line[] = [
    {
      kind: 'package',
      label: packageName,
      cents: servicePackage.priceCentsBySize[size],
      catalogItemId: servicePackage.id,
    },
  ];
  if (vehicleKey === 'dana')
    lines.push({ kind: 'addOn', label: addOn.name, cents: addOn.priceCents, catalogItemId: addOn.id });
  if (vehicleKey === 'fleet') {
    lines.push({
      kind: 'surcharge',
      label: 'Three-stage paint correction and nine-year ceramic coating',
      cents: 1_245_000,
      catalogItemId: null,
    });
  }
  lines.push({ kind: 'travel', label: 'Travel fee', cents: 1500, catalogItemId: null });

  return { customerId, vehicleId, address, durationMinutes: servicePackage.durationMinutes, lines };
}
