import type { ReactElement } from 'react';

import { SearchBar } from '@/components/ui/search-bar';

interface CustomerSearchBarProps {
  value: string;
  onChangeText(text: string): void;
}

export function CustomerSearchBar(props: CustomerSearchBarProps): ReactElement {
  return <SearchBar {...props} label="Search customers" placeholder="Name, phone, plate or vehicle" />;
}
