import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/db/repositories/settings-repository';
import { exportTestBackup } from '@tests/support/archive-helpers';
import { insertTestJob, insertTestVehicle } from '@tests/support/builders';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { drawSignature } from '@tests/support/hand-over-steps';
import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import { fillField, pickDateTime, pressControls, renderApp, restartApp } from '@tests/support/render-app';
import { createTestContext } from '@tests/support/test-context';
import { startWalkUp } from '@tests/support/walk-up';
import { dragSegment } from '@tests/support/week-actions';
import { takePhotos } from '@tests/support/wizard-actions';

// The clock starts on Thursday, January 7, 2027 at 9:00.

async function restartAppAt(context, localTime: string) {
  context.platform.clock.now = Date.parse(localTime);
  await restartApp(context);
}

test('books a lead who replies to a texted quote the next day', async () => {
  const context = await renderApp();
  await pressControls('New quote', 'New customer');
  await fillField('Name', 'Rae');
  await fillField('Phone', '512 555 0199');
  await pressControls('Sedan', 'Save', 'Full detail', 'Send by text');
  await restartAppAt(context, '2027-01-08T09:00');

  await pressControls('Money', 'Quotes', 'Quote for Rae', 'Mark approved', 'Book', 'Book');

  expect(await screen.findByText('Today, 10:00 AM – 1:00 PM')).toBeOnTheScreen();
});

describe('a second vehicle at one house', () => {
  beforeEach(async () => {
    const context = await createTestContext();
    const { database } = context;
    await updateSettings(database, { defaultTravelFeeCents: 1500 });
    const { customerId } = await insertTestJob(database, { address: '7 Lake Road' });
    await insertTestVehicle(database, { customerId, make: 'Mazda', model: 'MX-5', size: 'coupe' });
    await renderApp(context);

    await pressControls('11:00 AM · Dana Reyes', 'Book another vehicle here', 'Wash & wax', 'Book');
  });

  test('starts when the first one ends', async () => {
    expect(await screen.findByText('Today, 1:00 PM – 2:30 PM')).toBeOnTheScreen();
  });

  test('has the first job’s address', async () => {
    expect(await screen.findByText('7 Lake Road')).toBeOnTheScreen();
  });

  test('costs its own package and no second travel fee', async () => {
    expect(await screen.findByLabelText('Total, $65.00')).toBeOnTheScreen();
  });
});

test('lists an absent customer’s job as unpaid after the detailer signs both phases', async () => {
  await renderApp();
  await startWalkUp();
  await pressControls('Start check-in', 'Take photos');
  await takePhotos(8);
  await pressControls('Next', 'No damage', 'Customer isn’t here');
  await fillField('Your name', 'Alex Moreno');
  await drawSignature();
  await pressControls('Done', 'Start hand-back');
  await takePhotos(8);

  await pressControls('Customer isn’t here');
  await drawSignature();
  await pressControls('Done', 'Back', 'Money');

  expect(await screen.findByText('$70.00 unpaid on 1 invoice')).toBeOnTheScreen();
});

describe.each(['scheduled', 'enRoute', 'inProgress'])(
  'a job that is %s when rain moves it a day',
  (status) => {
    let context;

    beforeEach(async () => {
      context = await createTestContext();
      const job = await insertTestJob(context.database, { status });
      await renderApp(context);

      await pressControls('Week');
      await dragSegment(`${job.id}/3`, { days: 1 });
    });

    test('leaves Today', async () => {
      await pressControls('Today');

      expect(await screen.findByText('No jobs today')).toBeOnTheScreen();
    });

    test('offers "On my way" on Today the next morning', async () => {
      await restartAppAt(context, '2027-01-08T09:00');

      expect(await screen.findByRole('button', { name: 'On my way' })).toBeOnTheScreen();
    });
  },
);

