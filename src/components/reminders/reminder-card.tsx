import IconCalendarPlus from '@tabler/icons-react-native/IconCalendarPlus';
import IconMessage from '@tabler/icons-react-native/IconMessage';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { useSendReminder } from '@/hooks/use-reminders';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { SPACING } from '@/theme/tokens';

import { type ReminderProps, ReminderSummary } from './reminder-summary';

export function ReminderCard({ reminder, now }: ReminderProps): ReactElement {
  const navigation = useRootNavigation();
  const sendReminder = useSendReminder('list');
  const { customer, sourceJobId } = reminder;

  return (
    <Card style={styles.card}>
      <ReminderSummary reminder={reminder} now={now} />
      <Row>
        <Button
          label="Text"
          accessibilityLabel={`Text ${customer.name}`}
          icon={IconMessage}
          variant="outline"
          fill
          onPress={() => sendReminder(reminder)}
        />
        <Button
          label="Book"
          accessibilityLabel={`Book ${customer.name}`}
          icon={IconCalendarPlus}
          variant="outline"
          fill
          onPress={() =>
            navigation.navigate('NewJob', sourceJobId ? { sourceJobId } : { customerId: customer.id })
          }
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.sm } });
