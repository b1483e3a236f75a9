import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { fillField, pickDateTime, pressControls, renderApp, restartApp } from '@tests/support/render-app';

const SIGN_IN_PATTERN = /sign in|sign up|log in|account/i;

async function addCustomerVehicleAndJob() {
  await pressControls('Customers', 'Add customer');
  await fillField('Name', 'Dana Reyes');
  await pressControls('Save', 'Add vehicle');
  await fillField('Make', 'Ford');
  await fillField('Model', 'F-150');
  await pressControls('Truck', 'Save', 'New job', 'Full detail');
  await pickDateTime('Time', '13:30');
  await pressControls('Book');
}

beforeEach(() => {
  onlineManager.setOnline(false);
  globalThis.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
});

test('a fresh install opens without a sign-in prompt', async () => {
  await renderApp();

  expect(await screen.findByText('No jobs today')).toBeOnTheScreen();
  expect(screen.queryByText(SIGN_IN_PATTERN)).toBeNull();
});

test('a customer, vehicle and job added offline are there after a restart', async () => {
  const context = await renderApp();

  await addCustomerVehicleAndJob();
  await restartApp(context);

  expect(await screen.findByRole('button', { name: '1:30 PM · Dana Reyes' })).toHaveTextContent(
    /Ford F-150 · \$160\.00/,
  );
  expect(fetch).not.toHaveBeenCalled();
});
