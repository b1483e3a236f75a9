import IconBell from '@tabler/icons-react-native/IconBell';
import type { ReactElement } from 'react';

import { ActionFooter } from '@/components/layouts/action-footer';
import { ListBody } from '@/components/layouts/list-body';
import { Screen } from '@/components/layouts/screen';
import { ReminderCard } from '@/components/reminders/reminder-card';
import { REMINDER_SECTION_LABELS } from '@/components/reminders/reminder-labels';
import { TextAllButton } from '@/components/reminders/text-all-button';
import { Text } from '@/components/ui/text';
import type { Reminder } from '@/db/repositories/reminder-repository';
import { useNow } from '@/hooks/use-now';
import { useRemindersQuery } from '@/hooks/use-reminders';
import { useRootNavigation } from '@/navigation/use-root-navigation';

export function RemindersScreen(): ReactElement {
  const navigation = useRootNavigation();
  const now = useNow();
  const remindersQuery = useRemindersQuery(now);
  const reminders = remindersQuery.data ?? [];
  const sectionStarts = reminders.filter(
    (reminder, index) => reminder.section !== reminders[index - 1]?.section,
  );

  function renderReminder(reminder: Reminder): ReactElement {
    return (
      <>
        {sectionStarts.includes(reminder) && (
          <Text role="heading" size="lg" weight="semibold">
            {REMINDER_SECTION_LABELS[reminder.section]}
          </Text>
        )}
        <ReminderCard reminder={reminder} now={now} />
      </>
    );
  }

  return (
    <Screen title="Reminders" subtitle="Customers due for their next detail">
      <ListBody
        query={remindersQuery}
        getKey={(reminder) => reminder.customer.id}
        renderItem={renderReminder}
        emptyState={{
          icon: IconBell,
          title: 'Nobody is due',
          message: 'Set how often a customer comes back, and they appear here when it’s time.',
          action: {
            label: 'Open customers',
            onPress: () => navigation.navigate('Tabs', { screen: 'Customers' }),
          },
        }}
      />
      {reminders.length > 0 && (
        <ActionFooter>
          <TextAllButton />
        </ActionFooter>
      )}
    </Screen>
  );
}
