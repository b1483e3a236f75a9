import type { Page } from 'playwright-core';

import { getControl, pressControls } from '../../support/preview-page';
import type { Scene } from '../scene';

const LONG_PRESS_DELAY_MS = 800;

/** Drags Saturday's job one column to the left and down, onto Friday's, without releasing it. */
async function holdSaturdayJob(page: Page): Promise<void> {
  const box = await getControl(page, /^José Díaz, Saturday/).boundingBox();
  if (!box) throw new Error('the Saturday job has no bounding box');

  await page.mouse.move(box.x + box.width / 2, box.y + 20);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DELAY_MS);
  await page.mouse.move(box.x - box.width / 2, box.y + 116, { steps: 8 });
}

export const scenes: Scene[] = [
  {
    name: 'week',
    data: 'demo',
    async run({ page, captureScreen }) {
      await pressControls(page, 'Week', 'Show jobs in my calendar');
      await captureScreen('grid');
      await holdSaturdayJob(page);
      await captureScreen('drag');
      await page.mouse.up();
      await getControl(page, 'Undo').waitFor();
      await captureScreen('overlap');
      await pressControls(page, 'Text customer', /^Thursday, January 7, \d/);
      await captureScreen('day');
      await pressControls(
        page,
        'Previous week',
        'Previous week',
        'Previous week',
        'Previous week',
        /^Monday, December 7, \d/,
      );
      await captureScreen('day-long-name');
      await pressControls(page, 'This week');
      await page.getByTestId('day-column-6').click({ position: { x: 20, y: 680 } });
      await captureScreen('free-slot');
      await pressControls(page, 'Back');

      await page.evaluate(() => window.curbshine.fakes.billing.setState('pro'));
      await page.evaluate(() => Object.assign(window.curbshine.fakes.messaging, { result: 'sent' }));
      await pressControls(page, 'Reminders', 'Text Tess Whitaker');
      await captureScreen('reminders');
      await pressControls(page, 'Text all');
      await captureScreen('text-all-setup');
      await pressControls(page, /^Start with/);
      await captureScreen('text-all-step');
      await pressControls(page, 'Skip', 'Text Linh', 'Text Omar');
      await captureScreen('text-all-done');
    },
  },
  {
    name: 'week-empty',
    data: 'empty',
    async run({ page, captureScreen }) {
      await pressControls(page, 'Week');
      await captureScreen('grid');
      await pressControls(page, 'Reminders');
      await captureScreen('reminders');
    },
  },
];
