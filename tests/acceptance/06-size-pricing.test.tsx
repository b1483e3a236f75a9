import { screen } from '@testing-library/react-native';

import { insertTestVehicle } from '@tests/support/builders';
import { fillField, openRoute, pressControls, renderApp } from '@tests/support/render-app';

const PRICES = {
  Coupe: '100',
  Sedan: '120',
  'Small SUV': '140',
  'Large SUV': '180',
  Truck: '160',
  Oversize: '200',
};

test('a $160 truck price, a $20 add-on and a $15 travel fee total $195.00', async () => {
  const { database } = await renderApp();
  const truck = await insertTestVehicle(database, { size: 'truck' });

  await openRoute('Packages');
  await pressControls('New package');
  await fillField('Name', 'Showroom');
  for (const [size, price] of Object.entries(PRICES)) await fillField(size, price);
  await pressControls('Save');

  await openRoute('AddOns');
  await pressControls('New add-on');
  await fillField('Name', 'Clay bar');
  await fillField('Price', '20');
  await pressControls('Save');

  await openRoute('Quote', { vehicleId: truck.id });
  await pressControls('Showroom', 'Clay bar');
  await fillField('Travel fee', '15');

  expect(screen.getByLabelText('Total, $195.00')).toHaveTextContent(/\$195\.00/);
});
