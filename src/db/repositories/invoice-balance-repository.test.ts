import { sql } from 'drizzle-orm';

import { deleteJob } from '@/services/jobs/delete-job';
import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import { createDevicePair, syncDevices } from '@tests/support/sync-helpers';
import { createTestDatabase } from '@tests/support/test-context';

import { getOutstanding, refreshInvoiceBalances } from './invoice-balance-repository';

test('does not offset a balance by the overpayment of another invoice', async () => {
  const database = await createTestDatabase();
  await insertTestPayment(database, (await insertTestInvoice(database)).id, 10_000);
  await insertTestPayment(database, (await insertTestInvoice(database)).id, 25_000);

  expect(await getOutstanding(database)).toEqual({ invoiceCount: 1, cents: 9500 });
});

test.each([
  ['update payments set cents = 500', 19_000],
  ['update payments set deleted_at = 1', 19_500],
  ['update or ignore job_lines set cents = 30000', 20_000],
  ['update jobs set tax_rate_milli_percent = 10000', 11_450],
  ['insert into payments select * from payments where true on conflict (id) do update set cents = 1', 19_499],
  [
    'insert into invoices select * from invoices where true on conflict (id) do update set created_at = 1',
    9500,
  ],
  [
    `insert into job_lines (id, revision, job_id, kind, label, cents, position)
      select 'line', revision, id, 'addOn', 'Wax', 4000, 1 from jobs`,
    13_500,
  ],
])('recomputes a cached balance after: %s', async (statement, expectedCents) => {
  const database = await createTestDatabase();
  await insertTestPayment(database, (await insertTestInvoice(database)).id, 10_000);
  await refreshInvoiceBalances(database);

  await database.orm.run(sql.raw(statement));

  expect((await getOutstanding(database)).cents).toBe(expectedCents);
});

test('excludes the invoice of a deleted job', async () => {
  const database = await createTestDatabase();
  const { jobId } = await insertTestInvoice(database);
  await refreshInvoiceBalances(database);

  await deleteJob(database, jobId);

  expect(await getOutstanding(database)).toEqual({ invoiceCount: 0, cents: 0 });
});

test('includes the invoice of a deleted job once sync brings a payment for it', async () => {
  const { phone, tablet } = await createDevicePair();
  const { id, jobId } = await insertTestInvoice(phone.database);
  await syncDevices(phone, tablet);
  await deleteJob(phone.database, jobId);
  await refreshInvoiceBalances(phone.database);

  await insertTestPayment(tablet.database, id, 5000);
  await syncDevices(tablet, phone);

  expect(await getOutstanding(phone.database)).toEqual({ invoiceCount: 1, cents: 14_500 });
});
