import type { Database } from '@/db/database';
import { type CustomerContact, listCustomerContacts } from '@/db/repositories/customer-repository';

import { ContactIndex } from './contact-index';
import type { ImportedCustomer } from './merge-customer-rows';

export interface DuplicateCustomer extends ImportedCustomer {
  existingCustomer: CustomerContact;
}

export interface CustomerPartition {
  newCustomers: ImportedCustomer[];
  duplicates: DuplicateCustomer[];
}

/** Separates out the customers who match an active or archived one by phone, by email or through `ContactIndex`. */
export async function findDuplicates(
  database: Database,
  customers: readonly ImportedCustomer[],
  yieldIfDue: () => Promise<void>,
): Promise<CustomerPartition> {
  const existingByName = new ContactIndex<CustomerContact>();
  const existingByPhoneOrEmail = new Map<string, CustomerContact>();

  for (const contact of await listCustomerContacts(database)) {
    existingByName.addEntry(contact, contact);
    if (contact.phone !== '') existingByPhoneOrEmail.set(contact.phone, contact);
    if (contact.email !== '') existingByPhoneOrEmail.set(contact.email.toLowerCase(), contact);
    await yieldIfDue();
  }

  const partition: CustomerPartition = { newCustomers: [], duplicates: [] };

  for (const customer of customers) {
    const existingCustomer =
      existingByName.findEntry(customer) ??
      existingByPhoneOrEmail.get(customer.phone) ??
      existingByPhoneOrEmail.get(customer.email.toLowerCase());

    if (existingCustomer) partition.duplicates.push({ ...customer, existingCustomer });
    else partition.newCustomers.push(customer);
    await yieldIfDue();
  }

  return partition;
}
