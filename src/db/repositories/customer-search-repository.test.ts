import { insertTestCustomer, insertTestVehicle } from '@tests/support/builders';
import { createTestContext, createTestDatabase } from '@tests/support/test-context';

import { updateCustomer } from './customer-repository';
import { searchCustomers } from './customer-search-repository';
import { deleteOwnerRecords } from './job-owner-repository';
import { updateVehicle } from './vehicle-repository';

async function searchNames(database, query: string, page = { offset: 0, limit: 30 }) {
  const customers = await searchCustomers(database, { query, scope: 'active' }, page);

  return customers.map((customer) => customer.name);
}

describe('matching', () => {
  let database;

  beforeAll(async () => {
    database = await createTestDatabase();
    await insertTestCustomer(database, { name: '100% Auto_Spa', phone: '', email: '', address: '' });
    const customer = await insertTestCustomer(database, { name: 'José O’Brien Đặng' });
    await insertTestVehicle(database, { customerId: customer.id, vin: '1HGCM82633A004352' });
  });

  test.each([
    'JOSE',
    'josé',
    "o'brien",
    'dang',
    '5125550110',
    '512.555.0110',
    '+1 (512) 555-0110',
    '0110',
    'dana@example.com',
    'alder street',
    'rkt 4821',
    'rkt-4821',
    'ford',
    'f150',
    'a004352',
    ' jose   ford ',
  ])('finds the customer by %j', async (query) => {
    expect(await searchNames(database, query)).toEqual(['José O’Brien Đặng']);
  });

  test.each(['%', '_'])('treats %s as an ordinary character', async (query) => {
    expect(await searchNames(database, query)).toEqual(['100% Auto_Spa']);
  });

  test.each(['jose toyota', 'jose kia'])('requires every word of %j', async (query) => {
    expect(await searchNames(database, query)).toEqual([]);
  });
});

test('orders by name, ignoring case and accents', async () => {
  const database = await createTestDatabase();
  for (const name of ['Zoe', 'Ann Bell', 'bo', 'Ángel', 'Ann'])
    await insertTestCustomer(database, { name, phone: '' });

  expect(await searchNames(database, '')).toEqual(['Ángel', 'Ann', 'Ann Bell', 'bo', 'Zoe']);
});

test('returns the requested page', async () => {
  const database = await createTestDatabase();
  for (const name of ['Al', 'Bo', 'Cy', 'Di']) await insertTestCustomer(database, { name });

  expect(await searchNames(database, '', { offset: 1, limit: 2 })).toEqual(['Bo', 'Cy']);
});

test('finds a customer by an edited name', async () => {
  const database = await createTestDatabase();
  const customer = await insertTestCustomer(database);

  await updateCustomer(database, customer.id, { ...customer, name: 'Dana Whitaker' });

  expect(await searchNames(database, 'whitaker')).toEqual(['Dana Whitaker']);
});

test('finds a customer by an edited plate', async () => {
  const database = await createTestDatabase();
  const vehicle = await insertTestVehicle(database);

  await updateVehicle(database, vehicle.id, { ...vehicle, plate: 'SHINY' });

  expect(await searchNames(database, 'shiny')).toEqual(['Dana Reyes']);
});

test('finds a customer by words from two of their vehicles', async () => {
  const database = await createTestDatabase();
  const { customerId } = await insertTestVehicle(database, { make: 'Subaru' });
  await insertTestVehicle(database, { customerId, make: 'Volvo' });

  expect(await searchNames(database, 'subaru volvo')).toEqual(['Dana Reyes']);
});

test('does not find a customer by a deleted vehicle', async () => {
  const database = await createTestDatabase();
  const vehicle = await insertTestVehicle(database, { make: 'Subaru' });

  await deleteOwnerRecords(database, { vehicleId: vehicle.id });

  expect(await searchNames(database, 'subaru')).toEqual([]);
});

test('loads a page with its vehicles in two statements', async () => {
  const { database, platform } = await createTestContext();
  for (let index = 0; index < 5; index += 1) await insertTestVehicle(database);
  platform.sql.onStatement = jest.fn();

  await searchNames(database, 'dana ford');

  expect(platform.sql.onStatement).toHaveBeenCalledTimes(2);
});
