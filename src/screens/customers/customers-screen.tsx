import IconArchive from '@tabler/icons-react-native/IconArchive';
import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import IconFileSearch from '@tabler/icons-react-native/IconFileSearch';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { type ReactElement, useState } from 'react';

import { CustomerRow } from '@/components/customers/customer-row';
import { CustomerSearchBar } from '@/components/customers/customer-search-bar';
import { ListLayout } from '@/components/layouts/list-layout';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { MenuButton } from '@/components/ui/menu-button';
import { useCustomerSearchQuery } from '@/hooks/use-customers';
import { useRootNavigation } from '@/navigation/use-root-navigation';

export function CustomersScreen(): ReactElement {
  const navigation = useRootNavigation();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useCustomerSearchQuery({ query: searchText, scope: 'active' });
  const isSearching = searchText !== '';

  const openImport = (): void => navigation.navigate('CustomerImport');
  const openArchive = (): void => navigation.navigate('ArchivedCustomers', { searchText });
  const createAction = {
    label: 'Add customer',
    onPress: (): void => navigation.navigate('CustomerEditor', { searchText }),
  };

  const emptyListSuggestion = isSearching ? (
    <ListRow icon={IconArchive} title="Search archived customers" onPress={openArchive} />
  ) : (
    <ListRow
      icon={IconFileImport}
      title="Import your customer list"
      subtitle="From another app or a spreadsheet"
      onPress={openImport}
    />
  );

  return (
    <ListLayout
      title="Customers"
      headerActions={
        <>
          <IconButton
            icon={IconFileSearch}
            label="Find a report"
            onPress={() => navigation.navigate('FindReport')}
          />
          <MenuButton
            title="Customers"
            items={[
              { label: 'Import customers', onPress: openImport },
              { label: 'Archived customers', onPress: openArchive },
            ]}
          />
        </>
      }
      toolbar={<CustomerSearchBar value={searchText} onChangeText={setSearchText} />}
      query={searchQuery}
      getKey={(customer) => customer.id}
      renderItem={(customer) => <CustomerRow customer={customer} />}
      listHeader={searchQuery.data?.length === 0 && <Card variant="row">{emptyListSuggestion}</Card>}
      emptyState={{
        icon: IconUsers,
        title: isSearching ? 'No customers match' : 'No customers yet',
        action: createAction,
      }}
      createAction={createAction}
    />
  );
}
