import IconUsers from '@tabler/icons-react-native/IconUsers';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layouts/screen';
import { EmptyState } from '@/components/ui/empty-state';

export function CustomersScreen(): ReactElement {
  return (
    <Screen title="Customers">
      <EmptyState icon={IconUsers} title="No customers yet" />
    </Screen>
  );
}
