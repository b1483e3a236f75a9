import type { Page } from 'playwright-core';

import { getDemoId } from '@dev/demo/demo-ids';

import { fillField, getControl, openRoute, pressControls } from '../../support/preview-page';
import type { Scene, SceneContext } from '../scene';

const CSV_TEXT = [
  'Name,Phone,Email,Address,Vehicle,Last visit,Birthday',
  'Avery Collins,512-555-0141,avery@example.com,"22 Pecan Way, Austin",2020 Toyota Tundra,11/03/2026,May 4',
  'Rosa Delgado,ask her son,,,2019 Volvo XC60,10/09/2026',
  'Ben Okafor,5125550143,ben@example.com,,,',
  'D. Reyes,5125550110,,,,',
  ',512-555-0144,,,Honda Civic,',
  'Total: 5,,,,,',
].join('\n');

async function chooseCsvFile(page: Page, text: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControls(page, 'Choose CSV file'),
  ]);

  await fileChooser.setFiles({ name: 'customers.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function captureEmptyLists({ page, captureScreen }: SceneContext): Promise<void> {
  const ownerParams = { owner: { customerId: getDemoId('customer', 'dana') }, ownerName: 'Dana Reyes' };

  await openRoute(page, 'ArchivedCustomers', { searchText: '' });
  await captureScreen('empty-archived');
  await openRoute(page, 'JobHistory', ownerParams);
  await captureScreen('empty-jobs');
  await openRoute(page, 'Gallery', ownerParams);
  await captureScreen('empty-gallery');
  await openRoute(page, 'VehiclePicker', { requestId: 'screenshot' });
  await captureScreen('empty-picker');
  await pressControls(page, 'Back', 'Back', 'Back', 'Back');
}

export const scenes: Scene[] = [
  {
    name: 'customers',
    data: 'demo',
    async run({ page, captureScreen }) {
      await pressControls(page, 'Customers');
      await captureScreen('list');
      await fillField(page, 'Search customers', 'zzz');
      await captureScreen('no-match');

      await pressControls(page, 'Clear search', 'Dana Reyes');
      await captureScreen('detail');
      await getControl(page, 'Change return interval').scrollIntoViewIfNeeded();
      await captureScreen('detail-history');
      await pressControls(page, 'All photos');
      await captureScreen('gallery');
      await openRoute(page, 'JobHistory', {
        owner: { customerId: getDemoId('customer', 'dana') },
        ownerName: 'Dana Reyes',
      });
      await captureScreen('jobs');

      await openRoute(page, 'Customer', { customerId: getDemoId('customer', 'fleet') });
      await captureScreen('long-name');
      await pressControls(page, /^2024 Mercedes-Benz/);
      await captureScreen('vehicle');
      await pressControls(page, 'Back', 'More actions', 'Delete customer');
      await captureScreen('delete');
      await pressControls(page, 'Archive');
      await captureScreen('archived');
      await openRoute(page, 'ArchivedCustomers', { searchText: '' });
      await captureScreen('archived-list');

      await openRoute(page, 'Quote');
      await captureScreen('picker-card');
      await pressControls(page, 'Choose vehicle');
      await captureScreen('picker');
      await pressControls(page, 'New customer');
      await captureScreen('quick-add');
      await fillField(page, 'Phone', '5125550110');
      await pressControls(page, 'Save');
      await captureScreen('quick-add-errors');

      await openRoute(page, 'CustomerImport');
      await chooseCsvFile(page, 'Phone\n5125550141');
      await captureScreen('import-refused');
      await chooseCsvFile(page, CSV_TEXT);
      await captureScreen('import-date');
      await pressControls(page, 'Nov 3, 2026');
      await captureScreen('import-preview');
      await pressControls(page, 'Skipped (2)');
      await captureScreen('import-skipped');
    },
  },
  {
    name: 'customers-new',
    data: 'empty',
    async run({ page, captureScreen }) {
      await pressControls(page, 'Customers');
      await captureScreen('empty');
      await captureEmptyLists({ page, captureScreen });

      await pressControls(page, 'Add customer', 'From contacts');
      await captureScreen('form');
      await pressControls(page, 'Save');
      await captureScreen('saved');

      await pressControls(page, 'Add vehicle', 'Scan VIN');
      await captureScreen('scanner');
      await page.evaluate(() => window.curbshine.fakes.camera.scanBarcode('I1C4HJXDG9MW500001'));
      await captureScreen('scanner-result');
      await pressControls(page, 'Use VIN', 'Jeep', 'Small SUV');
      await captureScreen('vehicle-form');
    },
  },
];
