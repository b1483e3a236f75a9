import type { UseQueryResult } from '@tanstack/react-query';

import {
  type CustomerInput,
  findCustomerByPhone,
  insertCustomer,
  setReturnInterval,
  updateCustomer,
} from '@/db/repositories/customer-repository';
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
import { type CustomerOverview, getCustomerOverview } from '@/services/customers/overviews';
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

export function useCustomerOverviewQuery(customerId: string): UseQueryResult<CustomerOverview> {
  return useServiceQuery(['customerOverview', customerId], ({ database }) =>
    getCustomerOverview(database, customerId),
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

/** Updates `customerId`, or adds a customer. The result is the customer's ID. */
export function useSaveCustomer(customerId?: string): ServiceMutation<CustomerInput, string> {
  return useServiceMutation(async ({ database }, input: CustomerInput) => {
    if (!customerId) return (await insertCustomer(database, input)).id;

    await updateCustomer(database, customerId, input);
    return customerId;
  });
}

export function useSetReturnInterval(customerId: string): ServiceMutation<number | null> {
  return useServiceMutation(({ database }, days: number | null) =>
    setReturnInterval(database, customerId, days),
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

/** Opens an empty mail in the user's default mail app. */
export function useOpenMailComposer(): ServiceMutation<string> {
  return useServiceMutation(
    ({ platform }, email: string) =>
      platform.linking.openUrl(`mailto:${encodeURIComponent(email).replace('%40', '@')}`),
    { errorMessage: 'Couldn’t open a mail app.', isReadOnly: true },
  );
}
