import { deleteRecord, getRecord, insertRecord } from '@/db/records';
import { findCustomerByPhone } from '@/db/repositories/customer-repository';
import { searchCustomers } from '@/db/repositories/customer-search-repository';
import { restoreOwner } from '@/db/repositories/job-owner-repository';
import { listJobHistory } from '@/db/repositories/job-summary-repository';
import { listOpenQuotes } from '@/db/repositories/quote-repository';
import { listArchivedVehicles, listCustomerVehicles } from '@/db/repositories/vehicle-repository';
import { customers, vehicles } from '@/db/schema/customer-tables';
import { invoices, payments } from '@/db/schema/invoice-tables';
import { quotes } from '@/db/schema/quote-tables';
import { insertTestCustomer, insertTestJob, insertTestVehicle } from '@tests/support/builders';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { createTestContext } from '@tests/support/test-context';

import { deleteOwner } from './delete-owner';

const FIRST_PAGE = { offset: 0, limit: 30 };

let context;
let database;

beforeEach(async () => {
  context = await createTestContext();
  database = context.database;
});

function listCustomers(scope) {
  return searchCustomers(database, { query: '', scope }, FIRST_PAGE);
}

async function insertSignedJob() {
  const job = await insertTestJob(database);
  await insertTestSignedReport(context, { jobId: job.id, state: 'checkedIn' });

  return job;
}

async function insertPaidJob() {
  const job = await insertTestJob(database);
  const invoice = await insertRecord(database, invoices, { jobId: job.id, depositCents: 0, createdAt: 0 });
  const payment = {
    cents: 5000,
    tipCents: 0,
    method: 'cash',
    isDeposit: true,
    paidOn: '2027-01-07',
    createdAt: 0,
  };
  await insertRecord(database, payments, { ...payment, invoiceId: invoice.id });

  return job;
}

test.each(['active', 'archived'])('omits a deleted customer from the %s list', async (scope) => {
  const customer = await insertTestCustomer(database);

  await deleteOwner(database, { customerId: customer.id });

  expect(await listCustomers(scope)).toEqual([]);
});

test('frees the phone number of a deleted customer', async () => {
  const customer = await insertTestCustomer(database);

  await deleteOwner(database, { customerId: customer.id });

  expect(await findCustomerByPhone(database, customer.phone)).toBeNull();
});

test('deletes a customer’s vehicles', async () => {
  const { customerId } = await insertTestVehicle(database);

  await deleteOwner(database, { customerId });

  expect(await listCustomerVehicles(database, customerId)).toEqual([]);
});

test('deletes a customer’s quotes', async () => {
  const { id: vehicleId, customerId } = await insertTestVehicle(database);
  const quote = { status: 'draft', taxRateMilliPercent: 0, durationMinutes: 60, createdAt: 0 };
  await insertRecord(database, quotes, { ...quote, customerId, vehicleId });

  await deleteOwner(database, { customerId });

  expect(await listOpenQuotes(database, customerId)).toEqual([]);
});

test('deletes the jobs of one vehicle and keeps the customer’s others', async () => {
  const { customerId, vehicleId } = await insertTestJob(database);
  const otherJob = await insertTestJob(database, { customerId });

  await deleteOwner(database, { vehicleId });

  expect(await listJobHistory(database, { customerId }, FIRST_PAGE)).toMatchObject([{ id: otherJob.id }]);
});

test.each([
  ['customerId', 'a signed report', insertSignedJob],
  ['customerId', 'a payment', insertPaidJob],
  ['vehicleId', 'a signed report', insertSignedJob],
  ['vehicleId', 'a payment', insertPaidJob],
])('refuses a %s that has %s', async (ownerKey, _description, insertJob) => {
  const job = await insertJob();

  await expect(deleteOwner(database, { [ownerKey]: job[ownerKey] })).rejects.toThrow(
    'signed report or a payment',
  );
});

test('deletes a vehicle although another vehicle has a payment', async () => {
  const { customerId } = await insertPaidJob();
  const vehicle = await insertTestVehicle(database, { customerId });

  await deleteOwner(database, { vehicleId: vehicle.id });

  expect(await getRecord(database, vehicles, vehicle.id)).toMatchObject({ deletedAt: database.getNow() });
});

describe('a tombstone from a device that had not received the evidence', () => {
  test('reads as an archived customer', async () => {
    const { customerId } = await insertSignedJob();

    await deleteRecord(database, customers, customerId);

    expect(await listCustomers('archived')).toMatchObject([{ id: customerId }]);
  });

  test('reads as an archived vehicle', async () => {
    const { customerId, vehicleId } = await insertPaidJob();

    await deleteRecord(database, vehicles, vehicleId);

    expect(await listArchivedVehicles(database, customerId)).toMatchObject([{ id: vehicleId }]);
  });

  test('can be restored', async () => {
    const { customerId } = await insertPaidJob();
    await deleteRecord(database, customers, customerId);

    await restoreOwner(database, { customerId });

    expect(await listCustomers('active')).toMatchObject([{ id: customerId }]);
  });
});
