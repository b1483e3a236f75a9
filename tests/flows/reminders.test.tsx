import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigation-ref';
import { insertTestCustomer } from '@tests/support/builders';
import { insertTestVisit } from '@tests/support/reminder-builders';
import {
  flushUpdates,
  getCurrentRouteName,
  pressControls,
  renderApp,
  restartApp,
} from '@tests/support/render-app';
import { createTestContext, grantPaidTier } from '@tests/support/test-context';

async function openRemindersWithVisit() {
  const context = await createTestContext();
  const job = await insertTestVisit(context.database);
  await renderApp(context);
  await pressControls('Reminders');

  return { context, job };
}

async function startQueueOfTwo() {
  const context = await createTestContext();
  await grantPaidTier(context);
  await insertTestVisit(context.database, { name: 'Ana Ruiz', phone: '(512) 555-0101' });
  await insertTestVisit(context.database, { name: 'Ben Cole', phone: '(512) 555-0102' });
  await renderApp(context);
  await pressControls('Reminders', 'Text all', 'Start with 2 customers');

  return context;
}

test('labels a texted customer', async () => {
  await openRemindersWithVisit();

  await pressControls('Text Dana Reyes');

  expect(screen.getByText('Texted today')).toBeOnTheScreen();
});

test('removes the label of a text that was not sent', async () => {
  await openRemindersWithVisit();

  await pressControls('Text Dana Reyes', 'I didn’t send it');

  expect(screen.queryByText('Texted today')).toBeNull();
});

test('Book repeats the last job', async () => {
  const { job } = await openRemindersWithVisit();

  await pressControls('Book Dana Reyes');

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'NewJob', params: { sourceJobId: job.id } });
});

test('Book starts from the customer after an imported visit', async () => {
  const context = await createTestContext();
  const customer = await insertTestCustomer(context.database, {
    returnIntervalDays: 30,
    importedLastVisitOn: '2026-12-09',
  });
  await renderApp(context);

  await pressControls('Reminders', 'Book Dana Reyes');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'NewJob',
    params: { customerId: customer.id },
  });
});

test('moves a customer to Overdue when the week ends', async () => {
  const { context } = await openRemindersWithVisit();
  context.platform.clock.now = Date.parse('2027-01-11T00:00');

  act(() => context.platform.lifecycle.enterForeground());
  await flushUpdates();

  expect(await screen.findByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
});

describe('Text all', () => {
  test('opens the paywall on the free tier', async () => {
    await openRemindersWithVisit();

    await pressControls('Text all');

    expect(getCurrentRouteName()).toBe('Paywall');
  });

  test('opens one composer for each customer', async () => {
    const { platform } = await startQueueOfTwo();

    await pressControls('Text Ana', 'Text Ben');

    expect(platform.messaging.texts.map((text) => text.phone)).toEqual(['(512) 555-0101', '(512) 555-0102']);
  });

  test('resumes with the next customer after a restart', async () => {
    const context = await startQueueOfTwo();
    await pressControls('Text Ana', 'Stop for now');

    await restartApp(context);
    await pressControls('Reminders', 'Resume texting');

    expect(screen.getByText('Customer 2 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Text Ben' })).toBeOnTheScreen();
  });

  test('does not offer to resume a finished queue', async () => {
    await startQueueOfTwo();

    await pressControls('Text Ana', 'Skip', 'Done');

    expect(await screen.findByRole('button', { name: 'Text all' })).toBeOnTheScreen();
  });
});
