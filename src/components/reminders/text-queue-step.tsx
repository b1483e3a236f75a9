import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconMessage from '@tabler/icons-react-native/IconMessage';
import { type ReactElement, useEffect } from 'react';

import { ScrollBody } from '@/components/layouts/scroll-body';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Column, Row } from '@/components/ui/flex';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { formatPhone } from '@/domain/phone';
import { useNow } from '@/hooks/use-now';
import { useSendReminder } from '@/hooks/use-reminders';
import { useEndTextQueue, useSkipQueuedCustomer } from '@/hooks/use-text-queue';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import type { TextQueueProgress } from '@/services/reminders/text-queue';
import { formatCount, getFirstName, joinDetails } from '@/utils/format-text';

import { ReminderSummary } from './reminder-summary';

function TextQueueResult({ textedCount, skippedCount }: TextQueueProgress): ReactElement {
  const navigation = useRootNavigation();
  const { run: endQueue } = useEndTextQueue();

  // Whichever way the user leaves, a finished queue must not be offered for resuming.
  useEffect(() => navigation.addListener('beforeRemove', () => void endQueue()), [endQueue, navigation]);

  return (
    <ScrollBody footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <EmptyState
        icon={IconCircleCheck}
        title="That’s everyone"
        message={joinDetails([
          `${formatCount(textedCount, 'customer')} texted`,
          skippedCount > 0 ? `${skippedCount} skipped` : null,
        ])}
      />
    </ScrollBody>
  );
}

/** Each composer opens on a press, never automatically, so that the user can always stop. */
export function TextQueueStep({ progress }: { progress: TextQueueProgress }): ReactElement {
  const navigation = useRootNavigation();
  const now = useNow();
  const sendReminder = useSendReminder('queue');
  const skipCustomer = useSkipQueuedCustomer();
  const endQueue = useEndTextQueue();
  if (!progress.next) return <TextQueueResult {...progress} />;

  const { reminder, body } = progress.next;
  const handledCount = progress.textedCount + progress.skippedCount;
  const totalCount = handledCount + progress.remainingCount;

  return (
    <ScrollBody
      footer={
        <>
          <Row>
            <Button label="Stop for now" variant="outline" fill onPress={() => navigation.goBack()} />
            <Button
              label="Skip"
              variant="outline"
              fill
              onPress={() => skipCustomer.run(reminder.customer.id)}
            />
          </Row>
          <Button
            label={`Text ${getFirstName(reminder.customer.name)}`}
            icon={IconMessage}
            size="large"
            isSingleLine
            onPress={() => sendReminder(reminder)}
          />
        </>
      }
    >
      <Column gap="sm">
        <Text weight="semibold" aria-live="polite">{`Customer ${handledCount + 1} of ${totalCount}`}</Text>
        <ProgressBar label="Customers done" fraction={handledCount / totalCount} />
      </Column>
      <Card>
        <ReminderSummary reminder={reminder} now={now} />
      </Card>
      <SectionCard icon={IconMessage} title={`To ${formatPhone(reminder.customer.phone)}`}>
        <Text>{body}</Text>
      </SectionCard>
      <Button label="Start over" variant="link" onPress={() => endQueue.run()} />
    </ScrollBody>
  );
}
