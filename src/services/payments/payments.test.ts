import { getOutstanding } from '@/db/repositories/invoice-balance-repository';
import { getInvoice } from '@/db/repositories/invoice-repository';
import { getCollectedCents } from '@/db/repositories/revenue-repository';
import { getExcessCents } from '@/domain/invoice';
import { parseLocalDate, toLocalDate } from '@/domain/local-date';
import { cancelJob } from '@/services/jobs/cancel-job';
import { updateJobLines } from '@/services/jobs/update-job-lines';
import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import { createTestContext } from '@tests/support/test-context';
import { setTimeZone } from '@tests/support/time-zone';

import { correctPayment } from './correct-payment';
import { removePayment } from './remove-payment';

const ENGINE_BAY_LINE = { kind: 'addOn', label: 'Engine bay', cents: 4000, catalogItemId: null };

/** Creates a $195 invoice with one payment or refund for each of `amounts`. */
async function createInvoiceWithPayments(...amounts: number[]) {
  const { database, platform } = await createTestContext();
  const { id, jobId } = await insertTestInvoice(database);
  const paymentIds = [];
  for (const cents of amounts) paymentIds.push((await insertTestPayment(database, id, cents)).id);

  return { database, platform, id, jobId, paymentIds };
}

async function addEngineBayLine(database, invoiceId) {
  const { job } = await getInvoice(database, invoiceId);

  await updateJobLines(database, job.id, [...job.lines, ENGINE_BAY_LINE]);
}

describe('payments', () => {
  test.each([
    [[], 'unpaid', 19_500],
    [[10_000], 'partial', 9500],
    [[10_000, 9500], 'paid', 0],
    [[20_000], 'paid', -500],
  ])('derives from the payments %j the status %s', async (amounts, status, balanceCents) => {
    const { database, id } = await createInvoiceWithPayments(...amounts);

    expect(await getInvoice(database, id)).toMatchObject({ status, balanceCents });
  });

  test('keeps a tip outside the balance', async () => {
    const { database, id } = await createInvoiceWithPayments();

    await insertTestPayment(database, id, 10_000, { tipCents: 2000 });

    expect((await getInvoice(database, id)).balanceCents).toBe(9500);
  });

  test('keeps the status when a line is renamed', async () => {
    const { database, id, jobId } = await createInvoiceWithPayments(10_000);
    const [line] = (await getInvoice(database, id)).job.lines;

    await updateJobLines(database, jobId, [{ ...line, label: 'Premium detail' }]);

    expect(await getInvoice(database, id)).toMatchObject({ status: 'partial', balanceCents: 9500 });
  });

  test('adds a new line to the balance', async () => {
    const { database, id } = await createInvoiceWithPayments(10_000);

    await addEngineBayLine(database, id);

    expect(await getInvoice(database, id)).toMatchObject({ status: 'partial', balanceCents: 13_500 });
  });

  test('reopens the invoice when a payment is removed', async () => {
    const { database, id, paymentIds } = await createInvoiceWithPayments(10_000, 9500);

    await removePayment(database, paymentIds[1]);

    expect(await getInvoice(database, id)).toMatchObject({ status: 'partial', balanceCents: 9500 });
  });

  test('excludes a removed payment from revenue', async () => {
    const { database, paymentIds } = await createInvoiceWithPayments(10_000, 9500);

    await removePayment(database, paymentIds[1]);

    expect(await getCollectedCents(database, '2027-01-07')).toBe(10_000);
  });

  test('refuses to correct a removed payment', async () => {
    const { database, paymentIds } = await createInvoiceWithPayments(10_000);
    await removePayment(database, paymentIds[0]);

    await expect(correctPayment(database, paymentIds[0], { cents: 500 })).rejects.toThrow('has no record');
  });

  test.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
    'keeps the date over three saves in %s',
    async (timeZone) => {
      setTimeZone(timeZone);
      const { database, id } = await createInvoiceWithPayments();
      await insertTestPayment(database, id, 10_000, { paidOn: '2027-03-01' });

      for (let saveCount = 0; saveCount < 3; saveCount += 1) {
        const [payment] = (await getInvoice(database, id)).payments;
        await correctPayment(database, payment.id, { paidOn: toLocalDate(parseLocalDate(payment.paidOn)) });
      }

      expect((await getInvoice(database, id)).payments[0].paidOn).toBe('2027-03-01');
    },
  );
});

