import { screen } from '@testing-library/react-native';

import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import { fillField, getCurrentRouteName, pressControls, renderApp } from '@tests/support/render-app';
import { createTestContext, grantPaidTier } from '@tests/support/test-context';

/** Invoice 1001 was paid on December 30; invoice 1002 received $100 of $195 today. */
async function openMoneyTab({ isPaidTier = false } = {}) {
  const context = await createTestContext();
  const { database } = context;
  if (isPaidTier) await grantPaidTier(context);
  await insertTestPayment(database, (await insertTestInvoice(database)).id, 19_500, { paidOn: '2026-12-30' });
  await insertTestPayment(database, (await insertTestInvoice(database)).id, 10_000, { method: 'venmo' });

  await renderApp(context);
  await pressControls('Money');
  return context;
}

test('shows the current week by day and by method', async () => {
  await openMoneyTab();

  expect(await screen.findByLabelText('Thursday, January 7, $100.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Venmo, $100.00')).toBeOnTheScreen();
});

test.each([
  [['Previous week'], 'Wednesday, December 30, $195.00'],
  [['Month', 'Previous month', 'Next month'], 'Jan 4 – 10, $100.00'],
  [['Year', 'Previous year'], 'December, $195.00'],
])('charts the period reached by %j', async (labels, expectedBarLabel) => {
  await openMoneyTab();

  await pressControls(...labels);

  expect(await screen.findByLabelText(expectedBarLabel)).toBeOnTheScreen();
});

test('updates the amount outstanding after a payment', async () => {
  await openMoneyTab();

  await pressControls(
    '$95.00 outstanding',
    /^Invoice 1002/,
    'Record payment',
    'Cash',
    'Save payment',
    'Back',
  );

  expect(await screen.findByText('No unpaid invoices')).toBeOnTheScreen();
});

test('finds an invoice by its number', async () => {
  await openMoneyTab();

  await pressControls('Invoices');
  await fillField('Search invoices', '#1001');

  expect(screen.getByRole('button', { name: /^Invoice \d/ })).toHaveAccessibleName(
    'Invoice 1001, Dana Reyes',
  );
});

test('shows the quote list', async () => {
  await openMoneyTab();

  await pressControls('Quotes');

  expect(await screen.findByText('No quotes yet')).toBeOnTheScreen();
});

test('shares the CSV of the shown period', async () => {
  const { platform } = await openMoneyTab({ isPaidTier: true });

  await pressControls('Month', 'Previous month', 'Export CSV');

  expect(platform.sharing.sharedFiles).toMatchObject([{ fileName: 'Revenue 2026-12-01 to 2026-12-31.csv' }]);
});

test('opens the paywall for a CSV export on the free tier', async () => {
  await openMoneyTab();

  await pressControls('Export CSV');

  expect(getCurrentRouteName()).toBe('Paywall');
});
