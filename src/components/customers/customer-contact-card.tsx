import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import type { Customer } from '@/db/schema/customer-tables';

import { ContactButtons } from './contact-buttons';
import { CustomerAvatar } from './customer-avatar';

export function CustomerContactCard({ customer }: { customer: Customer }): ReactElement {
  const { name, phone, email, address } = customer;
  const details = [phone, email, address].filter(Boolean);

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <CustomerAvatar name={name} />
        <Column fill>
          <Text size="lg" weight="bold">
            {name}
          </Text>
          <Text size="sm" color="secondaryText" selectable>
            {details.join('\n') || 'No contact details yet'}
          </Text>
        </Column>
      </Row>
      <ContactButtons phone={phone} email={email} address={address} />
    </Card>
  );
}
