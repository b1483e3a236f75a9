import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { Reminder } from '@/db/repositories/reminder-repository';
import { parseLocalDate } from '@/domain/local-date';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { formatDate } from '@/utils/format-date';
import { formatVehicleName } from '@/utils/format-text';

import { formatDueDay, formatInlineDay } from './reminder-labels';

export interface ReminderProps {
  reminder: Reminder;
  now: number;
}

export function ReminderSummary({ reminder, now }: ReminderProps): ReactElement {
  const navigation = useRootNavigation();
  const { customer, vehicle, lastVisitOn, dueOn, section, bookedAt, textedAt } = reminder;
  const lastVisitText = `Last visit ${formatDate(parseLocalDate(lastVisitOn))}`;

  return (
    <Column gap="xs">
      <ListRow
        title={customer.name}
        subtitle={vehicle ? `${formatVehicleName(vehicle)}\n${lastVisitText}` : lastVisitText}
        onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
      />
      <Row wrap>
        <Text size="sm" weight="semibold" color={section === 'overdue' ? 'destructiveText' : 'text'}>
          {formatDueDay(dueOn, now)}
        </Text>
        {bookedAt !== null && <Badge label={`Booked for ${formatInlineDay(bookedAt, now)}`} tone="success" />}
        {textedAt !== null && <Badge label={`Texted ${formatInlineDay(textedAt, now)}`} tone="active" />}
        {customer.phone === '' && <Badge label="No phone number" tone="warning" />}
      </Row>
    </Column>
  );
}
