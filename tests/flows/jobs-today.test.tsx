import { act, screen } from '@testing-library/react-native';

import { insertTestJob } from '@tests/support/builders';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import {
  advanceTime,
  flushUpdates,
  getCurrentRouteName,
  pressControls,
  renderApp,
} from '@tests/support/render-app';
import { createTestContext } from '@tests/support/test-context';

const FRIDAY_AT_9 = new Date(2027, 0, 8, 9).getTime();

async function renderWithJob(overrides = {}) {
  const context = await createTestContext();
  await insertTestJob(context.database, overrides);

  return renderApp(context);
}

test('shows the expected and the collected amounts', async () => {
  const context = await createTestContext();
  const invoice = await insertTestInvoice(context.database, { totalCents: 12_000 });
  await insertTestPayment(context.database, invoice.id, 5000);
  await insertTestJob(context.database, { totalCents: 19_500 });

  await renderApp(context);

  expect(await screen.findByLabelText('Expected today, $315.00')).toBeOnTheScreen();
  expect(screen.getByText('$50.00 collected')).toBeOnTheScreen();
});

test('"On my way" opens a prefilled text', async () => {
  const { platform } = await renderWithJob();

  await pressControls('On my way');

  expect(platform.messaging.texts).toEqual([
    { phone: '(512) 555-0110', body: expect.stringContaining('on my way') },
  ]);
});

test('"On my way" shows the job as en route', async () => {
  await renderWithJob();

  await pressControls('On my way');

  expect(await screen.findByText('En route')).toBeOnTheScreen();
});

test('the address opens the maps app', async () => {
  const { platform } = await renderWithJob();

  await pressControls('418 Alder Street, Austin');

  expect(platform.linking.openedAddresses).toEqual(['418 Alder Street, Austin']);
});

test('one press starts the next job’s check-in', async () => {
  await renderWithJob();

  await pressControls('Start check-in');

  expect(getCurrentRouteName()).toBe('CheckIn');
});

test('moves to the new day at midnight', async () => {
  const context = await createTestContext();
  context.platform.clock.now = new Date(2027, 0, 7, 23, 59, 30).getTime();
  await insertTestJob(context.database, { startAt: FRIDAY_AT_9 });
  await renderApp(context);
  await screen.findByText('No jobs today');

  await advanceTime(context, 30_000);

  expect(await screen.findByText('9:00 AM · Dana Reyes')).toBeOnTheScreen();
});

test('moves to the new day on returning to the foreground', async () => {
  const { platform } = await renderWithJob({ startAt: FRIDAY_AT_9 });
  await screen.findByText('No jobs today');

  platform.clock.now = new Date(2027, 0, 8, 7).getTime();
  act(() => platform.lifecycle.enterForeground());
  await flushUpdates();

  expect(await screen.findByText('9:00 AM · Dana Reyes')).toBeOnTheScreen();
});

test('keeps yesterday’s job in progress, with its next step', async () => {
  const context = await createTestContext();
  await insertTestSignedReport(context, { state: 'checkedIn' });
  context.platform.clock.now = FRIDAY_AT_9;

  await renderApp(context);

  expect(await screen.findByText('Yesterday, 11:00 AM · Dana Reyes')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start hand-back' })).toBeOnTheScreen();
});
