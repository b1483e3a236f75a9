import { getDemoId } from '@dev/demo/demo-ids';

import { drawSignature, enterPin } from '../../support/hand-over-steps';
import { fillField, getControl, openRoute, pressControls } from '../../support/preview-page';
import type { Scene, SceneContext } from '../scene';

async function captureRotated({ page, captureScreen }: SceneContext, name: string): Promise<void> {
  const viewport = page.viewportSize();
  if (!viewport) throw new Error('page has no viewport');

  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await captureScreen(name);
  await page.setViewportSize(viewport);
}

async function captureBuilder({ page, captureScreen }: SceneContext): Promise<void> {
  await pressControls(page, 'Money', 'Quotes');
  await captureScreen('list');

  for (const status of ['sent', 'booked', 'declined']) {
    await openRoute(page, 'Quote', { quoteId: getDemoId('quote', status) });
    await captureScreen(status);
    await pressControls(page, 'Back');
  }

  await openRoute(page, 'Quote', { vehicleId: getDemoId('vehicle', 'dana') });
  await pressControls(page, 'Full detail', 'Pet hair removal');
  await captureScreen('builder');

  await pressControls(page, 'Edit price', 'Add discount', 'Add surcharge');
  await fillField(page, 'Discount amount', '10');
  await fillField(page, 'Surcharge name', 'Heavy mud');
  await fillField(page, 'Surcharge amount', '12,50');
  await pressControls(page, 'Save draft');
  await captureScreen('builder-error');
  await pressControls(page, 'Back', 'Discard');
}

async function captureHandOver(context: SceneContext): Promise<void> {
  const { page, captureScreen } = context;

  await openRoute(page, 'Quote', { quoteId: getDemoId('quote', 'sent') });
  await pressControls(page, 'Sign here');
  await captureScreen('hand-over-review');

  await pressControls(page, 'Unlock');
  await enterPin(page, '0000');
  await captureScreen('hand-over-wrong-pin');

  await pressControls(page, 'Back', 'Looks right — sign');
  await drawSignature(page);
  await captureScreen('hand-over-signature');
  await captureRotated(context, 'rotated-signature');

  await pressControls(page, 'Done');
  await getControl(page, 'Forgot PIN').waitFor();
  await captureScreen('hand-over-signed');
  await captureRotated(context, 'rotated-keypad');

  await enterPin(page);
  await getControl(page, 'Book').waitFor();
  await captureScreen('signed');
}

export const scenes: Scene[] = [
  {
    name: 'quotes',
    data: 'demo',
    async run(context) {
      await captureBuilder(context);
      await captureHandOver(context);

      await openRoute(context.page, 'AbsentSignature', {
        jobId: getDemoId('job', 'dana-today'),
        reportId: getDemoId('report', 'dana-today'),
        phase: 'checkIn',
      });
      await context.captureScreen('absent-signature');
    },
  },
  {
    name: 'quotes-setup',
    data: 'empty',
    async run({ page, captureScreen }) {
      await pressControls(page, 'Money', 'Quotes');
      await captureScreen('list');
      await pressControls(page, 'New quote');
      await captureScreen('builder');

      await openRoute(page, 'Packages');
      await captureScreen('packages');
      await pressControls(page, 'Full detail');
      await captureScreen('package-editor');

      await openRoute(page, 'AddOns');
      await captureScreen('add-ons');
      await pressControls(page, 'New add-on', 'Save');
      await captureScreen('add-on-editor');

      await openRoute(page, 'PinSettings');
      await captureScreen('pin-settings');
      await pressControls(page, 'Create PIN', '1', '2');
      await captureScreen('pin-editor');
    },
  },
];
