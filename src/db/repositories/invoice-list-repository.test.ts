import { insertTestCustomer } from '@tests/support/builders';
import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import { createTestContext } from '@tests/support/test-context';

import { listInvoices } from './invoice-list-repository';
import { getInvoice } from './invoice-repository';

/** Issues invoices 1001, 1002 and 1003, a minute apart, and pays the last. */
async function createInvoices() {
  const context = await createTestContext();
  const { database, platform } = context;
  let invoice;

  for (const name of ['Dana Reyes', 'José Díaz', '512 Motors']) {
    const customer = await insertTestCustomer(database, { name, address: '1002 Main Street' });
    invoice = await insertTestInvoice(database, { customerId: customer.id });
    platform.clock.now += 60_000;
  }
  await insertTestPayment(database, invoice.id, 19_500);

  return context;
}

async function listNumbers(database, query, page = { offset: 0, limit: 10 }) {
  return (await listInvoices(database, query, page)).map((invoice) => invoice.number);
}

test('lists unpaid invoices first, newest first', async () => {
  const { database } = await createInvoices();

  expect(await listNumbers(database, '')).toEqual(['1002', '1001', '1003']);
});

test.each([5000, 19_500, 25_000])('agrees with the invoice after a payment of %i cents', async (cents) => {
  const { database } = await createTestContext();
  const { id } = await insertTestInvoice(database, { totalCents: 19_500 });
  await insertTestPayment(database, id, cents);

  const [listItem] = await listInvoices(database, '', { offset: 0, limit: 1 });

  expect(await getInvoice(database, id)).toMatchObject(listItem);
});

test('continues the order on the next page', async () => {
  const { database } = await createInvoices();

  expect(await listNumbers(database, '', { offset: 1, limit: 2 })).toEqual(['1001', '1003']);
});

test.each([
  ['1002', ['1002']],
  [' Invoice #1001', ['1001']],
  ['100', ['1002', '1001', '1003']],
  ['KB-1001', []],
  ['diaz jose', ['1002']],
  ['512', ['1003']],
  ['%', []],
])('finds for the query %j the invoices %j', async (query, expectedNumbers) => {
  const { database } = await createInvoices();

  expect(await listNumbers(database, query)).toEqual(expectedNumbers);
});

test('runs as many statements for three invoices as for one', async () => {
  const { database, platform } = await createInvoices();
  await listNumbers(database, '');

  async function countStatements(limit) {
    platform.sql.onStatement = jest.fn();
    await listNumbers(database, '', { offset: 0, limit });
    return platform.sql.onStatement.mock.calls.length;
  }

  expect(await countStatements(3)).toBe(await countStatements(1));
});
