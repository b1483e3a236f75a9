import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { updateSettings } from '@/db/repositories/settings-repository';
import { insertTestJob, insertTestVehicle } from '@tests/support/builders';
import { createTestContext } from '@tests/support/test-context';

import { sendJobText } from './job-messages';

test.each([
  ['onMyWay', "Hi Dana! I'm on my way to detail your Ford F-150. See you soon."],
  ['booked', 'Hi Dana! Your Ford F-150 is booked for Thursday, January 7 at 11:00 AM. See you then.'],
  [
    'rescheduled',
    "Hi Dana! I've moved the appointment for your Ford F-150 to Thursday, January 7 at 11:00 AM. Does that work for you?",
  ],
])('prefills the %s text', async (kind, body) => {
  const context = await createTestContext();
  const job = await insertTestJob(context.database);

  await sendJobText(context, job.id, kind);

  expect(context.platform.messaging.texts).toEqual([{ phone: '(512) 555-0110', body }]);
});

test('names the sender from the business profile', async () => {
  const context = await createTestContext();
  const job = await insertTestJob(context.database);
  await updateSettings(context.database, { ownerName: 'Alex Moreno', businessName: 'Lone Star Detail' });

  await sendJobText(context, job.id, 'onMyWay');

  expect(context.platform.messaging.texts[0].body).toMatch(/^Hi Dana, it's Alex from Lone Star Detail! /);
});

test('says "your vehicle" when the make and model are blank', async () => {
  const context = await createTestContext();
  const vehicle = await insertTestVehicle(context.database, { make: '', model: '' });
  const job = await insertTestJob(context.database, { vehicleId: vehicle.id });

  await sendJobText(context, job.id, 'onMyWay');

  expect(context.platform.messaging.texts[0].body).toContain('detail your vehicle.');
});

test.each([
  ['onMyWay', 'sent', 'enRoute'],
  ['onMyWay', 'unknown', 'enRoute'],
  ['onMyWay', 'unavailable', 'enRoute'],
  ['onMyWay', 'cancelled', 'scheduled'],
  ['booked', 'sent', 'scheduled'],
])('the %s text with the result %s leaves the job %s', async (kind, result, expectedStatus) => {
  const context = await createTestContext();
  const job = await insertTestJob(context.database);
  context.platform.messaging.result = result;

  await sendJobText(context, job.id, kind);

  expect((await getJobSummary(context.database, job.id)).status).toBe(expectedStatus);
});
