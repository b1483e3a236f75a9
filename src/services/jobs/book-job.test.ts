import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { getQuoteSummary } from '@/db/repositories/quote-repository';
import { updateSettings } from '@/db/repositories/settings-repository';
import { insertTestCustomer, insertTestVehicle } from '@tests/support/builders';
import { prepareQuoteBooking } from '@tests/support/booking-builders';
import { createTestContext, createTestDatabase } from '@tests/support/test-context';

import { bookJob, bookQuote } from './book-job';
import { deleteJob } from './delete-job';
import { updateJobLines } from './update-job-lines';

const LINES = [{ kind: 'package', label: 'Wash & wax', cents: 7000, catalogItemId: null }];
const BOOKING = { startAt: new Date(2027, 0, 8, 9).getTime(), durationMinutes: 90, address: '', notes: '' };

describe('bookJob', () => {
  test('applies the current tax rate', async () => {
    const database = await createTestDatabase();
    const vehicle = await insertTestVehicle(database);
    await updateSettings(database, { taxRateMilliPercent: 7250 });

    const job = await bookJob(database, { ...BOOKING, vehicleId: vehicle.id, lines: LINES });

    expect((await getJobSummary(database, job.id)).totals.totalCents).toBe(7508);
  });

  test.each([
    ['fills a blank customer address', '', BOOKING.startAt, '7 Lake Road'],
    ['keeps an existing customer address', '90 Mill Road', BOOKING.startAt, '90 Mill Road'],
    ['leaves the customer address of a walk-up blank', '', 'now', ''],
  ])('%s', async (_description, address, startAt, expectedAddress) => {
    const database = await createTestDatabase();
    const { id: customerId } = await insertTestCustomer(database, { address });
    const { id: vehicleId } = await insertTestVehicle(database, { customerId });

    const job = await bookJob(database, {
      ...BOOKING,
      startAt,
      vehicleId,
      lines: LINES,
      address: '7 Lake Road',
    });

    expect((await getJobSummary(database, job.id)).customer.address).toBe(expectedAddress);
  });

  test('starts a walk-up in the current minute', async () => {
    const { database, platform } = await createTestContext();
    const vehicle = await insertTestVehicle(database);
    platform.clock.now = new Date(2027, 0, 7, 10, 41, 35).getTime();

    const job = await bookJob(database, { ...BOOKING, vehicleId: vehicle.id, lines: LINES, startAt: 'now' });

    expect(new Date(job.startAt)).toEqual(new Date(2027, 0, 7, 10, 41));
  });
});

describe('bookQuote', () => {
  async function insertApprovedQuote() {
    const database = await createTestDatabase();
    const booking = await prepareQuoteBooking(database, { lines: LINES, taxRateMilliPercent: 7250 });

    return { database, booking };
  }

  test('copies the quote’s lines and tax rate', async () => {
    const { database, booking } = await insertApprovedQuote();
    await updateSettings(database, { taxRateMilliPercent: 9000 });

    const job = await bookQuote(database, booking);

    expect(await getJobSummary(database, job.id)).toMatchObject({ lines: LINES, taxRateMilliPercent: 7250 });
  });

  test('marks the quote booked', async () => {
    const { database, booking } = await insertApprovedQuote();

    const job = await bookQuote(database, booking);

    expect(await getQuoteSummary(database, booking.quoteId)).toMatchObject({
      status: 'booked',
      jobId: job.id,
    });
  });

  test('leaves the quote unchanged by a later upsell', async () => {
    const { database, booking } = await insertApprovedQuote();
    const job = await bookQuote(database, booking);
    const [line] = (await getJobSummary(database, job.id)).lines;

    await updateJobLines(database, job.id, [{ ...line, cents: 12_000 }]);

    expect((await getQuoteSummary(database, booking.quoteId)).lines).toMatchObject(LINES);
  });

  test('refuses a second booking', async () => {
    const { database, booking } = await insertApprovedQuote();
    await bookQuote(database, booking);

    await expect(bookQuote(database, booking)).rejects.toMatchObject({
      userMessage: 'This quote is already booked.',
    });
  });

  test.each(['draft', 'sent', 'declined'])('refuses a %s quote', async (status) => {
    const database = await createTestDatabase();
    const booking = await prepareQuoteBooking(database, { status });

    await expect(bookQuote(database, booking)).rejects.toThrow('expected approved');
  });

  test('creates a new job once the first one is deleted', async () => {
    const { database, booking } = await insertApprovedQuote();
    const firstJob = await bookQuote(database, booking);
    await deleteJob(database, firstJob.id);

    const secondJob = await bookQuote(database, booking);

    expect(secondJob.id).not.toBe(firstJob.id);
  });

  test('gives two independent bookings of one quote the same row IDs', async () => {
    const { database, booking } = await insertApprovedQuote();
    const rowIdLists = [];
    async function bookAndRollBack(transaction) {
      const { id, lines } = await getJobSummary(transaction, (await bookQuote(transaction, booking)).id);
      rowIdLists.push([id, lines[0].id]);
      throw new Error('rollback');
    }

    await expect(database.runTransaction(bookAndRollBack)).rejects.toThrow('rollback');
    await expect(database.runTransaction(bookAndRollBack)).rejects.toThrow('rollback');

    expect(rowIdLists[1]).toEqual(rowIdLists[0]);
  });
});
