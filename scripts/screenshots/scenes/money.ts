import { getDemoId } from '@dev/demo/demo-ids';

import { fillField, getControl, openRoute, pressControls } from '../../support/preview-page';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'money',
    data: 'demo',
    async run({ page, captureScreen }) {
      await pressControls(page, 'Money');
      await captureScreen('week');
      await pressControls(page, 'Month', 'Previous month');
      await captureScreen('month');
      await pressControls(page, 'Year', 'Previous year');
      await captureScreen('year');
      await getControl(page, 'Export CSV').scrollIntoViewIfNeeded();
      await captureScreen('export');

      await pressControls(page, 'Invoices');
      await captureScreen('invoices');
      await pressControls(page, /^Invoice \d+, Dana/);
      await captureScreen('invoice');
      await pressControls(page, 'Zelle', 'Enlarge Zelle QR code');
      await captureScreen('code');
      await pressControls(page, 'Record payment', 'Cash');
      await captureScreen('payment');
      await fillField(page, 'Amount', '150');
      await pressControls(page, 'Save payment');
      await captureScreen('overpayment');
      await pressControls(page, /^Keep .* as a tip$/, 'More actions', 'Record a refund');
      await fillField(page, 'Amount', '3000');
      await pressControls(page, 'Save refund');
      await captureScreen('refund');
      await fillField(page, 'Amount', '30');
      await pressControls(page, 'Venmo', 'Save refund');
      await captureScreen('paid');

      await pressControls(page, 'Back', /^Invoice \d+, Montgomery/);
      await openRoute(page, 'PaymentLinks');
      await fillField(page, 'PayPal', 'curbshinedemo');
      await fillField(page, 'Stripe or Square', 'http://pay.example.com/bluebonnet');
      await pressControls(page, 'Save');
      await captureScreen('links');
      await fillField(page, 'Stripe or Square', 'https://pay.example.com/bluebonnet');
      await pressControls(page, 'Save');
      await getControl(page, 'Text balance request').scrollIntoViewIfNeeded();
      await captureScreen('invoice-large');

      await openRoute(page, 'Job', { jobId: getDemoId('job', 'dana-next') });
      await pressControls(page, /^Payment/, 'Request a deposit', '25%');
      await captureScreen('deposit');
      await pressControls(page, 'Request deposit');
      await captureScreen('deposit-requested');
    },
  },
  {
    name: 'money-empty',
    data: 'empty',
    async run({ page, captureScreen }) {
      await pressControls(page, 'Money');
      await captureScreen('revenue');
      await pressControls(page, 'Invoices');
      await captureScreen('invoices');
    },
  },
];
