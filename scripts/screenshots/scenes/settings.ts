import { fillField, getControl, pressControls } from '../../support/preview-page';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'settings-paid',
    data: 'demo',
    async run({ page, captureScreen }) {
      await pressControls(page, 'Settings');
      await captureScreen('top');
      await pressControls(page, 'Subscription');
      await captureScreen('subscription');
      await pressControls(page, 'Back', 'Business profile');
      await captureScreen('profile');

      page.once('filechooser', (chooser) => chooser.setFiles('assets/icon.png'));
      await pressControls(page, 'Back', 'Logo and color', 'Choose logo');
      await getControl(page, 'Change logo').waitFor();
      await captureScreen('branding');

      await pressControls(page, 'Back', 'Waiver');
      await captureScreen('waiver');
      await pressControls(page, 'Back', 'Tax and invoices');
      await fillField(page, 'Sales tax (%)', '825');
      await pressControls(page, 'Save');
      await captureScreen('invoicing-error');
      await pressControls(page, 'Back', 'Discard', 'About Curbshine');
      await captureScreen('about');
      await pressControls(page, 'Back');
      await captureScreen('bottom');
    },
  },
  {
    name: 'settings-free',
    data: 'empty',
    async run({ page, captureScreen }) {
      await pressControls(page, 'Settings', 'Waiver');
      await captureScreen('waiver');
      await pressControls(page, 'Back', 'Logo and color');
      await captureScreen('branding');
      await pressControls(page, 'Unlock with Pro');
      await captureScreen('paywall');

      await page.evaluate(() => window.curbshine.fakes.billing.setState('unreachable'));
      await pressControls(page, 'Back', 'Back', 'Subscription');
      await captureScreen('paywall-offline');
    },
  },
];
