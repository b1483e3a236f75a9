import { insertTestJob } from '@tests/support/builders';
import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import { createTestContext, createTestDatabase } from '@tests/support/test-context';
import { setTimeZone } from '@tests/support/time-zone';

import { loadDayAgenda } from './day-agenda';

const TODAY = '2027-01-07';

function insertJobAt(database, day, hour, overrides = {}) {
  return insertTestJob(database, { startAt: new Date(2027, 0, day, hour).getTime(), ...overrides });
}

test('lists jobs in time order', async () => {
  const database = await createTestDatabase();
  const afternoonJob = await insertJobAt(database, 7, 15);
  const morningJob = await insertJobAt(database, 7, 8);

  expect((await loadDayAgenda(database, TODAY)).jobs).toMatchObject([
    { id: morningJob.id },
    { id: afternoonJob.id },
  ]);
});

test('expects the sum of the totals of jobs that are not cancelled', async () => {
  const database = await createTestDatabase();
  await insertJobAt(database, 7, 8, { totalCents: 12_000, status: 'completed' });
  await insertJobAt(database, 7, 11, { totalCents: 7000, taxRateMilliPercent: 7250 });
  await insertJobAt(database, 7, 15, { totalCents: 28_000, status: 'cancelled' });

  expect((await loadDayAgenda(database, TODAY)).expectedCents).toBe(19_508);
});

test('counts as collected only the payments dated that day', async () => {
  const database = await createTestDatabase();
  const invoice = await insertTestInvoice(database);
  await insertTestPayment(database, invoice.id, 5000, { paidOn: '2027-01-06' });
  await insertTestPayment(database, invoice.id, 10_000);

  expect((await loadDayAgenda(database, TODAY)).collectedCents).toBe(10_000);
});

test.each([
  [1, 'inProgress', 7, 8],
  [1, 'inProgress', 2, 9],
  [0, 'inProgress', 9, 9],
  [0, 'scheduled', 6, 9],
  [1, 'scheduled', 6, 23],
  [0, 'completed', 6, 23],
  [0, 'scheduled', 8, 0],
])(
  'lists %i job when one is %s and starts on January %i at %i:00',
  async (expectedCount, status, day, hour) => {
    const database = await createTestDatabase();
    await insertJobAt(database, day, hour, { status });

    expect((await loadDayAgenda(database, TODAY)).jobs).toHaveLength(expectedCount);
  },
);

test.each([
  ['America/Chicago', '2027-03-14', '2027-03-15'],
  ['America/Chicago', '2027-11-07', '2027-11-08'],
  ['America/Havana', '2027-03-14', '2027-03-15'],
  ['Pacific/Auckland', '2027-12-31', '2028-01-01'],
])('in %s, ends %s at local midnight', async (timeZone, localDate, nextDate) => {
  setTimeZone(timeZone);
  const database = await createTestDatabase();
  const lateJob = await insertTestJob(database, { startAt: new Date(`${localDate}T23:30`).getTime() });
  await insertTestJob(database, { startAt: new Date(`${nextDate}T00:00`).getTime() });

  expect((await loadDayAgenda(database, localDate)).jobs).toMatchObject([{ id: lateJob.id }]);
});

test.each([
  [1, 'scheduled', 6, 9],
  [1, 'enRoute', 1, 9],
  [0, 'scheduled', 6, 23],
  [0, 'scheduled', 7, 5],
  [0, 'inProgress', 6, 9],
  [0, 'completed', 6, 9],
  [0, 'cancelled', 6, 9],
])(
  'counts %i missed job when one is %s and starts on January %i at %i:00',
  async (expectedCount, status, day, hour) => {
    const database = await createTestDatabase();
    await insertJobAt(database, day, hour, { status });

    expect((await loadDayAgenda(database, TODAY)).missedJobs).toHaveLength(expectedCount);
  },
);

test('marks the first job that has not started as next', async () => {
  const database = await createTestDatabase();
  await insertJobAt(database, 7, 8, { status: 'inProgress' });
  const nextJob = await insertJobAt(database, 7, 11);
  await insertJobAt(database, 7, 15);

  expect((await loadDayAgenda(database, TODAY)).nextJobId).toBe(nextJob.id);
});

test('runs as many statements for ten jobs as for one', async () => {
  async function countStatements(jobCount) {
    const { database, platform } = await createTestContext();
    for (let hour = 0; hour < jobCount; hour += 1) await insertJobAt(database, 7, hour);
    platform.sql.onStatement = jest.fn();

    await loadDayAgenda(database, TODAY);
    return platform.sql.onStatement.mock.calls.length;
  }

  expect(await countStatements(10)).toBe(await countStatements(1));
});
