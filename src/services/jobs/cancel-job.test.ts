import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { insertTestJob } from '@tests/support/builders';
import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import { createTestDatabase } from '@tests/support/test-context';

import { cancelJob } from './cancel-job';
import { JobStatusError } from './job-status-error';
import { updateJobLines } from './update-job-lines';

async function insertJobWithDeposit() {
  const database = await createTestDatabase();
  const invoice = await insertTestInvoice(database);
  await insertTestPayment(database, invoice.id, 5000, { isDeposit: true });

  return { database, jobId: invoice.jobId };
}

test('cancels a job that has no invoice', async () => {
  const database = await createTestDatabase();
  const job = await insertTestJob(database);

  await cancelJob(database, job.id, 'keep');

  expect(await getJobSummary(database, job.id)).toMatchObject({ status: 'cancelled', invoiceId: null });
});

test.each([
  ['keep', 5000],
  ['refund', 0],
])('with the decision %s, leaves %i cents paid and nothing due', async (decision, paidCents) => {
  const { database, jobId } = await insertJobWithDeposit();

  await cancelJob(database, jobId, decision);

  expect(await getJobSummary(database, jobId)).toMatchObject({
    status: 'cancelled',
    paidCents,
    balanceCents: 0,
  });
});

test('does not refund a kept deposit on a repeated call', async () => {
  const { database, jobId } = await insertJobWithDeposit();
  await cancelJob(database, jobId, 'keep');

  await cancelJob(database, jobId, 'refund');

  expect((await getJobSummary(database, jobId)).paidCents).toBe(5000);
});

test('has nothing due after the cancelled job’s lines are edited', async () => {
  const { database, jobId } = await insertJobWithDeposit();
  await cancelJob(database, jobId, 'keep');
  const [line] = (await getJobSummary(database, jobId)).lines;

  await updateJobLines(database, jobId, [{ ...line, cents: 25_000 }]);

  expect((await getJobSummary(database, jobId)).balanceCents).toBe(0);
});

test('refuses to cancel a completed job', async () => {
  const database = await createTestDatabase();
  const job = await insertTestJob(database, { status: 'completed' });

  await expect(cancelJob(database, job.id, 'keep')).rejects.toThrow(JobStatusError);
});
