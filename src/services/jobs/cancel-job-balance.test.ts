import { insertRecord } from '@/db/records';
import { getOutstanding } from '@/db/repositories/invoice-balance-repository';
import { recordJobStatus } from '@/db/repositories/job-repository';
import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { payments } from '@/db/schema/invoice-tables';
import { insertTestInvoice } from '@tests/support/invoice-builders';
import { createTestDatabase } from '@tests/support/test-context';

import { cancelJob } from './cancel-job';
import { reopenJob } from './reopen-job';

/** Returns a cancelled $195 invoice whose balance is cached. */
async function createCancelledInvoice() {
  const database = await createTestDatabase();
  const { id, jobId } = await insertTestInvoice(database);
  await cancelJob(database, jobId, 'keep');
  await getOutstanding(database);

  return { database, invoiceId: id, jobId };
}

test('makes the full price outstanding when a completion is merged after a cancellation', async () => {
  const { database, jobId } = await createCancelledInvoice();

  await recordJobStatus(database, jobId, 'completed');

  expect(await getOutstanding(database)).toEqual({ invoiceCount: 1, cents: 19_500 });
});

test('makes the full price outstanding when a cancelled job is reopened', async () => {
  const { database, jobId } = await createCancelledInvoice();

  await reopenJob(database, jobId);

  expect(await getOutstanding(database)).toEqual({ invoiceCount: 1, cents: 19_500 });
});

test('keeps a payment that is merged after a cancellation', async () => {
  const { database, invoiceId, jobId } = await createCancelledInvoice();

  await insertRecord(database, payments, {
    invoiceId,
    cents: 5000,
    tipCents: 0,
    method: 'cash',
    isDeposit: true,
    paidOn: '2027-01-07',
    createdAt: database.getNow(),
  });

  expect(await getJobSummary(database, jobId)).toMatchObject({
    totals: { totalCents: 5000 },
    balanceCents: 0,
  });
});
