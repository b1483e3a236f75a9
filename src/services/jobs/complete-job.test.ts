import { countCheckedInJobs } from '@/db/repositories/allowance-repository';
import { getOutstanding } from '@/db/repositories/invoice-balance-repository';
import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { insertTestJob } from '@tests/support/builders';
import { createTestDatabase } from '@tests/support/test-context';

import { completeJob } from './complete-job';
import { JobStatusError } from './job-status-error';

test.each(['scheduled', 'enRoute', 'inProgress'])('completes a job that is %s', async (status) => {
  const database = await createTestDatabase();
  const job = await insertTestJob(database, { status });

  await completeJob(database, job.id);

  expect((await getJobSummary(database, job.id)).status).toBe('completed');
});

test('does not count a job without a report toward the allowance', async () => {
  const database = await createTestDatabase();
  const job = await insertTestJob(database);

  await completeJob(database, job.id);

  expect(await countCheckedInJobs(database, '2027-01')).toBe(0);
});

test('refuses to complete a cancelled job', async () => {
  const database = await createTestDatabase();
  const job = await insertTestJob(database, { status: 'cancelled' });

  await expect(completeJob(database, job.id)).rejects.toThrow(JobStatusError);
});

test('counts the job as outstanding before its invoice is opened', async () => {
  const database = await createTestDatabase();
  const job = await insertTestJob(database);

  await completeJob(database, job.id);

  expect(await getOutstanding(database)).toEqual({ invoiceCount: 1, cents: 19_500 });
});
