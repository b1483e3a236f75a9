import { listDuplicateInvoiceNumbers } from '@/db/repositories/invoice-number-repository';
import { getInvoice } from '@/db/repositories/invoice-repository';
import { invoiceBalances } from '@/db/schema/invoice-tables';
import { removePayment } from '@/services/payments/remove-payment';
import { exportTestBackup, importTestArchive, readAllRecords } from '@tests/support/archive-helpers';
import { insertTestJob } from '@tests/support/builders';
import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import {
  createDevicePair,
  createSyncedDevice,
  getSyncProblem,
  syncDevices,
} from '@tests/support/sync-helpers';
import { createTestContext } from '@tests/support/test-context';

async function issueInvoice({ database }) {
  const { id, number } = await getInvoice(database, (await insertTestInvoice(database)).id);

  return { id, number };
}

test('gives a prefix only to the device that joins an existing directory', async () => {
  const { phone, tablet } = await createDevicePair();
  await insertTestJob(tablet.database);

  await syncDevices(phone, tablet, phone);

  expect((await issueInvoice(phone)).number).toBe('1001');
  expect((await issueInvoice(tablet)).number).toMatch(/^[A-Z]{2}-1001$/);
});

test('keeps a device’s prefix across later syncs', async () => {
  const { phone, tablet } = await createDevicePair();
  await syncDevices(phone, tablet);
  const prefix = (await issueInvoice(tablet)).number.slice(0, 2);
  await insertTestJob(phone.database);

  await syncDevices(phone, tablet);

  expect((await issueInvoice(tablet)).number).toBe(`${prefix}-1002`);
});

test('gives a prefix to one of two devices that each found the directory empty', async () => {
  const [phoneMirror, tabletMirror] = [new Map(), new Map()];
  const [phone, tablet] = [await createSyncedDevice(phoneMirror), await createSyncedDevice(tabletMirror)];
  await syncDevices(phone, tablet);
  phoneMirror.forEach((bytes, name) => tabletMirror.set(name, bytes));
  tabletMirror.forEach((bytes, name) => phoneMirror.set(name, bytes));

  await syncDevices(phone, tablet);

  const numbers = [(await issueInvoice(phone)).number, (await issueInvoice(tablet)).number];
  expect(numbers.sort()).toEqual(['1001', expect.stringMatching(/^[A-Z]{2}-1001$/)]);
});

test('issues distinct, lasting numbers on two offline devices and one restored from an older backup', async () => {
  const { phone, tablet, directory } = await createDevicePair();
  const olderBackup = await exportTestBackup(phone);
  await issueInvoice(phone);
  await syncDevices(phone, tablet);
  const newPhone = await createSyncedDevice(directory);
  await importTestArchive(newPhone, olderBackup);
  const issuedInvoices = [
    await issueInvoice(phone),
    await issueInvoice(tablet),
    await issueInvoice(newPhone),
  ];

  await syncDevices(tablet, newPhone, phone);

  expect(new Set(issuedInvoices.map(({ number }) => number)).size).toBe(3);
  for (const invoice of issuedInvoices)
    expect(await getInvoice(phone.database, invoice.id)).toMatchObject(invoice);
});

test('completes although both devices issued a number before they met', async () => {
  const { phone, tablet } = await createDevicePair();
  await issueInvoice(phone);
  await issueInvoice(tablet);

  await syncDevices(phone, tablet);

  expect(await getSyncProblem(tablet)).toBeNull();
  expect(await listDuplicateInvoiceNumbers(tablet.database)).toEqual(['1001']);
});

test('keeps one invoice and both payments when two devices bill one job', async () => {
  const { phone, tablet } = await createDevicePair();
  const job = await insertTestJob(phone.database, { totalCents: 19_500 });
  await syncDevices(phone, tablet);
  for (const { database } of [phone, tablet]) {
    await insertTestPayment(database, (await insertTestInvoice(database, { jobId: job.id })).id, 5000);
  }

  await syncDevices(phone, tablet, phone);

  for (const device of [phone, tablet]) {
    const { invoices } = await readAllRecords(device);
    expect(invoices).toHaveLength(1);
    expect((await getInvoice(device.database, invoices[0].id)).balanceCents).toBe(9500);
  }
});

test('does not revive a removed payment from an old backup', async () => {
  const phone = await createTestContext();
  const invoice = await insertTestInvoice(phone.database);
  const payment = await insertTestPayment(phone.database, invoice.id, 10_000);
  const backup = await exportTestBackup(phone);
  await removePayment(phone.database, payment.id);
  await insertTestPayment(phone.database, invoice.id, 10_000);

  await importTestArchive(phone, backup);

  expect((await getInvoice(phone.database, invoice.id)).paidCents).toBe(10_000);
});

test('caches the balance of a merged invoice', async () => {
  const { phone, tablet } = await createDevicePair();
  await insertTestInvoice(phone.database);

  await syncDevices(phone, tablet);

  expect(await tablet.database.orm.select().from(invoiceBalances)).toMatchObject([
    { state: 'unpaid', balanceCents: 19_500 },
  ]);
});
