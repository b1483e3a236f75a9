import { z } from 'zod';

import type { Database } from '@/db/database';
import { type LocalValue, readLocalValue, writeLocalValue } from '@/db/repositories/local-state-repository';
import {
  deleteReminderText,
  getReminderPage,
  type Reminder,
  type ReminderFilter,
} from '@/db/repositories/reminder-repository';
import { REMINDER_SECTIONS } from '@/domain/reminder';
import type { ServiceContext } from '@/services/service-context';
import { assertFeatureAllowed } from '@/services/tier/entitlement';

import { buildReminderText, sendReminderText, type SentReminder } from './reminder-text';

const recipientSelectionSchema = z.object({
  sections: z.array(z.enum(REMINDER_SECTIONS)),
  includesBooked: z.boolean(),
  includesTexted: z.boolean(),
});

// The queue stores its selection and not its recipients, so a customer who books during a pause drops out.
const storedQueueSchema = z.object({
  selection: recipientSelectionSchema,
  textedCustomerIds: z.array(z.string()),
  skippedCustomerIds: z.array(z.string()),
});

export type RecipientSelection = z.infer<typeof recipientSelectionSchema>;
type StoredQueue = z.infer<typeof storedQueueSchema>;

export interface TextQueueProgress {
  textedCount: number;
  skippedCount: number;
  /** Includes `next`. */
  remainingCount: number;
  next: { reminder: Reminder; body: string } | null;
}

export const DEFAULT_RECIPIENT_SELECTION: RecipientSelection = {
  sections: [...REMINDER_SECTIONS],
  includesBooked: false,
  includesTexted: false,
};

const FIRST_ROW = { offset: 0, limit: 1 };

const TEXT_QUEUE: LocalValue<StoredQueue | null> = {
  key: 'textQueue',
  schema: storedQueueSchema.nullable(),
  defaultValue: null,
};

function updateQueue(
  database: Database,
  getChanges: (queue: StoredQueue) => Partial<StoredQueue>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const queue = await readLocalValue(transaction, TEXT_QUEUE);
    if (queue) await writeLocalValue(transaction, TEXT_QUEUE, { ...queue, ...getChanges(queue) });
  });
}

export async function countRecipients(database: Database, selection: RecipientSelection): Promise<number> {
  const filter = { ...selection, excludedCustomerIds: [] };

  return (await getReminderPage(database, FIRST_ROW, filter)).totalCount;
}

export async function hasTextQueue(database: Database): Promise<boolean> {
  return (await readLocalValue(database, TEXT_QUEUE)) !== null;
}

/** Returns null when no queue has been started. */
export async function getTextQueueProgress(database: Database): Promise<TextQueueProgress | null> {
  const queue = await readLocalValue(database, TEXT_QUEUE);
  if (!queue) return null;

  const filter: ReminderFilter = {
    ...queue.selection,
    excludedCustomerIds: [...queue.textedCustomerIds, ...queue.skippedCustomerIds],
  };
  const { reminders, totalCount } = await getReminderPage(database, FIRST_ROW, filter);
  const [reminder] = reminders;

  return {
    textedCount: queue.textedCustomerIds.length,
    skippedCount: queue.skippedCustomerIds.length,
    remainingCount: totalCount,
    next: reminder ? { reminder, body: (await buildReminderText(database, reminder)).body } : null,
  };
}

/** Throws `PaidFeatureError` on the free tier. */
export async function startTextQueue(database: Database, selection: RecipientSelection): Promise<void> {
  await assertFeatureAllowed(database, 'textAll');
  await writeLocalValue(database, TEXT_QUEUE, { selection, textedCustomerIds: [], skippedCustomerIds: [] });
}

/** As `sendReminderText`, and advances the queue unless the user cancels. Throws `PaidFeatureError` on the free tier. */
export async function sendQueuedText(
  context: ServiceContext,
  reminder: Reminder,
): Promise<SentReminder | null> {
  await assertFeatureAllowed(context.database, 'textAll');

  const sentReminder = await sendReminderText(context, reminder);
  if (!sentReminder) return null;

  await updateQueue(context.database, (queue) => ({
    textedCustomerIds: [...queue.textedCustomerIds, sentReminder.customerId],
  }));
  return sentReminder;
}

export function skipQueuedCustomer(database: Database, customerId: string): Promise<void> {
  return updateQueue(database, (queue) => ({
    skippedCustomerIds: [...queue.skippedCustomerIds, customerId],
  }));
}

/** Removes the record of a text that was not sent after all, and returns its customer to the queue. */
export function markReminderUnsent(
  database: Database,
  { customerId, reminderTextId }: SentReminder,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteReminderText(transaction, reminderTextId);
    await updateQueue(transaction, (queue) => ({
      textedCustomerIds: queue.textedCustomerIds.filter((id) => id !== customerId),
    }));
  });
}

export function endTextQueue(database: Database): Promise<void> {
  return writeLocalValue(database, TEXT_QUEUE, null);
}

/** Discards a finished queue, so that the user starts a new one. Throws `PaidFeatureError` on the free tier. */
export async function prepareTextQueue(database: Database): Promise<void> {
  await assertFeatureAllowed(database, 'textAll');

  const progress = await getTextQueueProgress(database);
  if (progress?.remainingCount === 0) await endTextQueue(database);
}
