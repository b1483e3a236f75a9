import fc from 'fast-check';

import { getOutstanding } from '@/db/repositories/invoice-balance-repository';
import { getInvoice } from '@/db/repositories/invoice-repository';
import { UserFacingError } from '@/domain/errors';
import { getRevenuePeriod } from '@/domain/revenue-period';
import { loadDayAgenda } from '@/services/jobs/day-agenda';
import { updateJobLines } from '@/services/jobs/update-job-lines';
import { correctPayment } from '@/services/payments/correct-payment';
import { removePayment } from '@/services/payments/remove-payment';
import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import { exportCsvRows } from '@tests/support/revenue-csv';
import { createTestContext, grantPaidTier } from '@tests/support/test-context';

import { getRevenue } from './get-revenue';

const PROPERTY_OPTIONS = { seed: 20_270_107, numRuns: 30 };

const centsArbitrary = fc.integer({ min: 1, max: 30_000 });
const lineArbitrary = fc
  .tuple(fc.constantFrom('package', 'addOn', 'surcharge', 'travel', 'discount'), centsArbitrary)
  .map(([kind, cents]) => ({
    kind,
    label: kind,
    cents: kind === 'discount' ? -cents : cents,
    catalogItemId: null,
  }));
const linesArbitrary = fc.array(lineArbitrary, { minLength: 1, maxLength: 4 });
const scenarioArbitrary = fc.record({
  lines: linesArbitrary,
  taxRateMilliPercent: fc.constantFrom(0, 7250, 8875),
  operations: fc.array(
    fc.record({
      type: fc.constantFrom('pay', 'pay', 'refund', 'refund', 'correct', 'remove', 'editLines'),
      cents: centsArbitrary,
      tipCents: fc.nat(2000),
      paymentIndex: fc.nat(10),
      lines: linesArbitrary,
    }),
    { minLength: 3, maxLength: 8 },
  ),
});

async function applyOperation(database, invoice, { type, cents, tipCents, paymentIndex, lines }) {
  const payment = invoice.payments[paymentIndex % invoice.payments.length];

  try {
    if (type === 'pay') await insertTestPayment(database, invoice.id, cents, { tipCents });
    if (type === 'refund') await insertTestPayment(database, invoice.id, -Math.ceil(cents / 3));
    if (type === 'editLines') await updateJobLines(database, invoice.job.id, lines);
    if (type === 'remove' && payment) await removePayment(database, payment.id);
    if (type === 'correct' && payment) {
      await correctPayment(database, payment.id, { cents: Math.sign(payment.cents) * cents });
    }
  } catch (error) {
    // An operation that would leave more refunded than paid is refused.
    if (!(error instanceof UserFacingError)) throw error;
  }
}

async function runScenario({ operations, ...jobFields }) {
  const context = await createTestContext();
  const { database } = context;
  await grantPaidTier(context);
  const { id } = await insertTestInvoice(database, jobFields);

  for (const operation of operations) {
    // Fills the balance cache, which the operation must then invalidate.
    await getOutstanding(database);
    await applyOperation(database, await getInvoice(database, id), operation);
  }

  return {
    context,
    database,
    invoice: await getInvoice(database, id),
    period: getRevenuePeriod('week', database.getNow()),
  };
}

function sumColumnCents(rows, columnName) {
  return rows.reduce((total, row) => total + Math.round(Number(row[columnName]) * 100), 0);
}

test('shows the same amounts on the invoice, Today, revenue and the CSV', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { context, database, invoice, period } = await runScenario(scenario);

    const rows = invoice.payments.length > 0 ? await exportCsvRows(context, period) : [];

    expect(await loadDayAgenda(database, '2027-01-07')).toMatchObject({
      expectedCents: invoice.totalCents,
      collectedCents: invoice.paidCents,
    });
    expect((await getOutstanding(database)).cents).toBe(Math.max(0, invoice.totalCents - invoice.paidCents));
    expect(sumColumnCents(rows, 'Amount')).toBe(invoice.paidCents);
    expect(await getRevenue(database, period)).toMatchObject({
      totalCents: invoice.paidCents,
      taxCents: sumColumnCents(rows, 'Sales tax'),
      beforeTaxCents: sumColumnCents(rows, 'Before tax'),
      tipCents: sumColumnCents(rows, 'Tip'),
    });
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('reports exactly the tax of an invoice that is paid in parts', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const operations = scenario.operations.filter(({ type }) => type !== 'refund');
    const { database, invoice, period } = await runScenario({ ...scenario, operations });

    await insertTestPayment(database, invoice.id, Math.max(1, invoice.balanceCents));

    expect((await getRevenue(database, period)).taxCents).toBe(invoice.job.totals.taxCents);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
