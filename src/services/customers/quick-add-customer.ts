import type { z } from 'zod';

import type { Database } from '@/db/database';
import { insertCustomer } from '@/db/repositories/customer-repository';
import { type CustomerVehicle, insertVehicle } from '@/db/repositories/vehicle-repository';
import type { quickAddFormSchema } from '@/schemas/vehicle-form';

export type QuickAddInput = z.output<typeof quickAddFormSchema>;

/** Creates a customer and their first vehicle. */
export function quickAddCustomer(database: Database, input: QuickAddInput): Promise<CustomerVehicle> {
  const { size, year, make, model, ...contact } = input;

  return database.runTransaction(async (transaction) => {
    const customer = await insertCustomer(transaction, { ...contact, notes: '', returnIntervalDays: null });
    const details = { size, year, make, model, color: '', plate: '', vin: '' };

    return { customer, vehicle: await insertVehicle(transaction, { ...details, customerId: customer.id }) };
  });
}
