import { insertReminderText } from '@/db/repositories/reminder-repository';
import { PaidFeatureError } from '@/domain/tier';
import { storeEntitlement } from '@/services/tier/entitlement';
import { insertTestJob } from '@tests/support/builders';
import { insertTestVisit, listTestReminders } from '@tests/support/reminder-builders';
import { createTestContext, createTestDatabase, grantPaidTier } from '@tests/support/test-context';

import {
  countRecipients,
  DEFAULT_RECIPIENT_SELECTION,
  getTextQueueProgress,
  markReminderUnsent,
  prepareTextQueue,
  sendQueuedText,
  skipQueuedCustomer,
  startTextQueue,
} from './text-queue';

async function startQueueOfTwo() {
  const context = await createTestContext();
  const { database } = context;
  await grantPaidTier(context);
  await insertTestVisit(database, { name: 'Ana Ruiz', phone: '(512) 555-0101' });
  await insertTestVisit(database, { name: 'Ben Cole', phone: '(512) 555-0102' });
  await startTextQueue(database, DEFAULT_RECIPIENT_SELECTION);
  const [first, second] = await listTestReminders(database);

  return { context, database, first, second };
}

test.each([
  [{}, 2],
  [{ includesBooked: true }, 3],
  [{ includesBooked: true, includesTexted: true }, 4],
  [{ sections: ['overdue'] }, 1],
  [{ sections: [] }, 0],
])('the selection %j has %i recipients', async (changes, expectedCount) => {
  const database = await createTestDatabase();
  await insertTestVisit(database);
  await insertTestVisit(database, { daysAgo: 60 });
  await insertTestVisit(database, { phone: '' });
  await insertTestJob(database, { vehicleId: (await insertTestVisit(database)).vehicleId });
  await insertReminderText(database, (await insertTestVisit(database)).customerId);

  expect(await countRecipients(database, { ...DEFAULT_RECIPIENT_SELECTION, ...changes })).toBe(expectedCount);
});

test('refuses to start on the free tier', async () => {
  await expect(startTextQueue(await createTestDatabase(), DEFAULT_RECIPIENT_SELECTION)).rejects.toThrow(
    PaidFeatureError,
  );
});

test('opens no composer once the paid tier has lapsed', async () => {
  const { context, database, first } = await startQueueOfTwo();
  await storeEntitlement(database, { tier: 'pro', expiresAt: database.getNow() });

  await expect(sendQueuedText(context, first)).rejects.toThrow(PaidFeatureError);
  expect(context.platform.messaging.texts).toEqual([]);
});

test.each([
  ['sent', 'Ben Cole'],
  ['unknown', 'Ben Cole'],
  ['cancelled', 'Ana Ruiz'],
])('after the composer reports %s, the next customer is %s', async (result, expectedName) => {
  const { context, database, first } = await startQueueOfTwo();
  context.platform.messaging.result = result;

  await sendQueuedText(context, first);

  expect((await getTextQueueProgress(database)).next.reminder.customer.name).toBe(expectedName);
});

test('advances also when recently texted customers are included', async () => {
  const { context, database, first } = await startQueueOfTwo();
  await startTextQueue(database, { ...DEFAULT_RECIPIENT_SELECTION, includesTexted: true });

  await sendQueuedText(context, first);

  expect(await getTextQueueProgress(database)).toMatchObject({ textedCount: 1, remainingCount: 1 });
});

test('skips a customer', async () => {
  const { database, first, second } = await startQueueOfTwo();

  await skipQueuedCustomer(database, first.customer.id);

  expect(await getTextQueueProgress(database)).toMatchObject({ skippedCount: 1, next: { reminder: second } });
});

test('returns to a customer whose text is marked as unsent', async () => {
  const { context, database, first } = await startQueueOfTwo();

  await markReminderUnsent(database, await sendQueuedText(context, first));

  expect(await getTextQueueProgress(database)).toMatchObject({ textedCount: 0, next: { reminder: first } });
});

test('drops a customer who books during a pause', async () => {
  const { database, first, second } = await startQueueOfTwo();

  await insertTestJob(database, { vehicleId: first.vehicle.id });

  expect(await getTextQueueProgress(database)).toMatchObject({
    remainingCount: 1,
    next: { reminder: second },
  });
});

test('discards a finished queue before the next one', async () => {
  const { context, database, first, second } = await startQueueOfTwo();
  await sendQueuedText(context, first);
  await sendQueuedText(context, second);

  await prepareTextQueue(database);

  expect(await getTextQueueProgress(database)).toBeNull();
});
