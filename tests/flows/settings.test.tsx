import { screen } from '@testing-library/react-native';

import { getSettings } from '@/db/repositories/settings-repository';
import { getCurrentWaiverText } from '@/services/tier/waiver';
import { encodeFakeImage } from '@dev/fakes/fake-images';
import { insertTestInvoice } from '@tests/support/invoice-builders';
import { fillField, pressControls, renderApp, restartApp } from '@tests/support/render-app';
import { createTestContext, grantPaidTier } from '@tests/support/test-context';

async function renderPaidApp() {
  const context = await createTestContext();
  await grantPaidTier(context);

  return renderApp(context);
}

test('saves the business profile from the first-launch card', async () => {
  const { database } = await renderApp();

  await pressControls('Add your business details');
  await fillField('Business name', ' Bluebonnet Detailing ');
  await pressControls('Save');

  expect((await getSettings(database)).businessName).toBe('Bluebonnet Detailing');
});

test('keeps the first-launch card dismissed after a restart', async () => {
  const context = await renderApp();

  await pressControls('Dismiss');
  await restartApp(context);

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  expect(screen.queryByText('Make it yours')).toBeNull();
});

test('saves the tax rate, travel fee and next invoice number', async () => {
  const { database } = await renderApp();

  await pressControls('Settings', 'Tax and invoices');
  await fillField('Sales tax (%)', '8.25%');
  await fillField('Default travel fee', '$15');
  await fillField('Next invoice number', '2,040');
  await pressControls('Save');

  expect(await getSettings(database)).toMatchObject({
    taxRateMilliPercent: 8250,
    defaultTravelFeeCents: 1500,
    nextInvoiceNumber: 2040,
  });
});

test('refuses a next invoice number that was already issued', async () => {
  const context = await createTestContext();
  await insertTestInvoice(context.database);
  await renderApp(context);

  await pressControls('Settings', 'Tax and invoices');
  await fillField('Next invoice number', '1001');
  await pressControls('Save');

  expect(screen.getByText('You’ve already issued 1001. Enter a higher number.')).toBeOnTheScreen();
});

test('saves a logo and a color on the paid tier', async () => {
  const { database, platform } = await renderPaidApp();
  platform.pickers.nextFile = {
    name: 'logo.png',
    bytes: encodeFakeImage({ width: 900, height: 300, content: 'logo' }),
  };

  await pressControls('Settings', 'Logo and color', 'Choose logo');
  await fillField('Color code', 'F80');
  await pressControls('Save');

  expect(await getSettings(database)).toMatchObject({
    brandColor: '#ff8800',
    logoFileId: expect.any(String),
  });
});

test('saves a custom waiver on the paid tier', async () => {
  const { database } = await renderPaidApp();

  await pressControls('Settings', 'Waiver');
  await fillField('What the customer agrees to', 'My own wording.');
  await pressControls('Save');

  expect(await getCurrentWaiverText(database)).toBe('My own wording.');
});

test('keeps what was typed when the user declines to discard it', async () => {
  await renderApp();

  await pressControls('Settings', 'Business profile');
  await fillField('Business name', 'Unsaved');
  await pressControls('Back', 'Keep editing');

  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Unsaved');
});

test('reports a failed save and keeps what was typed', async () => {
  const { platform } = await renderApp();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await pressControls('Settings', 'Business profile');
  await fillField('Business name', 'Unsaved');
  platform.sql.onStatement = (sqlText) => {
    if (sqlText === 'COMMIT') throw new Error('database or disk is full');
  };

  await pressControls('Save');

  expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Unsaved');
});

test('states the privacy policy on the About screen', async () => {
  await renderApp();

  await pressControls('Settings', 'About Curbshine');

  expect(screen.getByText(/^Curbshine collects no data/)).toBeOnTheScreen();
});
