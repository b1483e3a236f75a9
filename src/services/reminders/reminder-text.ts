import type { Database } from '@/db/database';
import { insertReminderText, type Reminder } from '@/db/repositories/reminder-repository';
import { getSettings } from '@/db/repositories/settings-repository';
import type { TextMessage } from '@/platform/messaging';
import { buildGreeting } from '@/services/jobs/job-messages';
import { sendText } from '@/services/messaging/send-message';
import type { ServiceContext } from '@/services/service-context';

export interface SentReminder {
  customerId: string;
  reminderTextId: string;
  /** False when the device does not report whether the user sent the text, as on Android. */
  isConfirmed: boolean;
}

export async function buildReminderText(
  database: Database,
  { customer, vehicle }: Reminder,
): Promise<TextMessage> {
  const greeting = buildGreeting(customer.name, await getSettings(database));
  const vehicleName = [vehicle?.make, vehicle?.model].filter(Boolean).join(' ') || 'vehicle';

  return {
    phone: customer.phone,
    body: `${greeting} Your ${vehicleName} is due for its next detail. What day works for you?`,
  };
}

/** Opens a prefilled text and records the customer as texted. Returns null when the user cancels it. */
export async function sendReminderText(
  { database, platform }: ServiceContext,
  reminder: Reminder,
): Promise<SentReminder | null> {
  const result = await sendText(platform, await buildReminderText(database, reminder));
  if (result === 'cancelled') return null;

  const customerId = reminder.customer.id;
  const reminderTextId = await insertReminderText(database, customerId);
  return { customerId, reminderTextId, isConfirmed: result === 'sent' };
}
