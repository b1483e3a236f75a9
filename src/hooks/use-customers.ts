import type { UseQueryResult } from '@tanstack/react-query';

import { findCustomerByPhone } from '@/db/repositories/customer-repository';
import {
  type CustomerSearch,
  type CustomerSummary,
  getCustomerSummary,
  searchCustomers,
} from '@/db/repositories/customer-search-repository';
import type { CustomerVehicle } from '@/db/repositories/vehicle-repository';
import type { Customer } from '@/db/schema/customer-tables';
import { parsePhone } from '@/domain/phone';
import type { PickedContact } from '@/platform/contacts';
import { pickContact } from '@/services/customers/pick-contact';
import { quickAddCustomer, type QuickAddInput } from '@/services/customers/quick-add-customer';

import { type ServiceMutation, useServiceMutation } from './use-service-mutation';
import { type PagedQuery, usePagedQuery, useServiceQuery } from './use-service-query';

export function useCustomerSearchQuery(search: CustomerSearch): PagedQuery<CustomerSummary> {
  return usePagedQuery(['customerSearch', search], ({ database }, page) =>
    searchCustomers(database, search, page),
  );
}

/** The data is null without a `customerId`. */
export function useCustomerSummaryQuery(
  customerId: string | undefined,
): UseQueryResult<CustomerSummary | null> {
  return useServiceQuery(['customerSummary', customerId], async ({ database }) =>
    customerId ? getCustomerSummary(database, customerId) : null,
  );
}

/** Finds a customer other than `customerId` who has the typed number. */
export function useDuplicatePhoneQuery(
  phoneText: string,
  customerId?: string,
): UseQueryResult<Customer | null> {
  const phone = parsePhone(phoneText);

  return useServiceQuery(['duplicatePhone', phone, customerId], async ({ database }) =>
    phone ? findCustomerByPhone(database, phone, customerId) : null,
  );
}

export function useQuickAddCustomer(): ServiceMutation<QuickAddInput, CustomerVehicle> {
  return useServiceMutation(({ database }, input: QuickAddInput) => quickAddCustomer(database, input));
}

export function usePickContact(): ServiceMutation<void, PickedContact | null> {
  return useServiceMutation(({ platform }) => pickContact(platform.contacts), {
    errorMessage: 'Couldn’t open your contacts.',
    isReadOnly: true,
  });
}
