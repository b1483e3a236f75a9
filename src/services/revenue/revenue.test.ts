import { getRevenuePeriod } from '@/domain/revenue-period';
import { PaidFeatureError } from '@/domain/tier';
import { insertTestCustomer } from '@tests/support/builders';
import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import { exportCsvRows } from '@tests/support/revenue-csv';
import { createTestContext, grantPaidTier } from '@tests/support/test-context';
import { setTimeZone } from '@tests/support/time-zone';

import { exportRevenueCsv } from './export-revenue-csv';
import { getRevenue } from './get-revenue';

function getPeriod(unit, offset = 0) {
  return getRevenuePeriod(unit, new Date(2027, 0, 7).getTime(), offset);
}

/** Creates, on the paid tier, an invoice of $200 plus $20 tax. */
async function createTaxedInvoice(customerName = 'Dana Reyes') {
  const context = await createTestContext();
  const { database } = context;
  await grantPaidTier(context);
  const customer = await insertTestCustomer(database, { name: customerName });
  const { id } = await insertTestInvoice(database, {
    customerId: customer.id,
    totalCents: 20_000,
    taxRateMilliPercent: 10_000,
  });

  return { context, database, id };
}

describe('getRevenue', () => {
  test('nets refunds, and shows tips and tax apart', async () => {
    const { database, id } = await createTaxedInvoice();
    await insertTestPayment(database, id, 22_000, { tipCents: 1500 });
    await insertTestPayment(database, id, -3300);

    expect(await getRevenue(database, getPeriod('week'))).toMatchObject({
      totalCents: 18_700,
      refundCents: -3300,
      taxCents: 1700,
      beforeTaxCents: 17_000,
      tipCents: 1500,
    });
  });

  test('sums each day from Monday to Sunday', async () => {
    const { database, id } = await createTaxedInvoice();
    for (const day of ['03', '04', '10', '10', '11']) {
      await insertTestPayment(database, id, 100, { paidOn: `2027-01-${day}` });
    }

    const { intervals } = await getRevenue(database, getPeriod('week'));

    expect(intervals.map((interval) => interval.cents)).toEqual([100, 0, 0, 0, 0, 0, 200]);
  });

  test('lists the methods used, largest first', async () => {
    const { database, id } = await createTaxedInvoice();
    await insertTestPayment(database, id, 5000);
    await insertTestPayment(database, id, 9000, { method: 'zelle' });

    expect((await getRevenue(database, getPeriod('month'))).methods).toEqual([
      { method: 'zelle', cents: 9000 },
      { method: 'cash', cents: 5000 },
    ]);
  });

  test('leaves the tax of an earlier year unchanged by a refund', async () => {
    const { database, id } = await createTaxedInvoice();
    await insertTestPayment(database, id, 22_000, { paidOn: '2026-12-31' });

    await insertTestPayment(database, id, -11_000);

    expect((await getRevenue(database, getPeriod('year', -1))).taxCents).toBe(2000);
    expect((await getRevenue(database, getPeriod('year'))).taxCents).toBe(-1000);
  });

  test('counts an evening payment in its local month, as the CSV does', async () => {
    setTimeZone('America/Los_Angeles');
    const { context, database, id } = await createTaxedInvoice();
    context.platform.clock.now = new Date('2027-01-31T18:30:00-08:00').getTime();

    await insertTestPayment(database, id, 10_000);

    expect((await getRevenue(database, getPeriod('month'))).totalCents).toBe(10_000);
    expect(await exportCsvRows(context, getPeriod('month'))).toMatchObject([{ Date: '2027-01-31' }]);
  });
});

describe('exportRevenueCsv', () => {
  test('writes UTF-8 with a byte order mark, CRLF line ends and quoted text', async () => {
    const { context, database, id } = await createTaxedInvoice('Nguyễn, "Linh"');
    await insertTestPayment(database, id, 5500, { isDeposit: true, tipCents: 250, method: 'cashApp' });

    const file = await exportRevenueCsv(context, getPeriod('week'));

    expect(Buffer.from(await context.platform.files.readBytes(file.uri)).toString()).toBe(
      '\ufeffDate,Invoice,Customer,Vehicle,Type,Method,Amount,Sales tax,Before tax,Tip\r\n' +
        '2027-01-07,1001,"Nguyễn, ""Linh""",2021 Ford F-150,Deposit,Cash App,55.00,5.00,50.00,2.50',
    );
  });

  test.each(['=1+1', '+1', '-2+3', '@SUM(A1)', '=1\n+1', '-1.00\n+1'])(
    'escapes the name %j as text',
    async (name) => {
      const { context, database, id } = await createTaxedInvoice(name);
      await insertTestPayment(database, id, 100);

      expect(await exportCsvRows(context, getPeriod('week'))).toMatchObject([{ Customer: `'${name}` }]);
    },
  );

  test('writes a refund as a number', async () => {
    const { context, database, id } = await createTaxedInvoice();
    await insertTestPayment(database, id, 22_000);
    await insertTestPayment(database, id, -3000);

    const [, refundRow] = await exportCsvRows(context, getPeriod('week'));

    expect(refundRow).toMatchObject({ Type: 'Refund', Amount: '-30.00', 'Sales tax': '-2.73' });
  });

  test('refuses a period without payments', async () => {
    const { context } = await createTaxedInvoice();

    await expect(exportRevenueCsv(context, getPeriod('week'))).rejects.toMatchObject({
      userMessage: 'That week has no payments to export.',
    });
  });

  test('refuses on the free tier', async () => {
    await expect(exportRevenueCsv(await createTestContext(), getPeriod('week'))).rejects.toThrow(
      PaidFeatureError,
    );
  });
});
