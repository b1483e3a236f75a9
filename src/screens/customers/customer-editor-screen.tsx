import type { ReactElement } from 'react';

import { CustomerForm } from '@/components/customers/customer-form';
import { QueryScreen } from '@/components/layouts/query-content';
import type { Customer } from '@/db/schema/customer-tables';
import { useCustomerSummaryQuery } from '@/hooks/use-customers';
import type { RootScreenProps } from '@/navigation/route-types';
import type { CustomerFormValues } from '@/schemas/customer-form';
import { getContactFromSearch } from '@/utils/contact-from-search';

function toFormValues({
  name,
  phone,
  email,
  address,
  notes,
  returnIntervalDays,
}: Customer): CustomerFormValues {
  return { name, phone, email, address, notes, returnIntervalDays: String(returnIntervalDays ?? '') };
}

export function CustomerEditorScreen({ route }: RootScreenProps<'CustomerEditor'>): ReactElement {
  const { customerId, searchText } = route.params ?? {};
  const customerQuery = useCustomerSummaryQuery(customerId);
  const title = customerId ? 'Edit customer' : 'New customer';
  const newValues = {
    ...getContactFromSearch(searchText),
    email: '',
    address: '',
    notes: '',
    returnIntervalDays: '',
  };

  return (
    <QueryScreen title={title} query={customerQuery}>
      {(customer) => (
        <CustomerForm
          title={title}
          customerId={customerId}
          defaultValues={customer ? toFormValues(customer) : newValues}
        />
      )}
    </QueryScreen>
  );
}
