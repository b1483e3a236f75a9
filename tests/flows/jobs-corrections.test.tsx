import { screen } from '@testing-library/react-native';

import { insertTestCustomer, insertTestVehicle } from '@tests/support/builders';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { fillField, openRoute, pressControls, renderApp } from '@tests/support/render-app';
import { createTestContext } from '@tests/support/test-context';
import { startWalkUp } from '@tests/support/walk-up';

test('prices the package again when the wrong vehicle is replaced', async () => {
  await renderApp();
  await startWalkUp();

  await pressControls(
    'More actions',
    'Change vehicle',
    'Change vehicle',
    'Add vehicle',
    'Truck',
    'Save',
    'Save',
  );

  expect(await screen.findByText('Truck')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total, $95.00')).toBeOnTheScreen();
});

test.each([
  ['completed', ['Complete without a report', 'Complete job']],
  ['cancelled', ['Cancel job', 'Cancel job']],
])('reopens a job that was %s by mistake', async (_status, labels) => {
  await renderApp();
  await startWalkUp();
  await pressControls('More actions', ...labels);

  await pressControls('More actions', 'Reopen job');

  expect(await screen.findByRole('button', { name: 'Start check-in' })).toBeOnTheScreen();
});

test.each(['Change vehicle', 'Reopen job'])('does not offer "%s" after both signatures', async (label) => {
  const context = await createTestContext();
  const { jobId } = await insertTestSignedReport(context);
  await renderApp(context);
  await openRoute('Job', { jobId });

  await pressControls('More actions');

  await screen.findByText('Edit details');
  expect(screen.queryByText(label)).toBeNull();
});

test('restores an archived customer who is booked again', async () => {
  const context = await createTestContext();
  const customer = await insertTestCustomer(context.database, { archivedAt: context.database.getNow() });
  await insertTestVehicle(context.database, { customerId: customer.id });
  await renderApp(context);

  await pressControls('New job', 'Choose vehicle');
  await fillField('Search customers', 'dana');
  await pressControls('2021 Ford F-150', 'Wash & wax', 'Start job', 'Back', 'Customers');

  expect(await screen.findByRole('button', { name: 'Dana Reyes' })).toBeOnTheScreen();
});
