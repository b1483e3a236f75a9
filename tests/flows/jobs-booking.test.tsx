import { screen } from '@testing-library/react-native';

import { getCatalog } from '@/db/repositories/catalog-repository';
import { insertTestJob, insertTestVehicle } from '@tests/support/builders';
import { prepareQuoteBooking } from '@tests/support/booking-builders';
import {
  fillField,
  getCurrentRouteName,
  openRoute,
  pickDateTime,
  pressControls,
  renderApp,
} from '@tests/support/render-app';

async function addSedanCustomer(address = '') {
  await pressControls('New customer');
  await fillField('Name', 'Rae');
  await fillField('Address', address);
  await pressControls('Sedan', 'Save');
}

async function openNewJobForVehicle(params = {}) {
  const context = await renderApp();
  const vehicle = await insertTestVehicle(context.database);
  await openRoute('NewJob', { vehicleId: vehicle.id, ...params });

  return context;
}

test('a walk-up starts now with only a name, a size and a package', async () => {
  await renderApp();

  await pressControls('New job');
  await addSedanCustomer();
  await pressControls('Wash & wax', 'Start job', 'Back');

  expect(await screen.findByRole('button', { name: '9:00 AM · Rae' })).toHaveTextContent(/Sedan · \$70\.00/);
});

test('asks for a vehicle before saving', async () => {
  await renderApp();

  await pressControls('New job', 'Wash & wax', 'Start job');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose a vehicle for this job');
});

test('asks for a package before saving', async () => {
  await openNewJobForVehicle();

  await pressControls('Book');

  expect(await screen.findByText('Pick a package or an extra')).toBeOnTheScreen();
});

test('takes the address of the chosen customer', async () => {
  await renderApp();
  await pressControls('New job');

  await addSedanCustomer('12 Canal Street');

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('12 Canal Street');
});

test('keeps a typed address when the customer is chosen afterwards', async () => {
  await renderApp();
  await pressControls('New job');
  await fillField('Address', 'Office lot B');

  await addSedanCustomer('12 Canal Street');

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('Office lot B');
});

test('books a slot for the package’s duration', async () => {
  await openNewJobForVehicle({ startAt: new Date(2027, 0, 8, 13, 15).getTime() });

  await pressControls('Full detail', 'Book');

  expect(await screen.findByText('Tomorrow, 1:15 PM – 4:15 PM')).toBeOnTheScreen();
});

test('offers a confirmation text after booking', async () => {
  const { platform } = await openNewJobForVehicle({ startAt: new Date(2027, 0, 8, 13).getTime() });

  await pressControls('Full detail', 'Book', 'Text confirmation');

  expect(platform.messaging.texts[0].body).toContain('booked for Friday, January 8 at 1:00 PM');
});

test('books a past job again in one press, at today’s price', async () => {
  const { database } = await renderApp();
  const [servicePackage] = (await getCatalog(database)).packages;
  const job = await insertTestJob(database, {
    status: 'completed',
    startAt: new Date(2026, 11, 1, 10).getTime(),
    lines: [{ kind: 'package', label: 'Wash & wax', cents: 5000, catalogItemId: servicePackage.id }],
  });
  await openRoute('Job', { jobId: job.id });
  await pressControls('More actions', 'Book again');

  await pressControls('Book');

  expect(await screen.findByText('Tomorrow, 10:00 AM – 12:00 PM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total, $95.00')).toBeOnTheScreen();
});

test('leaves an untouched form without a prompt', async () => {
  await openNewJobForVehicle();

  await pressControls('Back');

  expect(getCurrentRouteName()).toBe('Today');
});

test('books an approved quote at the picked time', async () => {
  const { database } = await renderApp();
  const { quoteId } = await prepareQuoteBooking(database);
  await openRoute('Quote', { quoteId });

  await pressControls('Book');
  await pickDateTime('Date', '2027-01-08');
  await pickDateTime('Time', '09:00');
  await pressControls('Book');

  expect(await screen.findByText('Tomorrow, 9:00 AM – 12:00 PM')).toBeOnTheScreen();
});
