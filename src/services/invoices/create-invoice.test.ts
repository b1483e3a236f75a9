import { NEEDS_INVOICE_PREFIX } from '@/db/installation';
import { listInvoices } from '@/db/repositories/invoice-list-repository';
import { listDuplicateInvoiceNumbers } from '@/db/repositories/invoice-number-repository';
import { getInvoice } from '@/db/repositories/invoice-repository';
import { writeLocalValue } from '@/db/repositories/local-state-repository';
import { updateSettings } from '@/db/repositories/settings-repository';
import { deleteJob } from '@/services/jobs/delete-job';
import { exportTestBackup, importTestArchive } from '@tests/support/archive-helpers';
import { insertTestJob } from '@tests/support/builders';
import { insertTestInvoice } from '@tests/support/invoice-builders';
import { createDevicePair, syncDevices } from '@tests/support/sync-helpers';
import { createTestContext } from '@tests/support/test-context';

import { createInvoice } from './create-invoice';

async function issueNumber({ database }, jobId?: string) {
  const { id } = await insertTestInvoice(database, { jobId });

  return (await getInvoice(database, id)).number;
}

async function listNumbers({ database }, query = '') {
  return (await listInvoices(database, query, { offset: 0, limit: 10 })).map((invoice) => invoice.number);
}

test('numbers invoices from 1001', async () => {
  const context = await createTestContext();

  expect([await issueNumber(context), await issueNumber(context)]).toEqual(['1001', '1002']);
});

test('starts at the number in the settings', async () => {
  const context = await createTestContext();
  await updateSettings(context.database, { nextInvoiceNumber: 7 });

  expect([await issueNumber(context), await issueNumber(context)]).toEqual(['7', '8']);
});

test('issues one number when a job is invoiced twice at once', async () => {
  const { database } = await createTestContext();
  const job = await insertTestJob(database);

  const [invoice] = await Promise.all([createInvoice(database, job.id), createInvoice(database, job.id)]);

  expect(await getInvoice(database, invoice.id)).toMatchObject({ number: '1001', otherNumbers: [] });
});

test('does not reuse the number of a deleted job', async () => {
  const context = await createTestContext();
  await deleteJob(context.database, (await insertTestInvoice(context.database)).jobId);

  expect(await issueNumber(context)).toBe('1002');
});

test('skips a random prefix that the data has used', async () => {
  const context = await createTestContext();
  const { createUuid } = context.platform.crypto;
  context.platform.crypto.createUuid = () => `${createUuid().slice(0, -8)}00000000`;
  await writeLocalValue(context.database, NEEDS_INVOICE_PREFIX, true);
  const earlierNumbers = [await issueNumber(context), await issueNumber(context)];

  await writeLocalValue(context.database, NEEDS_INVOICE_PREFIX, true);

  expect([...earlierNumbers, await issueNumber(context)]).toEqual(['AA-1001', 'AA-1002', 'AB-1003']);
});

test('issues distinct, stable numbers on two synced devices and a restored one', async () => {
  const { phone, tablet } = await createDevicePair();
  const restored = await createTestContext();
  await insertTestJob(phone.database);
  const olderBackup = await exportTestBackup(phone);
  await issueNumber(phone);
  await syncDevices(phone, tablet);
  await importTestArchive(restored, olderBackup);

  const numbers = ['1001', await issueNumber(phone), await issueNumber(tablet), await issueNumber(restored)];
  await syncDevices(tablet, phone);
  await importTestArchive(phone, await exportTestBackup(restored));

  expect(new Set(numbers).size).toBe(4);
  expect((await listNumbers(phone)).sort()).toEqual(numbers.sort());
});

test('shows the earlier number of an invoice that two devices numbered, when searched by either', async () => {
  const { phone, tablet } = await createDevicePair();
  const job = await insertTestJob(phone.database);
  await syncDevices(phone, tablet);
  tablet.platform.clock.now += 60_000;

  const phoneNumber = await issueNumber(phone, job.id);
  const tabletNumber = await issueNumber(tablet, job.id);
  await syncDevices(phone, tablet);

  expect(await listNumbers(tablet, phoneNumber)).toEqual(['1001']);
  expect(await listNumbers(tablet, tabletNumber)).toEqual(['1001']);
});

test('reports a number that two devices issued before they first synced', async () => {
  const phone = await createTestContext();
  const tablet = await createTestContext();
  await issueNumber(phone);
  await issueNumber(tablet);

  await importTestArchive(phone, await exportTestBackup(tablet));

  expect(await listDuplicateInvoiceNumbers(phone.database)).toEqual(['1001']);
});
