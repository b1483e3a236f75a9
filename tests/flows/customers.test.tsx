import { screen } from '@testing-library/react-native';

import { insertTestCustomer, insertTestJob, insertTestVehicle } from '@tests/support/builders';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import {
  fillField,
  getCurrentRouteName,
  openRoute,
  pressControls,
  renderApp,
} from '@tests/support/render-app';

async function openCustomerWithVehicle(customerFields = {}) {
  const context = await renderApp();
  const customer = await insertTestCustomer(context.database, customerFields);
  await insertTestVehicle(context.database, { customerId: customer.id });
  await pressControls('Customers', 'Dana Reyes');

  return context;
}

async function openCustomerWithSignedReport() {
  const context = await renderApp();
  await insertTestSignedReport(context);
  await pressControls('Customers', 'Dana Reyes');
}

describe('the customer form', () => {
  test('adds a customer to the list', async () => {
    await renderApp();
    await pressControls('Customers', 'Add customer');

    await fillField('Name', 'Sam Ortiz');
    await fillField('Phone', '512.555.0111');
    await pressControls('Save', 'Back');

    expect(screen.getByRole('button', { name: 'Sam Ortiz' })).toHaveTextContent(/\(512\) 555-0111/);
  });

  test('explains each invalid field', async () => {
    await renderApp();
    await openRoute('CustomerEditor');

    await fillField('Phone', '512 555');
    await fillField('Email', 'sam@');
    await pressControls('Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByText(/Enter a number like/)).toBeOnTheScreen();
    expect(screen.getByText(/Enter an email like/)).toBeOnTheScreen();
  });

  test('links a duplicate number to the existing customer', async () => {
    const { database } = await renderApp();
    await insertTestCustomer(database);
    await openRoute('CustomerEditor');

    await fillField('Phone', '+1 512 555 0110');
    await pressControls('Open Dana Reyes');

    expect(screen.getByText(/dana@example.com/)).toBeOnTheScreen();
  });

  test('does not report the edited customer’s own number', async () => {
    await openCustomerWithVehicle();

    await pressControls('Edit customer');

    expect(screen.queryByText(/already has this number/)).toBeNull();
  });

  test('saves edited notes', async () => {
    await openCustomerWithVehicle();

    await pressControls('Edit customer');
    await fillField('Notes', 'Gate code 4417');
    await pressControls('Save');

    expect(screen.getByText('Gate code 4417')).toBeOnTheScreen();
  });

  test('fills in a contact from the phone', async () => {
    await renderApp();
    await openRoute('CustomerEditor');

    await pressControls('From contacts', 'Save');

    expect(screen.getByText(/555-0166\smorgan@example.com\s77 Pecan Way/)).toBeOnTheScreen();
  });

  test('explains a refused contacts permission', async () => {
    const { platform } = await renderApp();
    platform.contacts.isPermissionGranted = false;
    await openRoute('CustomerEditor');

    await pressControls('From contacts');

    expect(screen.getByText(/Allow Contacts for Curbshine/)).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('narrows as the user types', async () => {
    const { database } = await renderApp();
    await insertTestVehicle(database);
    await insertTestCustomer(database, { name: 'Sam Ortiz' });
    await pressControls('Customers');

    await fillField('Search customers', 'f150');

    expect(screen.getByText(/Dana Reyes|Sam Ortiz/)).toHaveTextContent('Dana Reyes');
  });

  test('leads to the report search', async () => {
    await renderApp();

    await pressControls('Customers', 'Find a report');

    expect(getCurrentRouteName()).toBe('FindReport');
  });
});

describe('the customer screen', () => {
  test.each([
    ['Call', 'tel:5125550110'],
    ['Mail', 'mailto:dana%3Fcc%3Dx@example.com'],
  ])('%s opens %s', async (label, expectedUrl) => {
    const { platform } = await openCustomerWithVehicle({ email: 'dana?cc=x@example.com' });

    await pressControls(label);

    expect(platform.linking.openedUrls).toEqual([expectedUrl]);
  });

  test('Text opens an empty message', async () => {
    const { platform } = await openCustomerWithVehicle();

    await pressControls('Text');

    expect(platform.messaging.texts).toEqual([{ phone: '(512) 555-0110', body: '' }]);
  });

  test('Map opens the address', async () => {
    const { platform } = await openCustomerWithVehicle();

    await pressControls('Map');

    expect(platform.linking.openedAddresses).toEqual(['418 Alder Street, Austin']);
  });

  test('sets the return interval', async () => {
    await openCustomerWithVehicle();

    await pressControls('Change return interval', 'Due back every 60 days');

    expect(screen.getByRole('button', { name: 'Change return interval' })).toHaveTextContent(/every 60 days/);
  });

  test.each(['New quote', 'New job'])('%s starts with the customer’s only vehicle', async (label) => {
    await openCustomerWithVehicle();

    await pressControls(label);

    expect(screen.getByRole('button', { name: 'Change vehicle' })).toHaveTextContent(/2021 Ford F-150/);
  });

  test('leads to older jobs and their balances', async () => {
    const { database } = await renderApp();
    const { vehicleId } = await insertTestJob(database, {
      startAt: 0,
      status: 'completed',
      totalCents: 4200,
    });
    for (let index = 0; index < 5; index += 1) await insertTestJob(database, { vehicleId });

    await pressControls('Customers', 'Dana Reyes', 'All jobs');

    expect(screen.getByText('$42.00 due')).toBeOnTheScreen();
  });

  test('opens a vehicle’s past photo in the viewer', async () => {
    await openCustomerWithSignedReport();

    await pressControls('Truck · Blue · RKT 4821', 'All photos', /^After · Rear left/);

    expect(getCurrentRouteName()).toBe('PhotoViewer');
    expect(screen.getByText(/^After · Rear left/)).toBeOnTheScreen();
  });
});

describe('archiving and deleting', () => {
  test('deletes a customer after a confirmation', async () => {
    await openCustomerWithVehicle();

    await pressControls('More actions', 'Delete customer', 'Delete');

    expect(screen.getByText('No customers yet')).toBeOnTheScreen();
  });

  test('returns to the customer after deleting a vehicle', async () => {
    await openCustomerWithVehicle();

    await pressControls('2021 Ford F-150', 'More actions', 'Delete vehicle', 'Delete');

    expect(screen.getByText('No vehicles yet')).toBeOnTheScreen();
  });

  test('archives a customer with a signed report in place of deleting', async () => {
    await openCustomerWithSignedReport();

    await pressControls('More actions', 'Delete customer', 'Archive');

    expect(screen.getByText('Archived')).toBeOnTheScreen();
  });

  test('hides an archived customer from the list', async () => {
    await openCustomerWithVehicle();

    await pressControls('More actions', 'Archive customer', 'Back');

    expect(screen.getByText('No customers yet')).toBeOnTheScreen();
  });

  test('restores an archived customer to the list', async () => {
    await openCustomerWithVehicle();
    await pressControls('More actions', 'Archive customer', 'Back');

    await pressControls('More actions', 'Archived customers', 'Dana Reyes', 'Restore', 'Back', 'Back');

    expect(screen.getByRole('button', { name: 'Dana Reyes' })).toBeOnTheScreen();
  });
});

describe('importing', () => {
  async function chooseCsvFile(text: string) {
    const { database, platform } = await renderApp();
    await insertTestCustomer(database);
    platform.pickers.nextFile = { name: 'customers.csv', bytes: new TextEncoder().encode(text) };

    await pressControls('Customers', 'More actions', 'Import customers', 'Choose CSV file');
  }

  const CSV_TEXT = 'Name,Phone\nSam Ortiz,5125550111\nD. Reyes,5125550110\n,5125550112';

  test.each([
    ['New (1)', 'Sam Ortiz'],
    ['Duplicates (1)', /Already here as Dana Reyes/],
    ['Skipped (1)', 'It has no name.'],
  ])('previews %s', async (tabLabel, expectedText) => {
    await chooseCsvFile(CSV_TEXT);

    await pressControls(tabLabel);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('adds the new customers to the list', async () => {
    await chooseCsvFile(CSV_TEXT);

    await pressControls('Import 1 customer');

    expect(screen.getByRole('button', { name: 'Sam Ortiz' })).toBeOnTheScreen();
  });

  test('renders only part of a long preview', async () => {
    await chooseCsvFile(['Name', ...Array.from({ length: 500 }, (_, index) => `Driver ${index}`)].join('\n'));

    expect(screen.getAllByText(/^Driver \d+$/).length).toBeLessThan(60);
  });

  test('names the columns that it does not import', async () => {
    await chooseCsvFile('Name,Birthday\nSam Ortiz,May 4');

    expect(screen.getByText('Columns that won’t be imported: Birthday')).toBeOnTheScreen();
  });

  test('asks how to read an ambiguous date', async () => {
    await chooseCsvFile('Name,Last visit\nSam Ortiz,01/02/2026');

    await pressControls('Feb 1, 2026');

    expect(screen.getByText('Last visit Feb 1, 2026')).toBeOnTheScreen();
  });

  test('feeds the last visit to Reminders', async () => {
    await chooseCsvFile('Name,Phone,Last visit\nSam Ortiz,5125550111,2026-10-09');

    await pressControls('Import 1 customer', 'Reminders');

    expect(screen.getByText('Sam Ortiz')).toBeOnTheScreen();
  });

  test('says what to do about a refused file', async () => {
    await chooseCsvFile('Phone\n5125550111');

    expect(screen.getByText(/no name column. Add a header row/)).toBeOnTheScreen();
  });
});
