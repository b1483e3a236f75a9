import jsQR from 'jsqr';
import { mkdirSync, writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';

import { getInvoice } from '@/db/repositories/invoice-repository';
import { updateSettings } from '@/db/repositories/settings-repository';
import { renderInvoiceHtml } from '@/services/invoices/invoice-pdf';
import { insertTestCustomer } from '@tests/support/builders';
import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import { printWithChromium } from '@tests/support/print-with-chromium';
import { createTestContext } from '@tests/support/test-context';

const OUTPUT_DIRECTORY = 'screenshots/pdf';
const DOTS_PER_INCH = 200;
const CODES_PER_ROW = 5;
const WINDOW_STEP_PIXELS = 30;

const LINES = [
  { kind: 'package', label: 'Full detail', cents: 16_000, catalogItemId: null },
  { kind: 'addOn', label: 'Pet hair removal', cents: 2000, catalogItemId: null },
  { kind: 'travel', label: 'Travel fee', cents: 1500, catalogItemId: null },
];

async function printInvoice(fileName: string, { lines = LINES, payments = [] } = {}) {
  const context = await createTestContext();
  const { database } = context;
  await updateSettings(database, {
    businessName: 'Bluebonnet Detailing',
    businessPhone: '(512) 555-0100',
    venmoLink: '@alex-m',
    cashAppLink: '$alexm',
    zelleLink: 'alex@example.com',
    payPalLink: 'paypal.me/alexm',
    cardLink: 'https://pay.example.com/a?b=1&c=2',
  });
  const customer = await insertTestCustomer(database, { name: '<b>Nguyễn</b> 测试 Тест اختبار' });
  const { id } = await insertTestInvoice(database, {
    customerId: customer.id,
    lines,
    taxRateMilliPercent: 8250,
  });
  for (const { cents, ...fields } of payments) await insertTestPayment(database, id, cents, fields);

  const html = await renderInvoiceHtml(context, await getInvoice(database, id));
  const printout = await printWithChromium(html, { dotsPerInch: DOTS_PER_INCH });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}.pdf`, printout.pdf);

  return printout;
}

/** jsQR reads one code for each image, so this slides a window down each column of the page. */
function decodeQrCodes({ png, text }) {
  if (!text.includes('Scan to pay')) return [];

  const page = PNG.sync.read(png);
  const margin = DOTS_PER_INCH / 2;
  const side = Math.floor((page.width - 2 * margin) / CODES_PER_ROW);
  const crop = new PNG({ width: side, height: side });
  const urls = new Set();

  for (let top = 0; top + side <= page.height; top += WINDOW_STEP_PIXELS) {
    for (let columnIndex = 0; columnIndex < CODES_PER_ROW; columnIndex += 1) {
      PNG.bitblt(page, crop, margin + columnIndex * side, top, side, side, 0, 0);
      const code = jsQR(new Uint8ClampedArray(crop.data), side, side, { inversionAttempts: 'dontInvert' });
      if (code?.data) urls.add(code.data);
    }
  }

  return [...urls];
}

describe('an invoice with a balance', () => {
  let printout;

  beforeAll(async () => {
    printout = await printInvoice('invoice', {
      payments: [{ cents: 5000, method: 'zelle', isDeposit: true }],
    });
  });

  test('has QR codes that decode to the payment links', () => {
    const zelleData = btoa('{"name":"Bluebonnet Detailing","action":"payment","token":"alex@example.com"}');

    expect(printout.pages.flatMap(decodeQrCodes).sort()).toEqual([
      'https://cash.app/$alexm/161.09',
      `https://enroll.zellepay.com/qr-codes?data=${zelleData}`,
      'https://pay.example.com/a?b=1&c=2',
      'https://paypal.me/alexm/161.09',
      'https://venmo.com/alex-m?txn=pay&amount=161.09&note=Invoice%201001',
    ]);
  });

  test.each([
    /Invoice 1001/,
    /Total\s+\$211\.09/,
    /Zelle deposit.*-\$50\.00/,
    /Balance due\s+\$161\.09/,
    /alex@example\.com/,
  ])('prints %s', (pattern) => {
    expect(printout.text).toMatch(pattern);
  });

  test('prints every character of the customer name as text', () => {
    const printedCharacters = new Set(printout.text.normalize('NFKC'));

    expect(
      [...'<b>Nguyễn</b> 测试 Тест اختبار'].filter((character) => !printedCharacters.has(character)),
    ).toEqual([]);
  });

  test('fits on one page', () => {
    expect(printout.pages).toHaveLength(1);
  });
});

test('prints a paid invoice as a receipt without payment links', async () => {
  const payments = [
    { cents: 21_109, tipCents: 2000, method: 'venmo' },
    { cents: 0, tipCents: 500 },
    { cents: -3000 },
  ];

  const { text } = await printInvoice('receipt', { payments });

  expect(text).toMatch(/Receipt 1001[^]*Paid in full\s+\$181\.09/);
  expect(text).not.toContain('Scan to pay');
});

test('splits no QR code when the invoice has several pages', async () => {
  const lines = Array.from({ length: 14 }, (_, index) => ({
    ...LINES[1],
    label: `Fleet vehicle ${index + 1}`,
  }));

  const { pages } = await printInvoice('invoice-long', { lines });

  expect(pages).toHaveLength(2);
  expect(pages.flatMap(decodeQrCodes)).toHaveLength(5);
});
