import type { Database } from '@/db/database';
import { insertCustomers } from '@/db/repositories/customer-repository';
import { insertVehicles } from '@/db/repositories/vehicle-repository';
import { createTimeSlicer } from '@/services/files/time-slicer';
import type { ServiceContext } from '@/services/service-context';
import { splitIntoChunks } from '@/utils/collections';

import { findDuplicates } from './find-duplicates';
import type { ImportedCustomer } from './merge-customer-rows';

export interface ImportRequest {
  customers: readonly ImportedCustomer[];
  /** Given to each customer who has a last-visit date. */
  returnIntervalDays: number | null;
}

const CUSTOMERS_PER_CHUNK = 100;

async function insertChunk(
  transaction: Database,
  { customers, returnIntervalDays }: ImportRequest,
): Promise<void> {
  const identifiedCustomers = customers.map((customer) => ({ ...customer, id: transaction.createId() }));

  await insertCustomers(
    transaction,
    identifiedCustomers.map(({ id, name, phone, email, address, notes, lastVisitOn }) => ({
      id,
      name,
      phone,
      email,
      address,
      notes,
      importedLastVisitOn: lastVisitOn,
      returnIntervalDays: lastVisitOn === null ? null : returnIntervalDays,
    })),
  );
  await insertVehicles(
    transaction,
    identifiedCustomers.flatMap(({ id, vehicles }) =>
      vehicles.map((vehicle) => ({ ...vehicle, customerId: id })),
    ),
  );
}

/** Adds the customers and their vehicles in one transaction. Returns the number of customers added. */
export function importCustomers(
  { database, platform }: ServiceContext,
  { customers, returnIntervalDays }: ImportRequest,
  onProgress?: (percent: number) => void,
): Promise<number> {
  return database.runTransaction(async (transaction) => {
    onProgress?.(0);
    const yieldIfDue = createTimeSlicer(platform.clock);
    // A sync can have added some of the customers since the preview.
    const { newCustomers } = await findDuplicates(transaction, customers, yieldIfDue);
    const chunks = splitIntoChunks(newCustomers, CUSTOMERS_PER_CHUNK);

    for (const [index, chunk] of chunks.entries()) {
      await insertChunk(transaction, { customers: chunk, returnIntervalDays });
      onProgress?.(Math.floor(((index + 1) / chunks.length) * 100));
      await yieldIfDue();
    }

    return newCustomers.length;
  });
}
