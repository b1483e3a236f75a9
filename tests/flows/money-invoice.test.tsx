import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { getInvoice } from '@/db/repositories/invoice-repository';
import { recordJobStatus } from '@/db/repositories/job-repository';
import { updateSettings } from '@/db/repositories/settings-repository';
import { cancelJob } from '@/services/jobs/cancel-job';
import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import {
  fillField,
  getCurrentRouteName,
  openRoute,
  pickDateTime,
  pressControls,
  renderApp,
} from '@tests/support/render-app';

/** Opens a $195 invoice that has one cash payment or refund for each of `amounts`. */
async function openInvoice({ amounts = [], settings = {}, ...jobFields } = {}) {
  const { database, platform } = await renderApp();
  const { id } = await insertTestInvoice(database, jobFields);
  await updateSettings(database, settings);
  for (const cents of amounts) await insertTestPayment(database, id, cents);

  await openRoute('Invoice', { invoiceId: id });
  return { platform, listPayments: async () => (await getInvoice(database, id)).payments };
}

function getTopQrCodeUrl() {
  return screen.UNSAFE_getAllByType(QRCode).at(-1).props.value;
}

async function enterPayment(amount: string) {
  await pressControls('Record payment');
  await fillField('Amount', amount);
  await pressControls('Cash', 'Save payment');
}

