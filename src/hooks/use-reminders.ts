import { getReminderPage, type Reminder } from '@/db/repositories/reminder-repository';
import { toLocalDate } from '@/domain/local-date';
import { sendReminderText, type SentReminder } from '@/services/reminders/reminder-text';
import { markReminderUnsent, sendQueuedText } from '@/services/reminders/text-queue';
import { showToast } from '@/stores/toast';

import { useServiceMutation } from './use-service-mutation';
import { type PagedQuery, usePagedQuery } from './use-service-query';

/** Each page reads every customer's last visit, and a write reloads every page, so pages are large and few. */
const REMINDER_PAGE_SIZE = 75;

export function useRemindersQuery(now: number): PagedQuery<Reminder> {
  // The day is part of the key, so that the sections change at midnight.
  return usePagedQuery(
    ['reminders', toLocalDate(now)],
    async ({ database }, page) => (await getReminderPage(database, page)).reminders,
    REMINDER_PAGE_SIZE,
  );
}

/** Returns a function that opens a reminder text from the list or from the "Text all" queue. */
export function useSendReminder(source: 'list' | 'queue'): (reminder: Reminder) => Promise<void> {
  const sendText = useServiceMutation(source === 'queue' ? sendQueuedText : sendReminderText, {
    errorMessage: 'Couldn’t finish that reminder. Check your messages app to see whether it was sent.',
  });
  const markUnsent = useServiceMutation(({ database }, sentReminder: SentReminder) =>
    markReminderUnsent(database, sentReminder),
  );

  return async function sendReminder(reminder) {
    const outcome = await sendText.run(reminder);
    const sentReminder = outcome.isSuccess ? outcome.result : null;
    if (!sentReminder || sentReminder.isConfirmed) return;

    showToast(`Marked ${reminder.customer.name} as texted.`, [
      { label: 'I didn’t send it', onPress: () => void markUnsent.run(sentReminder) },
    ]);
  };
}
