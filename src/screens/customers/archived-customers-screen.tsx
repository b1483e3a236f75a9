import IconArchive from '@tabler/icons-react-native/IconArchive';
import { type ReactElement, useState } from 'react';

import { CustomerRow } from '@/components/customers/customer-row';
import { CustomerSearchBar } from '@/components/customers/customer-search-bar';
import { ListLayout } from '@/components/layouts/list-layout';
import { useCustomerSearchQuery } from '@/hooks/use-customers';
import type { RootScreenProps } from '@/navigation/route-types';

export function ArchivedCustomersScreen({ route }: RootScreenProps<'ArchivedCustomers'>): ReactElement {
  const [searchText, setSearchText] = useState(route.params.searchText);
  const searchQuery = useCustomerSearchQuery({ query: searchText, scope: 'archived' });

  return (
    <ListLayout
      title="Archived customers"
      toolbar={<CustomerSearchBar value={searchText} onChangeText={setSearchText} />}
      query={searchQuery}
      getKey={(customer) => customer.id}
      renderItem={(customer) => <CustomerRow customer={customer} />}
      emptyState={{
        icon: IconArchive,
        title: searchText === '' ? 'No archived customers' : 'No archived customers match',
        message: 'Customers you archive are kept here with their reports and payments.',
      }}
    />
  );
}
