import type { ReactElement } from 'react';

import { AdaptiveRow } from '@/components/ui/adaptive-row';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import type { Customer } from '@/db/schema/customer-tables';

import { ContactButtons } from './contact-buttons';
import { CustomerAvatar } from './customer-avatar';

export function CustomerContactCard({ customer }: { customer: Customer }): ReactElement {
  const { name, phone, email, address } = customer;
  const details = [phone, email, address].filter(Boolean);

  return (
    <Card>
      <AdaptiveRow>
        <CustomerAvatar name={name} />
        <Column fill>
          <Text size="lg" weight="bold">
            {name}
          </Text>
          <Text size="sm" color="secondaryText" selectable>
            {details.join('\n') || 'No contact details yet'}
          </Text>
        </Column>
      </AdaptiveRow>
      <ContactButtons phone={phone} email={email} address={address} />
    </Card>
  );
}
