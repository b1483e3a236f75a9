import IconMail from '@tabler/icons-react-native/IconMail';
import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import IconMessage from '@tabler/icons-react-native/IconMessage';
import IconPhone from '@tabler/icons-react-native/IconPhone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import type { Customer } from '@/db/schema/customer-tables';
import { useCallPhone, useOpenMap, useOpenTextComposer } from '@/hooks/use-contact-actions';
import { useOpenMailComposer } from '@/hooks/use-customers';
import { SPACING } from '@/theme/tokens';

import { CustomerAvatar } from './customer-avatar';

export function CustomerContactCard({ customer }: { customer: Customer }): ReactElement {
  const { name, phone, email, address } = customer;
  const details = [phone, email, address].filter(Boolean);
  const actions = [
    { label: 'Call', icon: IconPhone, target: phone, mutation: useCallPhone() },
    { label: 'Text', icon: IconMessage, target: phone, mutation: useOpenTextComposer() },
    { label: 'Mail', icon: IconMail, target: email, mutation: useOpenMailComposer() },
    { label: 'Map', icon: IconMapPin, target: address, mutation: useOpenMap() },
  ];

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <CustomerAvatar name={name} />
        <Column fill>
          <Text size="lg" weight="bold">
            {name}
          </Text>
          <Text color="secondaryText" selectable>
            {details.join('\n') || 'No contact details yet'}
          </Text>
        </Column>
      </Row>
      <Row align="stretch">
        {actions.map(({ label, icon, target, mutation }) => (
          <Button
            key={label}
            fill
            variant="outline"
            icon={icon}
            label={label}
            disabled={target === ''}
            onPress={() => mutation.run(target)}
            style={styles.action}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'column', gap: 2, paddingVertical: SPACING.sm },
});
