import { addDays } from 'date-fns/addDays';

import type { Database } from '@/db/database';
import { getReminderPage } from '@/db/repositories/reminder-repository';

import { insertTestCustomer, insertTestJob } from './builders';

/** Inserts a customer with a 30-day interval and returns their completed job, by default 28 days ago. */
export async function insertTestVisit(
  database: Database,
  { daysAgo = 28, startAt, ...customerOverrides } = {},
) {
  const customer = await insertTestCustomer(database, { returnIntervalDays: 30, ...customerOverrides });

  return insertTestJob(database, {
    customerId: customer.id,
    startAt: startAt ?? addDays(database.getNow(), -daysAgo).getTime(),
    status: 'completed',
  });
}

export async function listTestReminders(database: Database) {
  return (await getReminderPage(database, { offset: 0, limit: 30 })).reminders;
}
