import { getInvoice } from '@/db/repositories/invoice-repository';
import { recordJobStatus } from '@/db/repositories/job-repository';
import { updateSettings } from '@/db/repositories/settings-repository';
import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import { createTestDatabase } from '@tests/support/test-context';

import { buildInvoiceMessage, getPaymentRequest } from './payment-request';
import { requestDeposit } from './request-deposit';

async function createInvoiceWithDeposit() {
  const database = await createTestDatabase();
  const { id, jobId } = await insertTestInvoice(database);
  await updateSettings(database, { cashAppLink: '$alexm', zelleLink: 'alex@example.com' });
  await requestDeposit(database, id, 5000);

  return { database, id, jobId };
}

async function getFirstLinkUrl(database, invoiceId) {
  return (await getPaymentRequest(database, await getInvoice(database, invoiceId))).links[0]?.url;
}

test('leaves the balance unchanged by a requested deposit', async () => {
  const { database, id } = await createInvoiceWithDeposit();

  expect(await getInvoice(database, id)).toMatchObject({ status: 'unpaid', balanceCents: 19_500 });
});

test('refuses a deposit above the total', async () => {
  const { database, id } = await createInvoiceWithDeposit();

  await expect(requestDeposit(database, id, 19_501)).rejects.toThrow('from 0 to 19500, received 19501');
});

test('asks for a requested deposit', async () => {
  const { database, id } = await createInvoiceWithDeposit();

  expect(await getFirstLinkUrl(database, id)).toBe('https://cash.app/$alexm/50.00');
});

test('asks for the whole balance once the job has started', async () => {
  const { database, id, jobId } = await createInvoiceWithDeposit();

  await recordJobStatus(database, jobId, 'inProgress');

  expect(await getFirstLinkUrl(database, id)).toBe('https://cash.app/$alexm/195.00');
});

test('asks by text for the balance that remains after the deposit', async () => {
  const { database, id } = await createInvoiceWithDeposit();

  await insertTestPayment(database, id, 5000, { isDeposit: true });

  expect(await buildInvoiceMessage(database, await getInvoice(database, id))).toBe(
    'Hi Dana! Invoice 1001 has a balance of $145.00. You can pay here:\n\n' +
      'Cash App: https://cash.app/$alexm/145.00\nZelle: alex@example.com',
  );
});

test('sends a receipt without payment links', async () => {
  const { database, id } = await createInvoiceWithDeposit();

  await insertTestPayment(database, id, 19_500);

  expect(await buildInvoiceMessage(database, await getInvoice(database, id))).toBe(
    'Hi Dana! Here is your receipt for invoice 1001. Thank you!',
  );
});