describe('recording a payment', () => {
  test('prefills the balance', async () => {
    await openInvoice({ amounts: [10_000] });

    await pressControls('Record payment', 'Venmo', 'Save payment');

    expect(await screen.findByLabelText('Venmo payment, $95.00')).toBeOnTheScreen();
  });

  test('saves the date and the tip', async () => {
    const { listPayments } = await openInvoice();

    await pressControls('Record payment', 'Check');
    await fillField('Tip', '$20');
    await pickDateTime('Date', '2027-01-05');
    await pressControls('Save payment');

    expect(await listPayments()).toMatchObject([{ cents: 19_500, tipCents: 2000, paidOn: '2027-01-05' }]);
  });

  test('asks for the method', async () => {
    await openInvoice();

    await pressControls('Record payment', 'Save payment');

    expect(await screen.findByText('Choose a method')).toBeOnTheScreen();
  });

  test.each([
    ['12,50', /^Enter an amount like/],
    ['0', 'Enter an amount above $0'],
  ])('explains why the amount %s is refused', async (amount, expectedMessage) => {
    await openInvoice();

    await enterPayment(amount);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([
    ['Keep $5.00 as a tip', [{ cents: 19_500, tipCents: 500 }]],
    ['Record overpayment', [{ cents: 20_000, tipCents: 0 }]],
    ['Cancel', []],
  ])('applies the answer "%s" to an overpayment', async (answer, expectedPayments) => {
    const { listPayments } = await openInvoice();

    await enterPayment('200');
    await pressControls(answer);

    expect(await listPayments()).toMatchObject(expectedPayments);
  });

  test('accepts a tip on a paid invoice', async () => {
    await openInvoice({ amounts: [19_500] });

    await pressControls('More actions', 'Record a tip');
    await fillField('Tip', '20');
    await pressControls('Venmo', 'Save tip');

    expect(await screen.findByLabelText('Venmo tip, $20.00')).toBeOnTheScreen();
  });
});

describe('changing payments', () => {
  test('does not count a corrected payment against itself', async () => {
    await openInvoice({ amounts: [10_000] });

    await pressControls('Cash payment, $100.00');
    await fillField('Amount', '195');
    await pressControls('Save payment');

    expect(await screen.findByLabelText('Paid in full, $195.00')).toBeOnTheScreen();
  });

  test('removes a payment after a confirmation', async () => {
    await openInvoice({ amounts: [10_000, 9500] });

    await pressControls('Cash payment, $95.00', 'Remove payment', 'Remove');

    expect(await screen.findByLabelText('Balance due, $95.00')).toBeOnTheScreen();
  });

  test('shows a refund as a credit line', async () => {
    await openInvoice({ amounts: [19_500] });

    await pressControls('More actions', 'Record a refund');
    await fillField('Amount', '30');
    await pressControls('Cash', 'Save refund');

    expect(await screen.findByLabelText('Refund credit, -$30.00')).toBeOnTheScreen();
  });

  test('corrects a refund together with its credit line', async () => {
    await openInvoice({ amounts: [19_500, -3000] });

    await pressControls('Cash refund, -$30.00');
    await fillField('Amount', '20');
    await pressControls('Save refund');

    expect(await screen.findByLabelText('Paid in full, $175.00')).toBeOnTheScreen();
  });
});

describe('asking for money', () => {
  test('shows one taxed total on the screen, the QR code and the PDF', async () => {
    const { platform } = await openInvoice({
      taxRateMilliPercent: 8250,
      settings: { cashAppLink: '$alexm' },
    });

    await pressControls('Share PDF', 'Share or save');

    expect(screen.getByLabelText('Balance due, $211.09')).toBeOnTheScreen();
    expect(getTopQrCodeUrl()).toBe('https://cash.app/$alexm/211.09');
    expect(platform.printing.printedHtml).toEqual([expect.stringContaining('Cash App · $211.09')]);
  });

  test('accepts the printed taxed total without an overpayment prompt', async () => {
    await openInvoice({ taxRateMilliPercent: 8250 });

    await enterPayment('211.09');

    expect(await screen.findByLabelText('Paid in full, $211.09')).toBeOnTheScreen();
  });

  test('fills the screen with the selected QR code', async () => {
    await openInvoice({ amounts: [10_000], settings: { venmoLink: '@alex-m', payPalLink: 'alexm' } });

    await pressControls('PayPal', 'Enlarge PayPal QR code');

    expect(getCurrentRouteName()).toBe('PaymentCode');
    expect(getTopQrCodeUrl()).toBe('https://paypal.me/alexm/95.00');
  });

  test('shows the QR code of a link added from the invoice', async () => {
    await openInvoice();

    await pressControls('Add payment links');
    await fillField('Cash App', 'https://cash.app/$alexm');
    await pressControls('Save');

    expect(getTopQrCodeUrl()).toBe('https://cash.app/$alexm/195.00');
  });

  test('refuses a payment link whose scheme is not https', async () => {
    await openInvoice();

    await pressControls('Add payment links');
    await fillField('Stripe or Square', 'http://pay.example.com/alex');
    await pressControls('Save');

    expect(await screen.findByText('A link must start with https://')).toBeOnTheScreen();
  });

  test('prefills a text that asks for the balance', async () => {
    const { platform } = await openInvoice({ amounts: [10_000] });

    await pressControls('Text balance request');

    expect(platform.messaging.texts).toEqual([
      { phone: '(512) 555-0110', body: 'Hi Dana! Invoice 1001 has a balance of $95.00.' },
    ]);
  });

  test('requests a deposit and receives it', async () => {
    await openInvoice();

    await pressControls('Request a deposit');
    await fillField('Deposit amount', '50');
    await pressControls('Request deposit', 'Record deposit', 'Zelle', 'Save deposit');

    expect(await screen.findByLabelText('Zelle deposit, $50.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Balance due, $145.00')).toBeOnTheScreen();
  });
});

test('adds a service from the invoice', async () => {
  await openInvoice({ amounts: [10_000] });

  await pressControls('Edit services', /^Engine bay/, /^Save/);

  expect(await screen.findByLabelText('Balance due, $135.00')).toBeOnTheScreen();
});

test('charges the full price for a cancelled job that another device completed', async () => {
  const { database } = await renderApp();
  const { id, jobId } = await insertTestInvoice(database);
  await cancelJob(database, jobId, 'keep');
  await recordJobStatus(database, jobId, 'completed');

  await openRoute('Invoice', { invoiceId: id });

  expect(await screen.findByLabelText('Balance due, $195.00')).toBeOnTheScreen();
});
