import { deleteJobRecord } from '@/db/repositories/job-repository';
import { getJobSummary, listJobHistory } from '@/db/repositories/job-summary-repository';
import { getQuoteSummary } from '@/db/repositories/quote-repository';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import { insertJobFromQuote } from '@tests/support/booking-builders';
import { createTestContext, createTestDatabase } from '@tests/support/test-context';

import { deleteJob } from './delete-job';

async function insertSignedJob(context) {
  return (await insertTestSignedReport(context, { state: 'checkedIn' })).jobId;
}

async function insertPaidJob({ database }) {
  const invoice = await insertTestInvoice(database);
  await insertTestPayment(database, invoice.id, 5000);

  return invoice.jobId;
}

async function isInCustomerHistory(database, jobId) {
  const { customerId } = await getJobSummary(database, jobId);
  const jobs = await listJobHistory(database, { customerId }, { offset: 0, limit: 10 });

  return jobs.some((job) => job.id === jobId);
}

const RETAINED_JOBS = [
  ['a signed report', insertSignedJob],
  ['a payment', insertPaidJob],
];

test('removes a job with an unpaid invoice from the customer’s history', async () => {
  const database = await createTestDatabase();
  const { jobId } = await insertTestInvoice(database);

  await deleteJob(database, jobId);

  expect(await isInCustomerHistory(database, jobId)).toBe(false);
});

test('returns the job’s quote to approved', async () => {
  const database = await createTestDatabase();
  const job = await insertJobFromQuote(database);

  await deleteJob(database, job.id);

  expect((await getQuoteSummary(database, job.quoteId)).status).toBe('approved');
});

test.each(RETAINED_JOBS)('refuses to delete a job that has %s', async (_description, insertJob) => {
  const context = await createTestContext();
  const jobId = await insertJob(context);

  await expect(deleteJob(context.database, jobId)).rejects.toThrow('has a signed report or a payment');
});

test.each(RETAINED_JOBS)(
  'lists a job with %s that another device deleted',
  async (_description, insertJob) => {
    const context = await createTestContext();
    const jobId = await insertJob(context);

    await deleteJobRecord(context.database, jobId);

    expect(await isInCustomerHistory(context.database, jobId)).toBe(true);
  },
);