describe('refunds', () => {
  test.each([
    ['an overpayment', [20_000, -500], 19_500, 0],
    ['part of a full payment', [19_500, -3000], 16_500, 0],
    ['more than the overpayment', [20_000, -3000], 17_000, 0],
    ['everything', [19_500, -19_500], 0, 0],
    ['part of a partial payment', [10_000, -3000], 16_500, 9500],
  ])(
    'does not reopen the invoice after refunding %s',
    async (_description, amounts, totalCents, balanceCents) => {
      const { database, id } = await createInvoiceWithPayments(...amounts);

      expect(await getInvoice(database, id)).toMatchObject({ totalCents, balanceCents });
    },
  );

  test.each([
    [-5000, 15_000],
    [-1000, 19_000],
    [-500, 19_500],
  ])('updates the credit line when the refund is corrected to %i', async (cents, totalCents) => {
    const { database, id, paymentIds } = await createInvoiceWithPayments(20_000, -3000);

    await correctPayment(database, paymentIds[1], { cents });

    expect(await getInvoice(database, id)).toMatchObject({ totalCents, balanceCents: 0 });
  });

  test('adds no credit when a refunded overpayment is edited after an upsell', async () => {
    const { database, id, paymentIds } = await createInvoiceWithPayments(20_000, -500);
    await addEngineBayLine(database, id);

    await correctPayment(database, paymentIds[1], { method: 'venmo' });

    expect((await getInvoice(database, id)).balanceCents).toBe(4000);
  });

  test('removes the credit line with its refund', async () => {
    const { database, id, paymentIds } = await createInvoiceWithPayments(19_500, -3000);

    await removePayment(database, paymentIds[1]);

    expect(await getInvoice(database, id)).toMatchObject({ totalCents: 19_500, balanceCents: 0 });
  });

  test('refuses a refund above the amount paid', async () => {
    const { database, id } = await createInvoiceWithPayments(10_000);

    await expect(insertTestPayment(database, id, -10_001)).rejects.toMatchObject({
      userMessage: 'You can refund up to $100.00.',
    });
  });

  test('refuses to remove the payment that a refund returns', async () => {
    const { database, paymentIds } = await createInvoiceWithPayments(10_000, -3000);

    await expect(removePayment(database, paymentIds[0])).rejects.toMatchObject({
      userMessage: expect.stringContaining('remove the refund first'),
    });
  });

  test('saves no refund when its credit line cannot be written', async () => {
    const { database, platform, id } = await createInvoiceWithPayments(19_500);
    platform.sql.onStatement = (sqlText) => {
      if (sqlText.startsWith('insert into "job_lines"')) throw new Error('database or disk is full');
    };

    await expect(insertTestPayment(database, id, -3000)).rejects.toThrow();

    expect((await getInvoice(database, id)).paidCents).toBe(19_500);
  });
});

describe('a cancelled job', () => {
  test.each([
    ['keep', 5000],
    ['refund', 0],
  ])(
    'has nothing outstanding when the choice for its deposit is %s',
    async (choice, expectedRevenueCents) => {
      const { database, id, jobId } = await createInvoiceWithPayments(5000);

      await cancelJob(database, jobId, choice);

      expect(await getOutstanding(database)).toEqual({ invoiceCount: 0, cents: 0 });
      expect((await getInvoice(database, id)).totalCents).toBe(expectedRevenueCents);
      expect(await getCollectedCents(database, '2027-01-07')).toBe(expectedRevenueCents);
    },
  );

  test('stays settled when its deposit is removed', async () => {
    const { database, id, jobId, paymentIds } = await createInvoiceWithPayments(5000);
    await cancelJob(database, jobId, 'keep');

    await removePayment(database, paymentIds[0]);

    expect(await getInvoice(database, id)).toMatchObject({ totalCents: 0, balanceCents: 0 });
  });

  test.each([
    ['a cancellation fee', 2500, 7500],
    ['a partial refund', -2000, 3000],
  ])('stays settled after %s', async (_description, cents, totalCents) => {
    const { database, id, jobId } = await createInvoiceWithPayments(5000);
    await cancelJob(database, jobId, 'keep');

    await insertTestPayment(database, id, cents);

    expect(await getInvoice(database, id)).toMatchObject({ totalCents, balanceCents: 0 });
  });

  test('does not count a cancellation fee as an overpayment', async () => {
    const { database, id, jobId } = await createInvoiceWithPayments();

    await cancelJob(database, jobId, 'keep');

    expect(getExcessCents((await getInvoice(database, id)).job, 2500)).toBe(0);
  });
});