test('yesterday’s rained-out job is moved from Today, and its new time texted', async () => {
  const context = await createTestContext();
  await insertTestJob(context.database, { startAt: Date.parse('2027-01-06T11:00') });
  await renderApp(context);

  await pressControls('Dana Reyes', 'More actions', 'Reschedule');
  await pickDateTime('Date', '2027-01-12');
  await pressControls('Move job', 'Text appointment time');

  expect(context.platform.messaging.texts[0].body).toContain('Tuesday, January 12 at 11:00 AM');
});

test('an upsell to a longer package lengthens the job', async () => {
  await renderApp();
  await startWalkUp();

  await pressControls('Add or change services', 'Full detail', 'Save');

  expect(await screen.findByText('Today, 9:00 AM – 12:00 PM')).toBeOnTheScreen();
});

test('change that a customer leaves counts as a tip', async () => {
  await renderApp();
  await startWalkUp();
  await pressControls('Payment', 'Record payment');
  await fillField('Amount', '80');

  await pressControls('Cash', 'Save payment', 'Keep $10.00 as a tip', 'Back', 'Back', 'Money');

  expect(await screen.findByLabelText('Revenue, $70.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tips, on top of revenue, $10.00')).toBeOnTheScreen();
});

test('a no-show’s kept deposit is revenue and leaves nothing unpaid', async () => {
  await renderApp();
  await startWalkUp();
  await pressControls('Payment', 'Request a deposit', '50%', 'Request deposit');
  await pressControls('Record deposit', 'Venmo', 'Save deposit', 'Back');

  await pressControls('More actions', 'Cancel job', 'Cancel and keep $35.00', 'Back', 'Money');

  expect(await screen.findByLabelText('Revenue, $35.00')).toBeOnTheScreen();
  expect(screen.getByText('No unpaid invoices')).toBeOnTheScreen();
});

test('a customer who was asked for a deposit can pay in full', async () => {
  await renderApp();
  await startWalkUp();
  await pressControls('Payment', 'Request a deposit', '50%', 'Request deposit');

  await pressControls('Record full payment', 'Venmo', 'Save payment');

  expect(await screen.findByLabelText('Paid in full, $70.00')).toBeOnTheScreen();
});

test('a job can be completed and billed at the free limit', async () => {
  const context = await createTestContext();
  for (let index = 0; index < 3; index += 1) await insertTestSignedReport(context);
  await renderApp(context);
  await startWalkUp();

  await pressControls('More actions', 'Complete without a report', 'Complete job', 'Collect payment');

  expect(await screen.findByLabelText('Balance due, $70.00')).toBeOnTheScreen();
});

describe('a dispute three weeks later, on a new phone', () => {
  beforeEach(async () => {
    const oldPhone = await createTestContext();
    const { jobId } = await insertTestSignedReport(oldPhone, { markCount: 1 });
    const invoice = await insertTestInvoice(oldPhone.database, { jobId });
    await insertTestPayment(oldPhone.database, invoice.id, 19_500);

    const newPhone = await createTestContext();
    newPhone.platform.clock.now = Date.parse('2027-01-28T09:00');
    newPhone.platform.pickers.nextFile = { name: 'backup.zip', bytes: await exportTestBackup(oldPhone) };
    await renderApp(newPhone);
    await pressControls('Restore a backup', 'Choose file', 'Restore', 'Done', 'Customers');
    await fillField('Search customers', 'rkt 4821');
    await pressControls('Dana Reyes', 'Jan 7, 2027');
  });

  test('finds the unchanged report from the plate alone', async () => {
    await pressControls('Checked in');

    expect(await screen.findByText('Unchanged since it was signed')).toBeOnTheScreen();
  });

  test('is settled by a refund that leaves the invoice paid', async () => {
    await pressControls('Payment', 'More actions', 'Record a refund');
    await fillField('Amount', '30');
    await pressControls('Cash', 'Save refund');

    expect(await screen.findByLabelText('Paid in full, $165.00')).toBeOnTheScreen();
  });
});
