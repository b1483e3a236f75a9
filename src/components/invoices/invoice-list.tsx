import IconFileInvoice from '@tabler/icons-react-native/IconFileInvoice';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import { type ReactElement, useState } from 'react';

import { ListBody } from '@/components/layouts/list-body';
import { Toolbar } from '@/components/layouts/list-layout';
import { SearchBar } from '@/components/ui/search-bar';
import { useInvoiceListQuery } from '@/hooks/use-invoices';
import { useRootNavigation } from '@/navigation/use-root-navigation';

import { InvoiceRow } from './invoice-row';

const NO_MATCH_STATE = {
  icon: IconSearch,
  title: 'No invoices match',
  message: 'Try the invoice number or part of the customer’s name.',
};

export function InvoiceList(): ReactElement {
  const navigation = useRootNavigation();
  const [searchText, setSearchText] = useState('');
  const noInvoicesState = {
    icon: IconFileInvoice,
    title: 'No invoices yet',
    message: 'Open a job to create its invoice.',
    action: { label: 'New job', onPress: () => navigation.navigate('NewJob') },
  };

  return (
    <>
      <Toolbar>
        <SearchBar
          label="Search invoices"
          placeholder="Number or customer"
          value={searchText}
          onChangeText={setSearchText}
        />
      </Toolbar>
      <ListBody
        query={useInvoiceListQuery(searchText)}
        getKey={(invoice) => invoice.id}
        renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
        emptyState={searchText.trim() === '' ? noInvoicesState : NO_MATCH_STATE}
      />
    </>
  );
}
