import { screen } from '@testing-library/react-native';

import { getCustomer } from '@/db/repositories/customer-repository';
import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { insertTestCustomer, insertTestJob } from '@tests/support/builders';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import { insertJobFromQuote } from '@tests/support/booking-builders';
import {
  fillField,
  getCurrentRouteName,
  openRoute,
  pickDateTime,
  pressControls,
  renderApp,
} from '@tests/support/render-app';
import { createTestContext } from '@tests/support/test-context';

async function openJob(context, jobId) {
  await renderApp(context);
  await openRoute('Job', { jobId });
}

async function openNewTestJob(customerOverrides = {}) {
  const context = await createTestContext();
  const customer = await insertTestCustomer(context.database, customerOverrides);
  const job = await insertTestJob(context.database, { customerId: customer.id });
  await openJob(context, job.id);

  return { ...context, job };
}

test('shows the customer’s notes', async () => {
  await openNewTestJob({ notes: 'Gate code 4417' });

  expect(await screen.findByText('Gate code 4417')).toBeOnTheScreen();
});

describe('progress rows', () => {
  test('open the quote', async () => {
    const context = await createTestContext();
    await openJob(context, (await insertJobFromQuote(context.database)).id);

    await pressControls('Quote approved');

    expect(getCurrentRouteName()).toBe('Quote');
  });

  test.each([
    ['Checked in', 'Report'],
    ['Hand-back', 'HandBack'],
  ])('"%s" opens %s', async (label, expectedRouteName) => {
    const context = await createTestContext();
    await openJob(context, (await insertTestSignedReport(context, { state: 'checkedIn' })).jobId);

    await pressControls(label);

    expect(getCurrentRouteName()).toBe(expectedRouteName);
  });

  test('open an invoice before the job has started', async () => {
    await openNewTestJob();

    await pressControls('Payment');

    expect(getCurrentRouteName()).toBe('Invoice');
  });
});

describe('rescheduling', () => {
  test('moves the job to the picked day and time', async () => {
    await openNewTestJob();

    await pressControls('More actions', 'Reschedule');
    await pickDateTime('Date', '2027-01-20');
    await pickDateTime('Time', '13:00');
    await pressControls('Move job');

    expect(await screen.findByText('Wed, Jan 20, 1:00 PM – 3:00 PM')).toBeOnTheScreen();
  });

  test('warns of an overlap without blocking the move', async () => {
    const { database } = await openNewTestJob();
    const customer = await insertTestCustomer(database, { name: 'Lee Novak' });
    await insertTestJob(database, { customerId: customer.id, startAt: new Date(2027, 0, 7, 15).getTime() });

    await pressControls('More actions', 'Reschedule');
    await pickDateTime('Time', '14:00');
    expect(await screen.findByText(/^Overlaps Lee Novak/)).toBeOnTheScreen();
    await pressControls('Move job');

    expect(await screen.findByText('Today, 2:00 PM – 4:00 PM')).toBeOnTheScreen();
  });

  test('offers a text with the new time', async () => {
    const { platform } = await openNewTestJob();

    await pressControls('More actions', 'Reschedule');
    await pickDateTime('Date', '2027-01-20');
    await pressControls('Move job', 'Text customer');

    expect(platform.messaging.texts[0].body).toContain('Wednesday, January 20 at 11:00 AM');
  });
});

test('saves an edited address, duration and notes', async () => {
  const { database, job } = await openNewTestJob();

  await pressControls('More actions', 'Edit details', 'Longer');
  await fillField('Address', '90 Mill Road');
  await fillField('Job notes', 'Bring the ladder');
  await pressControls('Save');

  expect(await getJobSummary(database, job.id)).toMatchObject({
    address: '90 Mill Road',
    endAt: new Date(2027, 0, 7, 13, 15).getTime(),
    notes: 'Bring the ladder',
  });
});

test('shows the new total after an upsell', async () => {
  await openNewTestJob();

  await pressControls('More actions', 'Edit services', 'Engine bay', 'Save');

  expect(getCurrentRouteName()).toBe('Job');
  expect(await screen.findByLabelText('Total, $235.00')).toBeOnTheScreen();
});

describe('completing', () => {
  const COMPLETION_LABELS = ['More actions', 'Complete without a report', 'Complete job'];

  test('without a report leads to payment', async () => {
    await openNewTestJob();

    await pressControls(...COMPLETION_LABELS);

    expect(await screen.findByRole('button', { name: 'Collect payment' })).toBeOnTheScreen();
  });

  test('saves the interval picked from the offer', async () => {
    const { database, job } = await openNewTestJob();

    await pressControls(...COMPLETION_LABELS, '30 days');

    expect((await getCustomer(database, job.customerId)).returnIntervalDays).toBe(30);
  });

  test('offers no interval to a customer who has one', async () => {
    await openNewTestJob({ returnIntervalDays: 45 });

    await pressControls(...COMPLETION_LABELS);

    await screen.findByText('Completed');
    expect(screen.queryByText('When is Dana due back?')).toBeNull();
  });

  test('by the hand-back signature offers an interval too', async () => {
    const context = await createTestContext();

    await openJob(context, (await insertTestSignedReport(context, { state: 'completed' })).jobId);

    expect(await screen.findByText('When is Dana due back?')).toBeOnTheScreen();
  });
});

test.each([
  ['Cancel and keep $50.00', '$50.00 paid'],
  ['Cancel and refund $50.00', 'Nothing due'],
])('"%s" settles the deposit', async (label, expectedText) => {
  const context = await createTestContext();
  const invoice = await insertTestInvoice(context.database);
  await insertTestPayment(context.database, invoice.id, 5000, { isDeposit: true });
  await openJob(context, invoice.jobId);

  await pressControls('More actions', 'Cancel job', label);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('deleting the job returns to a Today without it', async () => {
  await openNewTestJob();

  await pressControls('More actions', 'Delete job', 'Delete job');

  expect(await screen.findByText('No jobs today')).toBeOnTheScreen();
});
