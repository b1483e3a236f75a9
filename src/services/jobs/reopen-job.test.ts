import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { exportTestBackup, importTestArchive } from '@tests/support/archive-helpers';
import { insertTestJob } from '@tests/support/builders';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import { createTestContext, createTestDatabase } from '@tests/support/test-context';

import { cancelJob } from './cancel-job';
import { completeJob } from './complete-job';
import { reopenJob } from './reopen-job';

test.each([
  ['enRoute', 'scheduled'],
  ['inProgress', 'inProgress'],
])('makes a job that was completed while %s %s', async (status, expectedStatus) => {
  const database = await createTestDatabase();
  const job = await insertTestJob(database, { status });
  await completeJob(database, job.id);

  await reopenJob(database, job.id);

  expect((await getJobSummary(database, job.id)).status).toBe(expectedStatus);
});

test.each([
  ['keep', 14_500],
  ['refund', 19_500],
])(
  'charges the full price after a cancellation whose deposit decision was %s',
  async (decision, balanceCents) => {
    const database = await createTestDatabase();
    const { id, jobId } = await insertTestInvoice(database);
    await insertTestPayment(database, id, 5000, { isDeposit: true });
    await cancelJob(database, jobId, decision);

    await reopenJob(database, jobId);

    expect(await getJobSummary(database, jobId)).toMatchObject({
      totals: { totalCents: 19_500 },
      balanceCents,
    });
  },
);

test('keeps the refund credit of a completed job', async () => {
  const database = await createTestDatabase();
  const { id, jobId } = await insertTestInvoice(database, { status: 'completed' });
  await insertTestPayment(database, id, 19_500);
  await insertTestPayment(database, id, -3000);

  await reopenJob(database, jobId);

  expect((await getJobSummary(database, jobId)).balanceCents).toBe(0);
});

test('refuses a job whose hand-back is signed', async () => {
  const context = await createTestContext();
  const { jobId } = await insertTestSignedReport(context);

  await expect(reopenJob(context.database, jobId)).rejects.toThrow('has a signed hand-back');
});

test('is not undone by a backup that holds the cancellation', async () => {
  const context = await createTestContext();
  const job = await insertTestJob(context.database, { status: 'cancelled' });
  const backup = await exportTestBackup(context);
  await reopenJob(context.database, job.id);

  await importTestArchive(context, backup);

  expect((await getJobSummary(context.database, job.id)).status).toBe('scheduled');
});
