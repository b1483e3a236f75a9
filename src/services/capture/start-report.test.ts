import { deleteRecord } from '@/db/records';
import { findLatestReport } from '@/db/repositories/report-draft-repository';
import { jobs } from '@/db/schema/job-tables';
import { RecordNotFoundError } from '@/domain/errors';
import { PaidFeatureError } from '@/domain/tier';
import { recordPayment } from '@/services/payments/record-payment';
import { insertTestJob } from '@tests/support/builders';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { insertTestInvoice } from '@tests/support/invoice-builders';
import { createTestContext, grantPaidTier } from '@tests/support/test-context';

import { startReport } from './start-report';

async function createJobContext(overrides = {}) {
  const context = await createTestContext();

  return { ...context, job: await insertTestJob(context.database, overrides) };
}

async function exhaustAllowance(context) {
  for (let count = 0; count < 3; count += 1) await insertTestSignedReport(context, { state: 'checkedIn' });
}

test('returns one draft for two simultaneous starts', async () => {
  const { database, job } = await createJobContext();

  const [first, second] = await Promise.all([startReport(database, job.id), startReport(database, job.id)]);

  expect(second.id).toBe(first.id);
});

test('creates no draft when the allowance is used up', async () => {
  const { job, ...context } = await createJobContext();
  await exhaustAllowance(context);

  await expect(startReport(context.database, job.id)).rejects.toThrow(PaidFeatureError);
  expect(await findLatestReport(context.database, job.id)).toBeNull();
});

test('refuses to resume a draft when the allowance was used up after it started', async () => {
  const { job, ...context } = await createJobContext();
  await startReport(context.database, job.id);
  await exhaustAllowance(context);

  await expect(startReport(context.database, job.id)).rejects.toThrow(PaidFeatureError);
});

test('starts a fourth check-in on the paid tier', async () => {
  const { job, ...context } = await createJobContext();
  await exhaustAllowance(context);
  await grantPaidTier(context);

  expect(await startReport(context.database, job.id)).toMatchObject({
    jobId: job.id,
    wizardStep: 'checklist',
  });
});

test('refuses a job that is already checked in', async () => {
  const { job, ...context } = await createJobContext();
  await insertTestSignedReport(context, { jobId: job.id, state: 'checkedIn' });

  await expect(startReport(context.database, job.id)).rejects.toThrow('has a signed check-in');
});

test('refuses a cancelled job', async () => {
  const { database, job } = await createJobContext({ status: 'cancelled' });

  await expect(startReport(database, job.id)).rejects.toThrow('is cancelled');
});

test('refuses a deleted job', async () => {
  const { database, job } = await createJobContext();
  await deleteRecord(database, jobs, job.id);

  await expect(startReport(database, job.id)).rejects.toThrow(RecordNotFoundError);
});

test('starts a job with a payment that another device deleted', async () => {
  const { database, job } = await createJobContext();
  const invoice = await insertTestInvoice(database, { jobId: job.id });
  await recordPayment(database, { invoiceId: invoice.id, cents: 5000, method: 'cash' });
  await deleteRecord(database, jobs, job.id);

  expect(await startReport(database, job.id)).toMatchObject({ jobId: job.id });
});
