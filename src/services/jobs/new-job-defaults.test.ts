import { deleteRecord, updateRecord } from '@/db/records';
import { getCatalog } from '@/db/repositories/catalog-repository';
import { updateSettings } from '@/db/repositories/settings-repository';
import { addOns } from '@/db/schema/catalog-tables';
import { vehicles } from '@/db/schema/customer-tables';
import { insertTestCustomer, insertTestJob, insertTestVehicle } from '@tests/support/builders';
import { createTestDatabase } from '@tests/support/test-context';

import { loadNewJobDefaults } from './new-job-defaults';

describe('a new job', () => {
  test('starts with the default travel fee', async () => {
    const database = await createTestDatabase();
    await updateSettings(database, { defaultTravelFeeCents: 1500 });

    expect((await loadNewJobDefaults(database, {})).lines).toMatchObject([{ kind: 'travel', cents: 1500 }]);
  });

  test('takes the time of a slot', async () => {
    const startAt = new Date(2027, 0, 9, 13, 15).getTime();

    const defaults = await loadNewJobDefaults(await createTestDatabase(), { startAt });

    expect(defaults).toMatchObject({ startAt, isWalkUp: false });
  });

  test('selects a customer’s only vehicle', async () => {
    const database = await createTestDatabase();
    const vehicle = await insertTestVehicle(database);

    const defaults = await loadNewJobDefaults(database, { customerId: vehicle.customerId });

    expect(defaults.customerVehicle.vehicle.id).toBe(vehicle.id);
  });

  test('leaves the choice open between two vehicles', async () => {
    const database = await createTestDatabase();
    const { customerId } = await insertTestVehicle(database);
    await insertTestVehicle(database, { customerId });

    expect((await loadNewJobDefaults(database, { customerId })).customerVehicle).toBeNull();
  });

  test('takes the customer’s address before a vehicle is chosen', async () => {
    const database = await createTestDatabase();
    const { id: customerId } = await insertTestCustomer(database);

    expect((await loadNewJobDefaults(database, { customerId })).address).toBe('418 Alder Street, Austin');
  });
});

describe('booking again', () => {
  test('takes today’s prices from the catalog', async () => {
    const database = await createTestDatabase();
    const catalog = await getCatalog(database);
    const job = await insertTestJob(database, {
      lines: [
        { kind: 'package', label: 'Basic wash', cents: 5000, catalogItemId: catalog.packages[0].id },
        { kind: 'addOn', label: 'Pet hair', cents: 1000, catalogItemId: catalog.addOns[0].id },
      ],
    });

    const { lines } = await loadNewJobDefaults(database, { sourceJobId: job.id });

    expect(lines).toMatchObject([
      { label: 'Wash & wax', cents: 9500 },
      { label: 'Pet hair removal', cents: 2000 },
    ]);
  });

  test('keeps the price of an add-on that left the catalog', async () => {
    const database = await createTestDatabase();
    const [addOn] = (await getCatalog(database)).addOns;
    const line = { kind: 'addOn', label: 'Pet hair', cents: 1000, catalogItemId: addOn.id };
    const job = await insertTestJob(database, { lines: [line] });
    await deleteRecord(database, addOns, addOn.id);

    expect((await loadNewJobDefaults(database, { sourceJobId: job.id })).lines).toEqual([line]);
  });

  test.each(['discount', 'credit'])('does not repeat a %s', async (kind) => {
    const database = await createTestDatabase();
    const job = await insertTestJob(database, {
      lines: [{ kind, label: 'Sorry', cents: -1000, catalogItemId: null }],
    });

    expect((await loadNewJobDefaults(database, { sourceJobId: job.id })).lines).toEqual([]);
  });

  test.each([
    ['the customer’s current address', 'completed', '7 New Road', '7 New Road'],
    ['the job’s address when the customer has none', 'completed', '', '1 Old Road'],
    ['the address of a cancelled job', 'cancelled', '7 New Road', '1 Old Road'],
  ])('takes %s', async (_description, status, customerAddress, expectedAddress) => {
    const database = await createTestDatabase();
    const customer = await insertTestCustomer(database, { address: customerAddress });
    const job = await insertTestJob(database, { customerId: customer.id, status, address: '1 Old Road' });

    expect((await loadNewJobDefaults(database, { sourceJobId: job.id })).address).toBe(expectedAddress);
  });

  test('does not select an archived vehicle', async () => {
    const database = await createTestDatabase();
    const job = await insertTestJob(database);
    await updateRecord(database, vehicles, job.vehicleId, { archivedAt: database.getNow() });

    expect((await loadNewJobDefaults(database, { sourceJobId: job.id })).customerVehicle).toBeNull();
  });

  test.each([
    ['tomorrow for an overdue customer', 'completed', new Date(2026, 10, 2, 13), new Date(2027, 0, 8, 13)],
    ['the due day when that is later', 'completed', new Date(2027, 0, 5, 13), new Date(2027, 1, 4, 13)],
    ['the next day for a cancelled job', 'cancelled', new Date(2027, 0, 7, 13), new Date(2027, 0, 8, 13)],
    [
      'a quarter hour for a former walk-up',
      'completed',
      new Date(2026, 10, 2, 13, 41),
      new Date(2027, 0, 8, 13, 45),
    ],
  ])('suggests %s', async (_description, status, previousStart, expectedStart) => {
    const database = await createTestDatabase();
    const customer = await insertTestCustomer(database, { returnIntervalDays: 30 });
    const job = await insertTestJob(database, {
      customerId: customer.id,
      status,
      startAt: previousStart.getTime(),
    });

    const { startAt } = await loadNewJobDefaults(database, { sourceJobId: job.id });

    expect(new Date(startAt)).toEqual(expectedStart);
  });

  test('avoids a time that is taken', async () => {
    const database = await createTestDatabase();
    const job = await insertTestJob(database, {
      status: 'completed',
      startAt: new Date(2026, 10, 2, 9).getTime(),
    });
    await insertTestJob(database, { startAt: new Date(2027, 0, 8, 9).getTime() });

    const { startAt } = await loadNewJobDefaults(database, { sourceJobId: job.id });

    expect(new Date(startAt)).toEqual(new Date(2027, 0, 8, 11, 30));
  });
});
