import { insertTestCustomer, insertTestVehicle } from '@tests/support/builders';
import { createTestContext, createTestDatabase } from '@tests/support/test-context';

import { NEEDS_INVOICE_PREFIX } from './installation';
import { deleteRecord, getRecord, updateRecord } from './records';
import { readLocalValue } from './repositories/local-state-repository';
import { customers } from './schema/customer-tables';

function runFailingTransaction(database) {
  return database.runTransaction(async (transaction) => {
    await insertTestCustomer(transaction, { name: 'Rolled back' });
    throw new Error('injected failure');
  });
}

test('keeps a concurrent write when another transaction rolls back', async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([runFailingTransaction(database), insertTestCustomer(database, { name: 'Kept' })]);

  expect(await database.orm.select().from(customers)).toMatchObject([{ name: 'Kept' }]);
});

test('enforces foreign keys', async () => {
  const database = await createTestDatabase();

  await expect(insertTestVehicle(database, { customerId: 'missing' })).rejects.toThrow();
});

test('assigns a greater revision after a restart with the clock set back', async () => {
  const { database, platform } = await createTestContext();
  const firstCustomer = await insertTestCustomer(database);
  platform.clock.now -= 60_000;

  const secondCustomer = await insertTestCustomer((await createTestContext(platform)).database);

  expect(secondCustomer.revision > firstCustomer.revision).toBe(true);
});

test('keeps the revision when an update changes no value', async () => {
  const database = await createTestDatabase();
  const customer = await insertTestCustomer(database);

  await updateRecord(database, customers, customer.id, { name: customer.name });

  expect((await getRecord(database, customers, customer.id)).revision).toBe(customer.revision);
});

test('keeps a deleted record as a tombstone', async () => {
  const database = await createTestDatabase();
  const customer = await insertTestCustomer(database);

  await deleteRecord(database, customers, customer.id);

  expect((await getRecord(database, customers, customer.id)).deletedAt).toBe(database.getNow());
});

test('notifies subscribers only of committed changes', async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribeToRecordChanges(listener);

  await Promise.allSettled([runFailingTransaction(database), insertTestCustomer(database)]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('keeps the device ID across a restart', async () => {
  const { database, platform } = await createTestContext();

  expect((await createTestContext(platform)).database.deviceId).toBe(database.deviceId);
});

test('takes a new identity when the database was cloned without the cache directory', async () => {
  const { database, platform } = await createTestContext();
  await platform.files.deleteDirectory(platform.files.getCacheUri(''));

  const { database: clonedDatabase } = await createTestContext(platform);

  expect(clonedDatabase.deviceId).not.toBe(database.deviceId);
  expect(await readLocalValue(clonedDatabase, NEEDS_INVOICE_PREFIX)).toBe(true);
});
