import type { Page } from 'playwright-core';

import { getDemoId } from '@dev/demo/demo-ids';

import { fillField, getControl, openRoute, pressControls } from '../../support/preview-page';
import type { Scene } from '../scene';

async function openJob(page: Page, key: string): Promise<void> {
  await openRoute(page, 'Job', { jobId: getDemoId('job', key) });
}

export const scenes: Scene[] = [
  {
    name: 'jobs',
    data: 'demo',
    async run({ page, captureScreen }) {
      await captureScreen('today');
      await page.mouse.move(180, 400);
      await page.mouse.wheel(0, 2000);
      await captureScreen('today-end');

      await openJob(page, 'shah-today');
      await captureScreen('in-progress');
      await pressControls(page, 'More actions', 'Reschedule');
      await captureScreen('reschedule-in-progress');
      await pressControls(page, 'Back');
      await openJob(page, 'dana-next');
      await captureScreen('later-day');
      await openJob(page, 'diaz-cancelled');
      await captureScreen('cancelled');
      await openJob(page, 'fleet-past');
      await captureScreen('long-names');
      await pressControls(page, 'More actions', 'Book again');
      await captureScreen('book-again');
      await pressControls(page, 'Back');

      await openJob(page, 'dana-today');
      await captureScreen('scheduled');
      await pressControls(page, 'More actions');
      await captureScreen('menu');
      await pressControls(page, 'Edit details');
      await captureScreen('edit-details');
      await pressControls(page, 'Back', 'More actions', 'Edit services');
      await captureScreen('edit-services');
      await pressControls(page, 'Back', 'More actions', 'Reschedule', 'Time');
      await fillField(page, 'Time picker', '14:00');
      await pressControls(page, 'Time');
      await captureScreen('reschedule');
      await pressControls(page, 'Back', 'Discard');

      await openJob(page, 'lee-today');
      await pressControls(page, 'More actions', 'Complete without a report', 'Complete job');
      await captureScreen('completed');

      await openRoute(page, 'BookQuote', { quoteId: getDemoId('quote', 'approved') });
      await captureScreen('book-quote');
    },
  },
  {
    name: 'jobs-empty',
    data: 'empty',
    async run({ page, captureScreen }) {
      await captureScreen('today');
      await pressControls(page, 'New job');
      await captureScreen('new-job');

      await pressControls(page, 'New customer');
      await fillField(page, 'Name', 'Rae');
      await pressControls(page, 'Sedan', 'Save', 'Wash & wax', 'Start job');
      await getControl(page, 'More actions').waitFor();
      await captureScreen('walk-up');

      await pressControls(page, 'More actions', 'Reschedule', 'Date');
      await fillField(page, 'Date picker', '2027-01-06');
      await pressControls(page, 'Move job', 'Text customer', 'Back');
      await captureScreen('never-started');
    },
  },
];
