import IconUsers from '@tabler/icons-react-native/IconUsers';
import { type ReactElement, useState } from 'react';

import { CustomerSearchBar } from '@/components/customers/customer-search-bar';
import { VehicleChoicesCard } from '@/components/customers/vehicle-choices-card';
import { ListLayout } from '@/components/layouts/list-layout';
import type { CustomerSummary } from '@/db/repositories/customer-search-repository';
import { useCustomerSearchQuery, useCustomerSummaryQuery } from '@/hooks/use-customers';
import { useFinishVehiclePick } from '@/hooks/use-finish-vehicle-pick';
import type { RootScreenProps } from '@/navigation/route-types';

function moveToFront(customers: CustomerSummary[], firstCustomer: CustomerSummary): CustomerSummary[] {
  return [firstCustomer, ...customers.filter((customer) => customer.id !== firstCustomer.id)];
}

export function VehiclePickerScreen({ navigation, route }: RootScreenProps<'VehiclePicker'>): ReactElement {
  const { requestId, firstCustomerId } = route.params;
  const [searchText, setSearchText] = useState('');
  // A search includes archived customers, so that one who returns is not entered a second time.
  const searchQuery = useCustomerSearchQuery({
    query: searchText,
    scope: searchText.trim() === '' ? 'active' : 'all',
  });
  const { data: firstCustomer } = useCustomerSummaryQuery(searchText === '' ? firstCustomerId : undefined);
  const finishVehiclePick = useFinishVehiclePick();

  const customers =
    searchQuery.data && firstCustomer ? moveToFront(searchQuery.data, firstCustomer) : searchQuery.data;
  const createAction = {
    label: 'New customer',
    onPress: (): void => navigation.navigate('QuickAddCustomer', { requestId, searchText }),
  };

  return (
    <ListLayout
      title="Choose vehicle"
      toolbar={<CustomerSearchBar value={searchText} onChangeText={setSearchText} />}
      query={{ ...searchQuery, data: customers }}
      getKey={(customer) => customer.id}
      renderItem={(customer) => (
        <VehicleChoicesCard
          customer={customer}
          requestId={requestId}
          onSelect={(selection) => finishVehiclePick(requestId, selection)}
        />
      )}
      emptyState={{
        icon: IconUsers,
        title: searchText === '' ? 'No customers yet' : 'No customers match',
        action: createAction,
      }}
      createAction={createAction}
    />
  );
}
