import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import type { CustomerSummary } from '@/db/repositories/customer-search-repository';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { summarizeVehicles } from '@/utils/describe-vehicle';

import { CustomerAvatar } from './customer-avatar';

export function CustomerRow({ customer }: { customer: CustomerSummary }): ReactElement {
  const navigation = useRootNavigation();

  return (
    <Card variant="row">
      <ListRow
        leading={<CustomerAvatar name={customer.name} />}
        title={customer.name}
        subtitle={summarizeVehicles(customer.vehicles) || customer.phone || customer.email}
        onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
      />
    </Card>
  );
}
