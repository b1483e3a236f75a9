import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { insertTestJob } from '@tests/support/builders';
import { fillField, openRoute, pressControls, renderApp } from '@tests/support/render-app';
import { createTestContext } from '@tests/support/test-context';
import { readDraft, startCheckInFromToday } from '@tests/support/wizard-actions';

beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));

test('a stacked list row keeps its badge', async () => {
  const context = await createTestContext();
  await insertTestJob(context.database);

  await renderApp(context);

  expect(await screen.findByText('Next')).toBeOnTheScreen();
});

test('a stacked option keeps its price', async () => {
  await renderApp();

  await openRoute('Quote');

  expect(await screen.findByRole('checkbox', { name: 'Engine bay' })).toHaveTextContent('Engine bay$40.00');
});

test('stacked fields save their values', async () => {
  const context = await startCheckInFromToday();

  await fillField('Odometer (miles)', '48210');
  await fillField('Fuel or battery (%)', '75');

  expect((await readDraft(context)).checklist).toMatchObject({ odometerMiles: 48_210, fuelPercent: 75 });
});

test('Week gives the height of the calendar switch to the grid', async () => {
  await renderApp();

  await pressControls('Week');

  expect(screen.queryByRole('switch', { name: 'Show jobs in my calendar' })).not.toBeOnTheScreen();
});

test('Settings keeps the calendar switch', async () => {
  await renderApp();

  await pressControls('Settings');

  expect(screen.getByRole('switch', { name: 'Show jobs in my calendar' })).toBeOnTheScreen();
});
