import { act, screen } from '@testing-library/react-native';

import { listCustomerVehicles } from '@/db/repositories/vehicle-repository';
import { insertTestCustomer, insertTestVehicle } from '@tests/support/builders';
import { fillField, openRoute, pressControls, renderApp } from '@tests/support/render-app';

async function openVehicleForm() {
  const context = await renderApp();
  const { id: customerId } = await insertTestCustomer(context.database);
  await openRoute('Customer', { customerId });
  await pressControls('Add vehicle');

  return { ...context, customerId };
}

async function openScanner() {
  const { platform } = await openVehicleForm();
  await pressControls('Scan VIN');

  return platform;
}

describe('the vehicle form', () => {
  test('adds a vehicle to its customer', async () => {
    await openVehicleForm();

    await fillField('Year', '2018');
    await fillField('Make', 'Mazda');
    await fillField('Model', 'MX-5');
    await fillField('Plate', 'zoom 5');
    await pressControls('Coupe', 'Save');

    expect(screen.getByRole('button', { name: '2018 Mazda MX-5' })).toHaveTextContent(/Coupe · ZOOM 5/);
  });

  test('requires a size', async () => {
    await openVehicleForm();

    await pressControls('Save');

    expect(screen.getByText('Choose a size')).toBeOnTheScreen();
  });

  test('edits a vehicle', async () => {
    const { database } = await renderApp();
    await openRoute('Vehicle', { vehicleId: (await insertTestVehicle(database)).id });

    await pressControls('Edit vehicle', 'Oversize', 'Save');

    expect(screen.getByLabelText('Size, Oversize')).toBeOnTheScreen();
  });

  test('keeps a year and make that are already typed', async () => {
    await openVehicleForm();
    await fillField('Year', '2004');
    await fillField('Make', 'Acura');

    await fillField('VIN', '1HGCM82633A004352');

    expect(screen.getByLabelText('Year')).toHaveDisplayValue('2004');
    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Acura');
  });

  test('offers a choice when makes share a code', async () => {
    await openVehicleForm();

    await fillField('VIN', '1C4HJXDG9MW500001');
    await pressControls('Dodge');

    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Dodge');
  });

  test('warns of a check digit mismatch', async () => {
    await openVehicleForm();

    await fillField('VIN', '1HGCM82633A004353');

    expect(screen.getByText(/check digit doesn’t match/)).toBeOnTheScreen();
  });

  test('saves a VIN whose check digit does not match', async () => {
    const { database, customerId } = await openVehicleForm();

    await fillField('VIN', '1HGCM82633A004353');
    await pressControls('Sedan', 'Save');

    expect(await listCustomerVehicles(database, customerId)).toMatchObject([{ vin: '1HGCM82633A004353' }]);
  });
});

describe('the VIN scanner', () => {
  test('accepts a barcode with a leading I without a warning', async () => {
    const { camera } = await openScanner();

    act(() => camera.scanBarcode('I1M8GDM9AXKP042788'));
    await pressControls('Use VIN');

    expect(screen.getByLabelText('VIN')).toHaveDisplayValue('1M8GDM9AXKP042788');
    expect(screen.queryByText(/check digit/)).toBeNull();
  });

  test('ignores a barcode that holds no VIN', async () => {
    const { camera } = await openScanner();

    act(() => camera.scanBarcode('P265/70R17'));

    expect(screen.queryByRole('button', { name: 'Use VIN' })).toBeNull();
  });

  test('scans again after a rejected result', async () => {
    const { camera } = await openScanner();
    act(() => camera.scanBarcode('1M8GDM9AXKP042788'));

    await pressControls('Scan again');
    act(() => camera.scanBarcode('1HGCM82633A004352'));

    expect(screen.getByText('1HGCM82633A004352')).toBeOnTheScreen();
  });

  test('fills the year and make from a printed VIN', async () => {
    await openScanner();

    await pressControls('Read printed VIN', 'Use VIN');

    expect(screen.getByLabelText('Year')).toHaveDisplayValue('2003');
    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Honda');
  });

  test('deletes the photo after reading it', async () => {
    const { files } = await openScanner();

    await pressControls('Read printed VIN');

    expect(files.listFileUris(files.getCacheUri('library'))).toEqual([]);
  });

  test('says when the photo holds no VIN', async () => {
    const { ocr } = await openScanner();
    ocr.recognizedText = 'TIRE AND LOADING INFORMATION';

    await pressControls('Read printed VIN');

    expect(screen.getByText(/No VIN found/)).toBeOnTheScreen();
  });

  test('turns the torch on', async () => {
    await openScanner();

    await pressControls('Turn light on');

    expect(screen.getByTestId('camera-view')).toBeSelected();
  });

  test('offers Settings without camera permission', async () => {
    const { platform } = await openVehicleForm();
    platform.camera.isPermissionGranted = false;

    await pressControls('Scan VIN', 'Open Settings');

    expect(platform.linking.appSettingsOpenCount).toBe(1);
  });
});

describe('the vehicle picker', () => {
  async function openNewQuote() {
    const { database } = await renderApp();
    await insertTestVehicle(database);
    await openRoute('Quote');
  }

  function getSelectionRow() {
    return screen.getByRole('button', { name: 'Change vehicle' });
  }

  test('picks an existing vehicle', async () => {
    await openNewQuote();

    await pressControls('Choose vehicle', '2021 Ford F-150');

    expect(getSelectionRow()).toHaveTextContent(/Dana Reyes · Truck/);
  });

  test('adds a vehicle to an existing customer', async () => {
    await openNewQuote();

    await pressControls('Choose vehicle', 'Add vehicle', 'Coupe', 'Save');

    expect(getSelectionRow()).toHaveTextContent(/Dana Reyes · Coupe/);
  });

  test('creates a customer from only a name and a size', async () => {
    await openNewQuote();

    await pressControls('New customer');
    await fillField('Name', 'Sam');
    await pressControls('Sedan', 'Save');

    expect(getSelectionRow()).toHaveTextContent(/Sam · Sedan/);
  });

  test('starts a new customer from the search text', async () => {
    await openNewQuote();
    await pressControls('Choose vehicle');

    await fillField('Search customers', 'sam ortiz');
    await pressControls('New customer', 'Sedan', 'Save');

    expect(getSelectionRow()).toHaveTextContent(/Sam Ortiz · Sedan/);
  });

  test('switches to the customer who has the typed number', async () => {
    await openNewQuote();
    await pressControls('New customer');

    await fillField('Phone', '5125550110');
    await pressControls('Use Dana Reyes', 'Discard', '2021 Ford F-150');

    expect(getSelectionRow()).toHaveTextContent(/Dana Reyes · Truck/);
  });

  test('lists the vehicles of a given customer in the card', async () => {
    const { database } = await renderApp();
    const { customerId } = await insertTestVehicle(database);
    await insertTestVehicle(database, { customerId, make: 'Mazda', model: 'MX-5', size: 'coupe' });
    await openRoute('Quote', { customerId });

    await pressControls('2021 Mazda MX-5');

    expect(getSelectionRow()).toHaveTextContent(/Dana Reyes · Coupe/);
  });
});
