import { deleteRecord, updateRecord } from '@/db/records';
import { customers, vehicles } from '@/db/schema/customer-tables';
import { jobs } from '@/db/schema/job-tables';
import { insertTestCustomer, insertTestJob, insertTestVehicle } from '@tests/support/builders';
import { insertTestVisit, listTestReminders } from '@tests/support/reminder-builders';
import { createTestContext, createTestDatabase } from '@tests/support/test-context';
import { setTimeZone } from '@tests/support/time-zone';

import { getReminderPage, insertReminderText } from './reminder-repository';

const DAY_MS = 86_400_000;

describe('sections on Thursday, January 7', () => {
  test.each([
    [34, '2027-01-03', 'overdue'],
    [33, '2027-01-04', 'dueThisWeek'],
    [27, '2027-01-10', 'dueThisWeek'],
    [26, '2027-01-11', 'comingUp'],
    [23, '2027-01-14', 'comingUp'],
  ])('a visit %i days ago is due on %s, in %s', async (daysAgo, dueOn, section) => {
    const database = await createTestDatabase();
    await insertTestVisit(database, { daysAgo });

    expect(await listTestReminders(database)).toMatchObject([{ dueOn, section }]);
  });

  test('pages upcoming customers soonest first, then overdue ones most recent first', async () => {
    const database = await createTestDatabase();
    for (const daysAgo of [90, 25, 40, 28, 32])
      await insertTestVisit(database, { daysAgo, name: `${daysAgo}` });

    const firstPage = await getReminderPage(database, { offset: 0, limit: 3 });
    const secondPage = await getReminderPage(database, { offset: 3, limit: 3 });

    expect([...firstPage.reminders, ...secondPage.reminders].map(({ customer }) => customer.name)).toEqual([
      '32',
      '28',
      '25',
      '40',
      '90',
    ]);
  });
});

describe('due dates', () => {
  test.each([
    ['the spring change', 'America/Chicago', '2027-02-12T23:30', '2027-03-14'],
    ['the fall change', 'America/Chicago', '2027-10-09T00:30', '2027-11-08'],
    ['the end of the year', 'Pacific/Honolulu', '2026-12-04T20:00', '2027-01-03'],
    ['the end of the year', 'Pacific/Auckland', '2026-12-05T08:00', '2027-01-04'],
  ])('counts local days across %s in %s', async (_name, timeZone, visitTime, dueOn) => {
    setTimeZone(timeZone);
    const { database, platform } = await createTestContext();
    platform.clock.now = Date.parse(`${dueOn}T12:00`);
    await insertTestVisit(database, { startAt: Date.parse(visitTime) });

    expect(await listTestReminders(database)).toMatchObject([{ dueOn, section: 'dueThisWeek' }]);
  });

  test.each([
    ['completed', '2027-01-12'],
    ['cancelled', '2027-01-09'],
    ['scheduled', '2027-01-09'],
  ])('after a later %s job the customer is due on %s', async (status, dueOn) => {
    const database = await createTestDatabase();
    const { vehicleId, startAt } = await insertTestVisit(database);
    await insertTestJob(database, { vehicleId, status, startAt: startAt + 3 * DAY_MS });

    expect(await listTestReminders(database)).toMatchObject([{ dueOn }]);
  });

  test('counts from an imported visit', async () => {
    const database = await createTestDatabase();
    await insertTestCustomer(database, { returnIntervalDays: 30, importedLastVisitOn: '2026-12-09' });

    expect(await listTestReminders(database)).toMatchObject([
      { dueOn: '2027-01-08', sourceJobId: null, vehicle: null },
    ]);
  });

  test.each([
    ['2026-06-01', '2026-12-10'],
    ['2026-12-12', '2026-12-12'],
  ])(
    'with a job on December 10 and an imported visit on %s, counts from %s',
    async (importedLastVisitOn, lastVisitOn) => {
      const database = await createTestDatabase();
      await insertTestVisit(database, { importedLastVisitOn });

      expect(await listTestReminders(database)).toMatchObject([{ lastVisitOn }]);
    },
  );
});

describe('customers who are not listed', () => {
  test.each([
    ['due in eight days', { daysAgo: 22 }],
    ['without an interval', { returnIntervalDays: null }],
    ['archived', { archivedAt: 1 }],
  ])('%s', async (_name, overrides) => {
    const database = await createTestDatabase();
    await insertTestVisit(database, overrides);

    expect(await listTestReminders(database)).toEqual([]);
  });

  test('without a visit', async () => {
    const database = await createTestDatabase();
    await insertTestCustomer(database, { returnIntervalDays: 30 });

    expect(await listTestReminders(database)).toEqual([]);
  });

  test('deleted', async () => {
    const database = await createTestDatabase();
    await deleteRecord(database, customers, (await insertTestVisit(database)).customerId);

    expect(await listTestReminders(database)).toEqual([]);
  });

  test('whose only job is deleted', async () => {
    const database = await createTestDatabase();
    await deleteRecord(database, jobs, (await insertTestVisit(database)).id);

    expect(await listTestReminders(database)).toEqual([]);
  });
});

describe('labels', () => {
  test.each([
    ['scheduled', 3, true],
    ['inProgress', 0, true],
    ['cancelled', 3, false],
    ['scheduled', -2, false],
  ])('a %s job in %i days makes the customer booked: %s', async (status, dayOffset, isBooked) => {
    const database = await createTestDatabase();
    const { vehicleId } = await insertTestVisit(database);
    const startAt = database.getNow() + dayOffset * DAY_MS;
    await insertTestJob(database, { vehicleId, status, startAt });

    expect(await listTestReminders(database)).toMatchObject([{ bookedAt: isBooked ? startAt : null }]);
  });

  test.each([
    [14, true],
    [15, false],
  ])('a text %i days ago is recent: %s', async (elapsedDays, isRecent) => {
    const { database, platform } = await createTestContext();
    const textedAt = database.getNow();
    await insertReminderText(database, (await insertTestVisit(database)).customerId);
    platform.clock.now += elapsedDays * DAY_MS;

    expect(await listTestReminders(database)).toMatchObject([{ textedAt: isRecent ? textedAt : null }]);
  });

  test('a text from before the last visit does not count', async () => {
    const { database, platform } = await createTestContext();
    const { customerId, vehicleId } = await insertTestVisit(database, { returnIntervalDays: 7 });
    await insertReminderText(database, customerId);
    platform.clock.now += 2 * DAY_MS;
    await insertTestJob(database, { vehicleId, status: 'completed' });

    expect(await listTestReminders(database)).toMatchObject([{ textedAt: null }]);
  });
});

test('offers another vehicle when that of the last job is archived', async () => {
  const database = await createTestDatabase();
  const { customerId, vehicleId } = await insertTestVisit(database);
  await insertTestVehicle(database, { customerId, model: 'Bronco' });
  await updateRecord(database, vehicles, vehicleId, { archivedAt: 1 });

  expect(await listTestReminders(database)).toMatchObject([
    { vehicle: { model: 'Bronco' }, sourceJobId: null },
  ]);
});

test.each([1, 12])('loads %i reminders in three statements', async (customerCount) => {
  const { database, platform } = await createTestContext();
  for (let index = 0; index < customerCount; index += 1) await insertTestVisit(database);
  platform.sql.onStatement = jest.fn();

  await listTestReminders(database);

  expect(platform.sql.onStatement).toHaveBeenCalledTimes(3);
});
