import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { insertTestJob } from '@tests/support/builders';
import { createTestDatabase } from '@tests/support/test-context';
import { setTimeZone } from '@tests/support/time-zone';

import { JobStatusError } from './job-status-error';
import { rescheduleJob } from './reschedule-job';

const FRIDAY_AT_9 = new Date(2027, 0, 8, 9).getTime();

test.each([
  ['2027-03-14T09:00:00-05:00', '2027-03-14T16:00:00.000Z'],
  ['2027-11-07T00:30:00-05:00', '2027-11-07T07:30:00.000Z'],
  ['2027-12-31T23:00:00-06:00', '2028-01-01T07:00:00.000Z'],
])('keeps a two-hour duration when the job moves to %s', async (startTime, expectedEndTime) => {
  setTimeZone('America/Chicago');
  const database = await createTestDatabase();
  const job = await insertTestJob(database);

  await rescheduleJob(database, job.id, Date.parse(startTime));

  expect(await getJobSummary(database, job.id)).toMatchObject({
    startAt: Date.parse(startTime),
    endAt: Date.parse(expectedEndTime),
  });
});

test.each(['completed', 'cancelled'])('refuses to move a job that is %s', async (status) => {
  const database = await createTestDatabase();
  const job = await insertTestJob(database, { status });

  await expect(rescheduleJob(database, job.id, FRIDAY_AT_9)).rejects.toThrow(JobStatusError);
});

test.each([
  ['starts during the move’s range', 10, 'scheduled', 1],
  ['ends during it', 8, 'scheduled', 1],
  ['starts at its end', 11, 'scheduled', 0],
  ['ends at its start', 7, 'scheduled', 0],
  ['is cancelled', 10, 'cancelled', 0],
  ['was completed early', 10, 'completed', 0],
])('counts overlaps with a job that %s', async (_description, hour, status, expectedCount) => {
  const database = await createTestDatabase();
  const job = await insertTestJob(database);
  await insertTestJob(database, { status, startAt: new Date(2027, 0, 8, hour).getTime() });

  const { overlappingJobs } = await rescheduleJob(database, job.id, FRIDAY_AT_9);

  expect(overlappingJobs).toHaveLength(expectedCount);
});

test.each([
  ['another day', 8, 'scheduled'],
  ['later the same day', 7, 'enRoute'],
])('sets the status of an en-route job that moves to %s', async (_description, day, expectedStatus) => {
  const database = await createTestDatabase();
  const job = await insertTestJob(database, { status: 'enRoute' });

  await rescheduleJob(database, job.id, new Date(2027, 0, day, 15).getTime());

  expect((await getJobSummary(database, job.id)).status).toBe(expectedStatus);
});
