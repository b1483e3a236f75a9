import { screen } from '@testing-library/react-native';

import { getJobSummary, listJobHistory } from '@/db/repositories/job-summary-repository';
import { listJobReports } from '@/db/repositories/report-summary-repository';
import { insertTestCustomer, insertTestJob } from '@tests/support/builders';
import { insertTestPin, signAndUnlock } from '@tests/support/hand-over-steps';
import { insertTestInvoice } from '@tests/support/invoice-builders';
import { getPressCount, openRoute, pressControls, renderApp } from '@tests/support/render-app';
import { createTestContext } from '@tests/support/test-context';

test('checks in a vehicle without damage in at most 16 presses from Today', async () => {
  const context = await createTestContext();
  const job = await insertTestJob(context.database);
  await insertTestPin(context);
  await renderApp(context);

  await pressControls('Start check-in', 'Take photos', ...Array(8).fill('Take photo'));
  await pressControls('Next', 'No damage', 'Hand to customer');
  await signAndUnlock();

  expect(await listJobReports(context.database, [job.id])).toMatchObject([{ state: 'checkedIn' }]);
  expect(getPressCount()).toBeLessThanOrEqual(16);
});

test('records payment in full in at most 3 presses from the invoice', async () => {
  const context = await createTestContext();
  const invoice = await insertTestInvoice(context.database);
  await renderApp(context);
  await openRoute('Invoice', { invoiceId: invoice.id });

  await pressControls('Record payment', 'Zelle', 'Save payment');

  expect((await getJobSummary(context.database, invoice.jobId)).balanceCents).toBe(0);
  expect(getPressCount()).toBeLessThanOrEqual(3);
});

test('books a repeat customer in at most 4 presses from Reminders', async () => {
  const context = await createTestContext();
  const { id: customerId } = await insertTestCustomer(context.database, { returnIntervalDays: 1 });
  await insertTestJob(context.database, { customerId, status: 'completed' });
  context.platform.clock.now = new Date(2027, 0, 8, 9).getTime();
  await renderApp(context);
  await openRoute('Tabs', { screen: 'Reminders' });

  await pressControls('Book Dana Reyes', 'Book');
  await screen.findByText('Scheduled');

  const jobs = await listJobHistory(context.database, { customerId }, { offset: 0, limit: 10 });
  expect(jobs.map((job) => job.status)).toEqual(['scheduled', 'completed']);
  expect(getPressCount()).toBeLessThanOrEqual(4);
});
